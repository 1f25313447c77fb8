import type { Feature, FeatureGroup, PieceGeometry } from '@/services/drawing/geometry/types';
import {
  describeGroup,
  describeLocation,
  formatDimension,
} from '@/services/drawing/piece/describeFeatures';
import { getBounds, getExtremePoints } from '@/services/drawing/shapes/paths';
import { measureText } from '@/services/drawing/shapes/text';
import type { Localizer } from '@/services/i18n/localizer';
import { groupBy } from '@/utils/collections';

import { CELL_PADDING, TABLE_COLUMN_WIDTHS, TABLE_FONT_SIZE } from './sheetStyles';

/** One line of the table. Lines have one height, so pages are counted without rendering them. */
export interface TableLine {
  description: string;
  location: string;
  y: string;
  x: string;
}

/** The lines of one group of features, or those of them that one page holds. */
export type TableBlock = TableLine[];

function wrapWords(words: string[], separator: string, column: keyof TableLine): string[] {
  const maxWidth = TABLE_COLUMN_WIDTHS[column] - CELL_PADDING;
  const lines: string[] = [];
  for (const word of words) {
    const joined = `${lines[lines.length - 1]}${separator}${word}`;
    if (lines.length > 0 && measureText(joined, TABLE_FONT_SIZE) <= maxWidth) {
      lines[lines.length - 1] = joined;
    } else if (measureText(word, TABLE_FONT_SIZE) <= maxWidth) {
      lines.push(word);
    } else {
      lines.push(...wrapWords(Array.from(word), '', column));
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
      return wrapWords(xTexts, ' · ', 'x').map((x) => ({ x, y: row[0].y }));
    });
}

function buildBlock(
  group: FeatureGroup,
  positionLines: Pick<TableLine, 'x' | 'y'>[],
  { section }: PieceGeometry,
  localizer: Localizer,
): TableBlock {
  const descriptions = wrapWords(describeGroup(group, localizer).split(' '), ' ', 'description');
  const locations = wrapWords(
    describeLocation(group, section, localizer).split(' '),
    ' ',
    'location',
  );
  const lineCount = Math.max(descriptions.length, locations.length, positionLines.length);
  return Array.from({ length: lineCount }, (_, index) => ({
    description: descriptions[index] ?? '',
    location: locations[index] ?? '',
    ...(positionLines[index] ?? { x: '', y: '' }),
  }));
}

/** Splits the table into pages. A group that continues on a new page repeats its description. */
export function paginateMachiningTable(
  geometry: PieceGeometry,
  localizer: Localizer,
  lineCounts: { firstPage: number; laterPage: number },
): TableBlock[][] {
  const pages: TableBlock[][] = [[]];
  let freeLineCount = lineCounts.firstPage;
  for (const group of geometry.groups) {
    let positionLines = listPositionLines(group, localizer);
    while (positionLines.length > 0) {
      const block = buildBlock(group, positionLines.slice(0, freeLineCount), geometry, localizer);
      if (block.length > freeLineCount && freeLineCount < lineCounts.laterPage) {
        pages.push([]);
        freeLineCount = lineCounts.laterPage;
        continue;
      }
      pages[pages.length - 1].push(block.slice(0, freeLineCount));
      positionLines = positionLines.slice(freeLineCount);
      freeLineCount = Math.max(0, freeLineCount - block.length);
    }
  }
  return pages;
}
