import { SQUARE_ENDS } from '@/services/model/angles';

import {
  buildExampleProject,
  buildPlannedProject,
  buildProject,
  calculateProject,
  describePrograms,
  IPE200,
} from '../../../../dev/testing/projects';
import { getAngleAllowances } from '../programs/barFit';
import { listUnplannedPieces } from '../totals/quantities';
import { getTotals } from '../totals/totals';

import { getPlanProof } from './proof';

const MITRED = { angles: { ...SQUARE_ENDS, webStartDeg: 45, webEndDeg: -45 } };

function listUnplanned(project) {
  return listUnplannedPieces(project, IPE200).map(({ piece, quantity, reason }) => [
    piece.lengthMm,
    quantity,
    reason,
  ]);
}

describe('kerf and trim', () => {
  test.each([
    [
      'needs two bars for 3 × 2000 with kerf 3',
      3,
      [2000, 3],
      ['1 × [2000 2000] + 1994', '1 × [2000] + 3997'],
      50,
    ],
    ['makes no cut after the last piece', 3, [1998, 3], ['1 × [1998 1998 1998] + 0'], 99.9],
    ['fits 3 × 2000 with kerf 0', 0, [2000, 3], ['1 × [2000 2000 2000] + 0'], 100],
    ['accepts a piece as long as the bar', 3, [6000, 2], ['2 × [6000] + 0'], 100],
    ['lets the last cut be narrower than the kerf', 4, [5998, 1], ['1 × [5998] + 0'], 100],
  ])('%s', async (_, kerfMm, row, expectedPrograms, expectedEfficiencyPct) => {
    const { plans } = await calculateProject(buildProject([row], { kerfMm }), {
      algorithm: 'GREEDY',
    });
    expect(describePrograms(plans[0])).toEqual(expectedPrograms);
    expect(getTotals(plans[0].programs).efficiencyPct).toBe(expectedEfficiencyPct);
  });

  test('fills bars completely with kerf 0', async () => {
    const { plans } = await buildPlannedProject([[500, 24]], { kerfMm: 0 });
    expect(getTotals(plans[0].programs)).toMatchObject({ barCount: 2, wasteMm: 0 });
  });

  test('flags a piece that the trim makes too long', async () => {
    const project = await buildPlannedProject([[6000], [5990]], { trimMm: 10 });
    expect(describePrograms(project.plans[0])).toEqual(['1 × [5990] + 0']);
    expect(listUnplanned(project)).toEqual([[6000, 1, 'TOO_LONG']]);
  });

  test('lets 0.0001 mm decide what fits', async () => {
    const { plans } = await buildPlannedProject([[2998.5], [2998.5001]]);
    expect(getTotals(plans[0].programs).barCount).toBe(2);
  });
});

describe('allowances', () => {
  test.each([
    [45, 0, 1.25],
    [-60, 0, 3],
    [45, 45, 2.2],
    [75, 0, 8.6],
    [89, 0, 8.6],
  ])('web %d° and flange %d° add %d mm to kerf 3', (webEndDeg, flangeEndDeg, expectedMm) => {
    const cut = { angles: { ...SQUARE_ENDS, webEndDeg, flangeEndDeg } };
    expect(getAngleAllowances(cut, 3)).toEqual({ startMm: 0, endMm: expectedMm });
  });

  test('counts angled ends against the bar', async () => {
    const { plans } = await buildPlannedProject([[1998, 3, MITRED]]);
    expect(getTotals(plans[0].programs).barCount).toBe(2);
  });

  test('counts the clamp allowance once per bar', async () => {
    const fitting = await buildPlannedProject([[2973.5, 2]], { clampMm: 50 });
    const exceeding = await buildPlannedProject([[2974, 2]], { clampMm: 50 });
    expect(getTotals(fitting.plans[0].programs).barCount).toBe(1);
    expect(getTotals(exceeding.plans[0].programs).barCount).toBe(2);
  });

  test('gives a bar to a piece that fits only without allowances', async () => {
    const { plans } = await buildPlannedProject([[5999, 2, MITRED]], { clampMm: 50 });
    expect(describePrograms(plans[0])).toEqual(['2 × [5999] + 0']);
    expect(getPlanProof(plans[0]).isOptimal).toBe(true);
  });
});

describe('Optimized', () => {
  test('proves two bars where Greedy needs three', async () => {
    const { plans } = await buildPlannedProject([
      [2500, 2],
      [1700, 4],
    ]);
    expect(describePrograms(plans[0])).toEqual(['2 × [2500 1700 1700] + 91']);
    expect(plans[0].greedyBarCount).toBe(3);
    expect(getPlanProof(plans[0])).toEqual({ measure: 'BARS', isOptimal: true, excessBarCount: 0 });
  });

  test('plans no surplus piece', async () => {
    const { plans } = await buildPlannedProject([
      [4500, 4],
      [700, 5],
    ]);
    expect(getTotals(plans[0].programs)).toMatchObject({ barCount: 4, pieceCount: 9 });
  });

  test('groups equal bars into one program', async () => {
    const { plans } = await buildPlannedProject(
      [
        [2300, 8],
        [3600, 8],
      ],
      { kerfMm: 4 },
    );
    expect(describePrograms(plans[0])).toEqual(['8 × [3600 2300] + 92']);
  });

  test('beats Greedy on the first material of the example', async () => {
    const [plan] = (await buildExampleProject()).plans;
    expect(getTotals(plan.programs).barCount).toBeLessThan(plan.greedyBarCount);
  });
});

test('does not call a Greedy plan above the bound proved', async () => {
  const project = buildProject([
    [2500, 2],
    [1700, 4],
  ]);
  const { plans } = await calculateProject(project, { algorithm: 'GREEDY' });
  expect(getPlanProof(plans[0])).toEqual({ measure: 'BARS', isOptimal: false, excessBarCount: 1 });
});

describe('materials', () => {
  test('keeps grades on separate bars', async () => {
    const { plans } = await buildPlannedProject([[1000], [1000, 1, { grade: 'S355' }]]);
    expect(plans.map(describePrograms)).toEqual([['1 × [1000] + 4997'], ['1 × [1000] + 4997']]);
  });

  test('leaves a locked piece out', async () => {
    const project = await buildPlannedProject([[1000], [2000, 2, { isLocked: true }]]);
    expect(listUnplanned(project)).toEqual([[2000, 2, 'LOCKED']]);
  });
});

describe('near miss', () => {
  test('names the shortest longer bar that saves one', async () => {
    const { plans } = await buildPlannedProject([[2000, 3]]);
    expect(plans[0].nearMiss).toEqual({ stockLengthMm: 6006, barCount: 1 });
  });

  test('ignores a bar more than 25 mm longer', async () => {
    const { plans } = await buildPlannedProject([[2007, 3]]);
    expect(plans[0].nearMiss).toBeNull();
  });
});

describe('several stock items', () => {
  const createRemnant = (id, lengthMm) => ({ ...IPE200, id, lengthMm, sourceProjectId: null });

  test('buys the least length', async () => {
    const stockItems = [6000, 12000].map((lengthMm) => ({ lengthMm, quantity: null }));
    const { plans } = await buildPlannedProject([[3900, 4]], { stockItems });
    expect(getTotals(plans[0].programs).stockMm).toBe(18000);
    expect(getPlanProof(plans[0])).toEqual({ measure: 'LENGTH', isOptimal: true, excessMm: 0 });
  });

  test('names what is left when the stock runs out', async () => {
    const stockItems = [{ lengthMm: 6000, quantity: 2 }];
    const project = await buildPlannedProject([[2900, 5]], { stockItems });
    expect(listUnplanned(project)).toEqual([[2900, 1, 'STOCK_EXHAUSTED']]);
  });

  test('prefers the shortest fitting remnant to a new bar', async () => {
    const remnants = [createRemnant('long', 5000), createRemnant('short', 1200)];
    const { plans } = await calculateProject(buildProject([[1000]]), { remnants });
    expect(plans[0].programs[0].barGroups[0].remnantId).toBe('short');
  });

  test('allows in its bound for remnants that a heuristic passed over', async () => {
    const stockItems = [6000, 4000].map((lengthMm) => ({ lengthMm, quantity: null }));
    const remnants = [createRemnant('long', 9000), createRemnant('short', 2000)];
    const project = buildProject([[3950], [1700]], { stockItems, kerfMm: 0 });
    const { plans } = await calculateProject(project, { remnants, algorithm: 'HYBRID' });
    expect(plans[0].lowerBoundMm).toBeLessThanOrEqual(9000 / 2);
  });

  test('does not call a piece available when the remaining stock lacks room for the clamp', async () => {
    const stockItems = [
      { lengthMm: 12000, quantity: 1 },
      { lengthMm: 6000, quantity: null },
    ];
    const project = await buildPlannedProject([[5950, 3]], { stockItems, clampMm: 100 });
    expect(listUnplanned(project)).toEqual([[5950, 2, 'STOCK_EXHAUSTED']]);
  });

  test('ignores a remnant of another grade', async () => {
    const remnants = [{ ...createRemnant('other', 1200), grade: 'S355' }];
    const { plans } = await calculateProject(buildProject([[1000]]), { remnants });
    expect(plans[0].programs[0].stockLengthMm).toBe(6000);
  });
});
