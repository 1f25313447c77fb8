import { joinDetails } from '@/services/i18n/localizer';

import type { ExportContext } from '../document';
import { describeScope, type ExportSelection, listSelectedPieces } from '../selection';

import { type KissPart, listKissParts, toKissText } from './kissFields';

const MAX_JOB_NUMBER_LENGTH = 8;
const MAX_JOB_NAME_LENGTH = 50;
const MAX_COMMENT_LENGTH = 250;

type KissRecord = (string | number)[];

function joinTwoDigits(numbers: number[], separator: string): string {
  return numbers.map((number) => String(number % 100).padStart(2, '0')).join(separator);
}

function buildHeader(projectName: string, { localizer, timestamp }: ExportContext): KissRecord {
  const date = new Date(timestamp);
  return [
    'H',
    toKissText(projectName, MAX_JOB_NUMBER_LENGTH),
    toKissText(projectName, MAX_JOB_NAME_LENGTH),
    '',
    joinTwoDigits([date.getMonth() + 1, date.getDate(), date.getFullYear()], '/'),
    joinTwoDigits([date.getHours(), date.getMinutes(), date.getSeconds()], ':'),
    // The flag describes designations. Lengths are in millimetres either way.
    localizer.unitSystem === 'MILLIMETRES' ? 'T' : 'F',
  ];
}

/** Each piece is its own assembly, so that its quantity is unambiguous. */
function buildAssembly(part: KissPart, index: number): KissRecord[] {
  const { piece, mark, type, size, grade, length } = part;
  // The drawing number and the assembly mark are required; the part mark is not.
  const assembly = mark || `#${index + 1}`;
  return [
    ['*'],
    ['D', assembly, '', assembly, mark, piece.quantity, type, size, grade, length, '', ''],
  ];
}

/** Writes the piece list as KISS 1.0. A comment record states the scope. */
export function buildKiss(selection: ExportSelection, context: ExportContext): string {
  const { localizer } = context;
  const comment = joinDetails(
    selection.plans.some(({ isOutOfDate }) => isOutOfDate) && localizer.t('exporting.outOfDate'),
    describeScope(selection.scope, localizer),
  );
  const records = [
    ['KISS', '1.0', 'Kerfbar'],
    buildHeader(localizer.formatProjectName(selection.project.name), context),
    ['*', toKissText(comment, MAX_COMMENT_LENGTH)],
    ...listKissParts(listSelectedPieces(selection)).flatMap(buildAssembly),
  ];
  return records.map((fields) => `${fields.join(',')}\r\n`).join('');
}
