import type { Machining } from '@/services/model/machining';
import type { NewPiece } from '@/services/model/piece';

import { buildAttributes } from './xmlAttributes';

/** An element for fast-xml-parser's `XMLBuilder`: attributes start with `@_`. */
export type BuilderElement = Record<string, unknown>;

function buildMachiningElement(machining: Machining): BuilderElement {
  if (!('vertices' in machining)) return buildAttributes(machining);
  const { vertices, ...fields } = machining;
  return { ...buildAttributes(fields), vertex: vertices.map(buildAttributes) };
}

function buildPieceElement(piece: NewPiece): BuilderElement {
  const angledEnds = Object.entries(piece.angles).filter(([, angleDeg]) => angleDeg !== 0);
  return {
    ...buildAttributes({
      mark: piece.mark,
      profile: piece.profile,
      grade: piece.grade,
      lengthMm: piece.lengthMm,
      quantity: piece.quantity,
      locked: piece.isLocked || null,
      weightPerMetreKg: piece.weightPerMetreKg,
      ...Object.fromEntries(angledEnds),
      sourceFile: piece.sourceFile,
    }),
    ...(piece.section && { section: buildAttributes(piece.section) }),
    machining: piece.machining.map(buildMachiningElement),
  };
}

/**
 * Builds the value of the `pieces` element, as docs/import-formats.md describes it.
 * The builder needs `suppressBooleanAttributes: false`, or it writes `locked` without a value.
 */
export function buildPieceListElement(pieces: readonly NewPiece[]): BuilderElement {
  return { piece: pieces.map(buildPieceElement) };
}
