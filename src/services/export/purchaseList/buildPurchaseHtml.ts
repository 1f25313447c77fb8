import type { PrintFonts } from '@/services/device/types';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Project } from '@/services/model/project';
import type { PurchaseEntry, PurchaseList } from '@/services/planning/totals/purchaseList';

import type { ExportContext } from '../document';
import { renderFigures, renderHeading, renderWarning } from '../print/blocks';
import type { Block, Section } from '../print/paginate';
import { renderPagedDocument } from '../print/renderPagedDocument';
import { type Column, createTableSection, renderRow, TOTAL_ROW } from '../print/table';
import { formatLatestRevision, formatValuation, listSumFigures } from '../wording';

import { describeCaveats, listEntryRemnants, listEntryWarnings } from './purchaseWording';

function listLineColumns(list: PurchaseList, { t }: Localizer): Column[] {
  const weightColumn = { title: t('common.weight'), width: 94, className: 'number' };
  const costColumn = { title: t('common.cost'), width: 116, className: 'number' };
  return [
    { title: t('common.profile'), className: 'strong' },
    { title: t('common.grade'), width: 100 },
    { title: t('report.stockLength'), width: 124, className: 'number' },
    { title: t('report.bars'), width: 60, className: 'number strong' },
    ...(list.weightKg === null ? [] : [weightColumn]),
    ...(list.cost === null ? [] : [costColumn]),
  ];
}

/** The caveats are part of the heading, so that every page of the table repeats them. */
function renderLineHeading(list: PurchaseList, localizer: Localizer): Block[] {
  const caveats = describeCaveats(list, localizer);
  return [
    ...renderHeading(localizer.t('purchaseList.toBuy')),
    ...(caveats ? renderWarning(caveats) : []),
  ];
}

function renderSummary(list: PurchaseList, currency: string, localizer: Localizer): Block[] {
  const barFigure = { label: localizer.t('report.bars'), value: String(list.barCount) };
  return renderFigures([barFigure, ...listSumFigures(list, currency, localizer)]);
}

function createLineSection(list: PurchaseList, currency: string, localizer: Localizer): Section {
  const { t, formatLengthWithUnit } = localizer;
  const columns = listLineColumns(list, localizer);
  const rows = list.entries.flatMap(({ material: { profile, grade }, lines }) =>
    lines.map((line) => {
      const { weight, cost } = formatValuation(line, currency, localizer);
      const stockCells = [formatLengthWithUnit(line.lengthMm), String(line.barCount)];
      return renderRow(columns, [
        profile || t('common.noProfile'),
        grade,
        ...stockCells,
        weight,
        cost,
      ]);
    }),
  );
  const { weight, cost } = formatValuation(list, currency, localizer);
  const totalCells = [t('purchaseList.total'), '', '', String(list.barCount), weight, cost];
  return createTableSection({
    heading: renderLineHeading(list, localizer),
    summary: renderSummary(list, currency, localizer),
    columns,
    rows: [...rows, renderRow(columns, totalCells, TOTAL_ROW)],
  });
}

function createNoteSection(
  { entries }: PurchaseList,
  titles: { section: string; column: string },
  listNotes: (entry: PurchaseEntry, localizer: Localizer) => string[],
  localizer: Localizer,
): Section {
  const columns = [
    { title: localizer.t('common.profile'), width: 266, className: 'strong' },
    { title: titles.column },
  ];
  const rows = entries.flatMap((entry) =>
    listNotes(entry, localizer).map((note) =>
      renderRow(columns, [localizer.formatMaterial(entry.material), note]),
    ),
  );
  return createTableSection({ heading: renderHeading(titles.section), columns, rows });
}

export function buildPurchaseHtml(
  project: Project,
  list: PurchaseList,
  context: ExportContext,
  fonts: PrintFonts,
): string {
  const { localizer } = context;
  const { t } = localizer;
  const rackTitles = { section: t('purchaseList.notToOrder'), column: t('common.offcut') };
  const warningTitles = { section: t('purchaseList.notCovered'), column: t('report.reason') };
  const content = {
    title: t('purchaseList.title'),
    projectName: localizer.formatProjectName(project.name),
    subtitle: joinDetails(
      t('common.profiles', { count: list.entries.length }),
      formatLatestRevision(project.plans, localizer),
    ),
    legend: t('purchaseList.legend'),
    sections: [
      createLineSection(list, project.settings.currency, localizer),
      createNoteSection(list, rackTitles, listEntryRemnants, localizer),
      createNoteSection(list, warningTitles, listEntryWarnings, localizer),
    ],
  };
  return renderPagedDocument(content, context, fonts);
}
