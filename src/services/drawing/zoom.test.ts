import { FITTED_ZOOM, getZoomLimits, getZoomRegion, panZoom, scaleZoom } from './zoom';

const DRAWING = { width: 800, height: 600 };
const VIEWPORT = { width: 400, height: 300 };
const LIMITS = getZoomLimits(DRAWING, VIEWPORT);
const getRegion = (zoom) => getZoomRegion(DRAWING, VIEWPORT, zoom, VIEWPORT);

test('zooming keeps the point under the fingers still', () => {
  const zoom = scaleZoom(FITTED_ZOOM, 2, { x: 400, y: 0 }, LIMITS);
  expect(getRegion(zoom)).toEqual({ minX: 400, minY: 0, maxX: 800, maxY: 300 });
});

test('panning stops at the edge of the drawing', () => {
  const zoom = panZoom({ scale: 2, x: 0, y: 0 }, { x: 9999, y: -9999 }, LIMITS);
  expect(getRegion(zoom)).toEqual({ minX: 0, minY: 300, maxX: 400, maxY: 600 });
});

test('zooming out ends on the whole drawing', () => {
  const zoom = scaleZoom({ scale: 2, x: 150, y: -80 }, 0.1, { x: 10, y: 10 }, LIMITS);
  expect(getRegion(zoom)).toEqual({ minX: 0, minY: 0, maxX: 800, maxY: 600 });
});

test('a drawing that is reduced to half can be zoomed twice as far', () => {
  expect(LIMITS.maxScale).toBe(2 * getZoomLimits(VIEWPORT, VIEWPORT).maxScale);
});
