// The sections of a report that span its plans.
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import { resolveMaterial } from '@/services/planning/materials';
import { getTotals, listStockUsage } from '@/services/planning/totals';
import { sumValuations, type Valuation, valuePrograms } from '@/services/planning/valuation';
import { sumBy } from '@/utils/collections';

import { renderFigures, renderHeading, renderWarning } from '../print/blocks';
import type { Block, Section } from '../print/paginate';
import { type Column, renderRow, renderTableHeader } from '../print/table';
import { type ExportSelection, listSelectedUnplannedPieces, type SelectedPlan } from '../selection';
import { formatBars, formatValuation, labelSum } from '../wording';

interface TableContent {
  title: string;
  summary: Block[];
  columns: Column[];
  rows: string[][];
}

/** The heading shows the latest revision among the selected plans. */
function createTableSection(
  { title, summary, columns, rows }: TableContent,
  { plans }: ExportSelection,
  { t }: Localizer,
): Section {
  const number = Math.max(0, ...plans.map(({ plan }) => plan.revision));
  const heading = renderHeading(title, t('report.revision', { number }));
  const tableHeader = renderTableHeader(columns);
  return {
    opening: [...heading, ...summary, tableHeader],
    continuation: [...heading, tableHeader],
    groups: rows.map((cells) => ({ blocks: [renderRow(columns, cells)] })),
  };
}

function renderProjectSummary(
  selection: ExportSelection,
  valuations: Valuation[],
  localizer: Localizer,
): Block[] {
  const { t } = localizer;
  const totals = getTotals(selection.plans.flatMap(({ programs }) => programs));
  const sum = sumValuations(valuations);
  const { weight, cost } = formatValuation(sum, selection.project.settings.currency, localizer);
  const count = sumBy(listSelectedUnplannedPieces(selection), ({ quantity }) => quantity);
  return [
    ...renderFigures([
      { label: t('report.bars'), value: String(totals.barCount) },
      { label: t('report.pieces'), value: String(totals.pieceCount) },
      { label: t('common.efficiency'), value: localizer.formatPercent(totals.efficiencyPct) },
      { label: labelSum(t('common.weight'), sum.isWeightIncomplete, localizer), value: weight },
      { label: labelSum(t('common.cost'), sum.isCostIncomplete, localizer), value: cost },
    ]),
    ...(count > 0 ? renderWarning(t('report.unplannedWarning', { count })) : []),
  ];
}

function listPlanCells(
  { plan, programs, isOutOfDate }: SelectedPlan,
  localizer: Localizer,
): string[] {
  const { t } = localizer;
  const { pieceCount, efficiencyPct } = getTotals(programs);
  const material = localizer.formatMaterial(plan);
  const stockLines = listStockUsage(programs).map(({ barCount, lengthMm, isRemnant }) =>
    joinDetails(formatBars(barCount, lengthMm, localizer), isRemnant && t('common.offcut')),
  );
  return [
    isOutOfDate ? `${material}\n${t('exporting.outOfDate')}` : material,
    stockLines.join('\n'),
    String(pieceCount),
    localizer.formatPercent(efficiencyPct),
  ];
}

export function createOverviewSection(selection: ExportSelection, localizer: Localizer): Section {
  const { t } = localizer;
  const { project, plans } = selection;
  const valuations = plans.map(({ plan, programs }) =>
    valuePrograms(programs, resolveMaterial(project, plan)),
  );
  const hasCosts = valuations.some(({ cost }) => cost !== null);
  const columns = [
    { title: t('common.profile'), className: 'strong' },
    { title: t('report.barsToFetch'), width: 170 },
    { title: t('report.pieces'), width: 60, className: 'number' },
    { title: t('common.efficiency'), width: 100, className: 'number' },
    { title: t('common.weight'), width: 90, className: 'number' },
    ...(hasCosts ? [{ title: t('common.cost'), width: 110, className: 'number' }] : []),
  ];
  const rows = plans.map((selectedPlan, index) => {
    const { currency } = project.settings;
    const { weight, cost } = formatValuation(valuations[index], currency, localizer);
    return [...listPlanCells(selectedPlan, localizer), weight, cost];
  });
  const summary = renderProjectSummary(selection, valuations, localizer);
  const content = { title: t('report.overview'), summary, columns, rows };
  return createTableSection(content, selection, localizer);
}

/** The section has no groups when every piece is planned. */
export function createUnplannedSection(selection: ExportSelection, localizer: Localizer): Section {
  const { t } = localizer;
  const reasons = t('common.unplannedReasons', { returnObjects: true });
  const columns = [
    { title: t('common.mark') },
    { title: t('common.profile'), width: 190 },
    { title: t('common.length'), width: 110, className: 'number strong' },
    { title: t('common.quantityShort'), width: 60 },
    { title: t('report.reason'), width: 150 },
  ];
  const rows = listSelectedUnplannedPieces(selection).map(({ piece, quantity, reason }) => [
    localizer.formatMark(piece.mark),
    localizer.formatMaterial(piece),
    localizer.formatLength(piece.lengthMm),
    `×${quantity}`,
    reasons[reason],
  ]);
  const content = { title: t('report.unplanned'), summary: [], columns, rows };
  return createTableSection(content, selection, localizer);
}
