// Turns required cuts into the solver's integers, and its patterns into programs.
import type { CutRun, Plan, Program } from '@/services/model/plan';
import type { SawSettings } from '@/services/model/stock';
import { getGreatestCommonDivisor } from '@/services/solver/instance';
import type { Problem, Solution } from '@/services/solver/types';
import { groupBy, sumBy } from '@/utils/collections';

import { fitsAlone, getCutSize, needsOwnBar } from '../programs/barFit';
import { countCuts, sortCutRuns } from '../programs/cutRuns';
import { addCuts } from '../programs/pendingCuts';

import { listOffcutOptions, type StockOption, takeBars, takeRemainingBars } from './stockOptions';

/** `costUnit` is the scaled length that one unit of the problem's costs stands for. */
export type SolveProblem = (problem: Problem, costUnit: number) => Promise<Solution>;

interface Assignment {
  programs: Program[];
  cutCount: number;
  /** A proved bound on what the cuts add to the cost, as a scaled length. `null` if none is known. */
  lowerBound: number | null;
}

export interface SolvedDemands {
  programs: Program[];
  lowerBound: number;
  /** False when the stock ran out. */
  isComplete: boolean;
}

/** Gives each cut the cheapest empty bar that holds it without allowances. */
function assignOwnBars(demands: CutRun[], options: StockOption[], saw: SawSettings): Assignment {
  const emptyOptions = options
    .filter(({ bars }) => bars.cutRuns.length === 0)
    .sort((left, right) => left.cost - right.cost);
  const programs: Program[] = [];
  let cutCount = 0;
  let cost = 0;
  let takesLimitedStock = false;
  for (const demand of sortCutRuns(demands)) {
    let remainingCount = demand.count;
    for (const option of emptyOptions) {
      const barCount = Math.min(remainingCount, option.availableCount);
      if (barCount === 0 || !fitsAlone(demand.lengthMm, option.bars.stockLengthMm, saw)) continue;
      programs.push(addCuts(takeBars(option, barCount), [{ ...demand, count: 1 }], saw));
      remainingCount -= barCount;
      cutCount += barCount;
      cost += barCount * option.cost;
      takesLimitedStock ||= option.availableCount < Infinity;
    }
  }
  // Where there is a choice, a limited bar may have been of more use to other cuts.
  const isOptimal = !takesLimitedStock || emptyOptions.length === 1;
  return { programs, cutCount, lowerBound: isOptimal ? cost : null };
}

async function assignSharedBars(
  demands: CutRun[],
  allOptions: StockOption[],
  saw: SawSettings,
  solve: SolveProblem,
): Promise<Assignment> {
  const demandsBySize = [...groupBy(demands, (demand) => getCutSize(demand, saw))];
  const smallestSize = demandsBySize.reduce((least, [size]) => Math.min(least, size), Infinity);
  const options = allOptions.filter(
    ({ availableCount, capacity }) => availableCount > 0 && capacity >= smallestSize,
  );
  if (options.length === 0) return { programs: [], cutCount: 0, lowerBound: 0 };

  const costUnit = getGreatestCommonDivisor(options.map(({ cost }) => cost)) || 1;
  const problem: Problem = {
    items: demandsBySize.map(([size, marks]) => ({
      size,
      markDemands: marks.map(({ count }) => count),
    })),
    stockItems: options.map(({ capacity, cost, availableCount }) => ({
      capacity,
      cost: cost / costUnit,
      availableCount: availableCount === Infinity ? null : availableCount,
    })),
  };
  const { patterns, lowerBound } = await solve(problem, costUnit);

  const programs = patterns.map(({ stockIndex, repeatCount, itemCounts }) => {
    const cutRuns = itemCounts.map(({ itemIndex, markIndex, count }) => {
      const [, marks] = demandsBySize[itemIndex];
      return { ...marks[markIndex], count };
    });
    return addCuts(takeBars(options[stockIndex], repeatCount), cutRuns, saw);
  });
  const cutCount = sumBy(
    patterns,
    ({ repeatCount, itemCounts }) => repeatCount * sumBy(itemCounts, ({ count }) => count),
  );
  return { programs, cutCount, lowerBound: lowerBound * costUnit };
}

/** Plans `demands`, one run for each piece, on bars that it takes out of `options`. */
export async function solveDemands(
  demands: readonly CutRun[],
  options: StockOption[],
  { saw, stockItems }: Plan,
  solve: SolveProblem,
): Promise<SolvedDemands> {
  const demandsByNeed = groupBy(demands, (demand) => needsOwnBar(demand, stockItems, saw));
  const own = assignOwnBars(demandsByNeed.get(true) ?? [], options, saw);
  // A remnant that is longer than the stock can have room after such a cut.
  const offcutOptions = listOffcutOptions(own.programs, saw);
  const shared = await assignSharedBars(
    demandsByNeed.get(false) ?? [],
    [...offcutOptions, ...options],
    saw,
    solve,
  );

  const programs = [...takeRemainingBars(offcutOptions), ...shared.programs];
  const isComplete = own.cutCount + shared.cutCount === countCuts(demands);
  if (!isComplete || own.lowerBound === null || shared.lowerBound === null) {
    return { programs, lowerBound: 0, isComplete };
  }
  return { programs, lowerBound: own.lowerBound + shared.lowerBound, isComplete };
}
