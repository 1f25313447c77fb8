import fc from 'fast-check';

import { buildProblem, singleStockArbitrary } from '../../../../dev/testing/solverProblems';
import {
  formatPatterns,
  measureSolution,
  solveWithLimits,
} from '../../../../dev/testing/solverRuns';

function formatPlan(problem, goal) {
  return formatPatterns(problem, solveWithLimits(problem, 'GROUPED', goal));
}

describe('Grouped', () => {
  const problem = buildProblem(100, [
    [70, 3],
    [25, 2],
  ]);

  it('fills the remainders with other marks for Least waste', () => {
    expect(formatPlan(problem, 'WASTE')).toEqual(['2 x 70 25', '1 x 70']);
  });

  it('spends a bar to avoid a change for Fewer changes', () => {
    expect(formatPlan(problem, 'CHANGES')).toEqual(['3 x 70', '1 x 25 25']);
  });

  it('accepts a change that saves several bars for Fewer changes', () => {
    expect(
      formatPlan(
        buildProblem(100, [
          [70, 21],
          [25, 20],
        ]),
        'CHANGES',
      ),
    ).toEqual(['20 x 70 25', '1 x 70']);
  });

  it('spreads a mark evenly over its bars for Fewer changes', () => {
    expect(formatPlan(buildProblem(100, [[25, 9]]), 'CHANGES')).toEqual(['3 x 25 25 25']);
  });

  it('keeps marks of equal size apart', () => {
    expect(formatPlan(buildProblem(100, [[50, 4, 2]]), 'WASTE')).toEqual([
      '2 x 50a 50a',
      '1 x 50b 50b',
    ]);
  });

  it.each(['WASTE', 'CHANGES'])('finishes each mark in consecutive patterns for %s', (goal) => {
    const property = fc.property(singleStockArbitrary, (generated) => {
      const lastIndexByMark = new Map();
      solveWithLimits(generated, 'GROUPED', goal).patterns.forEach(({ itemCounts }, index) => {
        for (const mark of itemCounts.map(({ itemIndex, markIndex }) =>
          [itemIndex, markIndex].join(),
        )) {
          expect([undefined, index - 1]).toContain(lastIndexByMark.get(mark));
          lastIndexByMark.set(mark, index);
        }
      });
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  it('never loses to the other goal on its own measure', () => {
    const property = fc.property(singleStockArbitrary, (generated) => {
      const [waste, changes] = ['WASTE', 'CHANGES'].map((goal) =>
        measureSolution(generated, solveWithLimits(generated, 'GROUPED', goal)),
      );
      expect(waste.cost).toBeLessThanOrEqual(changes.cost);
      expect(changes.changeCount).toBeLessThanOrEqual(waste.changeCount);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
