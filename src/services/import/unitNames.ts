import type { LengthUnit } from '@/utils/units';

const UNIT_PATTERNS: [LengthUnit, RegExp][] = [
  ['mm', /^(mm|mill?imet(re|er|ro)s?)$/],
  ['cm', /^(cm|centimet(re|er|ro)s?)$/],
  ['m', /^(m|ml|mts?|met(re|er|ro)s?)$/],
  ['in', /^(in|inch(es)?|pol(egadas?)?|pulg(adas?)?|po(uces?)?)$/],
  ['ft', /^(ft|feet|foot|pes|pies|pieds?)$/],
];

/** Reduces a label to lower-case words without accents or punctuation: `Qté.` becomes `qte`. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F'’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Reads the name or symbol of a length unit in any of the app's languages. */
export function parseUnitName(name: string): LengthUnit | null {
  const label = normalizeLabel(name);
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}
