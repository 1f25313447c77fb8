import Decimal from 'decimal.js';

import { hasAngledEnd } from '@/services/model/angles';
import type { CutRun, Program } from '@/services/model/plan';
import { sumDecimals } from '@/utils/decimal';
import { memoizeByIdentity } from '@/utils/memoize';

import { getAngleAllowances } from './barFit';
import { countCuts } from './cutRuns';

/** Where the length of one bar goes. The five lengths sum to the stock length exactly. */
export interface BarUsage {
  piecesMm: number;
  rejectedMm: number;
  /** Includes the allowances for angled ends. */
  kerfMm: number;
  trimMm: number;
  offcutMm: number;
  /** Whether the offcut is long enough to keep. */
  isOffcutReusable: boolean;
}

export interface CutRunLayout extends CutRun {
  /** The sequence numbers of the run's first and last cut, counted from 1. */
  firstOrder: number;
  lastOrder: number;
  /** From the start of the bar to the start of the run's first piece. */
  startMm: number;
  /** From the start of one piece of the run to the start of the next. */
  pitchMm: number;
}

export interface ProgramLayout extends BarUsage {
  cutRuns: CutRunLayout[];
  cutCount: number;
}

function sumLengths(cutRuns: CutRun[]): Decimal {
  return sumDecimals(cutRuns, ({ lengthMm, count }) => Decimal.mul(lengthMm, count));
}

function sumAngleAllowances({ cutRuns, saw }: Program): Decimal {
  const angledRuns = cutRuns.filter(({ angles }) => hasAngledEnd(angles));
  return sumDecimals(angledRuns, (cutRun) => {
    const { startMm, endMm } = getAngleAllowances(cutRun, saw.kerfMm);
    return Decimal.add(startMm, endMm).times(cutRun.count);
  });
}

export const getBarUsage = memoizeByIdentity((program: Program): BarUsage => {
  const { cutRuns, saw } = program;
  const pieces = sumLengths(cutRuns.filter(({ rejection }) => !rejection));
  const rejected = sumLengths(cutRuns.filter(({ rejection }) => rejection));
  const leftover = Decimal.sub(program.stockLengthMm, saw.trimMm).minus(pieces).minus(rejected);
  const fullKerf = Decimal.mul(saw.kerfMm, countCuts(cutRuns)).plus(sumAngleAllowances(program));
  // The last cut consumes no more than what remains of the bar.
  const kerf = fullKerf.lessThan(leftover) ? fullKerf : leftover;
  const offcutMm = leftover.minus(kerf).toNumber();
  return {
    piecesMm: pieces.toNumber(),
    rejectedMm: rejected.toNumber(),
    kerfMm: kerf.toNumber(),
    trimMm: saw.trimMm,
    offcutMm,
    isOffcutReusable: offcutMm > 0 && offcutMm >= saw.minRemnantMm,
  };
});

export const getProgramLayout = memoizeByIdentity((program: Program): ProgramLayout => {
  const { kerfMm, trimMm } = program.saw;
  const cutRuns: CutRunLayout[] = [];
  let position = new Decimal(trimMm);
  let cutCount = 0;
  for (const cutRun of program.cutRuns) {
    const allowances = getAngleAllowances(cutRun, kerfMm);
    const pitch = Decimal.sum(allowances.startMm, cutRun.lengthMm, allowances.endMm, kerfMm);
    // A piece that has the bar to itself may leave no room for its start allowance.
    const latestStart = Decimal.sub(program.stockLengthMm, cutRun.lengthMm);
    cutRuns.push({
      ...cutRun,
      firstOrder: cutCount + 1,
      lastOrder: cutCount + cutRun.count,
      startMm: Decimal.min(position.plus(allowances.startMm), latestStart).toNumber(),
      pitchMm: pitch.toNumber(),
    });
    position = position.plus(pitch.times(cutRun.count));
    cutCount += cutRun.count;
  }
  return { ...getBarUsage(program), cutRuns, cutCount };
});

/** Returns the cut at `cutIndex` as a run of one, or `null` past the last cut. */
export function getCutLayout(program: Program, cutIndex: number): CutRunLayout | null {
  const order = cutIndex + 1;
  const cutRun = getProgramLayout(program).cutRuns.find(({ lastOrder }) => order <= lastOrder);
  if (!cutRun) return null;
  const start = Decimal.mul(cutRun.pitchMm, order - cutRun.firstOrder).plus(cutRun.startMm);
  return { ...cutRun, count: 1, firstOrder: order, lastOrder: order, startMm: start.toNumber() };
}
