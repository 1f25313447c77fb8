import type { Machining } from '@/services/model/machining';

import { createCountWarnings, type ImportIssue } from '../issues';
import { checkRowCount, collectPieces, type PieceFields } from '../pieceCollector';
import type { PieceList } from '../types';

import { type DstvPart, splitParts } from './blocks';
import {
  findAngleContradictions,
  findLengthContradictions,
  isPlainOutline,
  isShapedPlate,
  isUnrolledOutline,
  measureAngles,
  resolveAngles,
} from './geometry';
import { type DstvHeader, readHeader } from './header';
import { readMachining } from './machining';

interface PartReading {
  line: number;
  fields: PieceFields;
  warnings: ImportIssue[];
}

export function isDstv(leadingText: string): boolean {
  return /^[ \t]*ST[ \t]*$/m.test(leadingText);
}

function getHeaderWarnings(part: DstvPart, { unknownProfileCode }: DstvHeader): ImportIssue[] {
  const warnings: ImportIssue[] = part.hasEnd ? [] : [{ code: 'MISSING_END' }];
  if (unknownProfileCode) {
    const { line, text } = unknownProfileCode;
    warnings.push({ code: 'UNKNOWN_PROFILE_CODE', line, value: text });
  }
  return warnings;
}

function readPart(part: DstvPart): PartReading {
  const header = readHeader(part);
  const { machining, cutNormals, warnings } = readMachining(part.blocks);

  const allOutlines = machining.filter((feature) => feature.type === 'OUTER_CONTOUR');
  const outlines = allOutlines.filter((outline) => !isUnrolledOutline(outline, header));
  const cutOutlines = allOutlines.filter((outline) => !isPlainOutline(outline, header));
  const keptOutlines = new Set<Machining>(
    cutOutlines.filter((outline) => !isUnrolledOutline(outline, header)),
  );

  // A shaped plate is not sawn, so its outline says nothing about saw cuts.
  const isPlate = isShapedPlate(outlines, header);
  const sawnOutlines = isPlate ? [] : outlines;
  const measuredAngles = measureAngles(sawnOutlines, cutNormals);

  return {
    line: part.line,
    fields: {
      mark: header.mark,
      profile: header.profile,
      grade: header.grade,
      lengthMm: Math.max(...header.lengthsMm),
      quantity: header.quantity,
      angles: resolveAngles(header.angles, measuredAngles),
      isLocked: isPlate,
      section: header.section,
      weightPerMetreKg: header.weightPerMetreKg,
      machining: machining.filter(
        (feature) => feature.type !== 'OUTER_CONTOUR' || keptOutlines.has(feature),
      ),
    },
    warnings: [
      ...findLengthContradictions(sawnOutlines, header),
      ...findAngleContradictions(header.angles, measuredAngles),
      ...getHeaderWarnings(part, header),
      ...warnings,
      ...createCountWarnings('MACHINING_NOT_KEPT', cutOutlines.length - keptOutlines.size),
      ...(isPlate ? [{ code: 'SHAPED_PLATE' } as const] : []),
    ],
  };
}

export function parseDstv(text: string): PieceList {
  const parts = splitParts(text);
  checkRowCount(parts.length);
  const readings = parts.map(readPart);
  const { pieces, warnings } = collectPieces(readings, ({ fields }) => fields);
  return { pieces, warnings: [...readings.flatMap((reading) => reading.warnings), ...warnings] };
}
