import { convertToMm } from '@/utils/units';

import type { Designation } from './parseDesignation';
import {
  computeAngle,
  type ComputedSection,
  computeFlangedSection,
  computeFlat,
  computeRectangularTube,
  computeRound,
  computeRoundTube,
  computeSquare,
  computeTee,
  computeTimber,
} from './sectionFormulas';
import type { SectionMatch } from './types';

type Formula = (sizesMm: number[], isImperial: boolean) => ComputedSection | null;

/** kg/m for each mm² of steel, at 7850 kg/m³. */
const STEEL_KG_PER_METRE_PER_MM2 = 0.00785;
const MAX_SIZE_MM = 5000;

function computeHollowStructuralSection(sizesMm: number[]): ComputedSection | null {
  return computeRoundTube(sizesMm) ?? computeRectangularTube(sizesMm, 'AMERICAN');
}

/** `TUBE40X2` may be round or square. Only round tubes come in sizes such as 48.3. */
function computeUnspecifiedTube(sizesMm: number[], isImperial: boolean): ComputedSection | null {
  if (sizesMm.length === 3) return computeRectangularTube(sizesMm, 'COLD_FORMED');
  return isImperial || Number.isInteger(sizesMm[0]) ? null : computeRoundTube(sizesMm);
}

const SPELLINGS: [names: string, formula: Formula][] = [
  [
    'SHS RHS HFSHS HFRHS MSH QR QRO RR RRO',
    (sizes) => computeRectangularTube(sizes, 'HOT_FINISHED'),
  ],
  [
    'CFSHS CFRHS TUBERECT TUBECARRE TUBORECT TUBORET TUBOQUAD TUBOQUADRADO TUBOCUADRADO ' +
      'TUBERECTANGULAIRE TUBORECTANGULAR TUBORETANGULAR',
    (sizes) => computeRectangularTube(sizes, 'COLD_FORMED'),
  ],
  ['CHS HFCHS CFCHS RO ROHR PD PIPE TUBEROND TUBOREDONDO TUBEØ TUBOØ', computeRoundTube],
  ['HSS TS', computeHollowStructuralSection],
  ['TUBE TUBO TUB', computeUnspecifiedTube],
  ['L RSA EA UA LPN LNP LD ANGLE ANGULO ANGULAR CANTONEIRA CORNIERE', computeAngle],
  ['T TEE TE TPN', computeTee],
  ['H RH I', (sizes) => computeFlangedSection('I', sizes)],
  ['U', (sizes) => computeFlangedSection('U', sizes)],
  ['FL FLT FLAT FB PL PLT PLATE BL STRIP PLAT PLETINA BARRA BARRACHATA CHAPA PIATTO', computeFlat],
  ['RD RND RB RU D ROD ROUND ROND RUND REDONDO VARAO', computeRound],
  ['Ø', (sizes) => computeRound(sizes) ?? computeRoundTube(sizes)],
  ['SQ SQUARE VKT CARRE CUADRADO QUADRADO VERGALHAO', computeSquare],
  ['', computeTimber],
];

const FORMULA_BY_NAME = new Map(
  SPELLINGS.flatMap(([names, formula]) => names.split(' ').map((name) => [name, formula] as const)),
);

/** Returns `null` when the values name a plausible section in both units, as `PL1X12` does. */
function inferUnit({ name, values, hasInchNotation }: Designation): 'mm' | 'in' | null {
  if (hasInchNotation) return 'in';
  const largest = Math.max(...values);
  const smallest = Math.min(...values);
  if (values.length === 1) return largest < 4 ? null : 'mm';
  if (name === 'HSS' || name === 'TS') return smallest <= 1 ? 'in' : 'mm';
  if (values.length === 3 && largest < 10) return 'in';
  const maxInchSize = values.length === 2 ? 18 : 12;
  return largest <= maxInchSize && smallest <= 2 ? null : 'mm';
}

/** Computes the sections whose designation lists their dimensions. */
export function findDimensionedSection(designation: Designation): SectionMatch | null {
  const formula = FORMULA_BY_NAME.get(designation.name);
  const unit = inferUnit(designation);
  if (!formula || !unit) return null;
  const sizesMm = designation.values.map((value) => convertToMm(value, unit));
  if (sizesMm.some((sizeMm) => sizeMm === 0 || sizeMm > MAX_SIZE_MM)) return null;
  const computed = formula(sizesMm, unit === 'in');
  if (!computed) return null;

  const { family, section, areaMm2 } = computed;
  const weightPerMetreKg = areaMm2 && Number((areaMm2 * STEEL_KG_PER_METRE_PER_MM2).toPrecision(3));
  return { section, weightPerMetreKg, source: 'DIMENSIONS', family };
}
