// The text of the machining table, broken into lines of one height.
import type { Feature, FeatureGroup, PieceGeometry } from '@/services/drawing/geometry/types';
import {
  describeGroup,
  describeLocation,
  formatDimension,
} from '@/services/drawing/piece/describeFeatures';
import { getSubpathBounds } from '@/services/drawing/shapes/paths';
import type { Localizer } from '@/services/i18n/localizer';
import { groupBy } from '@/utils/collections';

import { preventLineBreaks, wrapText } from '../print/wrapText';

import { CELL_PADDING, CELL_WIDTHS, TABLE_FONT_SIZE } from './sheetStyles';

export const MAX_NAME_LINE_COUNT = 4;

interface Position {
  y: string;
  x: string;
}

/** Equal features of one face. Each array has one element for each line that it takes. */
export interface TableGroup {
  description: string[];
  location: string[];
  positions: Position[];
}

function wrapCell(text: string, cell: keyof typeof CELL_WIDTHS, maxLineCount = Infinity): string[] {
  const width = CELL_WIDTHS[cell] - CELL_PADDING;
  return wrapText(text, { width, fontSize: TABLE_FONT_SIZE, maxLineCount });
}

/** A hole or a slot has its centre. Any other feature has the range that it covers. */
function describePosition(feature: Feature, localizer: Localizer): Position {
  const { spec, position, subpath, xPoints } = feature;
  const formatExtent = (minMm: number, maxMm = minMm): string => {
    const min = preventLineBreaks(formatDimension(minMm, localizer));
    const max = maxMm === minMm ? min : preventLineBreaks(formatDimension(maxMm, localizer));
    return min === max ? min : `${min} … ${max}`;
  };
  if (spec.type === 'HOLE' || spec.type === 'SLOT') {
    return { x: formatExtent(position.x), y: formatExtent(position.y) };
  }
  const { minX, minY, maxX, maxY } = getSubpathBounds(subpath);
  if (spec.type === 'ANGLED_CUT') {
    return { x: xPoints.length > 0 ? formatExtent(minX, maxX) : '', y: '' };
  }
  return { x: formatExtent(minX, maxX), y: formatExtent(minY, maxY) };
}

/** Lists each gauge line, as holes are marked out: its y, then every x along it. */
function listPositionLines({ features }: FeatureGroup, localizer: Localizer): Position[] {
  const positions = [...features]
    .sort((left, right) => left.position.x - right.position.x)
    .map((feature) => ({ ...describePosition(feature, localizer), yMm: feature.position.y }));
  return [...groupBy(positions, ({ y }) => y).values()]
    .sort(([left], [right]) => left.yMm - right.yMm)
    .flatMap((row) => {
      const xTexts = [...new Set(row.map(({ x }) => preventLineBreaks(x)))];
      const yLines = wrapCell(row[0].y, 'y');
      return wrapCell(xTexts.join('\u00A0· '), 'x').flatMap((x) =>
        yLines.map((y, index) => ({ x: index === 0 ? x : '', y })),
      );
    });
}

export function listTableGroups(
  { groups, section }: PieceGeometry,
  localizer: Localizer,
): TableGroup[] {
  return groups.map((group) => ({
    description: wrapCell(describeGroup(group, localizer), 'description', MAX_NAME_LINE_COUNT),
    location: wrapCell(
      describeLocation(group, section, localizer),
      'location',
      MAX_NAME_LINE_COUNT,
    ),
    positions: listPositionLines(group, localizer),
  }));
}

export function countGroupLines({ description, location, positions }: TableGroup): number {
  return Math.max(description.length, location.length, positions.length);
}

/** A repeated `26 holes` would read as 26 more, so the rest of a split group says what it is. */
export function markContinued(group: TableGroup, { t }: Localizer): TableGroup {
  const text = t('report.continued', { title: group.description.join(' ') });
  return { ...group, description: wrapCell(text, 'description', MAX_NAME_LINE_COUNT) };
}
