import type { ZodNumber } from 'zod';

import { angleSchema } from '@/services/model/angles';
import { MAX_ANGLE_DEG, MAX_QUANTITY } from '@/services/model/limits';
import {
  allowanceSchema,
  lengthSchema,
  priceSchema,
  quantitySchema,
  weightPerMetreSchema,
} from '@/services/model/values';
import { parseLength } from '@/utils/parseLength';
import { type ParseError, parseNumber, type ParseResult } from '@/utils/parseNumber';

import { ROUNDED_SIGN } from './formatter';
import type { Localizer } from './localizer';

export type NumberKind =
  'length' | 'allowance' | 'quantity' | 'angle' | 'weightPerLength' | 'price';

export type InputResult =
  { value: number; errorMessage: null } | { value: null; errorMessage: string };

const SCHEMAS: Record<NumberKind, ZodNumber> = {
  length: lengthSchema,
  allowance: allowanceSchema,
  quantity: quantitySchema,
  angle: angleSchema,
  weightPerLength: weightPerMetreSchema,
  price: priceSchema,
};

const EXAMPLE_NUMBER = 12.5;
const EXAMPLE_LENGTHS_MM = { MILLIMETRES: 1250.5, INCHES: 701.675, FEET_AND_INCHES: 3822.7 };

export function isLengthKind(kind: NumberKind): boolean {
  return kind === 'length' || kind === 'allowance';
}

/** Returns what a typed 1 is in the stored unit. */
function getUnitFactor(kind: NumberKind, { units }: Localizer): number {
  if (kind === 'weightPerLength') return units.weightPerLength.factor;
  return kind === 'price' ? 1 / units.weight.factor : 1;
}

function parseText(text: string, kind: NumberKind, localizer: Localizer): ParseResult {
  if (isLengthKind(kind)) {
    const unit = localizer.unitSystem === 'MILLIMETRES' ? 'mm' : 'in';
    return parseLength(text.replace(ROUNDED_SIGN, ''), unit);
  }
  // An angle is below 90, so its separator is never a thousands separator.
  const result = kind === 'angle' ? parseNumber(text.replace(',', '.'), '.') : parseNumber(text);
  return result.error
    ? result
    : { ...result, value: result.value * getUnitFactor(kind, localizer) };
}

/** Appends a zero where three decimals would read as thousands: `701.675` becomes `701.6750`. */
function disambiguate(text: string): string {
  return parseNumber(text).error === 'AMBIGUOUS' ? `${text}0` : text;
}

function describeParseError(
  error: ParseError,
  text: string,
  kind: NumberKind,
  { t, formatLength, formatNumber, unitSystem }: Localizer,
): string {
  if (error === 'EMPTY') return t('common.fieldErrors.required');
  if (kind === 'quantity') return t('common.fieldErrors.quantity', { maximum: MAX_QUANTITY });
  if (error === 'AMBIGUOUS') {
    const integer = Number(text.replace(/\D/g, ''));
    const fraction = disambiguate(formatNumber(integer / 1000));
    return t('common.fieldErrors.ambiguous', { integer, fraction });
  }
  const example = isLengthKind(kind)
    ? formatLength(EXAMPLE_LENGTHS_MM[unitSystem])
    : formatNumber(EXAMPLE_NUMBER);
  return t('common.fieldErrors.number', { example });
}

function describeRangeError(value: number, kind: NumberKind, localizer: Localizer): string {
  const { t } = localizer;
  if (kind === 'quantity') return t('common.fieldErrors.quantity', { maximum: MAX_QUANTITY });
  if (kind === 'angle') return t('common.fieldErrors.angle', { maximum: MAX_ANGLE_DEG });

  const schema = SCHEMAS[kind];
  if (schema.maxValue !== null && value > schema.maxValue) {
    const maximum = formatNumberInput(schema.maxValue, kind, localizer);
    return t('common.fieldErrors.maximum', { maximum });
  }
  const allowsZero = schema.safeParse(0).success;
  return t(allowsZero ? 'common.fieldErrors.nonNegative' : 'common.fieldErrors.positive');
}

/** Formats a stored value as the text of its field. */
export function formatNumberInput(value: number, kind: NumberKind, localizer: Localizer): string {
  return disambiguate(
    isLengthKind(kind)
      ? localizer.formatLength(value)
      : localizer.formatNumber(value / getUnitFactor(kind, localizer)),
  );
}

/** Parses a field's text to the stored unit, and checks it against the model's schema. */
export function parseNumberInput(
  text: string,
  kind: NumberKind,
  localizer: Localizer,
): InputResult {
  const { value, error } = parseText(text, kind, localizer);
  if (error) return { value: null, errorMessage: describeParseError(error, text, kind, localizer) };
  if (!SCHEMAS[kind].safeParse(value).success) {
    return { value: null, errorMessage: describeRangeError(value, kind, localizer) };
  }
  return { value, errorMessage: null };
}
