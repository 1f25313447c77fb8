import type { Face, Machining } from '@/services/model/machining';

import { createCountWarnings, type ImportIssue } from '../issues';

import type { Block } from './blocks';
import { readInnerContours, readLineMarkings, readOuterContours } from './contours';
import { projectRow, readHole } from './holes';
import { type DataRow, tokenizeRow } from './rows';

/** Skips `[face] x[reference] y angle height[flag]`, and captures the rest of the row. */
const MARKING_TEXT_PATTERN = /^[vhou]?\s*(?:[+-]?[\d.]+[a-z\s]+){3}[\d.]+[rz]?(.*)$/;

/** Bends, camber, and whatever is not a hole on an extra plane. */
const UNSUPPORTED_CODE_PATTERN = /^(KA|UE|[SAIPK]\d)$/;
const PLANE_CODE_PATTERN = /^E\d$/;
const PLANE_HOLES_CODE_PATTERN = /^B\d$/;

interface BlockReader {
  isReadable: (row: DataRow) => boolean;
  readRows: (rows: DataRow[]) => Machining[];
}

export interface DstvMachining {
  machining: Machining[];
  /** The X, Y and Z of the outward normal of each `SC` cut plane. */
  cutNormals: number[][];
  warnings: ImportIssue[];
}

function readTextMarking({ face, numbers, text }: DataRow): Machining {
  const [xMm, yMm, angleDeg, heightMm] = numbers;
  const markingText = MARKING_TEXT_PATTERN.exec(text)?.[1].trim() ?? '';
  return { type: 'TEXT_MARKING', face, xMm, yMm, text: markingText, heightMm, angleDeg };
}

function isPointRow(row: DataRow): boolean {
  return row.isFullyRead && row.numbers.length >= 2;
}

function isHoleRow(row: DataRow): boolean {
  return row.isFullyRead && row.numbers[2] >= 0;
}

const BLOCK_READERS: Partial<Record<string, BlockReader>> = {
  BO: { isReadable: isHoleRow, readRows: (rows) => rows.map(readHole) },
  SI: { isReadable: (row) => row.numbers[3] >= 0, readRows: (rows) => rows.map(readTextMarking) },
  AK: { isReadable: isPointRow, readRows: readOuterContours },
  IK: { isReadable: isPointRow, readRows: readInnerContours },
  KO: { isReadable: isPointRow, readRows: readLineMarkings },
  PU: { isReadable: isPointRow, readRows: readLineMarkings },
};

function tokenizeBlocks(blocks: readonly Block[]): { code: string; rows: DataRow[] }[] {
  let face: Face = 'FRONT';
  return blocks.map(({ code, rows }) => ({
    code,
    rows: rows.flatMap((field) => {
      const row = tokenizeRow(field, face);
      face = row.face;
      // A face letter alone only selects the face of the rows below it.
      return row.isFullyRead && row.numbers.length === 0 ? [] : [row];
    }),
  }));
}

export function readMachining(blocks: readonly Block[]): DstvMachining {
  const dataBlocks = tokenizeBlocks(blocks).filter(({ rows }) => rows.length > 0);
  const findBlocks = (pattern: RegExp): typeof dataBlocks =>
    dataBlocks.filter(({ code }) => pattern.test(code));

  const faceMachining = dataBlocks.flatMap(({ code, rows }) => {
    const reader = BLOCK_READERS[code];
    return reader ? reader.readRows(rows.filter(reader.isReadable)) : [];
  });
  const unreadableRows = dataBlocks.flatMap(({ code, rows }) =>
    rows.filter((row) => BLOCK_READERS[code]?.isReadable(row) === false),
  );

  const planes = new Map(findBlocks(PLANE_CODE_PATTERN).map(({ code, rows }) => [code[1], rows]));
  const planeRows = findBlocks(PLANE_HOLES_CODE_PATTERN).flatMap(({ code, rows }) =>
    rows.map((row) => (isHoleRow(row) ? projectRow(row, planes.get(code[1]) ?? []) : null)),
  );
  const projectedHoles = planeRows.filter((row) => row !== null).map(readHole);
  const droppedCount =
    findBlocks(UNSUPPORTED_CODE_PATTERN).length + planeRows.length - projectedHoles.length;

  return {
    machining: [...faceMachining, ...projectedHoles],
    cutNormals: findBlocks(/^SC$/)
      .flatMap(({ rows }) => rows.map(({ numbers }) => numbers.slice(3, 6)))
      .filter((normal) => normal.length === 3),
    warnings: [
      ...unreadableRows.map(({ line }): ImportIssue => ({ code: 'UNREADABLE_MACHINING', line })),
      ...createCountWarnings('HOLES_PROJECTED', projectedHoles.length),
      ...createCountWarnings('MACHINING_NOT_KEPT', droppedCount),
    ],
  };
}
