// Phrases that several documents share.
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { EndAngles } from '@/services/model/angles';
import type { StockUsage } from '@/services/planning/totals';
import type { Valuation } from '@/services/planning/valuation';

/** `3` or `3–5`. */
export function formatRange(first: number, last: number): string {
  return first === last ? String(first) : `${first}–${last}`;
}

/** `14 × 12000 mm`, which never breaks across lines. */
export function formatBars(barCount: number, lengthMm: number, localizer: Localizer): string {
  return `${barCount} × ${localizer.formatLengthWithUnit(lengthMm)}`.replace(/ /g, '\u00A0');
}

function describeEnd(webDeg: number, flangeDeg: number, { t, formatAngle }: Localizer): string[] {
  const phrases = [];
  if (webDeg !== 0) phrases.push(t('report.webAngle', { angle: formatAngle(webDeg) }));
  if (flangeDeg !== 0) phrases.push(t('report.flangeAngle', { angle: formatAngle(flangeDeg) }));
  return phrases.length > 0 ? phrases : [formatAngle(0)];
}

/** Each end is `0°`, or one phrase per angle, as in `45° web`. */
export function describeEnds(
  angles: EndAngles,
  localizer: Localizer,
): [start: string[], end: string[]] {
  return [
    describeEnd(angles.webStartDeg, angles.flangeStartDeg, localizer),
    describeEnd(angles.webEndDeg, angles.flangeEndDeg, localizer),
  ];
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

/** `Weight`, or `Weight (incomplete)` for a sum that leaves something out. */
export function labelSum(label: string, isIncomplete: boolean, { t }: Localizer): string {
  return isIncomplete ? t('report.incomplete', { label }) : label;
}
