import type { Section } from '@/services/model/section';

import { roundMeasurement } from '../fields';
import { createCountWarnings, ImportError } from '../issues';
import { checkRowCount, collectPieces } from '../pieceCollector';
import type { PieceList } from '../types';

import { convertEndCuts } from './endCuts';
import { convertSideProcessing, isCrossingAngle, isLongSide } from './sideMachining';
import type { Blank, Processing, TimberPart } from './types';

function isConvertible(processing: Processing | null): processing is Processing {
  if (processing === null || !isLongSide(processing.side)) return false;
  if (processing.type !== 'END_CUT') return true;
  return isCrossingAngle(processing.angleDeg) && isCrossingAngle(processing.inclinationDeg);
}

function buildSection({ heightMm, widthMm }: Blank): Section {
  return {
    type: 'FLAT',
    heightMm: roundMeasurement(heightMm),
    widthMm: roundMeasurement(widthMm),
    webThicknessMm: null,
    flangeThicknessMm: null,
    radiusMm: null,
  };
}

/** Turns the parts of a BTL or BTLx file into pieces, and counts the processings that are lost. */
export function collectTimberPieces<Row extends { line: number }>(
  rows: readonly Row[],
  readPart: (row: Row) => TimberPart,
): PieceList {
  checkRowCount(rows.length);
  let droppedCount = 0;

  const { pieces, warnings } = collectPieces(rows, (row, index) => {
    const part = readPart(row);
    if (part.heightMm <= 0 || part.widthMm <= 0) {
      throw new ImportError({ code: 'TOO_FEW_FIELDS', line: row.line });
    }
    const processings = part.processings.filter(isConvertible);
    const endCuts = processings.filter((processing) => processing.type === 'END_CUT');
    const sideMachining = processings
      .filter((processing) => processing.type !== 'END_CUT')
      .flatMap((processing) => convertSideProcessing(processing, part) ?? []);
    droppedCount += part.processings.length - endCuts.length - sideMachining.length;

    const { angles, outlines } = convertEndCuts(endCuts, part);
    const section = buildSection(part);
    return {
      mark: part.mark || String(index + 1),
      profile: `${section.widthMm}X${section.heightMm}`,
      grade: part.grade,
      lengthMm: part.lengthMm,
      quantity: part.quantity,
      angles,
      section,
      machining: [...outlines, ...sideMachining],
    };
  });
  return {
    pieces,
    warnings: [...warnings, ...createCountWarnings('MACHINING_NOT_KEPT', droppedCount)],
  };
}
