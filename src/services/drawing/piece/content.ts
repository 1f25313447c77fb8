// How large the parts of a drawing are at a given scale.
import { sumBy } from '@/utils/collections';

import type { DrawnSection } from '../geometry/types';
import type { Size } from '../shapes/types';

import { type LabelSpace, measureLabelSpace } from './labelSpace';
import type { Stretches } from './lengthAxis';
import { LABEL_PITCH } from './styles';
import type { ViewLabels } from './viewLabels';

export const PAGE_PADDING = 8;
export const OVERALL_LENGTH_HEIGHT = 24;
export const VIEW_GAP = 10;
export const END_VIEW_GAP = 8;

/** Rows of ordinates that are any fuller fan out too far from their features. */
export const MAX_ROW_FILL = 0.9;

/** The least width of a shortened stretch follows the drawn section, within these limits. */
const GAP_WIDTH = { min: 26, max: 64, sectionFraction: 0.6 };

/** What a drawing must hold, apart from its scale. */
export interface Content {
  section: DrawnSection;
  stretches: Stretches;
  rows: { labels: ViewLabels; space: LabelSpace }[];
  /** Between the piece and the sides of the column that holds the lengthwise views. */
  leftMargin: number;
  rightMargin: number;
  minRowWidth: number;
  minEndViewWidth: number;
}

export interface Fit {
  content: Content;
  frame: Size;
  scale: number;
}

export function measureContent(
  viewLabels: ViewLabels[],
  base: Pick<Content, 'section' | 'stretches' | 'minEndViewWidth'>,
): Content {
  const rows = viewLabels.map((labels) => ({ labels, space: measureLabelSpace(labels) }));
  const getMax = (getValue: (space: LabelSpace) => number): number =>
    Math.max(...rows.map(({ space }) => getValue(space)));
  const leftMargin = getMax(({ left, gutters, captionWidth }) =>
    Math.max(left + gutters.START, captionWidth),
  );
  return {
    ...base,
    rows,
    leftMargin,
    rightMargin: Math.max(
      LABEL_PITCH / 2,
      getMax(({ gutters }) => gutters.END),
    ),
    minRowWidth: getMax(({ ordinatesWidth, calloutsWidth }) =>
      Math.max(ordinatesWidth / MAX_ROW_FILL, leftMargin + calloutsWidth),
    ),
  };
}

export function getSectionSize({ section }: Content): number {
  return Math.max(section.heightMm, section.widthMm);
}

export function getMinGapWidth(content: Content, scale: number): number {
  const width = GAP_WIDTH.sectionFraction * getSectionSize(content) * scale;
  return Math.max(GAP_WIDTH.min, Math.min(width, GAP_WIDTH.max));
}

export function getEndViewWidth({ section, minEndViewWidth }: Content, scale: number): number {
  return Math.max(minEndViewWidth, section.widthMm * scale);
}

export function getColumnWidth({ content, frame, scale }: Fit): number {
  return frame.width - 2 * PAGE_PADDING - END_VIEW_GAP - getEndViewWidth(content, scale);
}

export function getMaxAxisWidth(fit: Fit): number {
  return getColumnWidth(fit) - fit.content.leftMargin - fit.content.rightMargin;
}

/** The height of a view with its y ordinates, the outer two of which overhang it by half. */
export function getBandHeight({ labels, space }: Content['rows'][number], scale: number): number {
  const { minY, maxY } = labels.view.bounds;
  const overhang = space.minColumnHeight > 0 ? LABEL_PITCH : 0;
  return Math.max((maxY - minY) * scale, space.minColumnHeight - overhang);
}

export function getContentHeight({ rows }: Content, scale: number): number {
  const rowsHeight = sumBy(
    rows,
    (row) => row.space.above + getBandHeight(row, scale) + row.space.below,
  );
  return 2 * PAGE_PADDING + OVERALL_LENGTH_HEIGHT + rowsHeight + VIEW_GAP * (rows.length - 1);
}
