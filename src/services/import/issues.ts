/** Why one row gives no piece. In a file of one piece, it is the file's error. */
const ROW_ISSUE_CODES = [
  'MISSING_LENGTH',
  'INVALID_LENGTH',
  'LENGTH_TOO_LARGE',
  'INVALID_QUANTITY',
  'INVALID_NUMBER',
  'INVALID_FIELD',
  'UNKNOWN_UNIT',
  'TOO_FEW_FIELDS',
  'TOO_MANY_FIELDS',
  'TOTAL_ROW',
  'REJECTED_CUT',
] as const;

/** Warnings that keep a file out of the import until the user accepts it. */
const CONFIRMATION_CODES = [
  'LENGTH_CONTRADICTION',
  'ANGLE_CONTRADICTION',
  'MOSTLY_UNREADABLE',
  'DUPLICATE_FILE',
] as const;

/** Errors that the user resolves by choosing a table's columns, unit or decimal mark. */
const LAYOUT_QUESTION_CODES = ['AMBIGUOUS_COLUMNS', 'AMBIGUOUS_UNIT', 'AMBIGUOUS_NUMBER'] as const;

export type RowIssueCode = (typeof ROW_ISSUE_CODES)[number];

type WarningCode =
  | 'MISSING_QUANTITY'
  | 'MISSING_PROFILE'
  | 'PROFILE_FROM_GROUP'
  | 'ANGLES_NOT_READ'
  | 'MISSING_END'
  | 'UNKNOWN_PROFILE_CODE'
  | 'UNREADABLE_MACHINING'
  | 'MACHINING_NOT_KEPT'
  | 'HOLES_PROJECTED'
  | 'FASTENERS_SKIPPED'
  | 'SHAPED_PLATE'
  | 'PLATES_LOCKED'
  | 'ASSEMBLY_MULTIPLIED'
  | 'ASSEMBLY_NOT_MULTIPLIED'
  | 'ASSUMED_MILLIMETRES'
  | 'READ_AS_DECIMAL'
  | 'READ_AS_THOUSANDS'
  | 'UNREADABLE_CHARACTERS';

type ErrorCode =
  | 'EMPTY_FILE'
  | 'READ_FAILED'
  | 'UNKNOWN_FORMAT'
  | 'DRAWING_FILE'
  | 'PROJECT_FILE'
  | 'UNSUPPORTED_WORKBOOK'
  | 'DSTV_XML'
  | 'NO_PIECES'
  | 'NO_LENGTH_COLUMN'
  | 'UNCLOSED_QUOTE'
  | 'NOT_DSTV'
  | 'TRUNCATED_HEADER'
  | 'INVALID_PROFILE_CODE'
  | 'MISSING_SCALE_UNIT'
  | 'MALFORMED_XML'
  | 'XML_ENTITIES'
  | 'DAMAGED_ARCHIVE'
  | 'DAMAGED_WORKBOOK'
  | 'NESTED_ARCHIVE'
  | 'FILE_TOO_LARGE'
  | 'ARCHIVE_TOO_LARGE'
  | 'TOO_MANY_FILES'
  | 'TOO_MANY_ROWS';

export type IssueCode =
  | RowIssueCode
  | WarningCode
  | ErrorCode
  | (typeof CONFIRMATION_CODES)[number]
  | (typeof LAYOUT_QUESTION_CODES)[number];

/** A warning or an error, which `describeIssue` puts into words. */
export interface ImportIssue {
  code: IssueCode;
  /** Counts from 1. In a workbook, the row number. */
  line?: number;
  /** The text at fault, as the file has it. */
  value?: string;
  count?: number;
  /** The two lengths or angles of a contradiction. */
  conflict?: { header: number; outline: number };
}

export class ImportError extends Error {
  readonly issue: ImportIssue;

  constructor(issue: ImportIssue) {
    super(`Import failed: ${JSON.stringify(issue)}`);
    this.issue = issue;
  }
}

export function isRowIssueCode(code: IssueCode): code is RowIssueCode {
  return ROW_ISSUE_CODES.some((rowCode) => rowCode === code);
}

export function needsConfirmation({ code }: ImportIssue): boolean {
  return CONFIRMATION_CODES.some((confirmationCode) => confirmationCode === code);
}

export function isLayoutQuestion({ code }: ImportIssue): boolean {
  return LAYOUT_QUESTION_CODES.some((questionCode) => questionCode === code);
}

/** Returns one warning for `count` occurrences, or none when `count` is 0. */
export function createCountWarnings(code: IssueCode, count: number): ImportIssue[] {
  return count > 0 ? [{ code, count }] : [];
}
