import { normalizeDesignation } from '@/services/model/material';

import { findSection } from './findSection';
import { findTableSection } from './findTableSection';
import { parseDesignation } from './parseDesignation';

/** A larger number beside a section's name is a length. */
const MAX_SECTION_SIZE_MM = 1100;

/** Families for which `findSection` lacks some or all sizes. */
const OTHER_FAMILY_PATTERN = /^(IP[EN]|HE[ABM]|UP[EN]|UAP|[RSC]HS|TUB[EO][A-Z]*)$/;

/** `D12`, `RB20` and `TUBE2` can be sections, but are more often marks. */
const MARK_PATTERN = /^([A-Z]{1,2}-?\d+|[A-Z]+\d)$/;

/** Whether free text names a section, as opposed to a mark, a grade or a remark. */
export function isDesignation(text: string): boolean {
  const profile = normalizeDesignation(text);
  if (MARK_PATTERN.test(profile)) return false;
  if (findTableSection(profile)) return true;
  const designation = parseDesignation(profile);
  if (!designation?.name || Math.max(...designation.values) > MAX_SECTION_SIZE_MM) return false;
  return OTHER_FAMILY_PATTERN.test(designation.name) || findSection(profile) !== null;
}
