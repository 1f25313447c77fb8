import type { Projection } from '@/services/model/appSettings';

import { createLine, createPaths, createPolygon } from '../shapes/paths';
import type { Drawing } from '../shapes/types';

const WIDTH = 44;
const HEIGHT = 20;
const RADIUS = 8;

/**
 * The ISO 5456 symbol: a truncated cone and the view of its narrow end. That view lies beyond the
 * wide end in first-angle (European) projection, and beside the narrow end in third-angle.
 */
export function drawProjectionSymbol(projection: Projection): Drawing {
  const y = HEIGHT / 2;
  const [coneX, circleX] =
    projection === 'EU' ? [WIDTH * 0.25, WIDTH * 0.75] : [WIDTH * 0.75, WIDTH * 0.25];
  const cone = createPolygon([
    { x: coneX - RADIUS, y: y - RADIUS / 2 },
    { x: coneX + RADIUS, y: y - RADIUS },
    { x: coneX + RADIUS, y: y + RADIUS },
    { x: coneX - RADIUS, y: y + RADIUS / 2 },
  ]);
  const circles = [RADIUS, RADIUS / 2].map((radius) => ({ center: { x: circleX, y }, radius }));
  const centerLines = [createLine(0, y, WIDTH, y), createLine(circleX, 0, circleX, HEIGHT)];
  const shapes = [
    ...createPaths(centerLines, { stroke: 'secondaryInk', strokeWidth: 0.4 }),
    ...createPaths([cone, ...circles], { stroke: 'secondaryInk', strokeWidth: 1 }),
  ];
  return { width: WIDTH, height: HEIGHT, shapes };
}
