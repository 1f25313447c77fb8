// Imports the files, plans every material, and prints one document in English.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createExportContext } from '@/services/export/document';
import { listKissWarnings } from '@/services/export/kiss/listKissWarnings';
import { PLAN_DOCUMENTS } from '@/services/export/planDocuments';
import { selectScope } from '@/services/export/selection';
import { buildSheetsHtml } from '@/services/export/sheets/buildSheetsHtml';
import { createLocalizer } from '@/services/i18n/localizer';
import { describeIssue } from '@/services/import/describeIssue';
import { createDefaultSettings } from '@/services/model/appSettings';
import type { NewPiece } from '@/services/model/piece';
import type { Plan } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import { calculatePlan } from '@/services/planning/calculation/calculatePlan';
import { NO_INVENTORY } from '@/services/planning/inventory';
import { listMaterials } from '@/services/planning/project/materials';
import { addPieces } from '@/services/planning/project/pieceEdits';
import { createProject, setPlans } from '@/services/planning/project/projectEdits';

import { solveInThread } from '../benchmarks/generateProject';

import { importPath } from './importPath';
import { readPrintFonts } from './printFonts';

const FORMATS = ['csv', 'xml', 'kiss', 'report', 'compact', 'sheets'] as const;
const USAGE = `Usage: npm run -s export -- FILE... --format ${FORMATS.join('|')}`;
const SETTINGS = { ...createDefaultSettings(['en']), defaultBarMm: 12000, defaultKerfMm: 3 };

const localizer = createLocalizer(SETTINGS.language, SETTINGS.unitSystem);

/** A file that fails sets the exit status and stops no other file. */
async function importPieces(filePath: string): Promise<NewPiece[]> {
  const results = await importPath(filePath);
  for (const { name, warnings, error } of results) {
    for (const warning of warnings) {
      console.error(`${name}: ${describeIssue(warning, 'warning', localizer)}`);
    }
    if (error && error.code !== 'DRAWING_FILE') {
      console.error(`${name}: ${describeIssue(error, 'error', localizer)}`);
      process.exitCode = 1;
    }
  }
  return results.flatMap(({ pieces }) => pieces);
}

async function buildPlannedProject(filePaths: string[]): Promise<Project> {
  const pieceLists: NewPiece[][] = [];
  for (const filePath of filePaths) pieceLists.push(await importPieces(filePath));
  const project = addPieces(
    createProject(SETTINGS, path.parse(filePaths[0]).name),
    pieceLists.flat(),
  );
  if (project.pieces.length === 0) throw new Error('No piece was imported from FILE...');

  const plans: Plan[] = [];
  for (const material of listMaterials(project)) {
    const request = { material, algorithm: 'OPTIMIZED', goal: 'WASTE', remnants: [] } as const;
    plans.push(await calculatePlan(project, request, solveInThread));
  }
  return setPlans(project, plans);
}

function buildContent(project: Project, format: (typeof FORMATS)[number]): string {
  const { pieces } = project;
  const { projection } = SETTINGS;
  const fonts = readPrintFonts();
  if (format === 'sheets') {
    return buildSheetsHtml({
      project,
      pieces,
      projection,
      localizer,
      fonts,
      inventory: NO_INVENTORY,
    });
  }
  const selection = selectScope(project, { type: 'project' }, NO_INVENTORY);
  const document = PLAN_DOCUMENTS[format](selection, createExportContext(localizer));
  return document.type === 'pdf' ? document.buildHtml(fonts) : document.buildContent();
}

async function printDocument(): Promise<void> {
  const options = { format: { type: 'string' } } as const;
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const format = FORMATS.find((name) => name === values.format);
  if (!format || positionals.length === 0) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }
  const project = await buildPlannedProject(positionals);
  if (format === 'kiss') {
    for (const warning of listKissWarnings(project.pieces, localizer)) console.error(warning);
  }
  process.stdout.write(buildContent(project, format));
}

printDocument().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
