import { groupBy } from '@/utils/collections';

import { isThrough } from '../geometry/feature';
import type { Feature, FeatureSpec } from '../geometry/types';
import { createLine, createPaths, createRectangle, getSubpathBounds } from '../shapes/paths';
import type { PathStyle, Shape, Subpath } from '../shapes/types';

import type { PieceLayout } from './layOutPiece';
import { mapSubpaths, type PlacedView } from './placedView';
import { PATH_STYLES } from './styles';

const CENTER_LINE_OVERHANG = 2.5;
const MARKER_RADIUS = 1.8;

/** A punch mark is a small cross, and the start of a text marking a small square. */
function traceFeature(feature: Feature, { toPage }: PlacedView, scale: number): Subpath[] {
  const { type } = feature.spec;
  if (type !== 'PUNCH_MARK' && type !== 'TEXT_MARKING') {
    return mapSubpaths([feature.subpath], toPage, scale);
  }
  const marker = getSubpathBounds({ center: toPage(feature.position), radius: MARKER_RADIUS });
  const { minX, minY, maxX, maxY } = marker;
  if (type === 'TEXT_MARKING') return [createRectangle(marker)];
  return [createLine(minX, minY, maxX, maxY), createLine(minX, maxY, maxX, minY)];
}

function traceCenterLines(outline: Subpath): Subpath[] {
  const { minX, minY, maxX, maxY } = getSubpathBounds(outline);
  const x = (minX + maxX) / 2;
  const y = (minY + maxY) / 2;
  return [
    createLine(minX - CENTER_LINE_OVERHANG, y, maxX + CENTER_LINE_OVERHANG, y),
    createLine(x, minY - CENTER_LINE_OVERHANG, x, maxY + CENTER_LINE_OVERHANG),
  ];
}

function getFeatureStyle(spec: FeatureSpec, isHighlighted: boolean): PathStyle {
  switch (spec.type) {
    case 'PUNCH_MARK':
    case 'TEXT_MARKING':
      return PATH_STYLES.marking;
    case 'LINE_MARKING':
      return PATH_STYLES.markingLine;
    case 'NOTCH':
      return PATH_STYLES.outline;
    // The outline covers these dashes, unless a file gives an angle that its contour lacks.
    case 'ANGLED_CUT':
      return isHighlighted ? PATH_STYLES.outline : PATH_STYLES.hiddenEdge;
    default:
      if (isHighlighted) return PATH_STYLES.highlightedCavity;
      return isThrough(spec) ? PATH_STYLES.cavity : PATH_STYLES.blindCavity;
  }
}

function getFeatureLength({ subpath }: Feature): number {
  const { minX, maxX } = getSubpathBounds(subpath);
  return maxX - minX;
}

export function drawFeatures(
  placedView: PlacedView,
  { scale }: PieceLayout,
  highlightedGroupId: string | null,
): Shape[] {
  const { features, throughFeatures } = placedView.view;
  const groups = [...groupBy([...throughFeatures, ...features], ({ groupId }) => groupId).values()];
  // The largest first, so that a counterbore never covers the hole inside it.
  groups.sort(([left], [right]) => getFeatureLength(right) - getFeatureLength(left));

  return groups.flatMap((group) => {
    const { spec, groupId } = group[0];
    const isHighlighted = groupId === highlightedGroupId;
    const outlines = group.flatMap((feature) => traceFeature(feature, placedView, scale));
    const hasCenterLines = spec.type === 'HOLE' || spec.type === 'SLOT';
    return [
      ...createPaths(isHighlighted ? outlines : [], PATH_STYLES.highlight),
      ...createPaths(outlines, getFeatureStyle(spec, isHighlighted)),
      ...createPaths(
        hasCenterLines ? outlines.flatMap(traceCenterLines) : [],
        PATH_STYLES.thinLine,
      ),
    ];
  });
}
