import type { EndAngles } from '@/services/model/angles';
import type { Section, SectionType } from '@/services/model/section';
import { parseNumber } from '@/utils/parseNumber';

import {
  addFlatWidth,
  type Field,
  parseDecimal,
  readLength,
  readNumber,
  readQuantity,
  roundMeasurement,
} from '../fields';
import { ImportError } from '../issues';

import type { DstvPart } from './blocks';

const TEXT_LINE_COUNT = 8;
const NUMBER_LINE_COUNT = 12;

/** kg/m² for each millimetre of thickness. */
const STEEL_PLATE_WEIGHT = 7.85;
const PLATE_WEIGHT_TOLERANCE = 0.1;

/** The file has one code for I and H sections; wider flanges than this make an H. */
const MAX_I_WIDTH_RATIO = 0.66;

const SECTION_TYPES: Partial<Record<string, SectionType>> = {
  I: 'I',
  U: 'U',
  C: 'U',
  L: 'L',
  T: 'T',
  M: 'TUBE_RECT',
  RO: 'TUBE_ROUND',
  RU: 'ROUND',
  B: 'FLAT',
  SO: 'UNKNOWN',
};

export interface DstvHeader {
  mark: string;
  grade: string;
  profile: string;
  quantity: number | null;
  /** The length and, when the file gives one, the saw length. */
  lengthsMm: number[];
  section: Section;
  weightPerMetreKg: number | null;
  angles: EndAngles;
  unknownProfileCode: Field | null;
}

/** Some jobs hold a constant on the mark's line; the file name in the comment then tells the mark. */
function readMark({ headerLines, firstComment }: DstvPart): string {
  const [, drawing, phase, mark] = headerLines.map(({ text }) => text);
  const baseName = /^(.+)\.nc1?$/i.exec(firstComment ?? '')?.[1];
  return baseName === drawing || baseName === phase ? baseName : mark;
}

/** A comma separates two lengths. Text that also reads as one, such as `1250,5`, is refused. */
function readLengths({ text, line }: Field): number[] {
  const texts = text.split(',');
  const isAmbiguous = new Set(texts).size === 2 && parseNumber(text, '.').error === null;
  if (texts.length > 2 || isAmbiguous) {
    throw new ImportError({ code: 'INVALID_LENGTH', line, value: text });
  }
  return texts
    .filter((lengthText, index) => index === 0 || Number(lengthText) !== 0)
    .map((lengthText) => readLength({ text: lengthText, line }));
}

/** Returns the lines from the length to the last angle. Blank lines count unless all 12 follow. */
function getNumberLines(headerLines: Field[]): Field[] {
  const lines = headerLines.slice(TEXT_LINE_COUNT);
  const filledLines = lines.filter(({ text }) => text !== '').slice(0, NUMBER_LINE_COUNT);
  const isComplete = parseDecimal(filledLines[NUMBER_LINE_COUNT - 1]?.text ?? '') !== null;
  return isComplete ? filledLines : lines.slice(0, NUMBER_LINE_COUNT);
}

function buildSection(type: SectionType, dimensionsMm: number[]): Section {
  const [heightMm, widthMm, flangeThicknessMm, webThicknessMm, radiusMm] = dimensionsMm.map(
    (dimensionMm) => (dimensionMm > 0 ? dimensionMm : null),
  );
  const section = { type, heightMm, widthMm, webThicknessMm, flangeThicknessMm, radiusMm };
  const solid = { ...section, webThicknessMm: null, flangeThicknessMm: null, radiusMm: null };

  if (type === 'ROUND') return { ...solid, widthMm: heightMm };
  if (type === 'TUBE_ROUND') {
    return { ...solid, widthMm: heightMm, webThicknessMm: webThicknessMm ?? flangeThicknessMm };
  }
  if (type === 'FLAT') {
    // Some producers write the thickness on the height's line and the width on the next.
    const flatWidthMm = heightMm === webThicknessMm ? (widthMm ?? heightMm) : heightMm;
    return { ...solid, heightMm: flatWidthMm, widthMm: webThicknessMm ?? flangeThicknessMm };
  }
  const hasWideFlanges = dimensionsMm[1] > dimensionsMm[0] * MAX_I_WIDTH_RATIO;
  return type === 'I' && hasWideFlanges ? { ...section, type: 'H' } : section;
}

/** A flat's weight is in kg/m² when it agrees with that of steel plate, and otherwise in kg/m. */
function getWeightPerMetre(weight: number, { type, heightMm, widthMm }: Section): number | null {
  if (weight <= 0) return null;
  if (type !== 'FLAT' || !heightMm || !widthMm) return weight;
  const isPerArea = Math.abs(weight / widthMm / STEEL_PLATE_WEIGHT - 1) <= PLATE_WEIGHT_TOLERANCE;
  return isPerArea ? roundMeasurement((weight * heightMm) / 1000) : weight;
}

function checkCompleteness({ line, headerLines, blocks, hasEnd }: DstvPart): void {
  const isClosed = hasEnd || blocks.length > 0;
  if (headerLines.length >= TEXT_LINE_COUNT + (isClosed ? 1 : NUMBER_LINE_COUNT)) return;
  throw new ImportError({ code: 'TRUNCATED_HEADER', line: headerLines.at(-1)?.line ?? line });
}

export function readHeader(part: DstvPart): DstvHeader {
  checkCompleteness(part);
  const [grade, quantity, designation, code] = part.headerLines.slice(4);
  if (!/^[A-Z]{1,2}$/i.test(code.text)) {
    throw new ImportError({ code: 'INVALID_PROFILE_CODE', line: code.line, value: code.text });
  }

  const [length, ...numberLines] = getNumberLines(part.headerLines);
  const lengthsMm = readLengths(length);
  // A header can stop early or fill a line with a dash. Both mean 0, which is unknown or square.
  const numbers = Array.from({ length: NUMBER_LINE_COUNT - 1 }, (_, index) =>
    /\d/.test(numberLines[index]?.text ?? '') ? (readNumber(numberLines[index]) ?? 0) : 0,
  );
  const [weight, , webStartDeg, webEndDeg, flangeStartDeg, flangeEndDeg] = numbers.slice(5);
  const type = SECTION_TYPES[code.text.toUpperCase()];
  const section = buildSection(type ?? 'UNKNOWN', numbers.slice(0, 5));

  return {
    mark: readMark(part),
    grade: grade.text,
    profile: type === 'FLAT' ? addFlatWidth(designation.text, section.heightMm) : designation.text,
    quantity: readQuantity(quantity),
    lengthsMm,
    section,
    weightPerMetreKg: getWeightPerMetre(weight, section),
    angles: { webStartDeg, webEndDeg, flangeStartDeg, flangeEndDeg },
    unknownProfileCode: type ? null : code,
  };
}
