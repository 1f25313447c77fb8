import type { Localizer } from '@/services/i18n/localizer';
import type { Program } from '@/services/model/plan';
import { getProgramLayout } from '@/services/planning/programs/programLayout';

/** The screen-reader label of a bar drawing. */
export function describeBar(
  program: Program,
  { t, formatLengthWithUnit }: Localizer,
  completedCutCount = 0,
): string {
  const { cutCount, offcutMm } = getProgramLayout(program);
  const summary = t('drawing.bar.label', {
    length: formatLengthWithUnit(program.stockLengthMm),
    pieces: t('common.pieces', { count: cutCount }),
    offcut: formatLengthWithUnit(offcutMm),
  });
  if (completedCutCount === 0) return summary;
  return `${summary}, ${t('drawing.bar.completedCuts', { count: completedCutCount })}`;
}
