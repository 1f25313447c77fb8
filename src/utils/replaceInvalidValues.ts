import type { ZodType } from 'zod';

/**
 * Parses `values`, taking each property that `schema` rejects from `fallback`. Returns `fallback`
 * itself when that mixture is invalid too.
 */
export function replaceInvalidValues<Values extends object>(
  values: Values,
  fallback: Values,
  schema: ZodType<Values>,
): Values {
  const invalidKeys = schema.safeParse(values).error?.issues.map(({ path }) => path[0]) ?? [];
  const replacements = Object.entries(fallback).filter(([key]) => invalidKeys.includes(key));
  return schema.safeParse({ ...values, ...Object.fromEntries(replacements) }).data ?? fallback;
}
