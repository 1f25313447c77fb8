import { MM_PER_UNIT, scaleLength } from './units';

const SIXTEENTHS_PER_INCH = 16;
const SIXTEENTHS_PER_FOOT = 12 * SIXTEENTHS_PER_INCH;
const SCALED_SIXTEENTH = scaleLength(MM_PER_UNIT.in) / SIXTEENTHS_PER_INCH;

function countSixteenths(lengthMm: number): number {
  return Math.round(scaleLength(lengthMm) / SCALED_SIXTEENTH);
}

function formatSixteenths(sixteenthCount: number): string {
  const wholeInches = Math.floor(sixteenthCount / SIXTEENTHS_PER_INCH);
  let numerator = sixteenthCount % SIXTEENTHS_PER_INCH;
  let denominator = SIXTEENTHS_PER_INCH;
  if (numerator === 0) return String(wholeInches);
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  const fraction = `${numerator}/${denominator}`;
  return wholeInches === 0 ? fraction : `${wholeInches} ${fraction}`;
}

/** Whether `lengthMm` is a whole number of sixteenths, so that a fraction shows it exactly. */
export function isExactInInches(lengthMm: number): boolean {
  return scaleLength(lengthMm) % SCALED_SIXTEENTH === 0;
}

/** Formats a length of 0 or more to the nearest sixteenth, as in `27 5/8"`. */
export function formatInches(lengthMm: number): string {
  return `${formatSixteenths(countSixteenths(lengthMm))}"`;
}

/** Formats a length of 0 or more to the nearest sixteenth, as in `2'-3 5/8"`. */
export function formatFeetAndInches(lengthMm: number): string {
  const sixteenthCount = countSixteenths(lengthMm);
  const feet = Math.floor(sixteenthCount / SIXTEENTHS_PER_FOOT);
  if (feet === 0) return formatInches(lengthMm);

  const remainder = sixteenthCount % SIXTEENTHS_PER_FOOT;
  const leadingZero = remainder > 0 && remainder < SIXTEENTHS_PER_INCH ? '0 ' : '';
  return `${feet}'-${leadingZero}${formatSixteenths(remainder)}"`;
}
