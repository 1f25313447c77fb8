import type { PieceGeometry } from '@/services/drawing/geometry/types';
import type { Localizer } from '@/services/i18n/localizer';
import { splitIntoChunks, sumBy } from '@/utils/collections';

import { html, type Markup } from '../print/html';

import {
  countGroupLines,
  listTableGroups,
  markContinued,
  MAX_NAME_LINE_COUNT,
  type TableGroup,
} from './tableGroups';

export type TableColumn = TableGroup[];

const COLUMNS_PER_PAGE = 2;
const MAX_LINE_COUNT_UNDER_DRAWING = 12;
const FULL_PAGE_LINE_COUNT = 42;

/** Fills columns of `maxLineCount` lines. Only a group that is longer than that is split. */
function splitIntoColumns(
  groups: TableGroup[],
  maxLineCount: number,
  localizer: Localizer,
): TableColumn[] {
  const columns: TableColumn[] = [];
  let freeLineCount = 0;
  for (const group of groups) {
    const lineCount = countGroupLines(group);
    if (freeLineCount < (lineCount <= maxLineCount ? lineCount : MAX_NAME_LINE_COUNT)) {
      columns.push([]);
      freeLineCount = maxLineCount;
    }
    columns[columns.length - 1].push({
      ...group,
      positions: group.positions.slice(0, freeLineCount),
    });
    for (const positions of splitIntoChunks(group.positions.slice(freeLineCount), maxLineCount)) {
      columns.push([markContinued({ ...group, positions }, localizer)]);
    }
    freeLineCount = maxLineCount - sumBy(columns[columns.length - 1], countGroupLines);
  }
  return columns;
}

/**
 * Returns the columns of the table on each page of a piece. A table that is too long to stand under
 * the drawing leaves the first page to it, and takes pages of its own.
 */
export function paginateMachiningTable(
  geometry: PieceGeometry,
  localizer: Localizer,
): TableColumn[][] {
  const groups = listTableGroups(geometry, localizer);
  const unsplitLineCounts = groups
    .map(countGroupLines)
    .filter((lineCount) => lineCount <= MAX_LINE_COUNT_UNDER_DRAWING);
  const minLineCount = Math.max(MAX_NAME_LINE_COUNT, ...unsplitLineCounts);
  for (let lineCount = minLineCount; lineCount <= MAX_LINE_COUNT_UNDER_DRAWING; lineCount++) {
    const columns = splitIntoColumns(groups, lineCount, localizer);
    if (columns.length <= COLUMNS_PER_PAGE) return [columns];
  }
  const columns = splitIntoColumns(groups, FULL_PAGE_LINE_COUNT, localizer);
  return [[], ...splitIntoChunks(columns, COLUMNS_PER_PAGE)];
}

/** Includes the line of column titles. */
export function countTableLines(columns: TableColumn[]): number {
  return Math.max(0, ...columns.map((groups) => 1 + sumBy(groups, countGroupLines)));
}

function renderGroup(group: TableGroup): Markup[] {
  const { description, location, positions } = group;
  return Array.from(
    { length: countGroupLines(group) },
    (_, index) =>
      html`<div class="line">
        <span class="description">${description[index]}</span>
        <span class="location">${location[index]}</span>
        <span class="y">${positions[index]?.y}</span>
        <span>${positions[index]?.x}</span>
      </div>`,
  );
}

export function renderMachiningTable(columns: TableColumn[], { t }: Localizer): Markup {
  const heading = renderGroup({
    description: [t('drawing.machining')],
    location: [t('drawing.sheet.face')],
    positions: [{ y: 'Y', x: 'X' }],
  });
  const renderColumn = (groups: TableColumn): Markup =>
    html`<div>
      <div class="heading">${heading}</div>
      ${groups.map((group) => html`<div class="group">${renderGroup(group)}</div>`)}
    </div>`;
  return html`<div class="table">${columns.map(renderColumn)}</div>`;
}
