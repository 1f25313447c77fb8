import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Program } from '@/services/model/plan';
import { countBars, getRepeatCount, isRemnantProgram } from '@/services/planning/programs/bars';
import { isOffcutKept } from '@/services/planning/totals/totals';

interface ProgramWording {
  offcutLabel: string;
  /** `3 bars · 12000 mm`, or `1 offcut · 2800 mm · From the rack`. */
  describeStock: (program: Program) => string;
  /** `Keep`, `Scrap`, or both with their counts when the operator decided bar by bar. */
  describeDisposal: (program: Program) => string;
}

/** Translation is slow on Hermes, so each phrase is translated once for all programs. */
export function createProgramWording({ t, formatLengthWithUnit }: Localizer): ProgramWording {
  const keepLabel = t('report.keep');
  const scrapLabel = t('report.scrap');
  const barTextByCount: Partial<Record<number, string>> = {};

  function describeStock(program: Program): string {
    const count = getRepeatCount(program);
    const length = formatLengthWithUnit(program.stockLengthMm);
    if (isRemnantProgram(program)) {
      return joinDetails(t('common.offcuts', { count }), length, t('results.fetch.fromRack'));
    }
    barTextByCount[count] ??= t('common.bars', { count });
    return joinDetails(barTextByCount[count], length);
  }

  function describeDisposal(program: Program): string {
    const keptCount = countBars(program.barGroups.filter((group) => isOffcutKept(program, group)));
    const scrappedCount = getRepeatCount(program) - keptCount;
    if (scrappedCount === 0) return keepLabel;
    if (keptCount === 0) return scrapLabel;
    return `${keepLabel}\u00A0×${keptCount} ${scrapLabel}\u00A0×${scrappedCount}`;
  }

  return { offcutLabel: t('common.offcut'), describeStock, describeDisposal };
}
