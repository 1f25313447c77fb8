import type { Section, SectionType } from '@/services/model/section';

/** A section computed from its dimensions. */
export interface ComputedSection {
  family: string;
  section: Section;
  /** `null` when the dimensions leave the area uncertain. */
  areaMm2: number | null;
}

/** How a rectangular tube is made, which sets its corner radii. */
export type TubeStandard = 'HOT_FINISHED' | 'COLD_FORMED' | 'AMERICAN';

/** The area between a square corner and its fillet of radius 1. */
const FILLET_AREA = 1 - Math.PI / 4;

export function createSection(type: SectionType, dimensions: Partial<Section> = {}): Section {
  return {
    type,
    heightMm: null,
    widthMm: null,
    webThicknessMm: null,
    flangeThicknessMm: null,
    radiusMm: null,
    ...dimensions,
  };
}

/** Reads `size × wall` as `size × size × wall`. */
function readWalledSizes(sizesMm: number[]): [number, number, number] | null {
  if (sizesMm.length !== 2 && sizesMm.length !== 3) return null;
  const [heightMm, widthMm, wallMm] = sizesMm.length === 2 ? [sizesMm[0], ...sizesMm] : sizesMm;
  // In `L80X40` the second value is a leg, and the wall is missing.
  const maxWallMm = Math.min(heightMm, widthMm) / (sizesMm.length === 2 ? 4 : 2);
  return wallMm < maxWallMm ? [heightMm, widthMm, wallMm] : null;
}

function createWalledSection(type: SectionType, sizesMm: number[], radiusMm?: number): Section {
  const [heightMm, widthMm, wallMm] = sizesMm;
  const walls = { webThicknessMm: wallMm, flangeThicknessMm: wallMm };
  return createSection(type, { heightMm, widthMm, ...walls, radiusMm: radiusMm ?? null });
}

/** Outer and inner radii for calculation, as in EN 10210, EN 10219 and ASTM A500. */
function getCornerRadii(standard: TubeStandard, wallMm: number): [number, number] {
  if (standard === 'HOT_FINISHED') return [1.5 * wallMm, wallMm];
  if (standard === 'AMERICAN' || wallMm <= 6) return [2 * wallMm, wallMm];
  return wallMm <= 10 ? [2.5 * wallMm, 1.5 * wallMm] : [3 * wallMm, 2 * wallMm];
}

export function computeRectangularTube(
  sizesMm: number[],
  standard: TubeStandard,
): ComputedSection | null {
  const sizes = readWalledSizes(sizesMm);
  if (!sizes) return null;
  const [heightMm, widthMm, wallMm] = sizes;
  const [outerRadiusMm, innerRadiusMm] = getCornerRadii(standard, wallMm);
  const cornerAreaMm2 = 4 * FILLET_AREA * (outerRadiusMm ** 2 - innerRadiusMm ** 2);
  return {
    family: heightMm === widthMm ? 'SHS' : 'RHS',
    section: createWalledSection('TUBE_RECT', sizes, outerRadiusMm),
    areaMm2: 2 * wallMm * (heightMm + widthMm - 2 * wallMm) - cornerAreaMm2,
  };
}

export function computeRoundTube(sizesMm: number[]): ComputedSection | null {
  const sizes = sizesMm.length === 2 && readWalledSizes(sizesMm);
  if (!sizes) return null;
  const [diameterMm, , wallMm] = sizes;
  return {
    family: 'CHS',
    section: createWalledSection('TUBE_ROUND', sizes),
    areaMm2: Math.PI * wallMm * (diameterMm - wallMm),
  };
}

/** European tables count the root fillet less the two toe radii; American tables count neither. */
export function computeAngle(sizesMm: number[], isImperial: boolean): ComputedSection | null {
  const sizes = readWalledSizes(sizesMm);
  if (!sizes) return null;
  const [heightMm, widthMm, wallMm] = sizes;
  const rootRadiusMm = Math.min(18, (heightMm + widthMm) / 20 + 2);
  const filletAreaMm2 = isImperial ? 0 : (FILLET_AREA * rootRadiusMm ** 2) / 2;
  return {
    family: 'L',
    section: createWalledSection('L', sizes, rootRadiusMm),
    areaMm2: wallMm * (heightMm + widthMm - wallMm) + filletAreaMm2,
  };
}

/** The wall of each equal-flange tee of EN 10055, whose designation gives only the size. */
const TEE_WALLS_MM: Record<number, number | undefined> = {
  30: 4,
  35: 4.5,
  40: 5,
  50: 6,
  60: 7,
  70: 8,
  80: 9,
  100: 11,
  120: 13,
  140: 15,
};

export function computeTee(sizesMm: number[]): ComputedSection | null {
  const standardWallMm = sizesMm.length === 1 && TEE_WALLS_MM[sizesMm[0]];
  const sizes = readWalledSizes(standardWallMm ? [...sizesMm, standardWallMm] : sizesMm);
  if (!sizes) return null;
  const [heightMm, widthMm, wallMm] = sizes;
  return {
    family: 'T',
    section: createWalledSection('T', sizes, wallMm),
    areaMm2: wallMm * (heightMm + widthMm - wallMm),
  };
}

/** Height, width, web and flange. The fillets or bends are unknown, and so is the area. */
export function computeFlangedSection(type: 'I' | 'U', sizesMm: number[]): ComputedSection | null {
  if (sizesMm.length !== 4 && (type === 'I' || sizesMm.length !== 3)) return null;
  const [heightMm, widthMm, webThicknessMm, flangeThicknessMm = webThicknessMm] = sizesMm;
  if (webThicknessMm >= widthMm / 4 || flangeThicknessMm >= heightMm / 4) return null;
  return {
    family: type,
    section: createSection(type, { heightMm, widthMm, webThicknessMm, flangeThicknessMm }),
    areaMm2: null,
  };
}

/** Width and thickness in either order, or the thickness alone. */
export function computeFlat(sizesMm: number[]): ComputedSection | null {
  if (sizesMm.length > 2) return null;
  const widthMm = Math.min(...sizesMm);
  const heightMm = sizesMm.length === 2 ? Math.max(...sizesMm) : null;
  return {
    family: 'FL',
    section: createSection('FLAT', { heightMm, widthMm }),
    areaMm2: heightMm && heightMm * widthMm,
  };
}

export function computeRound(sizesMm: number[]): ComputedSection | null {
  if (sizesMm.length !== 1) return null;
  const [diameterMm] = sizesMm;
  return {
    family: 'RD',
    section: createSection('ROUND', { heightMm: diameterMm, widthMm: diameterMm }),
    areaMm2: (Math.PI * diameterMm ** 2) / 4,
  };
}

export function computeSquare(sizesMm: number[]): ComputedSection | null {
  const [heightMm, widthMm = heightMm] = sizesMm;
  if (sizesMm.length > 2 || heightMm !== widthMm) return null;
  return {
    family: 'SQ',
    section: createSection('SQUARE', { heightMm, widthMm }),
    areaMm2: heightMm * widthMm,
  };
}

/** A bare `width × height` is timber, whose density is unknown. */
export function computeTimber(sizesMm: number[]): ComputedSection | null {
  if (sizesMm.length !== 2) return null;
  const [widthMm, heightMm] = sizesMm;
  return { family: 'RECT', section: createSection('FLAT', { heightMm, widthMm }), areaMm2: null };
}
