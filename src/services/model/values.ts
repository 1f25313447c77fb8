import { z } from 'zod';

import { MAX_LENGTH_MM, MAX_QUANTITY } from './limits';

/** Ids become parts of file names and routes. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const lengthSchema = z.number().positive().max(MAX_LENGTH_MM);

/** A length that may be zero: kerf, trim, clamp allowance. */
export const allowanceSchema = z.number().nonnegative().max(MAX_LENGTH_MM);

export const quantitySchema = z.int().min(1).max(MAX_QUANTITY);

export const weightPerMetreSchema = z.number().positive().max(100_000);

export const priceSchema = z.number().nonnegative().max(100_000_000);

export const timestampSchema = z.iso.datetime();
