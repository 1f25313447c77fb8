import fc from 'fast-check';

import { SQUARE_ENDS } from '@/services/model/angles';

import { IPE200 } from './projects';

/** Half of the lengths come from a short list, so that marks share lengths and bars fill exactly. */
const lengthArbitrary = fc.oneof(
  fc.constantFrom(997, 1497, 1998, 2997, 5990),
  fc.integer({ min: 3000, max: 62_000 }).map((tenths) => tenths / 10),
);

export const rowArbitrary = fc.tuple(
  lengthArbitrary,
  fc.integer({ min: 1, max: 6 }),
  fc.constantFrom({}, {}, { angles: { ...SQUARE_ENDS, webEndDeg: 45 } }),
);

const stockItemArbitrary = fc.record({
  lengthMm: fc.constantFrom(6000, 6000, 4000, 12000),
  quantity: fc.constantFrom(null, null, null, 2, 5),
});

/** The arguments of `buildProject`, and remnants for `calculateProject`. */
export const jobArbitrary = fc.record({
  rows: fc.array(rowArbitrary, { minLength: 1, maxLength: 6 }),
  options: fc.record({
    kerfMm: fc.constantFrom(0, 2.5, 3),
    trimMm: fc.constantFrom(0, 10),
    clampMm: fc.constantFrom(0, 0, 40),
    stockItems: fc.uniqueArray(stockItemArbitrary, {
      minLength: 1,
      maxLength: 2,
      selector: ({ lengthMm }) => lengthMm,
    }),
  }),
  remnants: fc.array(fc.constantFrom(800, 2500, 2500, 6100), { maxLength: 2 }).map((lengthsMm) =>
    lengthsMm.map((lengthMm, index) => ({
      ...IPE200,
      id: `remnant${index}`,
      lengthMm,
      sourceProjectId: null,
    })),
  ),
});
