import { sumBy } from '@/utils/collections';

import type { DrawnSection } from '../geometry/types';
import type { Size } from '../shapes/types';
import { type LabelSpace, limitLabels, measureLabelSpace } from './labelSpace';
import { getMinAxisWidth, type Stretches } from './lengthAxis';
import { LABEL_PITCH } from './styles';
import type { ViewLabels } from './viewLabels';

export const PAGE_PADDING = 8;
export const OVERALL_LENGTH_HEIGHT = 24;
export const VIEW_GAP = 10;
export const END_VIEW_GAP = 8;

/** The drawn size of the section's longer side, below which the frame is enlarged. */
const MIN_SECTION_SIZE = 34;
const MIN_SLENDER_SECTION_SIZE = 12;
/** The share of the frame that the section of a shortened piece may take. */
const MAX_SECTION_SHARE = 0.3;
/** Breaks are used only when they enlarge the piece by this factor. */
const MIN_BREAK_GAIN = 1.4;
const MAX_SCALE = 6;
const ENLARGEMENT_STEP = 1.06;
const BISECTION_STEP_COUNT = 24;
/** Rows of ordinates that are any fuller fan out too far from their features. */
const MAX_ROW_FILL = 0.9;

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

function getSectionSize({ section }: Content): number {
  return Math.max(section.heightMm, section.widthMm);
}

function getPieceLength({ stretches }: Content): number {
  return stretches.max - stretches.min;
}

/** The scale below which a view is too small for its features, or for the ordinates beside it. */
function getMinScale(content: Content, { width }: Size): number {
  const columnHeight = Math.max(...content.rows.map(({ space }) => space.minColumnHeight));
  const minSize = Math.max(
    MIN_SECTION_SIZE,
    width / 24,
    Math.min(columnHeight / 2, 3 * MIN_SECTION_SIZE),
  );
  const scale = Math.min(MAX_SCALE, minSize / getSectionSize(content));
  if (content.stretches.gaps.length > 0) return scale;
  // A piece that cannot be shortened stays slender, or its labels would be tiny beside it.
  const slenderScale = MIN_SLENDER_SECTION_SIZE / getSectionSize(content);
  return Math.min(scale, Math.max(slenderScale, width / 2 / getPieceLength(content)));
}

export function getMinGapWidth(content: Content, scale: number): number {
  return Math.max(26, Math.min(0.6 * getSectionSize(content) * scale, 64));
}

export function getEndViewWidth({ section, minEndViewWidth }: Content, scale: number): number {
  return Math.max(minEndViewWidth, section.widthMm * scale);
}

function getColumnWidth({ content, frame, scale }: Fit): number {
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

function findLargestScale(isFitting: (scale: number) => boolean, maxScale: number): number {
  if (isFitting(maxScale)) return maxScale;
  let [low, high] = [0, maxScale];
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (low + high) / 2;
    if (isFitting(middle)) low = middle;
    else high = middle;
  }
  return low;
}

function isPieceFitting(fit: Fit, minGapWidth = getMinGapWidth(fit.content, fit.scale)): boolean {
  const { content, frame, scale } = fit;
  return (
    getContentHeight(content, scale) <= frame.height &&
    getMinAxisWidth(content.stretches, scale, minGapWidth) <= getMaxAxisWidth(fit)
  );
}

function isFitting(fit: Fit): boolean {
  return fit.content.minRowWidth <= getColumnWidth(fit) && isPieceFitting(fit);
}

function selectScale(content: Content, frame: Size): number {
  const wholeScale = findLargestScale(
    (scale) => isPieceFitting({ content, frame, scale }, Infinity),
    MAX_SCALE,
  );
  const maxSectionSize = MAX_SECTION_SHARE * Math.min(frame.width, frame.height);
  const brokenScale = findLargestScale(
    (scale) => isPieceFitting({ content, frame, scale }),
    Math.min(MAX_SCALE, maxSectionSize / getSectionSize(content)),
  );
  return brokenScale > MIN_BREAK_GAIN * wholeScale ? brokenScale : wholeScale;
}

/** Leaves out the labels that `fit.frame` has no room for. Short columns keep all of theirs. */
function limitContent(fit: Fit): Content {
  const { content, frame, scale } = fit;
  const xOrdinates = MAX_ROW_FILL * getColumnWidth(fit);
  const callouts = getColumnWidth(fit) - content.leftMargin;
  const limitColumns = (columnHeight: number): Content =>
    measureContent(
      content.rows.map(({ labels }) =>
        limitLabels(labels, { xOrdinates, yOrdinates: columnHeight, callouts }),
      ),
      content,
    );
  let columnHeight = frame.height;
  while (
    columnHeight > 2 * LABEL_PITCH &&
    getContentHeight(limitColumns(columnHeight), scale) > frame.height
  ) {
    columnHeight *= 0.8;
  }
  return limitColumns(columnHeight);
}

/**
 * Chooses the scale at which `content` fills `size`. Labels keep their own size, so a crowded piece
 * gets a larger frame, which its renderer reduces. Past `maxEnlargement` labels are left out.
 */
export function fitContent(content: Content, size: Size, maxEnlargement: number): Fit {
  const minScale = getMinScale(content, size);
  const enlargeFrame = (enlargement: number): Fit => ({
    content,
    frame: { width: size.width * enlargement, height: size.height * enlargement },
    scale: minScale,
  });

  let enlargement = 1;
  while (enlargement < maxEnlargement && !isFitting(enlargeFrame(enlargement))) {
    enlargement = Math.min(maxEnlargement, enlargement * ENLARGEMENT_STEP);
  }
  const fit = enlargeFrame(enlargement);
  const keptContent = isFitting(fit) ? content : limitContent(fit);
  // When nothing fits, the drawing outgrows the frame instead of collapsing.
  const scale =
    selectScale(keptContent, fit.frame) ||
    Math.min(minScale, fit.frame.width / getPieceLength(content));
  return { content: keptContent, frame: fit.frame, scale };
}
