import { createPaths, createPolygon, createPolyline } from '../shapes/paths';
import type { Bounds, PathStyle, Point, Shape, Subpath } from '../shapes/types';

import type { PieceLayout } from './layOutPiece';
import { getBodyBounds, mapSubpaths, type PlacedView } from './placedView';
import { PATH_STYLES } from './styles';

const BREAK_HALF_WIDTH = 2.5;
const BREAK_OVERHANG = 4;
const MAX_ZIGZAG_SIZE = 4;

export function drawBody({ view, toPage }: PlacedView, { scale }: PieceLayout): Shape[] {
  const drawPaths = (subpaths: Subpath[], style: PathStyle): Shape[] =>
    createPaths(mapSubpaths(subpaths, toPage, scale), style);
  return [
    ...view.layers.flatMap((layer) => drawPaths([layer], PATH_STYLES.material)),
    ...drawPaths(view.hiddenEdges, PATH_STYLES.hiddenEdge),
    ...drawPaths(view.visibleEdges, PATH_STYLES.visibleEdge),
    ...view.recesses.flatMap(({ points }) =>
      drawPaths([createPolygon(points)], PATH_STYLES.erasure),
    ),
    ...drawPaths(view.recesses, PATH_STYLES.outline),
    ...drawPaths(view.centerLines, PATH_STYLES.centerLine),
  ];
}

function traceBreakLine(x: number, { minY, maxY }: Bounds): Point[] {
  const middleY = (minY + maxY) / 2;
  const size = Math.min(MAX_ZIGZAG_SIZE, (maxY - minY + BREAK_OVERHANG) / 5);
  return [
    { x, y: minY - BREAK_OVERHANG },
    { x, y: middleY - 2 * size },
    { x: x + size, y: middleY - size },
    { x: x - size, y: middleY + size },
    { x, y: middleY + 2 * size },
    { x, y: maxY + BREAK_OVERHANG },
  ];
}

export function listBreakBounds(body: Bounds, { breakXs }: PieceLayout): Bounds[] {
  const reach = BREAK_HALF_WIDTH + MAX_ZIGZAG_SIZE;
  return breakXs.map((x) => ({ ...body, minX: x - reach, maxX: x + reach }));
}

/** Parts the view where an empty stretch is shortened. */
export function drawBreaks(placedView: PlacedView, { breakXs }: PieceLayout): Shape[] {
  const body = getBodyBounds(placedView);
  const linePairs = breakXs.map((x) => [
    traceBreakLine(x - BREAK_HALF_WIDTH, body),
    traceBreakLine(x + BREAK_HALF_WIDTH, body).reverse(),
  ]);
  return [
    ...createPaths(
      linePairs.map((pair) => createPolygon(pair.flat())),
      { fill: 'paper' },
    ),
    ...createPaths(linePairs.flat().map(createPolyline), PATH_STYLES.thinLine),
  ];
}
