import type { Face } from '@/services/model/machining';
import type { NewPiece } from '@/services/model/piece';
import { groupBy } from '@/utils/collections';

import { createRectangle, getBounds, getExtremePoints, getSubpathBounds } from '../shapes/paths';
import type { Point, Polyline } from '../shapes/types';

import { getFaceOutline } from './faceOutlines';
import {
  FACES,
  getViewSize,
  isPrimaryView,
  isViewSizeKnown,
  isWallShared,
  OPPOSITE_FACES,
} from './faces';
import { isSameCut, isThrough } from './feature';
import { isNear, TOLERANCE_MM } from './intervals';
import { findStart, listWarnings } from './pieceChecks';
import { readSurface, type Surface } from './pieceSurfaces';
import { resolveSection } from './resolveSection';
import type {
  Feature,
  FeatureGroup,
  FeatureSpec,
  PieceGeometry,
  View,
  ViewBody,
  ViewName,
} from './types';
import { buildViewBody, type PieceFaces } from './viewBody';

const GROUP_ORDER: FeatureSpec['type'][] = [
  'HOLE',
  'SLOT',
  'OPENING',
  'NOTCH',
  'POCKET',
  'ANGLED_CUT',
  'TEXT_MARKING',
  'LINE_MARKING',
  'PUNCH_MARK',
];

interface PieceModel extends PieceFaces {
  piece: NewPiece;
  surfaces: Record<ViewName, Surface>;
  angledCuts: Feature[];
}

function mapFaces<Value>(getValue: (face: Face) => Value): Record<Face, Value> {
  return {
    FRONT: getValue('FRONT'),
    REAR: getValue('REAR'),
    TOP: getValue('TOP'),
    BOTTOM: getValue('BOTTOM'),
  };
}

function buildModel(piece: NewPiece): PieceModel {
  const section = resolveSection(piece);
  const surfaces = {
    ...mapFaces((face) => readSurface(piece, section, face)),
    UNROLLED: readSurface(piece, section, 'UNROLLED'),
  };
  const contours = mapFaces((face) => surfaces[face].contours);
  const features = mapFaces((face) => surfaces[face].features);
  const outlines = mapFaces((face) => getFaceOutline(piece, section, contours, face));
  const angledCuts = FACES.flatMap((face) =>
    features[face].filter(({ spec }) => spec.type === 'ANGLED_CUT'),
  );
  return { piece, section, surfaces, features, outlines, angledCuts };
}

/** The ends of a contour that neither the overall length nor an angled cut accounts for. */
function listShortenedEnds({ piece, angledCuts }: PieceModel, { points }: Polyline): Point[] {
  const { minX, maxX } = getBounds(points);
  const cutBounds = angledCuts.map(({ subpath }) => getSubpathBounds(subpath));
  const isExplained = (x: number): boolean =>
    isNear(x, 0) ||
    isNear(x, piece.lengthMm) ||
    cutBounds.some((cut) => x >= cut.minX - TOLERANCE_MM && x <= cut.maxX + TOLERANCE_MM);
  return points.filter(({ x }) => (x === minX || x === maxX) && !isExplained(x));
}

function listSidePoints(polygons: Polyline[]): Point[] {
  const points = polygons.flatMap((polygon) => polygon.points);
  const { minY, maxY } = getBounds(points);
  return points.filter(({ y }) => y === minY || y === maxY);
}

function buildUnrolledBody({ piece, section, surfaces }: PieceModel): ViewBody {
  const { contours } = surfaces.UNROLLED;
  const bounds = { minX: 0, minY: 0, maxX: piece.lengthMm, maxY: getViewSize(section, 'UNROLLED') };
  const layers = contours.length > 0 ? contours : [createRectangle(bounds)];
  return { layers, visibleEdges: [], hiddenEdges: [], centerLines: [], recesses: [] };
}

function listThroughFeatures({ section, features }: PieceModel, name: ViewName): Feature[] {
  if (name === 'UNROLLED' || section.type === 'UNKNOWN' || !isWallShared(section, name)) return [];
  return features[OPPOSITE_FACES[name]].filter(({ spec }) => isThrough(spec));
}

function buildView(model: PieceModel, name: ViewName): View {
  const { piece, section, surfaces } = model;
  const { contours, features } = surfaces[name];
  const body = name === 'UNROLLED' ? buildUnrolledBody(model) : buildViewBody(model, name);
  const throughFeatures = listThroughFeatures(model, name);
  const subpaths = [
    ...Object.values(body).flat(),
    ...[...features, ...throughFeatures].map(({ subpath }) => subpath),
    createRectangle({ minX: 0, minY: 0, maxX: piece.lengthMm, maxY: getViewSize(section, name) }),
  ];
  const sidePoints = listSidePoints(contours.length > 0 ? contours : body.layers);
  const isSizeKnown = contours.length > 0 || isViewSizeKnown(section, name);
  return {
    ...body,
    name,
    bounds: getBounds(subpaths.flatMap(getExtremePoints)),
    features,
    throughFeatures,
    xPoints: contours.flatMap((contour) => listShortenedEnds(model, contour)),
    yPoints: isSizeKnown ? sidePoints : sidePoints.filter(({ y }) => isNear(y, 0)),
  };
}

/** The front and the top are always drawn; another view only when it shows something more. */
function isViewNeeded(model: PieceModel, name: ViewName): boolean {
  const { contours, features } = model.surfaces[name];
  if (isPrimaryView(name)) return true;
  if (name === 'UNROLLED') return features.length > 0;

  const oppositeFeatures = model.features[OPPOSITE_FACES[name]];
  const isShownOpposite = ({ spec }: Feature): boolean =>
    oppositeFeatures.some((opposite) => isSameCut(spec, opposite.spec));
  const listEnds = (polygons: Polyline[]): Point[] =>
    polygons.flatMap((contour) => listShortenedEnds(model, contour));
  const isDimensioned = ({ x }: Point): boolean =>
    [model.surfaces.FRONT, model.surfaces.TOP]
      .flatMap((surface) => [
        ...listEnds(surface.contours),
        ...surface.features.flatMap(({ xPoints }) => xPoints),
      ])
      .some((point) => isNear(point.x, x));
  return !features.every(isShownOpposite) || !listEnds(contours).every(isDimensioned);
}

function groupFeatures(views: View[]): FeatureGroup[] {
  const primaryFirst = [
    ...views.filter(({ name }) => isPrimaryView(name)),
    ...views.filter(({ name }) => !isPrimaryView(name)),
  ];
  const allFeatures = primaryFirst.flatMap(({ features }) =>
    [...features].sort((left, right) => left.position.x - right.position.x),
  );
  return [...groupBy(allFeatures, ({ groupId }) => groupId)]
    .map(([id, features]) => ({
      id,
      viewName: features[0].viewName,
      spec: features[0].spec,
      features,
    }))
    .sort(
      (left, right) => GROUP_ORDER.indexOf(left.spec.type) - GROUP_ORDER.indexOf(right.spec.type),
    );
}

/** Computes what a drawing of `piece` shows, whatever its size, language or projection. */
export function buildPieceGeometry(piece: NewPiece): PieceGeometry {
  const model = buildModel(piece);
  const views = [...FACES, 'UNROLLED' as const]
    .filter((name) => isViewNeeded(model, name))
    .map((name) => buildView(model, name));
  const { lengthMm, profile } = piece;
  const { section } = model;
  return {
    startMm: findStart(piece, model),
    lengthMm,
    profile,
    section,
    views,
    groups: groupFeatures(views),
    warnings: listWarnings(piece, model, views),
  };
}
