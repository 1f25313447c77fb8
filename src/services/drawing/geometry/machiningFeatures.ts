import type { EndAngles } from '@/services/model/angles';
import type { Machining, MachiningOf } from '@/services/model/machining';

import { toRadians } from '../shapes/angles';
import { createPolygon, createPolyline, getBounds } from '../shapes/paths';
import type { Circle, Point } from '../shapes/types';

import { type Edge, flattenEdges, getArcCenter, getDistance, listEdges, sampleArc } from './arcs';
import { findContourFeatures } from './contourFeatures';
import { dimensionEdges } from './edgeDimensions';
import { getEndAngle } from './endCuts';
import { createOutlineFeature, createPointFeature, getExtent, roundSize } from './feature';
import type { Feature, FeatureSpec, ViewName } from './types';

/** The slot's outline around its first centre, before it is turned. */
function traceSlot({ diameterMm, extensionXMm, extensionYMm }: MachiningOf<'SLOT'>): Point[] {
  const { minX, minY, maxX, maxY } = getBounds([
    { x: 0, y: 0 },
    { x: extensionXMm, y: extensionYMm },
  ]);
  const centers = [
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
    { x: minX, y: minY },
    { x: maxX, y: minY },
  ];
  if (diameterMm === 0) return centers;
  return centers.flatMap((center, index) =>
    sampleArc(center, diameterMm / 2, (index * Math.PI) / 2, Math.PI / 2),
  );
}

function createSlot(slot: MachiningOf<'SLOT'>, viewName: ViewName): Feature {
  const { xMm, yMm, diameterMm, depthMm, extensionXMm, extensionYMm, angleDeg } = slot;
  const cosine = Math.cos(toRadians(angleDeg));
  const sine = Math.sin(toRadians(angleDeg));
  const transformPoint = ({ x, y }: Point): Point => ({
    x: xMm + x * cosine - y * sine,
    y: yMm + x * sine + y * cosine,
  });

  const sizesMm = [extensionXMm, extensionYMm].map((size) =>
    roundSize(Math.abs(size) + diameterMm),
  );
  const [lengthMm, widthMm] = Math.abs(angleDeg % 180) === 90 ? sizesMm.reverse() : sizesMm;
  const skewDeg = angleDeg % 90 === 0 ? 0 : angleDeg;
  return createPointFeature(
    viewName,
    { type: 'SLOT', lengthMm, widthMm, depthMm, angleDeg: skewDeg },
    transformPoint({ x: extensionXMm / 2, y: extensionYMm / 2 }),
    createPolygon(traceSlot(slot).map(transformPoint)),
  );
}

/** Recognises arcs that share one centre. Rounded coordinates move a half arc's centre a little. */
function findCircle(edges: Edge[]): Circle | null {
  const { radiusMm } = edges[0];
  if (radiusMm === 0 || edges.some((edge) => edge.radiusMm !== radiusMm)) return null;
  const centers = edges.map(getArcCenter);
  const { minX, minY, maxX, maxY } = getBounds(centers);
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  const radius = getDistance(center, edges[0].start);
  return centers.every((other) => getDistance(center, other) < radius / 20)
    ? { center, radius }
    : null;
}

function createOpening(edges: Edge[], viewName: ViewName): Feature {
  const circle = findCircle(edges);
  if (circle) {
    const diameterMm = roundSize(2 * circle.radius);
    const hole: FeatureSpec = { type: 'HOLE', diameterMm, depthMm: null, finish: 'PLAIN' };
    return createPointFeature(viewName, hole, circle.center, circle);
  }
  const points = flattenEdges(edges);
  const spec = {
    type: 'OPENING',
    ...getExtent(getBounds(points)),
  } as const;
  return createOutlineFeature(viewName, spec, createPolygon(points), dimensionEdges(edges, true));
}

function createPocket(edges: Edge[], depthMm: number | null, viewName: ViewName): Feature {
  const points = flattenEdges(edges);
  const spec = { type: 'POCKET', ...getExtent(getBounds(points)), depthMm } as const;
  return createOutlineFeature(viewName, spec, createPolygon(points), dimensionEdges(edges, true));
}

function createPositionedFeature(
  item: Extract<Machining, { xMm: number }>,
  viewName: ViewName,
): Feature {
  const position = { x: item.xMm, y: item.yMm };
  switch (item.type) {
    case 'HOLE': {
      const { type, diameterMm, depthMm, finish } = item;
      const circle = { center: position, radius: diameterMm / 2 };
      return createPointFeature(viewName, { type, diameterMm, depthMm, finish }, position, circle);
    }
    case 'SLOT':
      return createSlot(item, viewName);
    case 'TEXT_MARKING': {
      const isVertical = Math.abs(Math.sin(toRadians(item.angleDeg))) > Math.SQRT1_2;
      return createPointFeature(
        viewName,
        { type: item.type, text: item.text, isVertical },
        position,
      );
    }
    case 'PUNCH_MARK':
      return createPointFeature(viewName, { type: item.type }, position);
  }
}

/** Lists the features that one machining record describes. */
export function listFeatures(item: Machining, viewName: ViewName, angles: EndAngles): Feature[] {
  if (!('vertices' in item)) return [createPositionedFeature(item, viewName)];
  const edges = listEdges(item.vertices, item.type !== 'LINE_MARKING');
  if (edges.length === 0) return [];
  switch (item.type) {
    case 'OUTER_CONTOUR':
      return findContourFeatures(edges, viewName, {
        START: getEndAngle(angles, item.face, 'START'),
        END: getEndAngle(angles, item.face, 'END'),
      });
    case 'INNER_CONTOUR':
      return [createOpening(edges, viewName)];
    case 'CUTOUT':
      return [createPocket(edges, item.depthMm, viewName)];
    case 'LINE_MARKING': {
      const line = createPolyline(flattenEdges(edges));
      const marking = createPointFeature(viewName, { type: item.type }, edges[0].start, line);
      const ends = [edges[0].start, edges[edges.length - 1].end];
      return [{ ...marking, xPoints: ends, yPoints: ends }];
    }
  }
}
