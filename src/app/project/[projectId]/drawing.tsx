import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingPieceScreen } from '@/components/drawing/MissingPieceScreen';
import { PieceDrawingScreen } from '@/components/drawing/PieceDrawingScreen';
import { usePieceBrowser } from '@/hooks/drawing/usePieceBrowser';

export default function DrawingRoute(): ReactElement {
  const { pieceId, from, to } = useLocalSearchParams<{
    pieceId?: string;
    from?: string;
    to?: string;
  }>();
  const browser = usePieceBrowser(pieceId, { from: Number(from) || null, to: Number(to) || null });
  return browser ? <PieceDrawingScreen browser={browser} /> : <MissingPieceScreen />;
}
