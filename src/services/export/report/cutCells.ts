import type { Localizer } from '@/services/i18n/localizer';
import type { Program } from '@/services/model/plan';
import { type EndSlope, listEndSlopes } from '@/services/planning/programs/endCuts';
import type { CutRunLayout } from '@/services/planning/programs/programLayout';

import { CELL_PADDING } from '../print/metrics';
import type { Cell, Column } from '../print/table';
import { describeSlope } from '../wording';

import { renderTickBoxes, TICK_BOXES_WIDTH } from './tickBoxes';

/** The columns that both layouts have, for the cells of `listCutCells`. */
export function listCutColumns({ t, unitSystem }: Localizer, fontSize: number): Column[] {
  const lengthWidthEm = unitSystem === 'MILLIMETRES' ? 7 : 8.5;
  return [
    { title: t('common.length'), width: lengthWidthEm * fontSize, className: 'number strong' },
    { title: t('common.quantityShort'), width: 4 * fontSize },
    { title: t('common.mark') },
    { title: t('report.startAngle'), width: 8.75 * fontSize },
    { title: t('report.endAngle'), width: 8.75 * fontSize },
    { title: t('report.doneByBar'), width: TICK_BOXES_WIDTH + 2 * CELL_PADDING },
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

export function listCutCells(program: Program, cutRun: CutRunLayout, localizer: Localizer): Cell[] {
  const { t, formatMark, formatLength } = localizer;
  const { mark, lengthMm, count, angles, rejection } = cutRun;
  return [
    formatLength(lengthMm),
    `×${count}`,
    rejection ? `${formatMark(mark)}\n${t(`report.rejections.${rejection}`)}` : formatMark(mark),
    describeEnd(listEndSlopes(angles, 'start'), localizer),
    describeEnd(listEndSlopes(angles, 'end'), localizer),
    renderTickBoxes(program, cutRun),
  ];
}
