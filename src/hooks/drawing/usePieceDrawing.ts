import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/hooks/useSettings';
import type { PieceGeometry } from '@/services/drawing/geometry/types';
import { drawPiece, type PieceDrawing } from '@/services/drawing/piece/drawPiece';
import type { Size } from '@/services/drawing/shapes/types';

/** Zooming makes any label readable, so a screen holds far more of them than a sheet. */
const MAX_ENLARGEMENT = 16;
const MAX_TEXT_SCALE = 1.3;
const TABLET_SIDE = 600;

export interface DrawingChoices {
  isTrueScale: boolean;
  highlightedGroupId: string | null;
}

/** Lays out the piece for `viewport`. `null` until the viewport is measured. */
export function usePieceDrawing(
  geometry: PieceGeometry,
  viewport: Size,
  { isTrueScale, highlightedGroupId }: DrawingChoices,
): PieceDrawing | null {
  const localizer = useLocalizer();
  const { projection } = useSettings();
  const window = useWindowDimensions();
  const isTablet = Math.min(window.width, window.height) >= TABLET_SIDE;
  const textScale = isTablet ? MAX_TEXT_SCALE : Math.min(MAX_TEXT_SCALE, window.fontScale);
  const width = viewport.width / textScale;
  const height = viewport.height / textScale;

  return useMemo(() => {
    if (width <= 0 || height <= 0) return null;
    const size = { width, height, maxEnlargement: MAX_ENLARGEMENT };
    return drawPiece(geometry, { ...size, projection, localizer, isTrueScale, highlightedGroupId });
  }, [geometry, width, height, projection, localizer, isTrueScale, highlightedGroupId]);
}
