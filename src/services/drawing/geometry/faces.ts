import type { Face } from '@/services/model/machining';

import type { DrawnSection, Interval, ViewName } from './types';

/** In the order in which a piece shows them as it rolls. */
export const FACES: Face[] = ['BOTTOM', 'FRONT', 'TOP', 'REAR'];

export const OPPOSITE_FACES: Record<Face, Face> = {
  FRONT: 'REAR',
  REAR: 'FRONT',
  TOP: 'BOTTOM',
  BOTTOM: 'TOP',
};

/** Whether the view's y runs along the height of the section, not along its width. */
export function isWebView(viewName: ViewName): boolean {
  return viewName !== 'TOP' && viewName !== 'BOTTOM';
}

/** The front and the top, which are always drawn, lie at the high end of their depth axis. */
export function isPrimaryView(viewName: ViewName): boolean {
  return viewName === 'FRONT' || viewName === 'TOP';
}

/** Seen from outside with x to the right, y runs down the page on these faces. */
export function isYDownwards(viewName: ViewName): boolean {
  return viewName === 'TOP' || viewName === 'REAR';
}

export function listPerpendicularFaces(face: Face): Face[] {
  return isWebView(face) ? ['TOP', 'BOTTOM'] : ['FRONT', 'REAR'];
}

export function isRound({ type }: DrawnSection): boolean {
  return type === 'ROUND' || type === 'TUBE_ROUND';
}

export function isSolid({ type }: DrawnSection): boolean {
  return type === 'FLAT' || type === 'SQUARE' || type === 'ROUND' || type === 'UNKNOWN';
}

/** The extent of the section along the view's y. */
export function getViewSize(section: DrawnSection, viewName: ViewName): number {
  if (viewName === 'UNROLLED') return Math.PI * section.heightMm;
  return isWebView(viewName) ? section.heightMm : section.widthMm;
}

export function isViewSizeKnown(section: DrawnSection, viewName: ViewName): boolean {
  return isWebView(viewName) ? section.isHeightKnown : section.isWidthKnown;
}

/** The extent of the section along the line of sight. */
export function getViewDepth(section: DrawnSection, face: Face): number {
  return isWebView(face) ? section.widthMm : section.heightMm;
}

function centerInterval(sizeMm: number, thicknessMm: number): Interval {
  return { min: (sizeMm - thicknessMm) / 2, max: (sizeMm + thicknessMm) / 2 };
}

/** Where the wall that carries `face` lies along the line of sight. */
export function getWall(section: DrawnSection, face: Face): Interval {
  const { type, webThicknessMm, flangeThicknessMm } = section;
  const depthMm = getViewDepth(section, face);
  const isWeb = isWebView(face);
  if (isSolid(section)) return { min: 0, max: depthMm };
  // A tee has its flange at the rear and its stem pointing forwards.
  if (type === 'T') {
    return isWeb ? { min: 0, max: flangeThicknessMm } : centerInterval(depthMm, webThicknessMm);
  }
  if (isWeb && (type === 'I' || type === 'H')) return centerInterval(depthMm, webThicknessMm);

  const thicknessMm = isWeb ? webThicknessMm : flangeThicknessMm;
  const isAtOrigin = type === 'L' || (type === 'U' && isWeb) || !isPrimaryView(face);
  return isAtOrigin ? { min: 0, max: thicknessMm } : { min: depthMm - thicknessMm, max: depthMm };
}

/** Whether `face` and its opposite are the two sides of one wall. */
export function isWallShared(section: DrawnSection, face: Face): boolean {
  return getWall(section, face).min === getWall(section, OPPOSITE_FACES[face]).min;
}

/** Whether no part of the section is nearer to the viewer than `face`. */
export function isOutermost(section: DrawnSection, face: Face): boolean {
  const wall = getWall(section, face);
  return isPrimaryView(face) ? wall.max === getViewDepth(section, face) : wall.min === 0;
}
