// The columns that only the app's own cutting list has, in every language.
import { en } from '@/services/i18n/en';
import { es } from '@/services/i18n/es';
import { fr } from '@/services/i18n/fr';
import { pt } from '@/services/i18n/pt';
import type { DecimalMark } from '@/utils/parseNumber';

import { readNumber } from '../fields';
import { ImportError } from '../issues';
import type { PieceFields } from '../pieceCollector';

import { getCell } from './createTable';
import { type Columns, PLAN_ROLES, type PlanRole, type Table, type TableRow } from './types';

const CSV_WORDS = [en, es, fr, pt].map(({ report }) => report.csv);

export function findPlanRole(label: string): PlanRole | undefined {
  return PLAN_ROLES.find((role) => CSV_WORDS.some((words) => words[role] === label));
}

export function hasPlanColumns(columns: Columns): boolean {
  return PLAN_ROLES.every((role) => columns[role] !== undefined);
}

/** The list has no thousands separator, so any mark in a length is the decimal mark. */
export function getPlanDecimalMark({ rows }: Table, { length }: Columns): DecimalMark {
  return rows.some((row) => getCell(row, length).includes(',')) ? ',' : '.';
}

/** Each row is one cut, and its angles follow the model's convention. */
export function addPlanFields(fields: PieceFields, row: TableRow, columns: Columns): PieceFields {
  const { line } = row;
  if (CSV_WORDS.some(({ statuses }) => statuses.REJECTED === getCell(row, columns.status))) {
    throw new ImportError({ code: 'REJECTED_CUT', line });
  }
  const readAngle = (role: PlanRole): number =>
    readNumber({ text: getCell(row, columns[role]).replace(',', '.'), line }) ?? 0;
  return {
    ...fields,
    quantity: fields.quantity ?? 1,
    angles: {
      webStartDeg: readAngle('webStart'),
      webEndDeg: readAngle('webEnd'),
      flangeStartDeg: readAngle('flangeStart'),
      flangeEndDeg: readAngle('flangeEnd'),
    },
  };
}
