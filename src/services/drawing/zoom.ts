import type { Bounds, Point, Size } from './shapes/types';

/** Scales a fitted drawing about the centre of its viewport, then moves it by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomLimits {
  viewport: Size;
  /** The drawing as it is fitted into the viewport. */
  content: Size;
  maxScale: number;
}

export const FITTED_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Labels can be enlarged to this many times their own size, however crowded the drawing is. */
const MAX_LABEL_SCALE = 4;

function getFitScale(drawing: Size, viewport: Size): number {
  return Math.min(viewport.width / drawing.width, viewport.height / drawing.height);
}

export function getZoomLimits(drawing: Size, { width, height }: Size): ZoomLimits {
  const fitScale = getFitScale(drawing, { width, height });
  return {
    viewport: { width, height },
    content: { width: drawing.width * fitScale, height: drawing.height * fitScale },
    maxScale: MAX_LABEL_SCALE / Math.min(1, fitScale),
  };
}

/** Moves the drawing, but never its edge into the viewport. */
export function panZoom(
  { scale, x, y }: Zoom,
  change: Point,
  { viewport, content }: ZoomLimits,
): Zoom {
  'worklet';
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return {
    scale,
    x: Math.min(maxX, Math.max(-maxX, x + change.x)),
    y: Math.min(maxY, Math.max(-maxY, y + change.y)),
  };
}

/** Multiplies the scale by `factor`, and keeps still what is under the viewport's point `focus`. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, limits: ZoomLimits): Zoom {
  'worklet';
  const scale = Math.min(limits.maxScale, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x + limits.viewport.width / 2 - focus.x) * growth,
    y: (zoom.y + limits.viewport.height / 2 - focus.y) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, change, limits);
}

/** The part of `drawing` under an area of `size` that is centred on the viewport. */
export function getZoomRegion(drawing: Size, viewport: Size, zoom: Zoom, size: Size): Bounds {
  const scale = zoom.scale * getFitScale(drawing, viewport);
  const minX = drawing.width / 2 - (zoom.x + size.width / 2) / scale;
  const minY = drawing.height / 2 - (zoom.y + size.height / 2) / scale;
  return { minX, minY, maxX: minX + size.width / scale, maxY: minY + size.height / scale };
}
