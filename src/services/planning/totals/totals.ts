import Decimal from 'decimal.js';

import type { BarGroup, Program } from '@/services/model/plan';
import { groupBy, sumBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';
import { scaleLength, unscaleLength } from '@/utils/units';

import { countBars, getRepeatCount, isRemnantProgram } from '../programs/bars';
import { countCuts } from '../programs/cutRuns';
import { getBarUsage } from '../programs/programLayout';

/** `stockMm = piecesMm + rejectedMm + kerfMm + trimMm + keepMm + scrapMm`, exactly. */
export interface Totals {
  barCount: number;
  /** Bars whose cuts are all completed. */
  completedBarCount: number;
  programCount: number;
  /** Distinct marks per program, summed over programs. */
  changeCount: number;
  pieceCount: number;
  stockMm: number;
  piecesMm: number;
  rejectedMm: number;
  kerfMm: number;
  trimMm: number;
  /** Offcuts that were kept, or are long enough to be. */
  keepMm: number;
  scrapMm: number;
  /** `stockMm − piecesMm`. */
  wasteMm: number;
  efficiencyPct: number;
}

/** Bars of one length to fetch. */
export interface StockUsage {
  lengthMm: number;
  isRemnant: boolean;
  barCount: number;
}

export function isOffcutKept(program: Program, { offcutDisposal }: BarGroup): boolean {
  return offcutDisposal ? offcutDisposal.type === 'KEEP' : getBarUsage(program).isOffcutReusable;
}

export function countCompletedBars(program: Program): number {
  const cutCount = countCuts(program.cutRuns);
  return countBars(program.barGroups.filter((group) => group.completedCutCount === cutCount));
}

/** One program's share of the totals. Lengths are scaled integers, which add exactly and fast. */
const getProgramSums = memoizeByIdentity((program: Program) => {
  const usage = getBarUsage(program);
  const barCount = getRepeatCount(program);
  const keptCount = countBars(program.barGroups.filter((group) => isOffcutKept(program, group)));
  const pieceRuns = program.cutRuns.filter(({ rejection }) => !rejection);
  return {
    barCount,
    completedBarCount: countCompletedBars(program),
    changeCount: new Set(pieceRuns.map(({ pieceId }) => pieceId)).size,
    pieceCount: barCount * countCuts(pieceRuns),
    stock: barCount * scaleLength(program.stockLengthMm),
    pieces: barCount * scaleLength(usage.piecesMm),
    rejected: barCount * scaleLength(usage.rejectedMm),
    kerf: barCount * scaleLength(usage.kerfMm),
    trim: barCount * scaleLength(usage.trimMm),
    keep: keptCount * scaleLength(usage.offcutMm),
    scrap: (barCount - keptCount) * scaleLength(usage.offcutMm),
  };
});

/** Returns the scaled length that is both an offcut of `programs` and, later, one of their bars. */
function getReusedLength(programs: readonly Program[]): number {
  const lengthByRemnantId = new Map(
    programs
      .filter(isRemnantProgram)
      .flatMap(({ barGroups, stockLengthMm }) =>
        barGroups.map(({ remnantId }) => [remnantId, stockLengthMm]),
      ),
  );
  if (lengthByRemnantId.size === 0) return 0;
  return sumBy(programs, (program) =>
    sumBy(program.barGroups, ({ offcutDisposal }) => {
      if (offcutDisposal?.type !== 'KEEP') return 0;
      const lengthMm = lengthByRemnantId.get(offcutDisposal.remnantId) ?? 0;
      return scaleLength(Math.min(lengthMm, getBarUsage(program).offcutMm));
    }),
  );
}

/** Totals a plan's programs, a range of them, or those of several plans. */
export const getTotals = memoizeByIdentity((programs: readonly Program[]): Totals => {
  const programSums = programs.map(getProgramSums);
  const getSum = (key: keyof (typeof programSums)[number]): number =>
    sumBy(programSums, (sums) => sums[key]);
  const reusedLength = getReusedLength(programs);
  const stock = getSum('stock') - reusedLength;
  const pieces = getSum('pieces');
  return {
    barCount: getSum('barCount'),
    completedBarCount: getSum('completedBarCount'),
    programCount: programs.length,
    changeCount: getSum('changeCount'),
    pieceCount: getSum('pieceCount'),
    stockMm: unscaleLength(stock),
    piecesMm: unscaleLength(pieces),
    rejectedMm: unscaleLength(getSum('rejected')),
    kerfMm: unscaleLength(getSum('kerf')),
    trimMm: unscaleLength(getSum('trim')),
    keepMm: unscaleLength(getSum('keep') - reusedLength),
    scrapMm: unscaleLength(getSum('scrap')),
    wasteMm: unscaleLength(stock - pieces),
    efficiencyPct:
      stock === 0 ? 0 : Decimal.div(pieces, stock).times(100).toDecimalPlaces(1).toNumber(),
  };
});

/** Lists new bars and then remnants, each longest first. */
export function listStockUsage(programs: readonly Program[]): StockUsage[] {
  const getStockKey = (program: Program): string =>
    `${program.stockLengthMm} ${isRemnantProgram(program)}`;
  return [...groupBy(programs, getStockKey).values()]
    .map((group) => ({
      lengthMm: group[0].stockLengthMm,
      isRemnant: isRemnantProgram(group[0]),
      barCount: sumBy(group, getRepeatCount),
    }))
    .sort(
      (left, right) =>
        Number(left.isRemnant) - Number(right.isRemnant) || right.lengthMm - left.lengthMm,
    );
}
