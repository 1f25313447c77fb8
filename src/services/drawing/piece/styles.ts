import type { PathStyle, TextStyle } from '../shapes/types';

export const FONT_SIZE = 11;

/** From one label to the next in a row or column of ordinates. */
export const LABEL_PITCH = FONT_SIZE + 1;

/** Between a label and the line that it belongs to. */
export const LABEL_GAP = 3;
export const CALLOUT_GAP = 8;

/** Between a corner and its extension line. */
export const CORNER_GAP = 2;

/** Under the end view. */
export const PROFILE_CAPTION_HEIGHT = FONT_SIZE + 2 * LABEL_GAP;

export const TEXT_STYLES = {
  dimension: { fontSize: FONT_SIZE, fill: 'dimension' },
  verticalDimension: { fontSize: FONT_SIZE, fill: 'dimension', isVertical: true },
  overallLength: { fontSize: 14, fill: 'dimension', isBold: true },
  callout: { fontSize: FONT_SIZE, fill: 'ink' },
  caption: { fontSize: FONT_SIZE, fill: 'secondaryInk' },
  marking: { fontSize: FONT_SIZE, fill: 'secondaryInk', isBold: true },
} satisfies Record<string, TextStyle>;

export const PATH_STYLES = {
  material: { fill: 'material', stroke: 'ink', strokeWidth: 1.4 },
  outline: { stroke: 'ink', strokeWidth: 1.4 },
  erasure: { fill: 'paper', stroke: 'paper', strokeWidth: 2 },
  cavity: { fill: 'paper', stroke: 'ink', strokeWidth: 1.1 },
  blindCavity: { stroke: 'ink', strokeWidth: 1.1 },
  visibleEdge: { stroke: 'ink', strokeWidth: 0.8 },
  hiddenEdge: { stroke: 'ink', strokeWidth: 0.6, dashPattern: [4, 2.5] },
  centerLine: { stroke: 'ink', strokeWidth: 0.5, dashPattern: [14, 2, 2, 2] },
  thinLine: { stroke: 'ink', strokeWidth: 0.55 },
  marking: { stroke: 'secondaryInk', strokeWidth: 1 },
  markingLine: { stroke: 'secondaryInk', strokeWidth: 1.1, dashPattern: [1.5, 1.5] },
  dimensionLine: { stroke: 'dimension', strokeWidth: 0.8 },
  extensionLine: { stroke: 'dimension', strokeWidth: 0.45 },
  highlightedCavity: { fill: 'highlight', stroke: 'ink', strokeWidth: 1.1 },
  highlight: { stroke: 'highlight', strokeWidth: 4.5 },
} satisfies Record<string, PathStyle>;
