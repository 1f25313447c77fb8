// Phrases that several documents share.
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Plan } from '@/services/model/plan';
import type { EndSlope } from '@/services/planning/programs/endCuts';
import type { StockUsage } from '@/services/planning/totals/totals';
import type { Valuation, ValuationSum } from '@/services/planning/totals/valuation';

import type { Figure } from './print/blocks';
import { preventLineBreaks } from './print/wrapText';

/** `3` or `3–5`. */
export function formatRange(first: number, last: number): string {
  return first === last ? String(first) : `${first}–${last}`;
}

/** `14 × 12000 mm`, which never breaks across lines. */
export function formatBars(barCount: number, lengthMm: number, localizer: Localizer): string {
  return preventLineBreaks(`${barCount} × ${localizer.formatLengthWithUnit(lengthMm)}`);
}

/** `45° web`. */
export function describeSlope(
  { plane, angleDeg }: EndSlope,
  { t, formatAngle }: Localizer,
): string {
  return t(`saw.angles.${plane}`, { angle: formatAngle(angleDeg) });
}

/** A value that is not known is empty. */
export function formatValuation(
  { weightKg, cost }: Valuation,
  currency: string,
  { formatWeight, formatMoney }: Localizer,
): { weight: string; cost: string } {
  return {
    weight: weightKg === null ? '' : formatWeight(weightKg),
    cost: cost === null ? '' : formatMoney(cost, currency),
  };
}

/** `3 × 12000 mm · 2 × 6000 mm`. */
export function formatStockUsages(usages: readonly StockUsage[], localizer: Localizer): string {
  return joinDetails(
    ...usages.map(({ barCount, lengthMm }) => formatBars(barCount, lengthMm, localizer)),
  );
}

/** The weight and the cost of several materials. A label says when its sum lacks a value. */
export function listSumFigures(
  sum: ValuationSum,
  currency: string,
  localizer: Localizer,
): Figure[] {
  const { t } = localizer;
  const { weight, cost } = formatValuation(sum, currency, localizer);
  const getLabel = (label: string, isIncomplete: boolean): string =>
    isIncomplete ? t('report.incomplete', { label }) : label;
  return [
    { label: getLabel(t('common.weight'), sum.isWeightIncomplete), value: weight },
    { label: getLabel(t('common.cost'), sum.isCostIncomplete), value: cost },
  ];
}

export function formatLatestRevision(plans: readonly Plan[], { t }: Localizer): string {
  return t('report.revision', { number: Math.max(0, ...plans.map(({ revision }) => revision)) });
}
