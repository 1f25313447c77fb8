import { PLAN_DOCUMENTS } from '@/services/export/planDocuments';
import { createPurchaseDocument } from '@/services/export/purchaseList/purchaseDocuments';
import { selectScope } from '@/services/export/selection';
import { buildSheetsHtml } from '@/services/export/sheets/buildSheetsHtml';
import { createLocalizer } from '@/services/i18n/localizer';
import { NO_INVENTORY } from '@/services/planning/inventory';

const DEFAULT_OPTIONS = {
  language: 'en',
  unitSystem: 'MILLIMETRES',
  scope: { type: 'project' },
  includesPrices: true,
  projection: 'EU',
  fonts: { regular: '', medium: '', semibold: '' },
};

function buildContent(createDocument, options): string {
  const { language, unitSystem, fonts, ...choices } = { ...DEFAULT_OPTIONS, ...options };
  const localizer = createLocalizer(language, unitSystem);
  // Local time, so that the printed date is the same in every time zone.
  const timestamp = new Date(2027, 2, 25, 14, 5).toISOString();
  const document = createDocument(choices, { localizer, timestamp });
  return document.buildHtml?.(fonts) ?? document.buildContent?.() ?? document.buildText();
}

export function exportPlan(project, format, options = {}) {
  return buildContent(
    ({ scope }, context) =>
      PLAN_DOCUMENTS[format](selectScope(project, scope, NO_INVENTORY), context),
    options,
  );
}

export function exportPurchaseList(project, format, options = {}) {
  return buildContent(
    ({ includesPrices }, context) =>
      createPurchaseDocument(project, NO_INVENTORY, { format, includesPrices }, context),
    options,
  );
}

export function exportSheets(project, options = {}) {
  const { language, unitSystem, fonts, projection } = { ...DEFAULT_OPTIONS, ...options };
  return buildSheetsHtml({
    project,
    pieces: project.pieces,
    inventory: NO_INVENTORY,
    localizer: createLocalizer(language, unitSystem),
    projection,
    fonts,
  });
}

/** Returns the text of each page, without drawings and with one space between elements. */
export function listPageTexts(html: string) {
  return html
    .split('<section class="page">')
    .slice(1)
    .map((page) => page.replace(/<svg[^]*?<\/svg>|<[^>]*>/g, ' ').replace(/\s+/g, ' '));
}

/** The entry point for `runOnHermes`: builds every format. */
export function run(project) {
  return [
    ...['report', 'compact', 'labels', 'csv', 'xml', 'kiss'].map((format) =>
      exportPlan(project, format),
    ),
    ...['pdf', 'csv', 'text'].map((format) => exportPurchaseList(project, format)),
  ];
}
