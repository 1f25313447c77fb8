import { isNear } from '../geometry/intervals';
import type { Interval, PieceGeometry } from '../geometry/types';
import { createLine, createPaths } from '../shapes/paths';
import { createText, measureText } from '../shapes/text';
import type { Shape } from '../shapes/types';

import { PAGE_PADDING } from './content';
import type { PieceLayout } from './layOutPiece';
import { spreadLabels } from './spreadLabels';
import { CORNER_GAP, LABEL_GAP, PATH_STYLES, TEXT_STYLES } from './styles';

const TICK_SIZE = 3;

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
