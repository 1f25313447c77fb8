import { sumBy } from '@/utils/collections';
import { escapeMarkup } from '@/utils/markup';

import { type Markup, trustMarkup } from './html';
import { CELL_PADDING, CONTENT_WIDTH, TEXT_SIZES, type TextSizeName } from './metrics';
import { type Block, createBlock, type Section } from './paginate';
import { type TextBox, wrapText } from './wrapText';

/** Holds a mark of over 100 characters in the narrowest column, and keeps any row on a page. */
const MAX_CELL_LINE_COUNT = 16;

export interface Column {
  title?: string;
  /** The one column without a width takes what the others leave. */
  width?: number;
  className?: string;
}

export interface RowStyle {
  textSize: TextSizeName;
  /** The space above and below the text, together. */
  spacing: number;
  className?: string;
  maxLineCount?: number;
}

/** Text wraps within its column. Markup comes as lines, each of which has to fit. */
export type Cell = string | Markup[];

const BODY_ROW: RowStyle = { textSize: 'body', spacing: 8, className: 'ruled' };
export const TOTAL_ROW: RowStyle = { textSize: 'body', spacing: 12, className: 'total' };
const HEADER_ROW: RowStyle = { textSize: 'caption', spacing: 6, className: 'table-header' };

/** Returns the escaped lines of `cell`. */
function listCellLines(cell: Cell, box: TextBox): string[] {
  if (typeof cell !== 'string') return cell.map(({ source }) => source);
  return cell === '' ? [] : wrapText(cell, box).map(escapeMarkup);
}

export function renderRow(columns: Column[], cells: Cell[], style = BODY_ROW): Block {
  const { textSize, spacing, maxLineCount = MAX_CELL_LINE_COUNT } = style;
  const { fontSize, lineHeight } = TEXT_SIZES[textSize];
  const freeWidth = CONTENT_WIDTH - sumBy(columns, ({ width }) => width ?? 0);
  let lineCount = 1;

  // Cells are most of a document, and the `html` tag would scan each class name for markup.
  const spans = columns.map(({ width = freeWidth, className = '' }, index) => {
    const box = { width: width - 2 * CELL_PADDING, fontSize, maxLineCount };
    const lines = listCellLines(cells[index] ?? '', box);
    lineCount = Math.max(lineCount, lines.length);
    return `<span class="${className}" style="width:${width}px">${lines.join('\n')}</span>`;
  });
  return createBlock(
    `row ${textSize} ${style.className ?? ''}`,
    lineCount * lineHeight + spacing,
    trustMarkup(`<p>${spans.join('')}</p>`),
  );
}

export function renderTableHeader(columns: Column[]): Block {
  const titles = columns.map(({ title = '' }) => title);
  return renderRow(columns, titles, HEADER_ROW);
}

interface TableContent {
  heading: Block[];
  summary?: Block[];
  columns: Column[];
  rows: Block[];
}

/** A section of one table, whose heading and column titles repeat on every page. */
export function createTableSection({
  heading,
  summary = [],
  columns,
  rows,
}: TableContent): Section {
  const tableHeader = renderTableHeader(columns);
  return {
    opening: [...heading, ...summary, tableHeader],
    continuation: [...heading, tableHeader],
    groups: rows.map((row) => ({ blocks: [row] })),
  };
}
