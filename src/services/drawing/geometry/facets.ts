import { toRadians } from '../shapes/angles';

import { type Edge, getDistance } from './arcs';
import { isNear } from './intervals';

const MIN_FACET_COUNT = 4;
const MIN_TURN_RAD = toRadians(3);
const MAX_TURN_RAD = toRadians(23);
const TURN_TOLERANCE_RAD = toRadians(1);
const LENGTH_TOLERANCE_MM = 0.03;
/** An arc may replace facets only where the two cannot be told apart on steel. */
const MAX_SAGITTA_MM = 0.3;

function getLength({ start, end }: Edge): number {
  return getDistance(start, end);
}

function getTurn(first: Edge, second: Edge): number {
  const [firstX, firstY] = [first.end.x - first.start.x, first.end.y - first.start.y];
  const [secondX, secondY] = [second.end.x - second.start.x, second.end.y - second.start.y];
  return Math.atan2(firstX * secondY - firstY * secondX, firstX * secondX + firstY * secondY);
}

/** Counts the equal chords of one circle that start at `startIndex`, up to a half turn. */
function countFacets(edges: Edge[], startIndex: number): number {
  const [first, second] = edges.slice(startIndex, startIndex + 2);
  if (!second || first.radiusMm !== 0) return 1;
  const turnRad = getTurn(first, second);
  const turnSize = Math.abs(turnRad);
  const sagittaMm = (getLength(first) * turnSize) / 8;
  if (turnSize < MIN_TURN_RAD || turnSize > MAX_TURN_RAD || sagittaMm > MAX_SAGITTA_MM) return 1;

  const isFacet = (index: number): boolean =>
    edges[index]?.radiusMm === 0 &&
    isNear(getLength(edges[index]), getLength(first), LENGTH_TOLERANCE_MM) &&
    isNear(getTurn(edges[index - 1], edges[index]), turnRad, TURN_TOLERANCE_RAD);
  const maxCount = Math.floor(Math.PI / turnSize + 0.25);
  let count = 1;
  while (count < maxCount && isFacet(startIndex + count)) count++;
  return count;
}

function joinFacets(facets: Edge[]): Edge {
  const [first, last] = [facets[0], facets[facets.length - 1]];
  const sweepRad = (getTurn(first, last) * facets.length) / (facets.length - 1);
  const radiusMm = getDistance(first.start, last.end) / (2 * Math.sin(sweepRad / 2));
  return { start: first.start, end: last.end, radiusMm };
}

/** Some programs write a fillet as short straight edges, which would each get two dimensions. */
export function restoreArcs(edges: Edge[]): Edge[] {
  const restored: Edge[] = [];
  for (let index = 0; index < edges.length;) {
    const facets = edges.slice(index, index + countFacets(edges, index));
    const isArc = facets.length >= MIN_FACET_COUNT;
    restored.push(isArc ? joinFacets(facets) : edges[index]);
    index += isArc ? facets.length : 1;
  }
  return restored;
}
