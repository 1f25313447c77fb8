import { findDimensionedSection } from './findDimensionedSection';
import { findTableSection } from './findTableSection';
import { findWeightedSection } from './findWeightedSection';
import { parseDesignation } from './parseDesignation';
import type { SectionMatch } from './types';

export type { SectionMatch };

/** Finds the section and weight of a normalised designation, or `null` when it is not understood. */
export function findSection(profile: string): SectionMatch | null {
  const tableMatch = findTableSection(profile);
  if (tableMatch) return tableMatch;
  const designation = parseDesignation(profile);
  return designation && (findWeightedSection(designation) ?? findDimensionedSection(designation));
}
