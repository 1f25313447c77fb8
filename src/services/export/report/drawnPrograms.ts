import { renderBarSvg } from '@/services/drawing/bar/renderBarSvg';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import { getPieceColor } from '@/services/model/pieceColors';
import type { Plan, Program } from '@/services/model/plan';
import { type CutRunLayout, getProgramLayout } from '@/services/planning/programs/programLayout';
import { getLongestBarLength } from '@/services/planning/programs/programStatus';

import { html, type Markup, trustMarkup } from '../print/html';
import { CELL_PADDING, CONTENT_WIDTH, TEXT_SIZES } from '../print/metrics';
import { type Block, createBlock, createGap } from '../print/paginate';
import { type Column, renderRow, renderTableHeader, type RowStyle } from '../print/table';
import { fitFontSize } from '../print/wrapText';
import { formatRange } from '../wording';

import { listCutCells, listCutColumns } from './cutCells';
import { createProgramWording } from './programWording';
import { renderProgress } from './renderProgress';
import type { ProgramRenderer } from './types';

const BAR_SIZE = { width: CONTENT_WIDTH, height: 28 };
const ORDER_TEXT_WIDTH = 44;
const TITLE_COLUMNS: Column[] = [{ width: 300 }, { className: 'number' }];
const TITLE_ROW: RowStyle = { textSize: 'title', spacing: 8, className: 'strong' };
const CUT_ROW: RowStyle = { textSize: 'body', spacing: 6, className: 'ruled' };
const OFFCUT_ROW: RowStyle = { textSize: 'body', spacing: 6, className: 'secondary' };

function renderOrderBadge({ firstOrder, lastOrder, colorIndex }: CutRunLayout): Markup {
  const text = formatRange(firstOrder, lastOrder);
  const fontSize = fitFontSize(text, ORDER_TEXT_WIDTH, TEXT_SIZES.small.fontSize);
  const style = `background:${getPieceColor(colorIndex)};font-size:${fontSize}px`;
  return html`<b class="order" style="${style}">${text}</b>`;
}

function renderTitle(title: string, stock: string): Block[] {
  return [createGap(10), renderRow(TITLE_COLUMNS, [title, stock], TITLE_ROW)];
}

/** Each program has a title, its bar drawn to the plan's scale, and a table of its cuts. */
export function createDrawnRenderer(localizer: Localizer, plan: Plan): ProgramRenderer {
  const { t } = localizer;
  const { offcutLabel, describeStock, describeDisposal } = createProgramWording(localizer);
  const scaleLengthMm = getLongestBarLength(plan.programs);
  const columns: Column[] = [
    { title: t('report.cut'), width: ORDER_TEXT_WIDTH + 4 * CELL_PADDING },
    ...listCutColumns(localizer, TEXT_SIZES.body.fontSize),
  ];
  const tableHeader = renderTableHeader(columns);

  function renderCutRows(program: Program): Block[] {
    const { cutRuns, offcutMm } = getProgramLayout(program);
    const rows = cutRuns.map((cutRun) => {
      const cells = [[renderOrderBadge(cutRun)], ...listCutCells(program, cutRun, localizer)];
      return renderRow(columns, cells, CUT_ROW);
    });
    const offcut = joinDetails(offcutLabel, offcutMm > 0 && describeDisposal(program));
    const offcutCells = ['', localizer.formatLength(offcutMm), '', offcut];
    return [...rows, renderRow(columns, offcutCells, OFFCUT_ROW)];
  }

  return {
    header: [],
    renderProgram(program, number) {
      const title = t('common.programNumber', { number });
      const stock = describeStock(program);
      const svg = trustMarkup(renderBarSvg(program, { ...BAR_SIZE, scaleLengthMm }));
      return {
        blocks: [
          ...renderTitle(title, stock),
          createBlock('bar', BAR_SIZE.height + 4, svg),
          ...renderProgress(program, localizer),
          tableHeader,
          ...renderCutRows(program),
        ],
        renderContinuation: () => [
          ...renderTitle(t('report.continued', { title }), stock),
          tableHeader,
        ],
      };
    },
  };
}
