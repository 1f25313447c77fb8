import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Program } from '@/services/model/plan';
import type { Project } from '@/services/model/project';
import type { SawSettings } from '@/services/model/stock';
import { describeMethod } from '@/services/planning/describePlan';
import { isStartedProgram } from '@/services/planning/programs/bars';
import { listUnstartedBars } from '@/services/planning/programs/programStatus';
import { resolveMaterial } from '@/services/planning/project/materials';
import { listUnplannedPieces } from '@/services/planning/totals/quantities';
import { getTotals, listStockUsage, type Totals } from '@/services/planning/totals/totals';
import { valuePrograms } from '@/services/planning/totals/valuation';
import { sumBy } from '@/utils/collections';

import { renderFact, renderFigures } from '../print/blocks';
import type { Block } from '../print/paginate';
import { preventLineBreaks } from '../print/wrapText';
import { getSelectedProof, type SelectedPlan } from '../selection';
import { formatStockUsages, formatValuation } from '../wording';

const WASTE_PARTS = ['keepMm', 'scrapMm', 'kerfMm', 'trimMm', 'rejectedMm'] as const;

type NamedLength = [name: string, lengthMm: number];

/** `Saw kerf 3 mm · Trim 10 mm`, which breaks across lines only between two lengths. */
function describeLengths(lengths: NamedLength[], { formatLengthWithUnit }: Localizer): string {
  const phrases = lengths.map(([name, lengthMm]) => `${name} ${formatLengthWithUnit(lengthMm)}`);
  return joinDetails(...phrases.map(preventLineBreaks));
}

function describeSaw(saw: SawSettings, localizer: Localizer): string {
  const { t } = localizer;
  const settings: NamedLength[] = [
    [t('common.kerf'), saw.kerfMm],
    [t('common.trim'), saw.trimMm],
    [t('common.clamp'), saw.clampMm],
    [t('report.minRemnant'), saw.minRemnantMm],
  ];
  return describeLengths(settings, localizer);
}

function describeWaste(totals: Totals, localizer: Localizer): string {
  const { t } = localizer;
  const parts = WASTE_PARTS.filter((part) => totals[part] > 0).map((part): NamedLength => [
    t(`results.breakdown.${part}`),
    totals[part],
  ]);
  return describeLengths(parts, localizer);
}

function describeResult(selectedPlan: SelectedPlan, localizer: Localizer): string {
  const proof = getSelectedProof(selectedPlan);
  return joinDetails(
    proof && localizer.t(`results.proof.${proof.isOptimal ? proof.measure : 'bestFound'}`),
    describeMethod(selectedPlan.plan, localizer),
  );
}

/** A bar on which cutting has started is at the saw already. */
function renderStockToFetch(programs: Program[], localizer: Localizer): Block[] {
  const { t } = localizer;
  const hasStarted = programs.some(isStartedProgram);
  const usages = listStockUsage(listUnstartedBars(programs));
  const newBars = usages.filter(({ isRemnant }) => !isRemnant);
  const remnants = usages.filter(({ isRemnant }) => isRemnant);
  const label = t(hasStarted ? 'results.fetch.remainingTitle' : 'results.fetch.title');
  return [
    ...renderFact(label, formatStockUsages(newBars, localizer)),
    ...renderFact(t('report.remnantsToFetch'), formatStockUsages(remnants, localizer)),
  ];
}

/** The totals of the selected programs, what to fetch for them, and the saw settings. */
export function renderPlanSummary(
  project: Project,
  selectedPlan: SelectedPlan,
  localizer: Localizer,
): Block[] {
  const { t } = localizer;
  const { plan, programs } = selectedPlan;
  const totals = getTotals(programs);
  const valuation = valuePrograms(programs, resolveMaterial(project, plan));
  const { weight, cost } = formatValuation(valuation, project.settings.currency, localizer);
  const unplannedCount = sumBy(listUnplannedPieces(project, plan), ({ quantity }) => quantity);
  const unplannedNote =
    unplannedCount > 0 ? t('report.listedAtEnd', { count: unplannedCount }) : '';
  return [
    ...renderFigures([
      { label: t('report.bars'), value: String(totals.barCount) },
      { label: t('report.pieces'), value: String(totals.pieceCount) },
      { label: t('common.efficiency'), value: localizer.formatPercent(totals.efficiencyPct) },
      { label: t('common.waste'), value: localizer.formatLengthWithUnit(totals.wasteMm) },
      { label: t('common.weight'), value: weight },
      { label: t('common.cost'), value: cost },
    ]),
    ...renderStockToFetch(programs, localizer),
    ...renderFact(t('common.waste'), describeWaste(totals, localizer)),
    ...renderFact(t('report.sawSettings'), describeSaw(plan.saw, localizer)),
    ...renderFact(t('report.method'), describeResult(selectedPlan, localizer)),
    ...renderFact(t('results.unplanned.title'), unplannedNote),
  ];
}
