import type { Localizer } from '@/services/i18n/localizer';
import type { Projection } from '@/services/model/appSettings';
import { sumBy } from '@/utils/collections';

import { isRound, isYDownwards } from '../geometry/faces';
import type { Interval, PieceGeometry } from '../geometry/types';
import { measureText } from '../shapes/text';
import type { Size } from '../shapes/types';

import {
  type Content,
  END_VIEW_GAP,
  type Fit,
  getBandHeight,
  getContentHeight,
  getEndViewWidth,
  getMaxAxisWidth,
  getMinGapWidth,
  measureContent,
  OVERALL_LENGTH_HEIGHT,
  PAGE_PADDING,
  VIEW_GAP,
} from './content';
import { formatDimension } from './describeFeatures';
import { fitContent } from './fitScale';
import { getMaxTextWidth } from './labelSpace';
import { createLengthAxis, findStretches } from './lengthAxis';
import { countLabels } from './limitLabels';
import type { PlacedView } from './placedView';
import { FONT_SIZE, PROFILE_CAPTION_HEIGHT, TEXT_STYLES } from './styles';
import { listViewLabels } from './viewLabels';

const MAX_PROFILE_WIDTH_FRACTION = 0.16;
const MAX_EXTRA_VIEW_GAP = 24;

export interface LayoutOptions extends Size {
  projection: Projection;
  localizer: Localizer;
  /** Draws the whole length, with no breaks. */
  isTrueScale: boolean;
  /** How many times larger than `width` × `height` a crowded drawing may be. */
  maxEnlargement: number;
}

export interface PieceLayout extends Size {
  /** Page units per millimetre, the same in every view. */
  scale: number;
  views: PlacedView[];
  /** The columns of the page that hold the lengthwise views with their labels, and without. */
  column: Interval;
  pieceColumn: Interval;
  endViewColumn: Interval;
  breakXs: number[];
  texts: { overallLength: string; width: string; profile: string };
  hasOmittedLabels: boolean;
}

function formatTexts(
  { section, lengthMm, profile }: PieceGeometry,
  options: LayoutOptions,
): PieceLayout['texts'] {
  const hasRoomForProfile =
    measureText(profile, FONT_SIZE) <= MAX_PROFILE_WIDTH_FRACTION * options.width;
  return {
    overallLength: options.localizer.formatLength(lengthMm),
    width: section.isWidthKnown
      ? `${isRound(section) ? 'Ø' : ''}${formatDimension(section.widthMm, options.localizer)}`
      : '',
    profile: hasRoomForProfile ? profile : '',
  };
}

/** European projection puts the view from above below the front; American puts it above. */
function orderRows({ rows }: Content, projection: Projection): Content['rows'] {
  const unrolled = rows.filter(({ labels }) => labels.view.name === 'UNROLLED');
  const projected = rows.filter((row) => !unrolled.includes(row));
  return [...(projection === 'EU' ? projected : projected.reverse()), ...unrolled];
}

function placeViews(
  fit: Fit,
  projection: Projection,
  getPageX: (xMm: number) => number,
): PlacedView[] {
  const { content, frame, scale } = fit;
  const spareHeight = Math.max(0, frame.height - getContentHeight(content, scale));
  const viewGap = VIEW_GAP + Math.min(MAX_EXTRA_VIEW_GAP, spareHeight / (content.rows.length + 1));
  let top = PAGE_PADDING + OVERALL_LENGTH_HEIGHT;
  return orderRows(content, projection).map((row) => {
    const { labels, space } = row;
    const band = { min: top + space.above, max: top + space.above + getBandHeight(row, scale) };
    top = band.max + space.below + viewGap;

    const { minY, maxY } = labels.view.bounds;
    const yScale = isYDownwards(labels.view.name) ? scale : -scale;
    const originY = (band.min + band.max) / 2 - ((minY + maxY) / 2) * yScale;
    return {
      ...labels,
      space,
      band,
      toPage: ({ x, y }) => ({ x: getPageX(x), y: originY + y * yScale }),
    };
  });
}

export function layOutPiece(geometry: PieceGeometry, options: LayoutOptions): PieceLayout {
  const { localizer, projection, isTrueScale, maxEnlargement } = options;
  const texts = formatTexts(geometry, options);
  const viewLabels = geometry.views.map((view) =>
    listViewLabels(view, geometry.lengthMm, localizer),
  );
  const stretches = { ...findStretches(geometry), ...(isTrueScale && { gaps: [] }) };
  const minEndViewWidth = getMaxTextWidth([{ text: texts.width }, { text: texts.profile }]);
  const fullContent = measureContent(viewLabels, {
    section: geometry.section,
    stretches,
    minEndViewWidth,
  });
  const fit = fitContent(fullContent, options, maxEnlargement);
  const { content, scale } = fit;
  const axis = createLengthAxis(stretches, scale, {
    maxWidth: getMaxAxisWidth(fit),
    minGapWidth: getMinGapWidth(content, scale),
  });

  const viewWidth = content.leftMargin + axis.width + content.rightMargin;
  const lengthTextWidth = measureText(texts.overallLength, TEXT_STYLES.overallLength.fontSize);
  const columnWidth = Math.max(viewWidth, content.minRowWidth, lengthTextWidth);
  const endViewWidth = getEndViewWidth(content, scale);
  // The view from the start goes on the right in European projection, and on the left in American.
  const columnLeft = PAGE_PADDING + (projection === 'EU' ? 0 : endViewWidth + END_VIEW_GAP);
  const endViewLeft = PAGE_PADDING + (projection === 'EU' ? columnWidth + END_VIEW_GAP : 0);
  const pieceLeft = columnLeft + content.leftMargin;
  const views = placeViews(fit, projection, (xMm) => pieceLeft + axis.getOffset(xMm));
  const lastView = views[views.length - 1];

  return {
    width: 2 * PAGE_PADDING + columnWidth + END_VIEW_GAP + endViewWidth,
    height:
      lastView.band.max + Math.max(lastView.space.below, PROFILE_CAPTION_HEIGHT) + PAGE_PADDING,
    scale,
    views,
    column: { min: columnLeft, max: columnLeft + columnWidth },
    pieceColumn: { min: pieceLeft, max: pieceLeft + axis.width },
    endViewColumn: { min: endViewLeft, max: endViewLeft + endViewWidth },
    breakXs: axis.breakOffsets.map((offset) => pieceLeft + offset),
    texts,
    hasOmittedLabels: sumBy(views, countLabels) < sumBy(viewLabels, countLabels),
  };
}
