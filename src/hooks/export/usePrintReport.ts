import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import { createExportContext } from '@/services/export/document';
import { PLAN_DOCUMENTS } from '@/services/export/planDocuments';
import { getPlanScope, selectScope } from '@/services/export/selection';
import type { Plan } from '@/services/model/plan';
import type { ProgramRange } from '@/services/planning/programs/programSearch';

import { useDocumentActions } from './useDocumentActions';

interface ReportPrinter {
  printReport: (plan: Plan, range: ProgramRange) => Promise<void>;
  isBusy: boolean;
}

/** Prints the report with drawings for a plan of the open project. */
export function usePrintReport(): ReportPrinter {
  const project = useProject();
  const inventory = useProjectInventory();
  const localizer = useLocalizer();
  const { printDocument, busyAction } = useDocumentActions();

  function printReport(plan: Plan, range: ProgramRange): Promise<void> {
    const selection = selectScope(project, getPlanScope(plan, range), inventory);
    return printDocument(PLAN_DOCUMENTS.report(selection, createExportContext(localizer)));
  }

  return { printReport, isBusy: busyAction !== null };
}
