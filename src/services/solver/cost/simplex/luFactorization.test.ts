import { createWorkMeter } from '../workMeter';

import { createEtaFile, transformBackward, transformForward } from './etaFile';
import { factorizeBasis } from './luFactorization';

// No row or column is a singleton, so the elimination creates new entries.
const COLUMNS = [
  { rows: [0, 1], coefficients: [2, 1] },
  { rows: [1, 2], coefficients: [3, 1] },
  { rows: [0, 2], coefficients: [1, 4] },
];

function factorize(columns) {
  const file = createEtaFile();
  const pivotRows = factorizeBasis(
    columns,
    file,
    createWorkMeter(() => false),
  );
  return { file, pivotRows };
}

test('the forward transformation solves for the multiples of the columns', () => {
  const { file, pivotRows } = factorize(COLUMNS);
  const vector = Float64Array.of(5, 7, 14);

  transformForward(file, vector);

  expect(pivotRows.map((row) => vector[row])).toEqual(
    [1, 2, 3].map((value) => expect.closeTo(value, 9)),
  );
});

test('the backward transformation solves for the multiples of the rows', () => {
  const { file, pivotRows } = factorize(COLUMNS);
  const vector = new Float64Array(3);
  [4, 9, 13].forEach((cost, index) => (vector[pivotRows[index]] = cost));

  transformBackward(file, vector);

  expect([...vector]).toEqual([1, 2, 3].map((value) => expect.closeTo(value, 9)));
});

test('a dependent column gets no pivot row', () => {
  const { pivotRows } = factorize([COLUMNS[0], { rows: [0, 1], coefficients: [4, 2] }]);

  expect(pivotRows).toEqual([0, -1]);
});
