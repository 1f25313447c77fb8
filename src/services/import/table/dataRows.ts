import type { ColumnLayout, Table, TableRow } from './types';

const TOTAL_PATTERN =
  /^(grand |sub[- ]?|sous[- ])?(totals?|totais|totales|totaux|sum|soma|suma|somme)([\s:]|$)/i;

export function isTotalRow({ cells }: TableRow): boolean {
  // Only the first text counts: a remark further along the row can start with the same word.
  const firstText = cells.find((cell) => /^\D/.test(cell)) ?? '';
  return TOTAL_PATTERN.test(firstText);
}

/** Returns the rows below the titles and the header, without the totals. */
export function getDataRows(
  { rows }: Table,
  { headerIndex }: Pick<ColumnLayout, 'headerIndex'>,
): TableRow[] {
  const firstIndex =
    headerIndex === null ? rows.findIndex(({ cells }) => /\d/.test(cells.join())) : headerIndex + 1;
  return rows.slice(Math.max(0, firstIndex)).filter((row) => !isTotalRow(row));
}

export function getTitleRows({ rows }: Table, { headerIndex }: ColumnLayout): TableRow[] {
  return rows.slice(0, headerIndex ?? 0);
}
