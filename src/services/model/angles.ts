import { z } from 'zod';

import { MAX_ANGLE_DEG } from './limits';

export const angleSchema = z.number().gt(-MAX_ANGLE_DEG).lt(MAX_ANGLE_DEG);

export const endAnglesSchema = z.object({
  webStartDeg: angleSchema,
  webEndDeg: angleSchema,
  flangeStartDeg: angleSchema,
  flangeEndDeg: angleSchema,
});

/**
 * End cuts in the DSTV convention. 0 is square, and a positive angle turns the cut line
 * counter-clockwise from vertical at both ends: x(y) = x(0) − y · tan(angle).
 * Web angles are seen on the front face and flange angles on the bottom face.
 */
export type EndAngles = z.infer<typeof endAnglesSchema>;

export const SQUARE_ENDS: EndAngles = {
  webStartDeg: 0,
  webEndDeg: 0,
  flangeStartDeg: 0,
  flangeEndDeg: 0,
};

export function areAnglesEqual(left: EndAngles, right: EndAngles): boolean {
  return (
    left.webStartDeg === right.webStartDeg &&
    left.webEndDeg === right.webEndDeg &&
    left.flangeStartDeg === right.flangeStartDeg &&
    left.flangeEndDeg === right.flangeEndDeg
  );
}

export function hasAngledEnd(angles: EndAngles): boolean {
  return !areAnglesEqual(angles, SQUARE_ENDS);
}
