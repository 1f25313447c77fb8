import type { Vertex } from '@/services/model/machining';

import { createPolygon } from '../shapes/paths';
import type { Polyline, Subpath } from '../shapes/types';

import { flattenEdges, listEdges } from './arcs';
import { getWall } from './faces';
import type { DrawnSection } from './types';

/** A right-angled corner, with the radius of its fillet. */
type Corner = [x: number, y: number, radiusMm?: number];

function roundCorner(previous: Corner, [x, y, radiusMm = 0]: Corner, next: Corner): Vertex[] {
  const [inX, inY, outX, outY] = [x - previous[0], y - previous[1], next[0] - x, next[1] - y];
  const radius = Math.min(radiusMm, Math.hypot(inX, inY) / 2, Math.hypot(outX, outY) / 2);
  const turn = Math.sign(inX * outY - inY * outX);
  return [
    { xMm: x - Math.sign(inX) * radius, yMm: y - Math.sign(inY) * radius, radiusMm: turn * radius },
    { xMm: x + Math.sign(outX) * radius, yMm: y + Math.sign(outY) * radius, radiusMm: 0 },
  ];
}

function traceCorners(corners: Corner[]): Polyline {
  const getCorner = (index: number): Corner => corners[(index + corners.length) % corners.length];
  const vertices = corners.flatMap((corner, index) =>
    roundCorner(getCorner(index - 1), corner, getCorner(index + 1)),
  );
  return createPolygon(flattenEdges(listEdges(vertices, true)));
}

/** Completes the lower half of a section that is symmetric about its mid-height. */
function traceSymmetric(lowerHalf: Corner[], heightMm: number): Polyline {
  const upperHalf = lowerHalf.map(([x, y, radiusMm]): Corner => [x, heightMm - y, radiusMm]);
  return traceCorners([...lowerHalf, ...upperHalf.reverse()]);
}

function listLowerCorners(section: DrawnSection): Corner[] {
  const { type, widthMm, flangeThicknessMm: flangeMm, radiusMm } = section;
  const web = getWall(section, 'FRONT');
  const channel: Corner[] = [
    [0, 0],
    [widthMm, 0],
    [widthMm, flangeMm],
    [web.max, flangeMm, radiusMm],
  ];
  if (type === 'U') return channel;
  if (type === 'I' || type === 'H') {
    return [[web.min, flangeMm, radiusMm], [0, flangeMm], ...channel];
  }
  if (type === 'T') {
    const stem = getWall(section, 'TOP');
    return [
      [0, 0],
      [flangeMm, 0],
      [flangeMm, stem.min, radiusMm],
      [widthMm, stem.min],
    ];
  }
  const cornerRadiusMm = type === 'TUBE_RECT' ? radiusMm : 0;
  return [
    [0, 0, cornerRadiusMm],
    [widthMm, 0, cornerRadiusMm],
  ];
}

/** The section seen from the start of the piece, with x along its width: outline, then hollow. */
export function getSectionOutline(section: DrawnSection): Subpath[] {
  const { type, heightMm, widthMm, radiusMm } = section;
  const { webThicknessMm: webMm, flangeThicknessMm: flangeMm } = section;
  const circle = { center: { x: heightMm / 2, y: heightMm / 2 }, radius: heightMm / 2 };
  if (type === 'ROUND') return [circle];
  if (type === 'TUBE_ROUND') return [circle, { ...circle, radius: circle.radius - webMm }];
  if (type === 'L') {
    return [
      traceCorners([
        [0, 0],
        [widthMm, 0],
        [widthMm, flangeMm],
        [webMm, flangeMm, radiusMm],
        [webMm, heightMm],
        [0, heightMm],
      ]),
    ];
  }

  const outline = traceSymmetric(listLowerCorners(section), heightMm);
  if (type !== 'TUBE_RECT') return [outline];
  // Cold-formed corners are concentric. Hot-finished ones have radii of 1.5 and 1 wall thickness.
  const innerRadiusMm = Math.max(radiusMm - webMm, Math.min(webMm, radiusMm / 1.5));
  const hollow: Corner[] = [
    [webMm, flangeMm, innerRadiusMm],
    [widthMm - webMm, flangeMm, innerRadiusMm],
  ];
  return [outline, traceSymmetric(hollow, heightMm)];
}
