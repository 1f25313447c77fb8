import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Program } from '@/services/model/plan';
import { getBarStatus } from '@/services/planning/programs/bars';
import { countCompletedBars } from '@/services/planning/totals/totals';

import { renderNote } from '../print/blocks';
import type { Block } from '../print/paginate';
import { formatRange } from '../wording';

function listProgressPhrases(program: Program, { t }: Localizer): string[] {
  const describeBars = (firstNumber: number, count: number): string =>
    t('report.barRange', { count, range: formatRange(firstNumber, firstNumber + count - 1) });

  const completedCount = countCompletedBars(program);
  const phrases = completedCount > 0 ? [describeBars(1, completedCount)] : [];
  let barNumber = completedCount + 1;
  for (const group of program.barGroups) {
    if (getBarStatus(program, group) !== 'STARTED') continue;
    const bars = describeBars(barNumber, group.barCount);
    phrases.push(t('report.upToCut', { bars, order: group.completedCutCount }));
    barNumber += group.barCount;
  }
  return phrases;
}

/** `Already cut: bars 1–2 · bar 3 up to cut 4`. Nothing before the first cut. */
export function renderProgress(program: Program, localizer: Localizer): Block[] {
  const bars = joinDetails(...listProgressPhrases(program, localizer));
  if (bars === '') return [];
  return [renderNote(localizer.t('report.alreadyCut', { bars }))];
}
