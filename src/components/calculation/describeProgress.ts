import type { TaskPosition } from '@/hooks/calculation/usePlanningTask';
import type { RunProgress } from '@/hooks/useSolverTask';
import type { Localizer } from '@/services/i18n/localizer';

const NO_VALUE = '–';

interface ProgressText {
  title: string;
  best: string;
  bound: string;
  programs: string;
}

/** Words the best plan and the bound in bars, or in length when there are several stock items. */
export function describeProgress(
  progress: RunProgress | null,
  { t, formatTotalLength }: Localizer,
): ProgressText {
  if (!progress) {
    const title = t('calculation.progress.titles.START');
    return { title, best: NO_VALUE, bound: NO_VALUE, programs: NO_VALUE };
  }
  const { phase, cost, lowerBound, patternCount, costUnitMm, request } = progress;
  const { stockItems } = request.problem;
  const measure = stockItems.length === 1 ? 'BARS' : 'LENGTH';
  const formatCost = (value: number): string =>
    measure === 'BARS'
      ? t('common.bars', { count: Math.ceil(value / stockItems[0].cost) })
      : formatTotalLength(value * costUnitMm);
  // The bound is for all the pieces, so it exceeds the cost of a plan that ran out of stock.
  const hasBound = lowerBound > 0 && lowerBound <= cost;
  return {
    title: t(`calculation.progress.titles.${phase === 'cost' ? measure : request.options.goal}`),
    best: formatCost(cost),
    bound: hasBound ? formatCost(lowerBound) : NO_VALUE,
    programs: String(patternCount),
  };
}

/** Counts the finished materials, and the share of its time limit that the current run has used. */
export function getProgressFraction(
  { index, count }: TaskPosition,
  progress: RunProgress | null,
  nowMs: number,
): number {
  if (!progress) return index / count;
  const elapsedMs = Math.max(0, nowMs - progress.startedAtMs);
  const limitMs = Math.max(1, progress.deadlineMs - progress.startedAtMs);
  return (index + Math.min(1, elapsedMs / limitMs)) / count;
}
