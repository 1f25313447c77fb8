import type { Feature, FeatureGroup, PieceGeometry } from '@/services/drawing/geometry/types';
import {
  describeGroup,
  describeLocation,
  formatDimension,
} from '@/services/drawing/piece/describeFeatures';
import { getBounds, getExtremePoints } from '@/services/drawing/shapes/paths';
import { measureText } from '@/services/drawing/shapes/text';
import type { Localizer } from '@/services/i18n/localizer';
import { groupBy, splitIntoChunks } from '@/utils/collections';

import { CELL_PADDING, CELL_WIDTHS, TABLE_FONT_SIZE } from './sheetStyles';

/** One line of the table. Lines have one height, so pages are counted without rendering them. */
export interface TableLine {
  description: string;
  location: string;
  y: string;
  x: string;
}

/** The lines of one group of features, or those of them that one column holds. */
type TableBlock = TableLine[];

export type TableColumn = TableBlock[];

const COLUMNS_PER_PAGE = 2;
const MIN_LINE_COUNT = 4;
const MAX_LINE_COUNT_UNDER_DRAWING = 12;
const FULL_PAGE_LINE_COUNT = 43;

function wrapWords(words: string[], separator: string, cell: keyof TableLine): string[] {
  const maxWidth = CELL_WIDTHS[cell] - CELL_PADDING;
  const lines: string[] = [];
  for (const word of words) {
    const joined = `${lines[lines.length - 1]}${separator}${word}`;
    if (lines.length > 0 && measureText(joined, TABLE_FONT_SIZE) <= maxWidth) {
      lines[lines.length - 1] = joined;
    } else if (measureText(word, TABLE_FONT_SIZE) <= maxWidth) {
      lines.push(word);
    } else {
      lines.push(...wrapWords(Array.from(word), '', cell));
    }
  }
  return lines;
}

/** A hole or a marking has a position. Any other feature has the range that it covers. */
function describePosition(feature: Feature, localizer: Localizer): Pick<TableLine, 'x' | 'y'> {
  const { spec, position, subpath, xPoints } = feature;
  const { minX, minY, maxX, maxY } = getBounds(
    spec.type === 'HOLE' || spec.type === 'SLOT' ? [position] : getExtremePoints(subpath),
  );
  const formatRange = (...endsMm: number[]): string =>
    [...new Set(endsMm.map((endMm) => formatDimension(endMm, localizer)))].join(' … ');
  if (spec.type === 'ANGLED_CUT')
    return { x: xPoints.length > 0 ? formatRange(minX, maxX) : '', y: '' };
  return { x: formatRange(minX, maxX), y: formatRange(minY, maxY) };
}

/** Lists each gauge line, as holes are marked out: its y, then every x along it. */
function listPositionLines(
  { features }: FeatureGroup,
  localizer: Localizer,
): Pick<TableLine, 'x' | 'y'>[] {
  const positions = [...features]
    .sort((left, right) => left.position.x - right.position.x)
    .map((feature) => ({ ...describePosition(feature, localizer), yMm: feature.position.y }));
  return [...groupBy(positions, ({ y }) => y).values()]
    .sort(([left], [right]) => left.yMm - right.yMm)
    .flatMap((row) => {
      const xTexts = [...new Set(row.map(({ x }) => x))];
      const yLines = wrapWords(row[0].y.split(/ (?=…)/), ' ', 'y');
      return wrapWords(xTexts, ' · ', 'x').flatMap((x) =>
        yLines.map((y, index) => ({ x: index === 0 ? x : '', y })),
      );
    });
}

function buildBlock(
  group: FeatureGroup,
  { section }: PieceGeometry,
  localizer: Localizer,
): TableBlock {
  const descriptions = wrapWords(describeGroup(group, localizer).split(' '), ' ', 'description');
  const locations = wrapWords(
    describeLocation(group, section, localizer).split(' '),
    ' ',
    'location',
  );
  const positionLines = listPositionLines(group, localizer);
  const lineCount = Math.max(descriptions.length, locations.length, positionLines.length);
  return Array.from({ length: lineCount }, (_, index) => ({
    description: descriptions[index] ?? '',
    location: locations[index] ?? '',
    ...(positionLines[index] ?? { x: '', y: '' }),
  }));
}

/** Fills columns of `maxLineCount` lines. A group that continues in a new one repeats its name. */
function splitIntoColumns(blocks: TableBlock[], maxLineCount: number): TableColumn[] {
  const columns: TableColumn[] = [];
  let freeLineCount = 0;
  for (const block of blocks) {
    const nameLines = block.filter(({ description, location }) => description || location);
    for (let index = 0; index < block.length;) {
      if (freeLineCount < Math.min(nameLines.length, maxLineCount)) {
        columns.push([]);
        freeLineCount = maxLineCount;
      }
      const lines = block.slice(index, index + freeLineCount);
      const names = index >= nameLines.length ? nameLines : [];
      columns[columns.length - 1].push(
        lines.map((line, lineIndex) => ({ ...(names[lineIndex] ?? line), x: line.x, y: line.y })),
      );
      index += lines.length;
      freeLineCount -= lines.length;
    }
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
  const blocks = geometry.groups.map((group) => buildBlock(group, geometry, localizer));
  for (let lineCount = MIN_LINE_COUNT; lineCount <= MAX_LINE_COUNT_UNDER_DRAWING; lineCount++) {
    const columns = splitIntoColumns(blocks, lineCount);
    if (columns.length <= COLUMNS_PER_PAGE) return [columns];
  }
  const columns = splitIntoColumns(blocks, FULL_PAGE_LINE_COUNT);
  return [[], ...splitIntoChunks(columns, COLUMNS_PER_PAGE)];
}
