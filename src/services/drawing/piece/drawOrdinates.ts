import { isYDownwards } from '../geometry/faces';
import type { Interval } from '../geometry/types';
import { createPaths, createPolyline } from '../shapes/paths';
import { createText, measureText } from '../shapes/text';
import type { Point, Shape } from '../shapes/types';

import { getLeaderLength } from './labelSpace';
import type { PieceLayout } from './layOutPiece';
import { getLabelColumn, type PlacedView } from './placedView';
import { spreadLabels } from './spreadLabels';
import { CORNER_GAP, FONT_SIZE, LABEL_GAP, LABEL_PITCH, PATH_STYLES, TEXT_STYLES } from './styles';
import type { Ordinate } from './viewLabels';

/** The straight ends of a leader, on both sides of its slope. */
const LEADER_STUB = 3;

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
      ordinates: isYDownwards(placedView.view.name) ? yOrdinates : [...yOrdinates].reverse(),
      range: getLabelColumn(placedView),
      isVertical: false,
      getPosition: (y) => toPage({ x: 0, y }).y,
      getOutset: (point) => left - toPage(point).x,
      toPagePoint: (y, outset) => ({ x: left - outset, y }),
    }),
  ];
}
