import { sampleArc } from '../geometry/arcs';
import { PIECE_ENDS } from '../geometry/endCuts';
import { isNear } from '../geometry/intervals';
import type { Interval, PieceEnd, PieceGeometry } from '../geometry/types';
import { createLine, createPaths, createPolyline, createRectangle } from '../shapes/paths';
import { createText, getTextBounds, measureText } from '../shapes/text';
import type { Paint, Point, Polyline, Shape, TextShape } from '../shapes/types';
import { getBodyBounds } from './drawBody';
import { PAGE_PADDING } from './fitScale';
import { getLeaderLength } from './labelSpace';
import type { PieceLayout, PlacedView } from './layOutPiece';
import { spreadLabels } from './spreadLabels';
import { FONT_SIZE, LABEL_GAP, LABEL_PITCH, PATH_STYLES, TEXT_STYLES } from './styles';
import { isYDownwards, type Ordinate } from './viewLabels';

const TICK_SIZE = 3;
/** Between a corner and its extension line. */
const CORNER_GAP = 2;
/** The straight ends of a leader, on both sides of its slope. */
const LEADER_STUB = 3;

/** Keeps lines that pass behind `label` from striking through it. */
export function addBackdrop(label: TextShape, fill: Paint = 'paper'): Shape[] {
  return [...createPaths([createRectangle(getTextBounds(label))], { fill }), label];
}

export function drawDimensionLine({ min, max }: Interval, y: number): Shape[] {
  const ticks = [min, max].map((x) =>
    createLine(x - TICK_SIZE, y + TICK_SIZE, x + TICK_SIZE, y - TICK_SIZE),
  );
  return createPaths([createLine(min, y, max, y), ...ticks], PATH_STYLES.dimensionLine);
}

export function drawOverallLength(
  { views, column, texts }: PieceLayout,
  { startMm, lengthMm }: PieceGeometry,
): Shape[] {
  const { view, band, toPage } = views[0];
  const { fontSize } = TEXT_STYLES.overallLength;
  const lineY = PAGE_PADDING + fontSize + LABEL_GAP;
  const points = view.layers.flatMap((layer) => layer.points);
  const [start, end] = [startMm, startMm + lengthMm].map((xMm) => {
    const cornerYs = points.filter(({ x }) => isNear(x, xMm)).map((point) => toPage(point).y);
    return {
      x: toPage({ x: xMm, y: 0 }).x,
      y: cornerYs.length > 0 ? Math.min(...cornerYs) : band.max,
    };
  });
  const extensionLines = [start, end].map(({ x, y }) =>
    createLine(x, lineY - TICK_SIZE, x, y - CORNER_GAP),
  );
  const slot = {
    preferredCenter: (start.x + end.x) / 2,
    size: measureText(texts.overallLength, fontSize),
  };
  const [x] = spreadLabels([slot], column);
  return [
    ...createPaths(extensionLines, PATH_STYLES.extensionLine),
    ...drawDimensionLine({ min: start.x, max: end.x }, lineY),
    createText(
      texts.overallLength,
      { x, y: PAGE_PADDING + fontSize / 2 },
      TEXT_STYLES.overallLength,
    ),
  ];
}

/** The outer labels beside a view overhang it by half their height. */
function getLabelColumn({ band }: PlacedView): Interval {
  return { min: band.min - LABEL_PITCH / 2, max: band.max + LABEL_PITCH / 2 };
}

/** A row or column of ordinates, in coordinates along it and outwards from the view. */
interface OrdinateStrip {
  /** In page order. */
  ordinates: Ordinate[];
  range: Interval;
  isVertical: boolean;
  getPosition: (valueMm: number) => number;
  getOutset: (point: Point) => number;
  toPagePoint: (position: number, outset: number) => Point;
}

/** Where an extension line starts: at its farthest centre or its nearest corner. */
function getLineStart({ centers, corners }: Ordinate, { getOutset }: OrdinateStrip): number {
  const cornerStart = corners.reduce((max, corner) => Math.max(max, getOutset(corner)), -Infinity);
  return centers.reduce(
    (min, center) => Math.min(min, getOutset(center)),
    corners.length > 0 ? cornerStart + CORNER_GAP : 0,
  );
}

function drawOrdinateStrip(strip: OrdinateStrip): Shape[] {
  const { ordinates, range, isVertical, getPosition, toPagePoint } = strip;
  const leaderLength = getLeaderLength(ordinates);
  const slots = ordinates.map(({ valueMm }) => ({
    preferredCenter: getPosition(valueMm),
    size: LABEL_PITCH,
  }));
  const centers = spreadLabels(slots, range);
  const lines = ordinates.map((ordinate, index) =>
    createPolyline([
      toPagePoint(slots[index].preferredCenter, getLineStart(ordinate, strip)),
      toPagePoint(slots[index].preferredCenter, LEADER_STUB),
      toPagePoint(centers[index], leaderLength - LEADER_STUB),
      toPagePoint(centers[index], leaderLength),
    ]),
  );
  const style = isVertical ? TEXT_STYLES.verticalDimension : TEXT_STYLES.dimension;
  const labels = ordinates.map(({ text }, index) => {
    const outset = leaderLength + LABEL_GAP + measureText(text, FONT_SIZE) / 2;
    return createText(text, toPagePoint(centers[index], outset), style);
  });
  return [...createPaths(lines, PATH_STYLES.extensionLine), ...labels];
}

/** Draws the running dimensions: x below the view and y on its left. */
export function drawOrdinates(
  placedView: PlacedView,
  { column, pieceColumn }: PieceLayout,
): Shape[] {
  const { xOrdinates, yOrdinates, band, space, toPage } = placedView;
  const left = pieceColumn.min - space.gutters.START;
  return [
    ...drawOrdinateStrip({
      ordinates: xOrdinates,
      range: column,
      isVertical: true,
      getPosition: (x) => toPage({ x, y: 0 }).x,
      getOutset: (point) => toPage(point).y - band.max,
      toPagePoint: (x, outset) => ({ x, y: band.max + outset }),
    }),
    ...drawOrdinateStrip({
      ordinates: isYDownwards(placedView.view) ? yOrdinates : [...yOrdinates].reverse(),
      range: getLabelColumn(placedView),
      isVertical: false,
      getPosition: (y) => toPage({ x: 0, y }).y,
      getOutset: (point) => left - toPage(point).x,
      toPagePoint: (y, outset) => ({ x: left - outset, y }),
    }),
  ];
}

/** The square line through the long point, and the arc from it to the cut. */
function traceAngle(
  longPoint: Point,
  shortPoint: Point,
  labelX: number,
): { lines: Polyline[]; labelY: number } {
  const rise = shortPoint.y - longPoint.y;
  const squareRad = (Math.sign(rise) * Math.PI) / 2;
  const cutRad = Math.atan2(rise, shortPoint.x - longPoint.x);
  const arc = sampleArc(longPoint, 0.75 * Math.abs(rise), squareRad, cutRad - squareRad);
  const squareLine = createLine(longPoint.x, longPoint.y, longPoint.x, shortPoint.y);
  return {
    lines: [squareLine, createPolyline([{ x: labelX, y: arc[0].y }, ...arc])],
    labelY: arc[0].y,
  };
}

function drawEndAngles(placedView: PlacedView, end: PieceEnd): Shape[] {
  const { angleLabels, toPage } = placedView;
  const { minX, maxX } = getBodyBounds(placedView);
  const [endX, outwardSign] = end === 'START' ? [minX, -1] : [maxX, 1];
  const angles = angleLabels
    .filter((label) => label.end === end)
    .map(({ text, longPoint, shortPoint }) => ({
      text,
      ...traceAngle(toPage(longPoint), toPage(shortPoint), endX),
    }))
    .sort((left, right) => left.labelY - right.labelY);
  const slots = angles.map(({ labelY }) => ({ preferredCenter: labelY, size: LABEL_PITCH }));
  const centers = spreadLabels(slots, getLabelColumn(placedView));

  const labels = angles.flatMap(({ text }, index) => {
    const x = endX + outwardSign * (LABEL_GAP + measureText(text, FONT_SIZE) / 2);
    return addBackdrop(createText(text, { x, y: centers[index] }, TEXT_STYLES.callout));
  });
  return [
    ...createPaths(
      angles.flatMap(({ lines }) => lines),
      PATH_STYLES.thinLine,
    ),
    ...labels,
  ];
}

export function drawAngles(placedView: PlacedView): Shape[] {
  return PIECE_ENDS.flatMap((end) => drawEndAngles(placedView, end));
}
