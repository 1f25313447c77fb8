import Decimal from 'decimal.js';

import { isFastener, type TypedSize } from '@/services/import/kiss/materialTypes';
import type { Piece } from '@/services/model/piece';

const MAX_MARK_LENGTH = 16;

/**
 * The format allows 24 characters for a size and 8 for a grade, but real files exceed that, and a
 * shortened designation would name another steel. This keeps a line within its 254 characters.
 */
const MAX_DESIGNATION_LENGTH = 80;

const MISCELLANEOUS_TYPE = 'MI';

/** Characters that have no decomposition into ASCII. */
// prettier-ignore
const TRANSLITERATIONS: Partial<Record<string, string>> = {
  Ø: 'O', ø: 'o', Æ: 'AE', æ: 'ae', Œ: 'OE', œ: 'oe', ß: 'ss', Ł: 'L', ł: 'l',
  '×': 'x', '–': '-', '—': '-', '·': '-', '’': "'", '⁄': '/',
};

/** A piece as a `D` record holds it. */
export interface KissPart extends TypedSize {
  piece: Piece;
  mark: string;
  grade: string;
  length: string;
}

/** Converts to printable ASCII with no comma, since the format has no quoting. */
export function toKissText(text: string, maxLength: number): string {
  return text
    .replace(/(\d)([¼-¾⅐-⅞])/g, '$1-$2')
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[,\s]+/g, ' ')
    .replace(/[^ -~]/g, (character) => TRANSLITERATIONS[character] ?? '?')
    .trim()
    .slice(0, maxLength)
    .trimEnd();
}

/** A comma between digits is a decimal mark, as in `CHS48,3X3,2`, and `Ø` is a diameter. */
function toKissDesignation(designation: string): string {
  const respelled = designation.replace(/(\d),(?=\d)/g, '$1.').replace(/Ø(?=\d)/g, 'D');
  return toKissText(respelled, MAX_DESIGNATION_LENGTH);
}

function splitProfile(profile: string): TypedSize {
  const designation = toKissDesignation(profile);
  const [, type, size] = /^([A-Z]{1,3})(\d.*)$/.exec(designation) ?? [];
  const hasType = type && type !== MISCELLANEOUS_TYPE && !isFastener({ type, size }, '');
  return hasType ? { type, size } : { type: MISCELLANEOUS_TYPE, size: designation };
}

/** Maps each mark to its KISS form. Marks that would become equal get the suffixes ~2, ~3, …. */
function assignKissMarks(pieces: readonly Piece[]): Map<string, string> {
  const kissMarks = new Map(pieces.map(({ mark }) => [mark, toKissText(mark, MAX_MARK_LENGTH)]));
  const usedMarks = new Set(kissMarks.keys());
  const lastNumbers = new Map<string, number>();
  for (const [mark, stem] of kissMarks) {
    if (stem === mark) continue;
    let kissMark = stem;
    let number = lastNumbers.get(stem) ?? 1;
    while (usedMarks.has(kissMark)) {
      number += 1;
      kissMark = `${stem.slice(0, MAX_MARK_LENGTH - `~${number}`.length)}~${number}`;
    }
    lastNumbers.set(stem, number);
    usedMarks.add(kissMark);
    kissMarks.set(mark, kissMark);
  }
  return kissMarks;
}

export function listKissParts(pieces: readonly Piece[]): KissPart[] {
  const kissMarks = assignKissMarks(pieces);
  return pieces.map((piece) => ({
    piece,
    mark: kissMarks.get(piece.mark) ?? '',
    ...splitProfile(piece.profile),
    grade: toKissDesignation(piece.grade),
    length: new Decimal(piece.lengthMm).toFixed(2),
  }));
}
