import { buildPieceGeometry } from '@/services/drawing/geometry/buildPieceGeometry';
import { drawPiece } from '@/services/drawing/piece/drawPiece';
import { createLocalizer } from '@/services/i18n/localizer';
import { SQUARE_ENDS } from '@/services/model/angles';
import { createNewPiece } from '@/services/model/piece';

export const ENGLISH = createLocalizer('en', 'MILLIMETRES');

/** An IPE200 of 1000 mm, unless `fields` say otherwise. `angles` lists only those that are not 0. */
export function buildBeam({ angles = {}, ...fields } = {}) {
  return createNewPiece({
    profile: 'IPE200',
    lengthMm: 1000,
    ...fields,
    angles: { ...SQUARE_ENDS, ...angles },
  });
}

export function buildHole(face, xMm, yMm, diameterMm = 18) {
  return { type: 'HOLE', face, xMm, yMm, diameterMm, depthMm: null, finish: 'PLAIN' };
}

export function buildSlot(face, xMm, yMm, fields = {}) {
  const size = { diameterMm: 14, extensionXMm: 20, extensionYMm: 0 };
  return { type: 'SLOT', face, xMm, yMm, ...size, depthMm: null, angleDeg: 0, ...fields };
}

export function buildTextMarking(face, xMm, yMm, text, angleDeg = 0) {
  return { type: 'TEXT_MARKING', face, xMm, yMm, text, heightMm: 10, angleDeg };
}

/** `path` lists vertices as `x y` or `x y radius`, separated by commas. */
export function buildContour(face, path, type = 'OUTER_CONTOUR') {
  const vertices = path.split(', ').map((vertex) => {
    const [xMm, yMm, radiusMm = 0] = vertex.split(' ').map(Number);
    return { xMm, yMm, radiusMm };
  });
  return { type, face, vertices };
}

/** The web of `buildBeam` with an 80 × 40 cope, radius 10, at the top of its start. */
export const COPED_WEB = buildContour(
  'FRONT',
  '0 0, 1000 0, 1000 200, 80 200, 80 170 -10, 70 160, 0 160',
);

/** Draws `buildBeam(fields)` as a phone would. */
export function drawBeam(fields = {}, options = {}) {
  return drawPiece(buildPieceGeometry(buildBeam(fields)), {
    width: 356,
    height: 400,
    projection: 'EU',
    localizer: ENGLISH,
    isTrueScale: false,
    maxEnlargement: 16,
    ...options,
  });
}

export function listLabels({ shapes }) {
  return shapes.filter(({ type }) => type === 'text');
}

export function listTexts(drawing) {
  return listLabels(drawing).map(({ text }) => text);
}

/** The subpaths of every path that is filled with the colour role `fill`. */
export function listSubpaths({ shapes }, fill) {
  return shapes.flatMap((shape) =>
    shape.type === 'path' && shape.fill === fill ? shape.subpaths : [],
  );
}
