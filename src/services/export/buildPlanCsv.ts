import type { Localizer } from '@/services/i18n/localizer';
import type { CutRun } from '@/services/model/plan';
import { isRemnantProgram } from '@/services/planning/programs/bars';
import { memoizeByIdentity } from '@/utils/memoize';

import { type CsvColumn, formatCsvLength, protectText, serializeCsv } from './csv';
import { listPhysicalCuts, type PhysicalCut } from './physicalCuts';
import { describeScope, type ExportSelection } from './selection';

export const MAX_CSV_CUT_COUNT = 100_000;

function listColumns(
  { project, scope }: ExportSelection,
  localizer: Localizer,
): CsvColumn<PhysicalCut>[] {
  const { t, units, formatNumber } = localizer;
  const words = t('report.csv', { returnObjects: true });
  const scopeText = describeScope(scope, localizer);
  const outOfDateText = t('exporting.outOfDate');
  const formatGeometry = memoizeByIdentity(({ lengthMm, angles }: CutRun) => ({
    length: formatCsvLength(lengthMm, localizer),
    webStart: formatNumber(angles.webStartDeg),
    webEnd: formatNumber(angles.webEndDeg),
    flangeStart: formatNumber(angles.flangeStartDeg),
    flangeEnd: formatNumber(angles.flangeEndDeg),
  }));
  return [
    [t('report.program'), (cut) => cut.programNumber],
    [words.bar, (cut) => cut.barNumber],
    [words.order, (cut) => cut.order],
    [t('common.mark'), (cut) => protectText(cut.cutRun.mark)],
    [`${t('common.length')} (${units.lengthSymbol})`, (cut) => formatGeometry(cut.cutRun).length],
    [t('common.profile'), (cut) => protectText(cut.selectedPlan.plan.profile)],
    [t('common.grade'), (cut) => protectText(cut.selectedPlan.plan.grade)],
    [
      `${t('report.stockLength')} (${units.lengthSymbol})`,
      (cut) => formatCsvLength(cut.program.stockLengthMm, localizer),
    ],
    [words.webStart, (cut) => formatGeometry(cut.cutRun).webStart],
    [words.webEnd, (cut) => formatGeometry(cut.cutRun).webEnd],
    [words.flangeStart, (cut) => formatGeometry(cut.cutRun).flangeStart],
    [words.flangeEnd, (cut) => formatGeometry(cut.cutRun).flangeEnd],
    [words.source, (cut) => (isRemnantProgram(cut.program) ? words.remnant : words.newBar)],
    [words.status, (cut) => words.statuses[cut.status]],
    [words.project, () => protectText(project.name)],
    [words.scope, () => scopeText],
    [words.revision, (cut) => cut.selectedPlan.plan.revision],
    [words.warning, (cut) => (cut.selectedPlan.isOutOfDate ? outOfDateText : '')],
  ];
}

/** One row per physical cut. */
export function buildPlanCsv(selection: ExportSelection, localizer: Localizer): string {
  const cuts = listPhysicalCuts(selection, MAX_CSV_CUT_COUNT);
  return serializeCsv(listColumns(selection, localizer), cuts, localizer);
}
