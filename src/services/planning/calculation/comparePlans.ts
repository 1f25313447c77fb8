import type { Plan } from '@/services/model/plan';

import { getBarUsage } from '../programs/programLayout';
import { getTotals } from '../totals/totals';

import { getSingleStockLength } from './proof';

export type Metric = 'barCount' | 'stockMm' | 'programCount' | 'changeCount' | 'longestOffcutMm';

export interface Score {
  metric: Metric;
  value: number;
  isBest: boolean;
}

/** Bar counts compare only while all the bars have one length. */
export function listMetrics(plans: readonly Plan[]): Metric[] {
  const isSingleLength = plans.every((plan) => getSingleStockLength(plan) !== null);
  const stockMetric = isSingleLength ? 'barCount' : 'stockMm';
  return [stockMetric, 'programCount', 'changeCount', 'longestOffcutMm'];
}

function measurePlan({ programs }: Plan, metric: Metric): number {
  if (metric !== 'longestOffcutMm') return getTotals(programs)[metric];
  return programs.reduce((longest, program) => Math.max(longest, getBarUsage(program).offcutMm), 0);
}

function filterByMaximum(plans: readonly Plan[], getValue: (plan: Plan) => number): Plan[] {
  const maximum = Math.max(...plans.map(getValue));
  return plans.filter((plan) => getValue(plan) === maximum);
}

/**
 * Scores `plan` against `plans`, which include it. A plan that cuts less than another is never the
 * best, and a long offcut counts only on the least stock, as an extra bar always leaves one.
 */
export function scorePlan(plan: Plan, plans: readonly Plan[]): Score[] {
  const fullestPlans = filterByMaximum(plans, ({ programs }) => getTotals(programs).piecesMm);
  const leastStockPlans = filterByMaximum(fullestPlans, (other) => -measurePlan(other, 'stockMm'));
  return listMetrics(plans).map((metric) => {
    const bestPlans =
      metric === 'longestOffcutMm'
        ? filterByMaximum(leastStockPlans, (other) => measurePlan(other, metric))
        : filterByMaximum(fullestPlans, (other) => -measurePlan(other, metric));
    return { metric, value: measurePlan(plan, metric), isBest: bestPlans.includes(plan) };
  });
}
