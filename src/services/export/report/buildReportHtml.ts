import type { PrintFonts } from '@/services/device/types';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Project } from '@/services/model/project';

import type { ExportContext } from '../document';
import { renderHeading, renderNote, renderWarning } from '../print/blocks';
import { createGap, type Section } from '../print/paginate';
import { renderPagedDocument } from '../print/renderPagedDocument';
import { describeScope, type ExportSelection, type SelectedPlan } from '../selection';

import { createCompactRenderer } from './compactPrograms';
import { createDrawnRenderer } from './drawnPrograms';
import { renderPlanSummary } from './planSummary';
import { createOverviewSection, createUnplannedSection } from './projectSections';
import { REPORT_STYLES } from './styles';

type ReportLayout = 'drawings' | 'compact';

function createPlanSection(
  project: Project,
  selectedPlan: SelectedPlan,
  layout: ReportLayout,
  localizer: Localizer,
): Section {
  const { t, formatMaterial } = localizer;
  const { plan, programs, firstNumber, isOutOfDate } = selectedPlan;
  const { header, renderProgram } =
    layout === 'drawings' ? createDrawnRenderer(localizer, plan) : createCompactRenderer(localizer);
  const heading = [
    ...renderHeading(formatMaterial(plan), t('report.revision', { number: plan.revision })),
    ...(isOutOfDate ? renderWarning(t('report.outOfDate')) : []),
  ];
  const summary = renderPlanSummary(project, selectedPlan, localizer);
  // Without it, the last row of a page would pass for the last cut of the bar.
  const splitNote = renderNote(t('report.programContinues'));
  return {
    opening: [...heading, ...summary, createGap(6), ...header],
    continuation: [...heading, ...header],
    groups: programs.map((program, index) => ({
      ...renderProgram(program, firstNumber + index),
      splitNote,
    })),
    // The pages of one material can then go to the saw by themselves.
    startsPage: layout === 'drawings',
  };
}

export function buildReportHtml(
  selection: ExportSelection,
  layout: ReportLayout,
  context: ExportContext,
  fonts: PrintFonts,
): string {
  const { project, scope, plans } = selection;
  const { localizer } = context;
  const { t, unitSystem } = localizer;
  const sections = [
    ...(plans.length > 1 ? [createOverviewSection(selection, localizer)] : []),
    ...plans.map((selectedPlan) => createPlanSection(project, selectedPlan, layout, localizer)),
    createUnplannedSection(selection, localizer),
  ];
  const content = {
    title: t('report.title'),
    projectName: localizer.formatProjectName(project.name),
    subtitle: describeScope(scope, localizer),
    legend: joinDetails(
      t(unitSystem === 'MILLIMETRES' ? 'report.legend.metric' : 'report.legend.imperial'),
      t('report.legend.angles'),
    ),
    sections,
    styles: REPORT_STYLES,
  };
  return renderPagedDocument(content, context, fonts);
}
