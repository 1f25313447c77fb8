import type { SectionType } from '@/services/model/section';

import { SECTION_TABLE, type TableFamily } from './sectionTable';
import type { SectionMatch } from './types';

/** Keyed by the letters of a designation, so that `HEA200` and `HE200A` are one entry. */
export const FAMILY_BY_LETTERS = new Map<string, TableFamily>([
  ['IPE', 'IPE'],
  ['HEA', 'HEA'],
  ['HEB', 'HEB'],
  ['HEM', 'HEM'],
  ['UPN', 'UPN'],
  ['UNP', 'UPN'],
  ['U', 'UPN'],
  ['IPBL', 'HEA'],
  ['IPB', 'HEB'],
  ['IPBV', 'HEM'],
]);

const SECTION_TYPES: Record<TableFamily, SectionType> = {
  IPE: 'I',
  HEA: 'H',
  HEB: 'H',
  HEM: 'H',
  UPN: 'U',
};

export function findTableSection(profile: string): SectionMatch | null {
  const match = /^([A-Z]+)(\d+)([ABM]?)$/.exec(profile.replace(/-(?=[A-Z])|([A-Z])-/g, '$1'));
  if (!match) return null;
  const [, prefix, size, suffix] = match;
  const family = FAMILY_BY_LETTERS.get(prefix + suffix);
  const row = family && SECTION_TABLE[family].find(([rowSize]) => rowSize === Number(size));
  if (!row) return null;

  const [, heightMm, widthMm, webThicknessMm, flangeThicknessMm, radiusMm, weightPerMetreKg] = row;
  const type = SECTION_TYPES[family];
  return {
    section: { type, heightMm, widthMm, webThicknessMm, flangeThicknessMm, radiusMm },
    weightPerMetreKg,
    source: 'TABLE',
    family,
  };
}
