// Usage: npm run -s import -- FILE...
// Prints one JSON object per file. Warnings go to standard error.

import { createLocalizer } from '@/services/i18n/localizer';
import { describeIssue } from '@/services/import/describeIssue';
import type { FileResult } from '@/services/import/types';
import { countHoles } from '@/services/model/machining';
import type { NewPiece } from '@/services/model/piece';

import { importPath } from './importPath';

const localizer = createLocalizer('en', 'MILLIMETRES');

function summarizePiece(piece: NewPiece): object {
  const { mark, profile, grade, lengthMm, quantity, weightPerMetreKg, angles } = piece;
  return {
    mark,
    profile,
    grade,
    lengthMm,
    quantity,
    weightPerMetreKg,
    holeCount: countHoles(piece.machining),
    webStartAngleDeg: angles.webStartDeg,
    webEndAngleDeg: angles.webEndDeg,
    flangeStartAngleDeg: angles.flangeStartDeg,
    flangeEndAngleDeg: angles.flangeEndDeg,
  };
}

/** Joins the errors of an archive's files. Drawings beside piece lists are no error. */
function describeErrors(results: FileResult[]): string | null {
  const hasPieces = results.some(({ pieces }) => pieces.length > 0);
  const messages = results.flatMap(({ name, error }) => {
    if (!error || (hasPieces && error.code === 'DRAWING_FILE')) return [];
    const message = describeIssue(error, 'error', localizer);
    return results.length > 1 ? `${name}: ${message}` : message;
  });
  return messages.join(' ') || null;
}

async function printImports(filePaths: string[]): Promise<void> {
  for (const filePath of filePaths) {
    const results = await importPath(filePath);
    for (const { name, warnings } of results) {
      for (const warning of warnings) {
        console.error(`${name}: ${describeIssue(warning, 'warning', localizer)}`);
      }
    }
    const pieces = results.flatMap((result) => result.pieces).map(summarizePiece);
    const error = describeErrors(results);
    console.log(JSON.stringify({ pieces, error }));
    if (error) process.exitCode = 1;
  }
}

if (process.argv.length > 2) {
  void printImports(process.argv.slice(2));
} else {
  console.error('Usage: npm run -s import -- FILE...');
  process.exitCode = 2;
}
