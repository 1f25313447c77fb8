import type { Localizer } from '@/services/i18n/localizer';
import type { CutRunLayout } from '@/services/planning/programLayout';

import type { Column } from '../print/table';
import { describeEnds } from '../wording';

/** The columns that both layouts have, for the cells of `listCutCells`. */
export function listCutColumns({ t, unitSystem }: Localizer, fontSize: number): Column[] {
  const lengthWidthEm = unitSystem === 'MILLIMETRES' ? 7.5 : 8.75;
  return [
    { title: t('common.length'), width: lengthWidthEm * fontSize, className: 'number strong' },
    { title: t('common.quantityShort'), width: 4 * fontSize },
    { title: t('common.mark') },
    { title: t('report.startAngle'), width: 7.5 * fontSize },
    { title: t('report.endAngle'), width: 7.5 * fontSize },
  ];
}

export function listCutCells(cutRun: CutRunLayout, localizer: Localizer): string[] {
  const { t, formatMark, formatLength } = localizer;
  const { mark, lengthMm, count, angles, rejection } = cutRun;
  return [
    formatLength(lengthMm),
    `×${count}`,
    rejection ? `${formatMark(mark)}\n${t(`report.rejections.${rejection}`)}` : formatMark(mark),
    ...describeEnds(angles, localizer).map((phrases) => phrases.join('\n')),
  ];
}
