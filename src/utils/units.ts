import Decimal from 'decimal.js';

export type LengthUnit = 'mm' | 'cm' | 'm' | 'in' | 'ft';

export const MM_PER_UNIT: Record<LengthUnit, number> = {
  mm: 1,
  cm: 10,
  m: 1000,
  in: 25.4,
  ft: 304.8,
};

export const KG_PER_LB = 0.45359237;

/** kg/m in one lb/ft. */
export const KG_PER_METRE_PER_LB_PER_FOOT = (KG_PER_LB * MM_PER_UNIT.m) / MM_PER_UNIT.ft;

/** Four decimals hold 1/16 in (1.5875 mm) exactly. */
export const LENGTH_DECIMAL_PLACES = 4;

const LENGTH_SCALE = 10 ** LENGTH_DECIMAL_PLACES;

/** Rounds to the precision at which lengths are stored. */
export function roundLength(lengthMm: Decimal.Value): number {
  return new Decimal(lengthMm).toDecimalPlaces(LENGTH_DECIMAL_PLACES).toNumber();
}

export function convertToMm(value: Decimal.Value, unit: LengthUnit): number {
  return roundLength(new Decimal(value).times(MM_PER_UNIT[unit]));
}

/** Converts a stored length to an integer count of 0.0001 mm, without loss. */
export function scaleLength(lengthMm: number): number {
  return Math.round(lengthMm * LENGTH_SCALE);
}

export function unscaleLength(scaledLength: Decimal.Value): number {
  return Decimal.div(scaledLength, LENGTH_SCALE).toNumber();
}
