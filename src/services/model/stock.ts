import { z } from 'zod';

import { allowanceSchema, lengthSchema, quantitySchema } from './values';

const stockItemSchema = z.object({
  lengthMm: lengthSchema,
  /** `null` means unlimited. */
  quantity: quantitySchema.nullable(),
});

export const stockItemsSchema = z
  .array(stockItemSchema)
  .min(1)
  .refine(
    (items) => new Set(items.map(({ lengthMm }) => lengthMm)).size === items.length,
    'stockItems repeats a lengthMm',
  );

export const sawSettingsSchema = z.object({
  kerfMm: allowanceSchema,
  /** Removed from the start of every bar; includes its own kerf. */
  trimMm: allowanceSchema,
  /** Left at the far end of every bar; part of the offcut. */
  clampMm: allowanceSchema,
  /** The shortest offcut worth keeping. */
  minRemnantMm: allowanceSchema,
});

/** A length of new bar that a plan may use. */
export type StockItem = z.infer<typeof stockItemSchema>;
export type SawSettings = z.infer<typeof sawSettingsSchema>;

export function getSawKey({ kerfMm, trimMm, clampMm, minRemnantMm }: SawSettings): string {
  return `${kerfMm} ${trimMm} ${clampMm} ${minRemnantMm}`;
}

export function getLongestStockLength(stockItems: readonly StockItem[]): number {
  return Math.max(...stockItems.map(({ lengthMm }) => lengthMm));
}

export function isSameStock(left: readonly StockItem[], right: readonly StockItem[]): boolean {
  const isInRight = ({ lengthMm, quantity }: StockItem): boolean =>
    right.some((item) => item.lengthMm === lengthMm && item.quantity === quantity);
  return left.length === right.length && left.every(isInRight);
}
