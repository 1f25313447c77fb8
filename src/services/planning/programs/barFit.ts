// What fits a bar: trim + Σ lengths + kerf × (count − 1) + angle allowances + clamp ≤ bar length.
// Sizes and capacities fold the kerf in, and are integers in units of 0.0001 mm.
import Decimal from 'decimal.js';

import type { Piece } from '@/services/model/piece';
import { getLongestStockLength, type SawSettings, type StockItem } from '@/services/model/stock';
import { scaleLength } from '@/utils/units';

/** No saw cuts a sharper angle, and the allowance would grow without limit towards 90°. */
const MAX_SAW_ANGLE_DEG = 75;

/** Drops the floating-point error of the tangent, which would otherwise be rounded up. */
const TRIGONOMETRY_DECIMAL_PLACES = 9;

type CutGeometry = Pick<Piece, 'lengthMm' | 'angles'>;

function getSlope(angleDeg: number): number {
  return Math.tan((Math.min(Math.abs(angleDeg), MAX_SAW_ANGLE_DEG) * Math.PI) / 180);
}

function getEndAllowance(kerfMm: number, webDeg: number, flangeDeg: number): number {
  if (webDeg === 0 && flangeDeg === 0) return 0;
  return new Decimal(Math.hypot(1, getSlope(webDeg), getSlope(flangeDeg)) - 1)
    .times(kerfMm)
    .toDecimalPlaces(TRIGONOMETRY_DECIMAL_PLACES)
    .toDecimalPlaces(2, Decimal.ROUND_UP)
    .toNumber();
}

/** Returns how much more than a square cut each end consumes along the bar. */
export function getAngleAllowances(
  { angles }: CutGeometry,
  kerfMm: number,
): { startMm: number; endMm: number } {
  return {
    startMm: getEndAllowance(kerfMm, angles.webStartDeg, angles.flangeStartDeg),
    endMm: getEndAllowance(kerfMm, angles.webEndDeg, angles.flangeEndDeg),
  };
}

export function getCutSize(cut: CutGeometry, { kerfMm }: SawSettings): number {
  const { startMm, endMm } = getAngleAllowances(cut, kerfMm);
  return (
    scaleLength(cut.lengthMm) + scaleLength(kerfMm) + scaleLength(startMm) + scaleLength(endMm)
  );
}

export function getBarCapacity(stockLengthMm: number, saw: SawSettings): number {
  return (
    scaleLength(stockLengthMm) +
    scaleLength(saw.kerfMm) -
    scaleLength(saw.trimMm) -
    scaleLength(saw.clampMm)
  );
}

/** A piece that has a bar to itself needs neither angle nor clamp allowances. */
export function fitsAlone(lengthMm: number, stockLengthMm: number, saw: SawSettings): boolean {
  return scaleLength(lengthMm) + scaleLength(saw.trimMm) <= scaleLength(stockLengthMm);
}

export function isTooLong(
  lengthMm: number,
  stockItems: readonly StockItem[],
  saw: SawSettings,
): boolean {
  return !fitsAlone(lengthMm, getLongestStockLength(stockItems), saw);
}

/** Whether the cut fits the longest stock only without its allowances, if at all. */
export function needsOwnBar(
  cut: CutGeometry,
  stockItems: readonly StockItem[],
  saw: SawSettings,
): boolean {
  return getCutSize(cut, saw) > getBarCapacity(getLongestStockLength(stockItems), saw);
}

/** Leaves out the pieces that are locked or too long. */
export function listPlannablePieces(
  pieces: readonly Piece[],
  stockItems: readonly StockItem[],
  saw: SawSettings,
): Piece[] {
  return pieces.filter(
    ({ isLocked, lengthMm }) => !isLocked && !isTooLong(lengthMm, stockItems, saw),
  );
}
