import { SQUARE_ENDS } from '@/services/model/angles';

import { listEndSlopes } from './endCuts';

test.each([
  [{ webStartDeg: 30 }, 'start', 'TOP'],
  [{ webStartDeg: -30 }, 'start', 'BOTTOM'],
  [{ webEndDeg: 30 }, 'end', 'BOTTOM'],
  [{ webEndDeg: -30 }, 'end', 'TOP'],
  [{ flangeStartDeg: 30 }, 'start', 'FRONT'],
  [{ flangeEndDeg: 30 }, 'end', 'REAR'],
])('%j puts the long point of the %s at the %s', (angles, end, longPoint) => {
  expect(listEndSlopes({ ...SQUARE_ENDS, ...angles }, end)).toMatchObject([
    { angleDeg: 30, longPoint },
  ]);
});
