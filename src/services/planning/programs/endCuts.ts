import type { EndAngles } from '@/services/model/angles';
import type { Face } from '@/services/model/machining';

export type PieceEnd = 'start' | 'end';

/** One slope of an end, as an operator sets it up: a size, and the side of the long point. */
export interface EndSlope {
  plane: 'WEB' | 'FLANGE';
  angleDeg: number;
  longPoint: Face;
}

/** Returns no slope for a square end, and two for a compound cut. */
export function listEndSlopes(angles: EndAngles, end: PieceEnd): EndSlope[] {
  // With the sign of the far end reversed, a positive angle has its long point at the larger y.
  const webDeg = end === 'start' ? angles.webStartDeg : -angles.webEndDeg;
  const flangeDeg = end === 'start' ? angles.flangeStartDeg : -angles.flangeEndDeg;
  const slopes: EndSlope[] = [
    { plane: 'WEB', angleDeg: Math.abs(webDeg), longPoint: webDeg > 0 ? 'TOP' : 'BOTTOM' },
    { plane: 'FLANGE', angleDeg: Math.abs(flangeDeg), longPoint: flangeDeg > 0 ? 'FRONT' : 'REAR' },
  ];
  return slopes.filter(({ angleDeg }) => angleDeg > 0);
}
