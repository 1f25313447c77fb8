import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Program } from '@/services/model/plan';
import { getProgramLayout } from '@/services/planning/programs/programLayout';

import { TEXT_SIZES } from '../print/metrics';
import type { Block } from '../print/paginate';
import { type Column, renderRow, renderTableHeader, type RowStyle } from '../print/table';
import { formatRange } from '../wording';

import { listCutCells, listCutColumns } from './cutCells';
import { createProgramWording } from './programWording';
import { renderProgress } from './renderProgress';
import type { ProgramRenderer } from './types';

const TITLE_COLUMNS: Column[] = [{ className: 'strong' }, { width: 250, className: 'number' }];
const TITLE_ROW: RowStyle = { textSize: 'small', spacing: 3, className: 'program-band' };
const CUT_ROW: RowStyle = { textSize: 'small', spacing: 1 };

/** All programs share one table, in which a band starts each program. */
export function createCompactRenderer(localizer: Localizer): ProgramRenderer {
  const { t, formatLengthWithUnit } = localizer;
  const { offcutLabel, describeStock, describeDisposal } = createProgramWording(localizer);
  const columns: Column[] = [
    { title: t('report.cut'), width: 58, className: 'secondary' },
    ...listCutColumns(localizer, TEXT_SIZES.small.fontSize),
  ];

  function renderTitle(title: string, program: Program): Block {
    const { offcutMm } = getProgramLayout(program);
    const offcut = joinDetails(
      `${offcutLabel} ${formatLengthWithUnit(offcutMm)}`,
      offcutMm > 0 && describeDisposal(program),
    );
    return renderRow(
      TITLE_COLUMNS,
      [joinDetails(title, describeStock(program)), offcut],
      TITLE_ROW,
    );
  }

  return {
    header: [renderTableHeader(columns)],
    renderProgram(program, number) {
      const title = t('common.programNumber', { number });
      const rows = getProgramLayout(program).cutRuns.map((cutRun) => {
        const order = formatRange(cutRun.firstOrder, cutRun.lastOrder);
        return renderRow(columns, [order, ...listCutCells(program, cutRun, localizer)], CUT_ROW);
      });
      return {
        blocks: [renderTitle(title, program), ...renderProgress(program, localizer), ...rows],
        renderContinuation: () => [renderTitle(t('report.continued', { title }), program)],
      };
    },
  };
}
