import type { Localizer } from '@/services/i18n/localizer';
import { type EndSlope, listEndSlopes } from '@/services/planning/endCuts';
import type { CutRunLayout } from '@/services/planning/programLayout';

import type { Column } from '../print/table';
import { describeSlope } from '../wording';

/** The columns that both layouts have, for the cells of `listCutCells`. */
export function listCutColumns({ t, unitSystem }: Localizer, fontSize: number): Column[] {
  const lengthWidthEm = unitSystem === 'MILLIMETRES' ? 7 : 8.5;
  return [
    { title: t('common.length'), width: lengthWidthEm * fontSize, className: 'number strong' },
    { title: t('common.quantityShort'), width: 4 * fontSize },
    { title: t('common.mark') },
    { title: t('report.startAngle'), width: 8.75 * fontSize },
    { title: t('report.endAngle'), width: 8.75 * fontSize },
  ];
}

/** Gives each angle and the side of its long point, in the words of saw mode. */
function describeEnd(slopes: EndSlope[], localizer: Localizer): string {
  const lines = slopes.flatMap((slope) => [
    describeSlope(slope, localizer),
    localizer.t(`saw.longPoints.${slope.longPoint}`),
  ]);
  return lines.join('\n') || localizer.formatAngle(0);
}

export function listCutCells(cutRun: CutRunLayout, localizer: Localizer): string[] {
  const { t, formatMark, formatLength } = localizer;
  const { mark, lengthMm, count, angles, rejection } = cutRun;
  return [
    formatLength(lengthMm),
    `×${count}`,
    rejection ? `${formatMark(mark)}\n${t(`report.rejections.${rejection}`)}` : formatMark(mark),
    describeEnd(listEndSlopes(angles, 'start'), localizer),
    describeEnd(listEndSlopes(angles, 'end'), localizer),
  ];
}
