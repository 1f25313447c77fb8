import type { Machining } from '@/services/model/machining';
import type { NewPiece } from '@/services/model/piece';
import type { Section, SectionType } from '@/services/model/section';
import { findSection } from '@/services/sections/findSection';
import { createSection } from '@/services/sections/sectionFormulas';

import { toRadians } from '../shapes/angles';

import { isWebView } from './faces';
import type { DrawnSection } from './types';

const EQUAL_SIDED_TYPES: SectionType[] = ['ROUND', 'TUBE_ROUND', 'SQUARE'];
const MAX_ASSUMED_SIZE_MM = 200;

/** An imported section wins over the designation, unless it lacks its size. */
function selectSection({ section, profile }: NewPiece): Section {
  if (section?.heightMm) return section;
  return findSection(profile)?.section ?? section ?? createSection('UNKNOWN');
}

/** The smallest face that holds `machining`. An outer contour reaches the edge of its face. */
function getRequiredSize(machining: Machining[]): number {
  return machining.reduce((sizeMm, item) => {
    const vertices = 'vertices' in item ? item.vertices : [item];
    const maxY = vertices.reduce((max, { yMm }) => Math.max(max, yMm), 0);
    const marginMm = 'diameterMm' in item ? item.diameterMm : 0;
    return Math.max(sizeMm, item.type === 'OUTER_CONTOUR' ? maxY : 1.2 * maxY + marginMm);
  }, 0);
}

/** A size in proportion to the piece, on which its end cuts cannot meet. */
function getProportionalSize({ lengthMm, angles }: NewPiece): number {
  const slopes = Object.values(angles).map((angleDeg) => Math.abs(Math.tan(toRadians(angleDeg))));
  return Math.min(MAX_ASSUMED_SIZE_MM, lengthMm / (5 * Math.max(1, ...slopes)));
}

export function resolveSection(piece: NewPiece): DrawnSection {
  const section = selectSection(piece);
  const isEqualSided = EQUAL_SIDED_TYPES.includes(section.type);
  const assumeSize = (isWeb: boolean, minSizeMm: number): number =>
    Math.max(
      minSizeMm,
      getRequiredSize(piece.machining.filter(({ face }) => isWebView(face) === isWeb)),
    );

  const heightMm = section.heightMm ?? assumeSize(true, getProportionalSize(piece));
  const widthMm = isEqualSided
    ? heightMm
    : (section.widthMm ?? assumeSize(false, Math.min(heightMm / 2, getProportionalSize(piece))));
  const smallestSideMm = Math.min(heightMm, widthMm);
  const limitThickness = (thicknessMm: number | null): number =>
    Math.min(thicknessMm ?? smallestSideMm / 12, 0.45 * smallestSideMm);

  return {
    type: section.type,
    heightMm,
    widthMm,
    webThicknessMm: limitThickness(section.webThicknessMm ?? section.flangeThicknessMm),
    flangeThicknessMm: limitThickness(section.flangeThicknessMm ?? section.webThicknessMm),
    radiusMm: section.radiusMm ?? 0,
    isHeightKnown: section.heightMm !== null,
    isWidthKnown: (isEqualSided ? section.heightMm : section.widthMm) !== null,
  };
}
