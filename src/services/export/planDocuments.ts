import type { Localizer } from '@/services/i18n/localizer';

import { buildLabelsHtml, MAX_LABEL_COUNT } from './buildLabelsHtml';
import { buildPlanCsv, MAX_CSV_CUT_COUNT } from './buildPlanCsv';
import { buildPlanXml } from './buildPlanXml';
import { CSV_MIME_TYPE } from './csv';
import type { ExportContext, SavableDocument } from './document';
import { buildFileName } from './fileName';
import { createProjectDocument } from './kerfbarDocuments';
import { buildKiss } from './kiss/buildKiss';
import { buildReportHtml } from './report/buildReportHtml';
import type { ExportSelection } from './selection';

type CreateDocument = (selection: ExportSelection, context: ExportContext) => SavableDocument;
type DocumentName = 'plan' | 'cutList' | 'pieceList' | 'labels';

/** `Mezzanine - IPE200 S275 - 2-4 - Cutting plan.pdf`. */
function buildPlanFileName(
  { project, scope }: ExportSelection,
  name: DocumentName,
  extension: string,
  { t, formatProjectName, formatMaterial }: Localizer,
): string {
  const parts = [
    formatProjectName(project.name),
    scope.type === 'project' ? '' : formatMaterial(scope.plan),
    scope.type === 'range' ? `${scope.range.from}-${scope.range.to}` : '',
    t(`report.fileNames.${name}`),
  ];
  return buildFileName(parts, extension);
}

/** Creates the document of each format. */
export const PLAN_DOCUMENTS = {
  report: (selection, context) => ({
    type: 'pdf',
    fileName: buildPlanFileName(selection, 'plan', 'pdf', context.localizer),
    orientation: 'portrait',
    buildHtml: (fonts) => buildReportHtml(selection, 'drawings', context, fonts),
  }),
  compact: (selection, context) => ({
    type: 'pdf',
    fileName: buildPlanFileName(selection, 'cutList', 'pdf', context.localizer),
    orientation: 'portrait',
    buildHtml: (fonts) => buildReportHtml(selection, 'compact', context, fonts),
  }),
  labels: (selection, context) => ({
    type: 'pdf',
    fileName: buildPlanFileName(selection, 'labels', 'pdf', context.localizer),
    orientation: 'portrait',
    buildHtml: (fonts) => buildLabelsHtml(selection, context, fonts),
  }),
  csv: (selection, { localizer }) => ({
    type: 'file',
    fileName: buildPlanFileName(selection, 'cutList', 'csv', localizer),
    mimeType: CSV_MIME_TYPE,
    buildContent: () => buildPlanCsv(selection, localizer),
  }),
  xml: (selection, { localizer, timestamp }) => ({
    type: 'file',
    fileName: buildPlanFileName(selection, 'plan', 'xml', localizer),
    mimeType: 'text/xml',
    buildContent: () => buildPlanXml(selection, timestamp),
  }),
  kiss: (selection, context) => ({
    type: 'file',
    fileName: buildPlanFileName(selection, 'pieceList', 'kss', context.localizer),
    // Android would append .txt to the name of a text/plain file.
    mimeType: 'application/octet-stream',
    buildContent: () => buildKiss(selection, context),
  }),
  project: ({ project }) => createProjectDocument(project),
} satisfies Record<string, CreateDocument>;

export type PlanFormat = keyof typeof PLAN_DOCUMENTS;

/** The formats that list each physical cut, and how many they take. */
export const MAX_CUT_COUNTS: Partial<Record<PlanFormat, number>> = {
  csv: MAX_CSV_CUT_COUNT,
  labels: MAX_LABEL_COUNT,
};
