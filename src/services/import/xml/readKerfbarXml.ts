import type { ZodType } from 'zod';

import { type Machining, machiningSchema } from '@/services/model/machining';
import { type Section, sectionSchema } from '@/services/model/section';

import { readLength, readNumber, readQuantity } from '../fields';
import { ImportError } from '../issues';
import { checkRowCount, collectPieces, type PieceFields } from '../pieceCollector';
import type { PieceList } from '../types';

import { findElements, getField, getText, type XmlElement } from './xmlElement';

const NUMBER_ATTRIBUTE_PATTERN = /(Mm|Deg)$/;

const SECTION_DEFAULTS: Omit<Section, 'type'> = {
  heightMm: null,
  widthMm: null,
  webThicknessMm: null,
  flangeThicknessMm: null,
  radiusMm: null,
};

/** Attributes have the names of the model's fields; those that end in a unit are numbers. */
function readAttributes(element: XmlElement): object {
  return Object.fromEntries(
    Object.keys(element.attributes).map((name) => {
      const field = getField(element, name);
      return [name, NUMBER_ATTRIBUTE_PATTERN.test(name) ? readNumber(field) : field.text];
    }),
  );
}

function readElement<Value>(element: XmlElement, schema: ZodType<Value>, defaults: object): Value {
  const result = schema.safeParse({ ...defaults, ...readAttributes(element) });
  if (result.success) return result.data;
  const value = [element.name, ...result.error.issues[0].path].join('.');
  throw new ImportError({ code: 'INVALID_FIELD', line: element.line, value });
}

function readMachining(element: XmlElement): Machining {
  const vertices = findElements(element, 'vertex').map((vertex) => ({
    radiusMm: 0,
    ...readAttributes(vertex),
  }));
  const defaults = { depthMm: null, finish: 'PLAIN', angleDeg: 0, vertices };
  return readElement(element, machiningSchema, defaults);
}

function readPiece(piece: XmlElement): PieceFields {
  const getAngle = (name: string): number => readNumber(getField(piece, name)) ?? 0;
  const [section] = findElements(piece, 'section');
  return {
    mark: getText(piece, 'mark'),
    profile: getText(piece, 'profile'),
    grade: getText(piece, 'grade'),
    lengthMm: readLength(getField(piece, 'lengthMm')),
    quantity: readQuantity(getField(piece, 'quantity')),
    isLocked: /^(true|1)$/i.test(getText(piece, 'locked')),
    weightPerMetreKg: readNumber(getField(piece, 'weightPerMetreKg')) || null,
    angles: {
      webStartDeg: getAngle('webStartDeg'),
      webEndDeg: getAngle('webEndDeg'),
      flangeStartDeg: getAngle('flangeStartDeg'),
      flangeEndDeg: getAngle('flangeEndDeg'),
    },
    section: section ? readElement(section, sectionSchema, SECTION_DEFAULTS) : null,
    machining: findElements(piece, 'machining').map(readMachining),
    sourceFile: getText(piece, 'sourceFile') || null,
  };
}

/** Reads the piece list that `buildPieceListElement` writes. The plans beside it are ignored. */
export function readKerfbarXml(root: XmlElement): PieceList {
  const pieces = findElements(root, 'pieces/piece');
  checkRowCount(pieces.length);
  return collectPieces(pieces, readPiece);
}
