import { drawProjectionSymbol } from './drawProjectionSymbol';

test.each([
  ['EU', 'wide', Math.max],
  ['US', 'narrow', Math.min],
])('%s has the circles beside the %s end of the cone', (projection, _, selectRadius) => {
  const [cone, outerCircle, innerCircle] = drawProjectionSymbol(projection).shapes.at(-1).subpaths;
  const { x, y } = outerCircle.center;
  const [nearestCorner] = cone.points.sort(
    (left, right) => Math.abs(left.x - x) - Math.abs(right.x - x),
  );
  expect(Math.abs(nearestCorner.y - y)).toBe(selectRadius(outerCircle.radius, innerCircle.radius));
});
