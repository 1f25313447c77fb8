import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Program } from '@/services/model/plan';
import { countBars, getRepeatCount, isRemnantProgram } from '@/services/planning/bars';
import { isOffcutKept } from '@/services/planning/totals';

/** `3 bars · 12000 mm`, or `1 offcut · 2800 mm · From the rack`. */
export function describeStock(program: Program, { t, formatLengthWithUnit }: Localizer): string {
  const count = getRepeatCount(program);
  const length = formatLengthWithUnit(program.stockLengthMm);
  return isRemnantProgram(program)
    ? joinDetails(t('common.offcuts', { count }), length, t('results.fetch.fromRack'))
    : joinDetails(t('common.bars', { count }), length);
}

/** `Keep`, `Scrap`, or both with their counts when the operator decided bar by bar. */
export function describeDisposal(program: Program, { t }: Localizer): string {
  const keptCount = countBars(program.barGroups.filter((group) => isOffcutKept(program, group)));
  const scrappedCount = getRepeatCount(program) - keptCount;
  if (scrappedCount === 0) return t('report.keep');
  if (keptCount === 0) return t('report.scrap');
  return `${t('report.keep')}\u00A0×${keptCount} ${t('report.scrap')}\u00A0×${scrappedCount}`;
}
