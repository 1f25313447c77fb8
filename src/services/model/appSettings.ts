import { z } from 'zod';

import { stockItemsSchema } from './stock';
import { allowanceSchema, lengthSchema } from './values';

export const LANGUAGES = ['pt', 'en', 'es', 'fr'] as const;
export const UNIT_SYSTEMS = ['MILLIMETRES', 'INCHES', 'FEET_AND_INCHES'] as const;
export const PROJECTIONS = ['EU', 'US'] as const;

export const appSettingsSchema = z.object({
  language: z.enum(LANGUAGES),
  unitSystem: z.enum(UNIT_SYSTEMS),
  projection: z.enum(PROJECTIONS),
  /** A symbol, such as €. */
  currency: z.string(),
  defaultKerfMm: allowanceSchema,
  defaultBarMm: lengthSchema,
  /** The stock last entered for each profile, which the next job starts from. */
  rememberedStock: z.array(z.object({ profile: z.string(), stockItems: stockItemsSchema })),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;
export type Language = AppSettings['language'];
export type UnitSystem = AppSettings['unitSystem'];
export type Projection = AppSettings['projection'];

/** `preferredLanguageCodes` is the device's list, the most preferred first. */
export function createDefaultSettings(preferredLanguageCodes: readonly string[]): AppSettings {
  const isSupported = (code: string): code is Language => LANGUAGES.includes(code as Language);
  return {
    language: preferredLanguageCodes.find(isSupported) ?? 'en',
    unitSystem: 'MILLIMETRES',
    projection: 'EU',
    currency: '€',
    defaultKerfMm: 3,
    defaultBarMm: 6000,
    rememberedStock: [],
  };
}
