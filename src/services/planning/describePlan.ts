import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import { hasGoal, type Plan } from '@/services/model/plan';

import { getPlanProof } from './calculation/proof';
import { getTotals, listStockUsage } from './totals/totals';

/** `Optimized Plus · Least waste`. */
export function describeMethod({ algorithm, goal }: Plan, { t }: Localizer): string {
  return joinDetails(
    t(`common.algorithms.${algorithm}`),
    hasGoal(algorithm) && t(`common.goals.${goal}`),
  );
}

/** The words after the bar count: `bars of 12000`, or `bars, 86.0 m` for several lengths. */
export function describeBars(plan: Plan, localizer: Localizer): string {
  const { t, formatLength, formatTotalLength } = localizer;
  const { barCount: count, stockMm } = getTotals(plan.programs);
  const [{ lengthMm }, ...otherUsages] = listStockUsage(plan.programs);
  return otherUsages.length > 0
    ? t('results.summary.barsTotalling', { count, length: formatTotalLength(stockMm) })
    : t('results.summary.barsOf', { count, length: formatLength(lengthMm) });
}

/** Claims a minimum only where it is proved, and otherwise says how far off the plan can be. */
export function describeProof(plan: Plan, { t, formatLengthWithUnit }: Localizer): string {
  const proof = getPlanProof(plan);
  if (proof.isOptimal) {
    const claim = t(`results.proof.${proof.measure}`);
    return plan.assumesStartedBars ? t('results.proof.forRemainder', { proof: claim }) : claim;
  }
  const amount =
    proof.measure === 'BARS'
      ? t('common.bars', { count: proof.excessBarCount })
      : formatLengthWithUnit(Math.ceil(proof.excessMm));
  return joinDetails(t('results.proof.bestFound'), t('results.proof.excess', { amount }));
}

/** Compares the bar count with Greedy's. Returns `null` when they are equal or not comparable. */
export function describeSaving(plan: Plan, { t }: Localizer): string | null {
  if (plan.greedyBarCount === null) return null;
  const savedCount = plan.greedyBarCount - getTotals(plan.programs).barCount;
  if (savedCount === 0) return null;
  if (savedCount > 0) return t('results.proof.saved', { count: savedCount });
  const isDeliberate = plan.algorithm === 'GROUPED' && plan.goal === 'CHANGES';
  return t(isDeliberate ? 'results.proof.spent' : 'results.proof.extra', { count: -savedCount });
}
