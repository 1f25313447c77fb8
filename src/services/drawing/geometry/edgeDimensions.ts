import { type Edge, flattenEdges } from './arcs';
import { restoreArcs } from './facets';
import { isNear } from './intervals';
import type { OutlineDimensions } from './types';

const AXIS_TOLERANCE_MM = 0.05;

function isHorizontal(edge: Edge | undefined): boolean {
  return edge?.radiusMm === 0 && isNear(edge.start.y, edge.end.y, AXIS_TOLERANCE_MM);
}

function isVertical(edge: Edge | undefined): boolean {
  return edge?.radiusMm === 0 && isNear(edge.start.x, edge.end.x, AXIS_TOLERANCE_MM);
}

/**
 * Dimensions consecutive edges as they are marked out: a horizontal edge by its y, a vertical one
 * by its x, and any other by its ends. A fillet between the first two needs only its radius.
 */
export function dimensionEdges(outline: Edge[], isClosed: boolean): OutlineDimensions {
  const edges = restoreArcs(outline);
  const getEdge = (index: number): Edge | undefined =>
    edges[isClosed ? (index + edges.length) % edges.length : index];
  const markedEdges = edges.filter((edge, index) => {
    const neighbors = [getEdge(index - 1), getEdge(index + 1)];
    return edge.radiusMm === 0 || !neighbors.some(isHorizontal) || !neighbors.some(isVertical);
  });
  return {
    xPoints: markedEdges.flatMap((edge) => (isHorizontal(edge) ? [] : [edge.start, edge.end])),
    yPoints: markedEdges.flatMap((edge) => (isVertical(edge) ? [] : [edge.start, edge.end])),
    arcs: edges
      .filter(({ radiusMm }) => radiusMm !== 0)
      .map((edge) => {
        const points = flattenEdges([edge]);
        return { radiusMm: Math.abs(edge.radiusMm), middle: points[(points.length - 1) / 2] };
      }),
  };
}
