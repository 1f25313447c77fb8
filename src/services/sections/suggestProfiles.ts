import { normalizeDesignation } from '@/services/model/material';

import { FAMILY_BY_LETTERS } from './findTableSection';
import { SECTION_TABLE } from './sectionTable';

/** Lists the table's designations that complete `text`, by family and then by size. */
export function suggestProfiles(text: string): string[] {
  const match = /^([A-Z]*)(\d*)([ABM]?)$/.exec(normalizeDesignation(text).replace(/-/g, ''));
  if (!match || match[0] === '') return [];
  const [, prefix, digits, suffix] = match;
  const letters = prefix + suffix;

  return Object.entries(SECTION_TABLE)
    .filter(([family]) => family.startsWith(letters) || family === FAMILY_BY_LETTERS.get(letters))
    .flatMap(([family, rows]) =>
      rows.filter(([size]) => String(size).startsWith(digits)).map(([size]) => `${family}${size}`),
    );
}
