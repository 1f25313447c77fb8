import { parseDecimal, readLength, readNumber, readQuantity, roundMeasurement } from '../fields';
import { createCountWarnings, type ImportIssue } from '../issues';
import { collectPieces, mergeEqualPieces, type PieceFields } from '../pieceCollector';
import type { PieceList } from '../types';

import { findElements, getField, getText, type XmlElement } from './xmlElement';

const GRAMS_PER_KG = 1000;
const FASTENER_CLASS_PATTERN = /bolt|anchor|stud|connector|nut|washer/i;

interface PartRow {
  line: number;
  mainPart: XmlElement;
  singlePart: XmlElement;
  part: XmlElement;
}

function readPart({ mainPart, singlePart, part }: PartRow): PieceFields {
  const getNumber = (name: string): number => readNumber(getField(part, name)) ?? 0;
  const assemblyCount = readQuantity(getField(mainPart, 'quantity')) ?? 1;
  return {
    mark: getText(singlePart, 'num'),
    profile: getText(part, 'name'),
    grade: findElements(part, 'material')[0]?.attributes.name ?? '',
    lengthMm: readLength(getField(part, getNumber('sawLength') > 0 ? 'sawLength' : 'length')),
    quantity: readQuantity(getField(singlePart, 'quantity'), assemblyCount),
    // The extract has no outline that would tell a flat bar from a shaped plate.
    isLocked: /plate/i.test(getText(part, 'class')),
    weightPerMetreKg: roundMeasurement(getNumber('weightPerMeter') / GRAMS_PER_KG) || null,
    angles: {
      webStartDeg: getNumber('angleY1'),
      webEndDeg: getNumber('angleY2'),
      flangeStartDeg: getNumber('angleX1'),
      flangeEndDeg: getNumber('angleX2'),
    },
  };
}

/** `quantity` counts the copies, so only the first `proxy` and the first `part` are read. */
function listParts(mainPart: XmlElement): PartRow[] {
  const [proxy] = findElements(mainPart, 'proxy');
  return (proxy ? findElements(proxy, 'singlepart') : []).map((singlePart) => {
    const [part = singlePart] = findElements(singlePart, 'part');
    return { line: part.line, mainPart, singlePart, part };
  });
}

function getAssemblyWarnings(mainPart: XmlElement): ImportIssue[] {
  const count = parseDecimal(getText(mainPart, 'quantity')) ?? 1;
  if (count <= 1) return [];
  return [
    { code: 'ASSEMBLY_MULTIPLIED', line: mainPart.line, value: getText(mainPart, 'num'), count },
  ];
}

/** Reads an Advance Steel model extract, whose lengths are in millimetres in every job. */
export function readAdvanceSteel(root: XmlElement): PieceList {
  const mainParts = findElements(root, 'parts/mainpart');
  const allRows = mainParts.flatMap(listParts);
  const rows = allRows.filter(({ part }) => !FASTENER_CLASS_PATTERN.test(getText(part, 'class')));
  const { pieces, warnings } = collectPieces(rows, readPart);
  const mergedPieces = mergeEqualPieces(pieces);
  return {
    pieces: mergedPieces,
    warnings: [
      ...warnings,
      ...mainParts.flatMap(getAssemblyWarnings),
      ...createCountWarnings(
        'PLATES_LOCKED',
        mergedPieces.filter(({ isLocked }) => isLocked).length,
      ),
      ...createCountWarnings('FASTENERS_SKIPPED', allRows.length - rows.length),
    ],
  };
}
