import { KG_PER_LB } from '@/utils/units';

import { computeWeightPerMetre, parseDecimal, readLength, readQuantity } from '../fields';
import { createCountWarnings, ImportError, type ImportIssue } from '../issues';
import { getDesignation, isFastener, type TypedSize } from '../kiss/materialTypes';
import { collectPieces, mergeEqualPieces, type PieceFields } from '../pieceCollector';
import type { PieceList } from '../types';
import { parseUnitName } from '../unitNames';

import { findElements, getField, getText, type XmlElement } from './xmlElement';

const KG_PER_WEIGHT_UNIT = new Map([
  ['kg', 1],
  ['lb', KG_PER_LB],
  ['lbs', KG_PER_LB],
]);

interface Assembly {
  parts: XmlElement[];
  /** What each part's quantity is multiplied by. */
  multiplier: number;
  warnings: ImportIssue[];
}

function getTypedSize(part: XmlElement): TypedSize {
  return { type: getText(part, 'Shape'), size: getText(part, 'Dimensions') };
}

/** Part quantities are per assembly when the main part's is 1, and otherwise totals. */
function readAssembly(element: XmlElement): Assembly {
  const parts = findElements(element, 'AssemblyPart');
  const count = readQuantity(getField(element, 'AssemblyQuantity')) ?? 1;
  if (count === 1) return { parts, multiplier: 1, warnings: [] };

  const mainParts = parts.filter((part) => /^(true|1)$/i.test(getText(part, 'MainMember')));
  const isPerAssembly =
    mainParts.length === 1 && parseDecimal(getText(mainParts[0], 'PartQuantity')) === 1;
  const code = isPerAssembly ? 'ASSEMBLY_MULTIPLIED' : 'ASSEMBLY_NOT_MULTIPLIED';
  return {
    parts,
    multiplier: isPerAssembly ? count : 1,
    warnings: [{ code, line: element.line, value: getText(element, 'AssemblyMark'), count }],
  };
}

function readPartLength(part: XmlElement): number {
  const field = getField(part, 'Length');
  const unitName = findElements(part, 'Length')[0]?.attributes.UOM ?? '';
  const unit = parseUnitName(unitName);
  if (unit || field.text === '') return readLength(field, unit ?? 'mm');
  throw new ImportError({ code: 'UNKNOWN_UNIT', line: field.line, value: unitName });
}

function readWeightPerMetre(part: XmlElement, lengthMm: number): number | null {
  const unitName = findElements(part, 'WeightEach')[0]?.attributes.UOM ?? '';
  const weight = parseDecimal(getText(part, 'WeightEach')) ?? 0;
  const weightKg = weight * (KG_PER_WEIGHT_UNIT.get(unitName.toLowerCase()) ?? 0);
  return computeWeightPerMetre(weightKg, lengthMm);
}

function readPart(part: XmlElement, multiplier: number): PieceFields {
  const lengthMm = readPartLength(part);
  return {
    mark: getText(part, 'PartMark'),
    profile: getDesignation(getTypedSize(part)),
    grade: getText(part, 'Grade'),
    lengthMm,
    quantity: readQuantity(getField(part, 'PartQuantity'), multiplier),
    weightPerMetreKg: readWeightPerMetre(part, lengthMm),
  };
}

/** Reads a Tekla PowerFab (FabSuite) data exchange file. */
export function readPowerFab(root: XmlElement): PieceList {
  const assemblies = findElements(root, 'ProjectData/ContractData/AssemblyData/Assembly').map(
    readAssembly,
  );
  const allRows = assemblies.flatMap(({ parts, multiplier }) =>
    parts.map((part) => ({ line: part.line, part, multiplier })),
  );
  const rows = allRows.filter(
    ({ part }) => !isFastener(getTypedSize(part), getText(part, 'PartMark')),
  );
  const { pieces, warnings } = collectPieces(rows, (row) => readPart(row.part, row.multiplier));
  return {
    pieces: mergeEqualPieces(pieces),
    warnings: [
      ...warnings,
      ...assemblies.flatMap((assembly) => assembly.warnings),
      ...createCountWarnings('FASTENERS_SKIPPED', allRows.length - rows.length),
    ],
  };
}
