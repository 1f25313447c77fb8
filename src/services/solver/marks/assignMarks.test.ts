import { buildProblem } from '../../../../dev/testing/solverProblems';
import {
  formatPatterns,
  listViolations,
  solveWithLimits,
} from '../../../../dev/testing/solverRuns';

function formatGreedyPlan(rows) {
  const problem = buildProblem(100, rows);
  return formatPatterns(problem, solveWithLimits(problem, 'GREEDY'));
}

describe('assignMarks', () => {
  it('mixes marks on a bar to keep one pattern', () => {
    expect(formatGreedyPlan([[25, 15, 5]])).toEqual(['5 x 25a 25a 25a 25b']);
  });

  it('gives the most repeated pattern the rarer mark when only that avoids a split', () => {
    const rows = [
      [80, 3],
      [79, 2],
      [78, 2],
      [20, 4, 3],
    ];
    expect(formatGreedyPlan(rows)).toEqual(['3 x 80 20b', '2 x 79 20a', '2 x 78 20a']);
  });

  it('puts one mark on each pattern when that splits none', () => {
    const rows = [
      [60, 1],
      [59, 1],
      [20, 2, 2],
    ];
    expect(formatGreedyPlan(rows)).toEqual(['1 x 60 20a 20a', '1 x 59 20b 20b']);
  });

  it('lets two sizes share one split', () => {
    const rows = [
      [40, 12, 8],
      [20, 6, 4],
    ];
    expect(formatGreedyPlan(rows)).toEqual(['6 x 40a 40a 20a', '4 x 40b 40b 20b']);
  });

  it('fills each pattern with whole marks when there are thousands', () => {
    const problem = buildProblem(100, [[25, ...Array(2000).fill(3)]]);
    const solution = solveWithLimits(problem, 'GREEDY');
    expect(listViolations(problem, solution)).toEqual([]);
    expect(solution.patterns).toHaveLength(500);
  });
});
