import type { DrawingWarning, PieceGeometry } from '../geometry/types';
import type { Drawing } from '../shapes/types';

import { drawAngles } from './drawAngles';
import { drawBody, drawBreaks } from './drawBody';
import { drawCallouts } from './drawCallouts';
import { drawOverallLength } from './drawDimensions';
import { drawEndView } from './drawEndView';
import { drawFeatures } from './drawFeatures';
import { drawOrdinates } from './drawOrdinates';
import { type LayoutOptions, layOutPiece } from './layOutPiece';

interface PieceOptions extends LayoutOptions {
  highlightedGroupId?: string | null;
}

export interface PieceDrawing extends Drawing {
  /** Whether any stretch of the piece is drawn shortened. */
  hasBreaks: boolean;
  warnings: (DrawingWarning | 'LABELS_OMITTED')[];
}

/** Draws the dimensioned views of a piece. No label overlaps another or leaves the drawing. */
export function drawPiece(geometry: PieceGeometry, options: PieceOptions): PieceDrawing {
  const { highlightedGroupId = null } = options;
  const layout = layOutPiece(geometry, options);
  const viewShapes = layout.views.flatMap((placedView) => [
    ...drawBody(placedView, layout),
    ...drawFeatures(placedView, layout, highlightedGroupId),
    ...drawBreaks(placedView, layout),
    ...drawOrdinates(placedView, layout),
    ...drawAngles(placedView),
    ...drawCallouts(placedView, layout, highlightedGroupId),
    ...(placedView.view.name === 'FRONT' ? drawEndView(geometry.section, placedView, layout) : []),
  ]);
  return {
    width: layout.width,
    height: layout.height,
    shapes: [...drawOverallLength(layout, geometry), ...viewShapes],
    hasBreaks: layout.breakXs.length > 0,
    warnings: layout.hasOmittedLabels
      ? [...geometry.warnings, 'LABELS_OMITTED']
      : geometry.warnings,
  };
}
