import type { Face } from '@/services/model/machining';
import { dedupeBy } from '@/utils/collections';

import { createLine, createPolyline, createRectangle, getSubpathBounds } from '../shapes/paths';
import type { Polyline } from '../shapes/types';

import { type FaceOutline, PROBE_DEPTH_MM } from './faceOutlines';
import {
  getViewDepth,
  getViewSize,
  getWall,
  isOutermost,
  isPrimaryView,
  isRound,
  isSolid,
  isWallShared,
  listPerpendicularFaces,
  OPPOSITE_FACES,
} from './faces';
import { findSpans, getXInterval, subtractIntervals, TOLERANCE_MM } from './intervals';
import type { DrawnSection, Feature, ViewBody } from './types';

export interface PieceFaces {
  section: DrawnSection;
  outlines: Record<Face, FaceOutline>;
  features: Record<Face, Feature[]>;
}

/** One face for each wall that `face` shows edge-on. */
function listEdgeOnFaces(section: DrawnSection, face: Face): Face[] {
  return dedupeBy(listPerpendicularFaces(face), (side) => getWall(section, side).min);
}

/** The parts of edge-on walls that reach beyond the face, such as the web under a coped flange. */
function listExposedWalls({ section, outlines }: PieceFaces, face: Face): Polyline[] {
  const { polygons, source } = outlines[face];
  if (isRound(section) || (isSolid(section) && source !== 'PERPENDICULAR_CONTOUR')) return [];
  return listEdgeOnFaces(section, face).flatMap((side) => {
    const wall = getWall(section, side);
    const covers = [wall.min + PROBE_DEPTH_MM, wall.max - PROBE_DEPTH_MM].flatMap((y) =>
      findSpans(polygons, y),
    );
    return subtractIntervals(getXInterval(outlines[side].polygons), covers).map(({ min, max }) =>
      createRectangle({ minX: min, maxX: max, minY: wall.min, maxY: wall.max }),
    );
  });
}

/** For a face that the contours of the perpendicular faces never reach. */
function getSilhouette({ section, outlines }: PieceFaces, face: Face): Polyline {
  const { min, max } = getXInterval(
    listPerpendicularFaces(face).flatMap((side) => outlines[side].polygons),
  );
  return createRectangle({ minX: min, maxX: max, minY: 0, maxY: getViewSize(section, face) });
}

function listLengthwiseLines(polygons: Polyline[], y: number): Polyline[] {
  return findSpans(polygons, y).map(({ min, max }) => createLine(min, y, max, y));
}

function listWallEdges({ section, outlines }: PieceFaces, face: Face): Polyline[] {
  return listEdgeOnFaces(section, face)
    .map((side) => getWall(section, side))
    .flatMap(({ min, max }) => [min, max])
    .filter((y) => y > 0 && y < getViewSize(section, face))
    .flatMap((y) => listLengthwiseLines(outlines[face].polygons, y));
}

/** A hole or pocket of `side` seen from the side: down from its face, along its floor and back. */
function traceSideProfile(section: DrawnSection, side: Face, { spec, subpath }: Feature): Polyline {
  const { minX, maxX } = getSubpathBounds(subpath);
  const { min, max } = getWall(section, side);
  const depthMm = Math.min(('depthMm' in spec && spec.depthMm) || Infinity, max - min);
  const [surfaceY, floorY] = isPrimaryView(side) ? [max, max - depthMm] : [min, min + depthMm];
  return createPolyline([
    { x: minX, y: surfaceY },
    { x: minX, y: floorY },
    { x: maxX, y: floorY },
    { x: maxX, y: surfaceY },
  ]);
}

type SideProfiles = Pick<ViewBody, 'visibleEdges' | 'hiddenEdges' | 'recesses'>;

function classifySideProfile(
  section: DrawnSection,
  face: Face,
  feature: Feature,
): keyof SideProfiles {
  if (feature.spec.type !== 'POCKET') return 'hiddenEdges';
  const { minY, maxY } = getSubpathBounds(feature.subpath);
  const reachesLowSide = minY <= TOLERANCE_MM;
  const reachesHighSide = maxY >= getViewDepth(section, face) - TOLERANCE_MM;
  // A skewed pocket is wider along x than the gap that it leaves in the silhouette.
  const isSquare = new Set(feature.xPoints.map(({ x }) => Math.round(x))).size === 2;
  if (reachesLowSide && reachesHighSide && isSquare) return 'recesses';
  return (isPrimaryView(face) ? reachesHighSide : reachesLowSide) ? 'visibleEdges' : 'hiddenEdges';
}

function listSideProfiles({ section, features }: PieceFaces, face: Face): SideProfiles {
  const profiles: SideProfiles = { visibleEdges: [], hiddenEdges: [], recesses: [] };
  for (const side of listPerpendicularFaces(face)) {
    const cavities = features[side].filter(({ spec }) => 'depthMm' in spec);
    // Equal cavities at one x look alike from the side.
    const distinctCavities = dedupeBy(
      cavities,
      ({ groupId, position }) => `${groupId} ${position.x}`,
    );
    for (const feature of distinctCavities) {
      const profile = traceSideProfile(section, side, feature);
      profiles[classifySideProfile(section, face, feature)].push(profile);
    }
  }
  return profiles;
}

/** Stacks the walls as they are seen from `face`. A nearer layer covers the ones before it. */
export function buildViewBody(faces: PieceFaces, face: Face): ViewBody {
  const { section, outlines } = faces;
  const { polygons } = outlines[face];
  const hasFarSide = isSolid(section) || !isWallShared(section, face);
  const farPolygons = hasFarSide ? outlines[OPPOSITE_FACES[face]].polygons : [];
  const wallEdges = listWallEdges(faces, face);
  const areWallsHidden = isOutermost(section, face);
  const { visibleEdges, hiddenEdges, recesses } = listSideProfiles(faces, face);
  const walls = [...farPolygons, ...listExposedWalls(faces, face), ...polygons];
  const layers = walls.length > 0 ? walls : [getSilhouette(faces, face)];
  return {
    layers,
    visibleEdges: [...(areWallsHidden ? [] : wallEdges), ...visibleEdges],
    // Dashes over the visible part of a far edge disappear in its solid line.
    hiddenEdges: [...farPolygons, ...(areWallsHidden ? wallEdges : []), ...hiddenEdges],
    centerLines: isRound(section) ? listLengthwiseLines(layers, section.heightMm / 2) : [],
    recesses,
  };
}
