import { PIECE_TEXT_COLOR } from '@/services/model/pieceColors';

import { getDistance } from '../geometry/arcs';
import {
  containsBounds,
  createPaths,
  createPolyline,
  doBoundsOverlap,
  getBounds,
  getExtremePoints,
} from '../shapes/paths';
import { addBackdrop, createText, getTextBounds } from '../shapes/text';
import type { Bounds, Point, Polyline, Shape, TextShape } from '../shapes/types';

import type { Callout } from './callouts';
import { listBreakBounds } from './drawBody';
import { getCalloutWidth } from './labelSpace';
import type { PieceLayout } from './layOutPiece';
import { getBodyBounds, type PlacedView } from './placedView';
import { spreadLabels } from './spreadLabels';
import { CALLOUT_GAP, FONT_SIZE, LABEL_GAP, PATH_STYLES, TEXT_STYLES } from './styles';

/** Moves a callout aside, so that its leader slopes and is not taken for an edge. */
const LEADER_OFFSET = 6;

/** The directions from its start in which a marking is tried, the most natural first. */
const MARKING_DIRECTIONS = [
  [1, -1],
  [1, 0],
  [1, 1],
  [-1, -1],
  [-1, 0],
  [-1, 1],
];

function listMarkingCandidates({ marking, target }: Callout, { toPage }: PlacedView): TextShape[] {
  if (!marking) return [];
  const label = createText(marking.text, toPage(target), {
    ...TEXT_STYLES.marking,
    isVertical: marking.isVertical,
  });
  const { maxX, maxY } = getTextBounds(label);
  return MARKING_DIRECTIONS.map(([xSign, ySign]) => ({
    ...label,
    x: label.x + xSign * (maxX - label.x + LABEL_GAP),
    y: label.y + ySign * (maxY - label.y),
  }));
}

/** Writes markings on the piece, where they cover no feature and no other marking. */
function placeMarkings(placedView: PlacedView, layout: PieceLayout): Map<Callout, TextShape> {
  const { view, callouts, toPage } = placedView;
  const labelByCallout = new Map<Callout, TextShape>();
  if (!callouts.some(({ marking }) => marking)) return labelByCallout;

  const body = getBodyBounds(placedView);
  const subpaths = [...view.features, ...view.throughFeatures].map(({ subpath }) => subpath);
  const obstacles: Bounds[] = [
    ...listBreakBounds(body, layout),
    ...[...subpaths, ...view.visibleEdges].map((subpath) =>
      getBounds(getExtremePoints(subpath).map(toPage)),
    ),
  ];
  for (const callout of callouts) {
    const label = listMarkingCandidates(callout, placedView).find((candidate) => {
      const bounds = getTextBounds(candidate);
      return (
        containsBounds(body, bounds) && !obstacles.some((other) => doBoundsOverlap(bounds, other))
      );
    });
    if (!label) continue;
    labelByCallout.set(callout, label);
    obstacles.push(getTextBounds(label));
  }
  return labelByCallout;
}

/** Underlines `label`, and runs from the nearer end of that line towards `target`. */
function traceLeader(label: TextShape, target: Point, clearance: number): Polyline {
  const { minX, maxX, maxY } = getTextBounds(label);
  const [far, near] = (target.x <= label.x ? [maxX, minX] : [minX, maxX]).map((x) => ({
    x,
    y: maxY + 1,
  }));
  const fraction = 1 - clearance / getDistance(near, target);
  const tip = {
    x: near.x + (target.x - near.x) * fraction,
    y: near.y + (target.y - near.y) * fraction,
  };
  return createPolyline([far, near, tip]);
}

function drawCalloutRow(
  placedView: PlacedView,
  { column, pieceColumn, scale }: PieceLayout,
  callouts: Callout[],
): Shape[] {
  const { caption, band, space, toPage } = placedView;
  const y = band.min - space.above + FONT_SIZE / 2;

  const slots = callouts.map((callout) => {
    const size = getCalloutWidth(callout);
    const { x } = toPage(callout.target);
    const side = x + LEADER_OFFSET + size <= column.max ? 1 : -1;
    return { preferredCenter: x + side * (LEADER_OFFSET + size / 2), size };
  });
  // A leader from any farther left would cross the y ordinates.
  const centers = spreadLabels(slots, { min: pieceColumn.min, max: column.max });
  const labels = callouts.map(({ text }, index) =>
    createText(text, { x: centers[index], y }, TEXT_STYLES.callout),
  );
  const leaders = callouts.map(({ target, clearanceMm }, index) =>
    traceLeader(labels[index], toPage(target), clearanceMm * scale),
  );
  const captionCenter = { x: column.min + (space.captionWidth - CALLOUT_GAP) / 2, y };
  return [
    ...[createText(caption, captionCenter, TEXT_STYLES.caption), ...labels].flatMap((label) =>
      addBackdrop(label),
    ),
    ...createPaths(leaders, PATH_STYLES.thinLine),
  ];
}

/** Draws the caption of a view, the sizes of its features and its text markings. */
export function drawCallouts(
  placedView: PlacedView,
  layout: PieceLayout,
  highlightedGroupId: string | null,
): Shape[] {
  const markings = placeMarkings(placedView, layout);
  const rowCallouts = placedView.callouts.filter((callout) => !markings.has(callout));
  return [
    ...[...markings].flatMap(([{ marking }, label]) =>
      marking?.groupId === highlightedGroupId
        ? addBackdrop({ ...label, fill: { color: PIECE_TEXT_COLOR } }, 'highlight')
        : addBackdrop(label, 'material'),
    ),
    ...drawCalloutRow(placedView, layout, rowCallouts),
  ];
}
