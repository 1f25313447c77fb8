import { renderBarSvg } from '@/services/drawing/bar/renderBarSvg';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import { getPieceColor } from '@/services/model/pieceColors';
import type { Plan, Program } from '@/services/model/plan';
import { type CutRunLayout, getProgramLayout } from '@/services/planning/programLayout';
import { getLongestBarLength } from '@/services/planning/programStatus';

import { html, type Markup, trustMarkup } from '../print/html';
import { CELL_PADDING, CONTENT_WIDTH, TEXT_SIZES } from '../print/metrics';
import { type Block, createBlock, createGap } from '../print/paginate';
import { type Column, renderRow, renderTableHeader, type RowStyle } from '../print/table';
import { fitFontSize } from '../print/wrapText';
import { formatRange } from '../wording';
import { listCutCells, listCutColumns } from './cutCells';
import { describeDisposal, describeStock } from './programWording';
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

function renderTitle(title: string, program: Program, localizer: Localizer): Block[] {
  const stock = describeStock(program, localizer);
  return [createGap(10), renderRow(TITLE_COLUMNS, [title, stock], TITLE_ROW)];
}

function renderCutRows(program: Program, columns: Column[], localizer: Localizer): Block[] {
  const { cutRuns, offcutMm } = getProgramLayout(program);
  const rows = cutRuns.map((cutRun) => {
    const cells = [[renderOrderBadge(cutRun)], ...listCutCells(program, cutRun, localizer)];
    return renderRow(columns, cells, CUT_ROW);
  });
  const offcut = joinDetails(
    localizer.t('common.offcut'),
    offcutMm > 0 && describeDisposal(program, localizer),
  );
  const offcutCells = ['', localizer.formatLength(offcutMm), '', offcut];
  return [...rows, renderRow(columns, offcutCells, OFFCUT_ROW)];
}

/** Each program has a title, its bar drawn to the plan's scale, and a table of its cuts. */
export function createDrawnRenderer(localizer: Localizer, plan: Plan): ProgramRenderer {
  const { t } = localizer;
  const scaleLengthMm = getLongestBarLength(plan.programs);
  const columns: Column[] = [
    { title: t('report.cut'), width: ORDER_TEXT_WIDTH + 4 * CELL_PADDING },
    ...listCutColumns(localizer, TEXT_SIZES.body.fontSize),
  ];
  const tableHeader = renderTableHeader(columns);

  return {
    header: [],
    renderProgram(program, number) {
      const title = t('common.programNumber', { number });
      const svg = trustMarkup(renderBarSvg(program, { ...BAR_SIZE, scaleLengthMm }));
      return {
        blocks: [
          ...renderTitle(title, program, localizer),
          createBlock('bar', BAR_SIZE.height + 4, svg),
          ...renderProgress(program, localizer),
          tableHeader,
          ...renderCutRows(program, columns, localizer),
        ],
        renderContinuation: () => [
          ...renderTitle(t('report.continued', { title }), program, localizer),
          tableHeader,
        ],
      };
    },
  };
}
