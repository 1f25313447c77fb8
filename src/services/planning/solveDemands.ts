// Turns required cuts into the solver's integers, and its patterns into programs.
import type { CutRun, Plan, Program } from '@/services/model/plan';
import { getLongestStockLength, type SawSettings } from '@/services/model/stock';
import type { Problem, Solution } from '@/services/solver/types';
import { groupBy, sumBy } from '@/utils/collections';

import { fitsAlone, getBarCapacity, getCutSize } from './barFit';
import { getRepeatCount } from './bars';
import { countCuts, sortCutRuns } from './cutRuns';
import { getProgramsCost } from './proof';
import { getBarCost, type StockOption, takeBars } from './stockOptions';

/** `costUnit` is the scaled length that one unit of the problem's costs stands for. */
export type SolveProblem = (problem: Problem, costUnit: number) => Promise<Solution>;

export interface SolvedDemands {
  programs: Program[];
  /** A proved bound on the cost of the cuts in `programs`, as a scaled length. */
  lowerBound: number;
  /** False when the stock ran out. */
  isComplete: boolean;
}

function getOptionCost({ lengthMm, remnantIds }: StockOption): number {
  return getBarCost(lengthMm, remnantIds !== null);
}

/** Euclid's algorithm, which is exact for the half-integer cost of a remnant too. */
function getCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : getCommonDivisor(right, left % right);
}

function createProgram(
  option: StockOption,
  barCount: number,
  cutRuns: CutRun[],
  saw: SawSettings,
): Program {
  return {
    stockLengthMm: option.lengthMm,
    saw,
    cutRuns: sortCutRuns(cutRuns),
    barGroups: takeBars(option, barCount),
    isAtSaw: false,
  };
}

function countProgramCuts(programs: Program[]): number {
  return sumBy(programs, (program) => getRepeatCount(program) * countCuts(program.cutRuns));
}

/** Gives each cut the cheapest bar that holds it without allowances. */
function assignOwnBars(demands: CutRun[], options: StockOption[], saw: SawSettings): Program[] {
  const optionsByCost = [...options].sort(
    (left, right) => getOptionCost(left) - getOptionCost(right),
  );
  const programs: Program[] = [];
  for (const demand of sortCutRuns(demands)) {
    let remainingCount = demand.count;
    for (const option of optionsByCost) {
      const barCount = Math.min(remainingCount, option.availableCount);
      if (barCount === 0 || !fitsAlone(demand.lengthMm, option.lengthMm, saw)) continue;
      programs.push(createProgram(option, barCount, [{ ...demand, count: 1 }], saw));
      remainingCount -= barCount;
    }
  }
  return programs;
}

async function assignSharedBars(
  demands: CutRun[],
  allOptions: StockOption[],
  saw: SawSettings,
  solve: SolveProblem,
): Promise<Omit<SolvedDemands, 'isComplete'>> {
  const demandsBySize = [...groupBy(demands, (demand) => getCutSize(demand, saw))];
  const smallestSize = demandsBySize.reduce((least, [size]) => Math.min(least, size), Infinity);
  const options = allOptions.filter(
    (option) => option.availableCount > 0 && getBarCapacity(option.lengthMm, saw) >= smallestSize,
  );
  if (options.length === 0) return { programs: [], lowerBound: 0 };

  const costUnit = options.map(getOptionCost).reduce(getCommonDivisor);
  const problem: Problem = {
    items: demandsBySize.map(([size, marks]) => ({
      size,
      markDemands: marks.map(({ count }) => count),
    })),
    stockItems: options.map((option) => ({
      capacity: getBarCapacity(option.lengthMm, saw),
      cost: getOptionCost(option) / costUnit,
      availableCount: option.availableCount === Infinity ? null : option.availableCount,
    })),
  };
  const solution = await solve(problem, costUnit);

  const programs = solution.patterns.map(({ stockIndex, repeatCount, itemCounts }) => {
    const cutRuns = itemCounts.map(({ itemIndex, markIndex, count }) => {
      const [, marks] = demandsBySize[itemIndex];
      return { ...marks[markIndex], count };
    });
    return createProgram(options[stockIndex], repeatCount, cutRuns, saw);
  });
  const lowerBound = solution.isOptimal
    ? getProgramsCost(programs)
    : solution.lowerBound * costUnit;
  return { programs, lowerBound };
}

/** Plans `demands`, one run for each piece, on bars that it takes out of `options`. */
export async function solveDemands(
  demands: readonly CutRun[],
  options: StockOption[],
  { saw, stockItems }: Pick<Plan, 'saw' | 'stockItems'>,
  solve: SolveProblem,
): Promise<SolvedDemands> {
  const longestCapacity = getBarCapacity(getLongestStockLength(stockItems), saw);
  const needsOwnBar = (demand: CutRun): boolean => getCutSize(demand, saw) > longestCapacity;
  const sharedDemands = demands.filter((demand) => !needsOwnBar(demand));

  const ownPrograms = assignOwnBars(demands.filter(needsOwnBar), options, saw);
  const shared = await assignSharedBars(sharedDemands, options, saw, solve);
  const programs = [...ownPrograms, ...shared.programs];

  const isComplete = countProgramCuts(programs) === countCuts(demands);
  // With a choice of limited stock, the bars given to single pieces may be better used elsewhere.
  const areOwnBarsOptimal =
    ownPrograms.length === 0 ||
    options.length === 1 ||
    options.every(({ availableCount }) => availableCount === Infinity);
  const isBoundValid = isComplete && areOwnBarsOptimal;
  const lowerBound = isBoundValid ? getProgramsCost(ownPrograms) + shared.lowerBound : 0;
  return { programs, lowerBound, isComplete };
}
