import { findDimensionedSection } from './findDimensionedSection';
import { findTableSection } from './findTableSection';
import { findWeightedSection } from './findWeightedSection';
import { parseDesignation } from './parseDesignation';
import type { SectionMatch } from './types';

export type { SectionMatch };

const MAX_DESIGNATION_LENGTH = 60;

/** Finds the section and weight of a normalised designation, or `null` when it is not understood. */
export function findSection(profile: string): SectionMatch | null {
  if (profile.length > MAX_DESIGNATION_LENGTH) return null;
  const tableMatch = findTableSection(profile);
  if (tableMatch) return tableMatch;
  const designation = parseDesignation(profile);
  return designation && (findWeightedSection(designation) ?? findDimensionedSection(designation));
}
