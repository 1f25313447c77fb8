import type { Face } from '@/services/model/machining';

import type { Field } from '../fields';

const FACES: Partial<Record<string, Face>> = { v: 'FRONT', h: 'REAR', o: 'TOP', u: 'BOTTOM' };

/** A change between digit and letter separates values, as a space does. */
const TOKEN_PATTERN = /[+-]?[\d.]+(?:[eE][+-]\d+)?|\S/g;

export interface DataRow extends Field {
  face: Face;
  /** The numbers up to the first token that is neither a number nor a flag. */
  numbers: number[];
  /** The letter that follows each number, by the number's index. */
  flags: (string | undefined)[];
  isFullyRead: boolean;
}

/** Tokenises a block's row. A row without a face letter continues on `previousFace`. */
export function tokenizeRow({ text, line }: Field, previousFace: Face): DataRow {
  const ownFace = FACES[text[0]];
  const tokens = text.match(TOKEN_PATTERN) ?? [];
  const numbers: number[] = [];
  const flags: DataRow['flags'] = [];

  let index = ownFace ? 1 : 0;
  for (; index < tokens.length; index += 1) {
    const token = tokens[index];
    const value = Number(token);
    if (Number.isFinite(value)) numbers.push(value);
    else if (token >= 'a' && token <= 'z' && numbers.length > 0) flags[numbers.length - 1] = token;
    else break;
  }
  const face = ownFace ?? previousFace;
  return { text, line, face, numbers, flags, isFullyRead: index === tokens.length };
}
