import fc from 'fast-check';

import { createLocalizer } from '@/services/i18n/localizer';

import {
  buildContour,
  buildHole,
  buildSlot,
  buildTextMarking,
  drawBeam,
  ENGLISH,
  listLabels,
} from '../../../../dev/testing/drawings';
import { containsBounds, doBoundsOverlap, getExtremePoints, growBounds } from '../shapes/paths';
import { getTextBounds } from '../shapes/text';

const IMPERIAL_FRENCH = createLocalizer('fr', 'FEET_AND_INCHES');
/** Labels may touch. */
const TOLERANCE = 0.001;

const face = fc.constantFrom('FRONT', 'REAR', 'TOP', 'BOTTOM');
const xMm = fc.integer({ min: -500, max: 120_000 }).map((tenths) => tenths / 10);
const yMm = fc.integer({ min: -100, max: 3000 }).map((tenths) => tenths / 10);
const sizeMm = fc.integer({ min: 1, max: 60 });
const angleDeg = fc.oneof(fc.constant(0), fc.integer({ min: -85, max: 85 }));
const path = fc
  .array(fc.tuple(xMm, yMm, fc.constantFrom(0, 0, 0, 20, -500)), { minLength: 2, maxLength: 8 })
  .map((vertices) => vertices.map((vertex) => vertex.join(' ')).join(', '));
const slotFields = fc.record({ diameterMm: sizeMm, extensionXMm: sizeMm, angleDeg });
const pathType = fc.constantFrom('OUTER_CONTOUR', 'INNER_CONTOUR', 'LINE_MARKING');

const machiningItem = fc.oneof(
  { weight: 5, arbitrary: fc.tuple(face, xMm, yMm, sizeMm).map((values) => buildHole(...values)) },
  fc.tuple(face, xMm, yMm, slotFields).map((values) => buildSlot(...values)),
  fc
    .tuple(face, xMm, yMm, fc.string({ maxLength: 40 }), angleDeg)
    .map((values) => buildTextMarking(...values)),
  fc.tuple(face, path, pathType).map((values) => buildContour(...values)),
);

const piece = fc.record({
  profile: fc.constantFrom(
    'IPE200',
    'HEB1000',
    'UPN80',
    'L60X6',
    'T50',
    'RHS100X50X5',
    'CHS88.9X5',
    'PL5X300',
    'RD6',
    'W12X30',
    '',
  ),
  lengthMm: fc.constantFrom(1, 80, 1250.5, 12_000, 1_000_000),
  angles: fc.record({
    webStartDeg: angleDeg,
    webEndDeg: angleDeg,
    flangeStartDeg: angleDeg,
    flangeEndDeg: angleDeg,
  }),
  machining: fc.oneof(
    fc.array(machiningItem, { maxLength: 3 }),
    fc.array(machiningItem, { maxLength: 60, size: 'max' }),
  ),
});

const options = fc.record({
  width: fc.integer({ min: 220, max: 1100 }),
  height: fc.integer({ min: 120, max: 800 }),
  projection: fc.constantFrom('EU', 'US'),
  isTrueScale: fc.boolean(),
  maxEnlargement: fc.constantFrom(1.5, 16),
});

function checkDrawings(checkDrawing) {
  const property = fc.property(piece, options, fc.boolean(), (fields, layoutOptions, isMetric) => {
    checkDrawing(
      drawBeam(fields, { ...layoutOptions, localizer: isMetric ? ENGLISH : IMPERIAL_FRENCH }),
    );
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
}

function listLabelBounds(drawing) {
  return listLabels(drawing).map((label) => ({
    text: label.text,
    ...growBounds(getTextBounds(label), -TOLERANCE),
  }));
}

test('no label overlaps another', () => {
  checkDrawings((drawing) => {
    const labels = listLabelBounds(drawing);
    const isOverlapped = (label) =>
      labels.some((other) => other !== label && doBoundsOverlap(label, other));
    expect(labels.filter(isOverlapped)).toEqual([]);
  });
});

test('no label leaves the drawing', () => {
  checkDrawings((drawing) => {
    const page = { minX: 0, minY: 0, maxX: drawing.width, maxY: drawing.height };
    expect(listLabelBounds(drawing).filter((label) => !containsBounds(page, label))).toEqual([]);
  });
});

test('every coordinate is finite', () => {
  checkDrawings(({ shapes }) => {
    const points = shapes.flatMap(({ subpaths = [] }) => subpaths.flatMap(getExtremePoints));
    expect(points.filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
  });
});
