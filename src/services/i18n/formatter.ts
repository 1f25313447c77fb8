import type { Language, UnitSystem } from '@/services/model/appSettings';
import { formatFeetAndInches, formatInches, isExactInInches } from '@/utils/formatInches';
import {
  KG_PER_LB,
  KG_PER_METRE_PER_LB_PER_FOOT,
  LENGTH_DECIMAL_PLACES,
  MM_PER_UNIT,
} from '@/utils/units';

import { LOCALES } from './locales';

/** Precedes a length that is displayed rounded. */
export const ROUNDED_SIGN = '≈';

const NO_BREAK_SPACE = '\u00A0';

/** A display unit, and how many of the stored unit it holds. */
export interface Unit {
  symbol: string;
  factor: number;
}

interface Units {
  lengthSymbol: string;
  totalLength: Unit;
  weight: Unit;
  weightPerLength: Unit;
}

const METRIC_UNITS: Units = {
  lengthSymbol: 'mm',
  totalLength: { symbol: 'm', factor: MM_PER_UNIT.m },
  weight: { symbol: 'kg', factor: 1 },
  weightPerLength: { symbol: 'kg/m', factor: 1 },
};

const IMPERIAL_UNITS: Units = {
  lengthSymbol: 'in',
  totalLength: { symbol: 'ft', factor: MM_PER_UNIT.ft },
  weight: { symbol: 'lb', factor: KG_PER_LB },
  weightPerLength: { symbol: 'lb/ft', factor: KG_PER_METRE_PER_LB_PER_FOOT },
};

/** Formats stored values (mm, kg, kg/m) in the user's language and units. */
export interface Formatter {
  units: Units;
  /** `1250.5`, with no thousands separator and no trailing zero. */
  formatNumber: (value: number, maxDecimalPlaces?: number) => string;
  /** `5480`, `27 5/8"` or `≈17'-11 3/4"`. */
  formatLength: (lengthMm: number) => string;
  /** `5480 mm`. Feet and inches always carry their signs. */
  formatLengthWithUnit: (lengthMm: number) => string;
  /** `134.6 m` or `441.6 ft`. */
  formatTotalLength: (lengthMm: number) => string;
  formatAngle: (angleDeg: number) => string;
  formatPercent: (valuePct: number) => string;
  formatWeight: (weightKg: number) => string;
  formatWeightPerLength: (weightPerMetreKg: number) => string;
  formatMoney: (amount: number, currency: string) => string;
  /** `4 Jan`. */
  formatDay: (timestamp: string) => string;
  /** `4 Jan 2027`. */
  formatDate: (timestamp: string) => string;
}

function joinUnit(value: string, symbol: string): string {
  return `${value}${NO_BREAK_SPACE}${symbol}`;
}

function formatImperialLength(lengthMm: number, unitSystem: UnitSystem): string {
  const format = unitSystem === 'INCHES' ? formatInches : formatFeetAndInches;
  const roundedSign = isExactInInches(lengthMm) ? '' : ROUNDED_SIGN;
  return `${roundedSign}${lengthMm < 0 ? '-' : ''}${format(Math.abs(lengthMm))}`;
}

export function createFormatter(language: Language, unitSystem: UnitSystem): Formatter {
  const { tag, decimalMark, dayAndMonth } = LOCALES[language];
  const isMetric = unitSystem === 'MILLIMETRES';
  const isEnglish = language === 'en';
  const units = isMetric ? METRIC_UNITS : IMPERIAL_UNITS;

  const [integerFormat, tenthsFormat, hundredthsFormat] = [0, 1, 2].map(
    (digits) =>
      new Intl.NumberFormat(tag, { minimumFractionDigits: digits, maximumFractionDigits: digits }),
  );
  const dayFormat = new Intl.DateTimeFormat(tag, dayAndMonth);
  const dateFormat = new Intl.DateTimeFormat(tag, { ...dayAndMonth, year: 'numeric' });

  const formatNumber = (value: number, maxDecimalPlaces = LENGTH_DECIMAL_PLACES): string =>
    String(Number(value.toFixed(maxDecimalPlaces))).replace('.', decimalMark);

  const formatLength = (lengthMm: number): string =>
    isMetric ? formatNumber(lengthMm) : formatImperialLength(lengthMm, unitSystem);

  return {
    units,
    formatNumber,
    formatLength,
    formatLengthWithUnit: (lengthMm) =>
      isMetric ? joinUnit(formatLength(lengthMm), units.lengthSymbol) : formatLength(lengthMm),
    formatTotalLength: (lengthMm) =>
      joinUnit(tenthsFormat.format(lengthMm / units.totalLength.factor), units.totalLength.symbol),
    formatAngle: (angleDeg) => `${formatNumber(angleDeg, 1)}°`,
    formatPercent: (valuePct) =>
      isEnglish
        ? `${tenthsFormat.format(valuePct)}%`
        : joinUnit(tenthsFormat.format(valuePct), '%'),
    formatWeight: (weightKg) => {
      const weight = weightKg / units.weight.factor;
      const numberFormat = weight > 0 && weight < 10 ? tenthsFormat : integerFormat;
      return joinUnit(numberFormat.format(weight), units.weight.symbol);
    },
    formatWeightPerLength: (weightPerMetreKg) => {
      const { factor, symbol } = units.weightPerLength;
      return joinUnit(formatNumber(weightPerMetreKg / factor, 2), symbol);
    },
    formatMoney: (amount, currency) => {
      const text = hundredthsFormat.format(amount);
      if (!isEnglish) return joinUnit(text, currency);
      return /[a-z]$/i.test(currency) ? joinUnit(currency, text) : `${currency}${text}`;
    },
    formatDay: (timestamp) => dayFormat.format(new Date(timestamp)),
    formatDate: (timestamp) => dateFormat.format(new Date(timestamp)),
  };
}
