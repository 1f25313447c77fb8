import type { Size } from '../shapes/types';

import {
  type Content,
  type Fit,
  getColumnWidth,
  getContentHeight,
  getMaxAxisWidth,
  getMinGapWidth,
  getSectionSize,
  MAX_ROW_FILL,
  measureContent,
} from './content';
import { getMinAxisWidth } from './lengthAxis';
import { limitLabels } from './limitLabels';
import { LABEL_PITCH } from './styles';

/** The drawn size of the section's longer side, below which the frame is enlarged. */
const MIN_SECTION_SIZE = 34;
const MIN_SLENDER_SECTION_SIZE = 12;
/** The fraction of the frame that the section of a shortened piece may take. */
const MAX_SECTION_FRACTION = 0.3;
/** Breaks are used only when they enlarge the piece by this factor. */
const MIN_BREAK_GAIN = 1.4;
const MAX_SCALE = 6;
const ENLARGEMENT_STEP = 1.06;
const BISECTION_STEP_COUNT = 24;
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
  const maxSectionSize = MAX_SECTION_FRACTION * Math.min(frame.width, frame.height);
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
