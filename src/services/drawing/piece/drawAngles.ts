import { sampleArc } from '../geometry/arcs';
import { PIECE_ENDS } from '../geometry/endCuts';
import type { PieceEnd } from '../geometry/types';
import { createLine, createPaths, createPolyline } from '../shapes/paths';
import { addBackdrop, createText, measureText } from '../shapes/text';
import type { Point, Polyline, Shape } from '../shapes/types';

import { getBodyBounds, getLabelColumn, type PlacedView } from './placedView';
import { spreadLabels } from './spreadLabels';
import { FONT_SIZE, LABEL_GAP, LABEL_PITCH, PATH_STYLES, TEXT_STYLES } from './styles';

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
