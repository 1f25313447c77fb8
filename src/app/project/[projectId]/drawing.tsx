import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingPieceScreen } from '@/components/drawing/MissingPieceScreen';
import { PieceDrawingScreen } from '@/components/drawing/PieceDrawingScreen';
import { usePieceBrowser } from '@/hooks/drawing/usePieceBrowser';

// From iOS 26 a swipe anywhere goes back, which would compete with panning the drawing.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function DrawingRoute(): ReactElement {
  const { pieceId, from, to } = useLocalSearchParams<{
    pieceId?: string;
    from?: string;
    to?: string;
  }>();
  const browser = usePieceBrowser(pieceId, { from: Number(from) || null, to: Number(to) || null });
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {browser ? <PieceDrawingScreen browser={browser} /> : <MissingPieceScreen />}
    </>
  );
}
