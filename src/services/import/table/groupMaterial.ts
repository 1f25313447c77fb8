// A material that is written once for a group of rows: as a heading, in the group's first row or
// merged cell, or above a ditto mark.
import { isDesignation } from '@/services/sections/isDesignation';

import { createCountWarnings, type ImportIssue } from '../issues';
import type { PieceFields } from '../pieceCollector';

import { getCell, hasNumberCell } from './createTable';
import type { ColumnLayout, TableRow } from './types';

const DITTO_PATTERN = /^(["”〃']{1,2}|idem|ditto|id\.|do\.?)$/i;
const CAPTION_PATTERN = /^[^:\d]*: *| *:$/g;
const TRAILING_GRADE_PATTERN = /[ ,–-]+(S[2-4]\d[05]\S*|A\d{2,3})$/i;
const MAX_HEADING_LENGTH = 80;

export interface Heading {
  profile: string;
  grade: string;
}

export interface GroupTracker {
  /** Starts a group, or ends it with `null`. */
  setHeading: (heading: Heading | null) => void;
  /** Takes the rows in order, and gives each that has no profile the material of its group. */
  completeFields: (fields: PieceFields) => PieceFields;
  getWarnings: () => ImportIssue[];
}

/** Reads text such as `Profile: IPE 200 S275`. Returns `null` unless it names a section. */
export function parseHeading(text: string): Heading | null {
  if (text.length > MAX_HEADING_LENGTH) return null;
  const [profile, grade = ''] = text.replace(CAPTION_PATTERN, '').split(TRAILING_GRADE_PATTERN);
  return isDesignation(profile) ? { profile, grade } : null;
}

export function readHeading(row: TableRow): Heading | null {
  return hasNumberCell(row) ? null : parseHeading(row.cells.filter(Boolean).join(' '));
}

/** Whether most rows leave the profile empty, and none repeats that of the row above it. */
function hasOneProfilePerGroup(
  rows: readonly TableRow[],
  { headerIndex, columns }: ColumnLayout,
): boolean {
  if (headerIndex === null || columns.profile === undefined) return false;
  const profiles = rows.filter(hasNumberCell).map((row) => getCell(row, columns.profile));
  return (
    profiles.filter(Boolean).length < profiles.length / 2 &&
    profiles.every((profile, index) => profile === '' || profile !== profiles[index - 1])
  );
}

export function createGroupTracker(rows: readonly TableRow[], layout: ColumnLayout): GroupTracker {
  const isFilledDown = hasOneProfilePerGroup(rows, layout);
  let group: Heading | null = null;
  let previous: Heading | null = null;
  let completedCount = 0;

  return {
    setHeading: (heading) => {
      group = heading;
      previous = heading;
    },
    completeFields: (fields) => {
      const { profile = '', grade = '' } = fields;
      const isDitto = DITTO_PATTERN.test(profile);
      const ownGrade = DITTO_PATTERN.test(grade) ? (previous?.grade ?? '') : grade;
      if (profile !== '' && !isDitto) {
        previous = { profile, grade: ownGrade };
        group = isFilledDown ? previous : null;
      } else {
        const source = isDitto ? previous : group;
        if (source?.profile) completedCount += 1;
        previous = { profile: source?.profile ?? '', grade: ownGrade || (source?.grade ?? '') };
      }
      return { ...fields, ...previous };
    },
    getWarnings: () => createCountWarnings('PROFILE_FROM_GROUP', completedCount),
  };
}
