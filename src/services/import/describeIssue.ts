import type { Localizer } from '@/services/i18n/localizer';
import {
  BYTES_PER_MB,
  MAX_FILE_BYTES,
  MAX_IMPORT_FILE_COUNT,
  MAX_LENGTH_MM,
  MAX_QUANTITY,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from '@/services/model/limits';
import { MM_PER_UNIT } from '@/utils/units';

import { type ImportIssue, isRowIssueCode, type IssueCode } from './issues';

const MAX_VALUE_LENGTH = 32;

const LIMITS: Partial<Record<IssueCode, number>> = {
  LENGTH_TOO_LARGE: MAX_LENGTH_MM / MM_PER_UNIT.m,
  INVALID_QUANTITY: MAX_QUANTITY,
  FILE_TOO_LARGE: MAX_FILE_BYTES / BYTES_PER_MB,
  ARCHIVE_TOO_LARGE: MAX_UNPACKED_BYTES / BYTES_PER_MB,
  TOO_MANY_FILES: MAX_IMPORT_FILE_COUNT,
  TOO_MANY_ROWS: MAX_ROW_COUNT,
};

/** Words an issue. A row's issue reads as a row left out when it is a warning. */
export function describeIssue(
  { code, line = 0, value = '', count = 0, conflict }: ImportIssue,
  severity: 'error' | 'warning',
  { t, formatAngle, formatLengthWithUnit }: Localizer,
): string {
  const formatConflict = code === 'ANGLE_CONTRADICTION' ? formatAngle : formatLengthWithUnit;
  const parameters = {
    line,
    count,
    value: value.length > MAX_VALUE_LENGTH ? `${value.slice(0, MAX_VALUE_LENGTH)}…` : value,
    limit: LIMITS[code] ?? 0,
    header: conflict ? formatConflict(conflict.header) : '',
    outline: conflict ? formatConflict(conflict.outline) : '',
  };
  if (!isRowIssueCode(code)) return t(`importing.issues.${code}`, parameters);

  const cause = t(`importing.rowCauses.${code}`, parameters);
  return t(severity === 'error' ? 'importing.lineError' : 'importing.lineLeftOut', { line, cause });
}
