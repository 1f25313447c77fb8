// The sections of a report that span its plans.
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import { resolveMaterial } from '@/services/planning/project/materials';
import { getTotals, listStockUsage } from '@/services/planning/totals/totals';
import { sumValuations, type Valuation, valuePrograms } from '@/services/planning/totals/valuation';
import { sumBy } from '@/utils/collections';

import { renderFigures, renderHeading, renderWarning } from '../print/blocks';
import type { Block, Section } from '../print/paginate';
import { createTableSection, renderRow } from '../print/table';
import { type ExportSelection, listSelectedUnplannedPieces, type SelectedPlan } from '../selection';
import { formatBars, formatLatestRevision, formatValuation, listSumFigures } from '../wording';

function renderProjectHeading(
  title: string,
  selection: ExportSelection,
  localizer: Localizer,
): Block[] {
  const plans = selection.plans.map(({ plan }) => plan);
  return renderHeading(title, formatLatestRevision(plans, localizer));
}

function renderProjectSummary(
  selection: ExportSelection,
  valuations: Valuation[],
  localizer: Localizer,
): Block[] {
  const { t } = localizer;
  const totals = getTotals(selection.plans.flatMap(({ programs }) => programs));
  const count = sumBy(listSelectedUnplannedPieces(selection), ({ quantity }) => quantity);
  return [
    ...renderFigures([
      { label: t('report.bars'), value: String(totals.barCount) },
      { label: t('report.pieces'), value: String(totals.pieceCount) },
      { label: t('common.efficiency'), value: localizer.formatPercent(totals.efficiencyPct) },
      ...listSumFigures(sumValuations(valuations), selection.project.settings.currency, localizer),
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
    { title: t('report.bars'), width: 170 },
    { title: t('report.pieces'), width: 60, className: 'number' },
    { title: t('common.efficiency'), width: 100, className: 'number' },
    { title: t('common.weight'), width: 90, className: 'number' },
    ...(hasCosts ? [{ title: t('common.cost'), width: 110, className: 'number' }] : []),
  ];
  const rows = plans.map((selectedPlan, index) => {
    const { currency } = project.settings;
    const { weight, cost } = formatValuation(valuations[index], currency, localizer);
    return renderRow(columns, [...listPlanCells(selectedPlan, localizer), weight, cost]);
  });
  const summary = renderProjectSummary(selection, valuations, localizer);
  const heading = renderProjectHeading(t('report.overview'), selection, localizer);
  return createTableSection({ heading, summary, columns, rows });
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
  const rows = listSelectedUnplannedPieces(selection).map(({ piece, quantity, reason }) =>
    renderRow(columns, [
      localizer.formatMark(piece.mark),
      localizer.formatMaterial(piece),
      localizer.formatLength(piece.lengthMm),
      `×${quantity}`,
      reasons[reason],
    ]),
  );
  const heading = renderProjectHeading(t('results.unplanned.title'), selection, localizer);
  return createTableSection({ heading, columns, rows });
}
