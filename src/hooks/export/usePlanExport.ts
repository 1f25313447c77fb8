import { useMemo, useState } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import { createExportContext, type SavableDocument } from '@/services/export/document';
import { countPhysicalCuts } from '@/services/export/physicalCuts';
import { MAX_CUT_COUNTS, PLAN_DOCUMENTS, type PlanFormat } from '@/services/export/planDocuments';
import {
  type ExportScope,
  type ExportSelection,
  getPlanScope,
  selectScope,
} from '@/services/export/selection';
import type { Plan } from '@/services/model/plan';
import type { ProgramRange } from '@/services/planning/programs/programSearch';
import { dedupeBy } from '@/utils/collections';

const PROJECT_SCOPE: ExportScope = { type: 'project' };

export interface PlanExport {
  format: PlanFormat;
  setFormat: (format: PlanFormat) => void;
  /** The scopes that `format` can have, the narrowest first. */
  scopes: ExportScope[];
  setScopeType: (type: ExportScope['type']) => void;
  selection: ExportSelection;
  /** `null` when the selection has more cuts than the format takes. */
  document: SavableDocument | null;
}

function listScopes(format: PlanFormat, plan: Plan, range: ProgramRange): ExportScope[] {
  if (format === 'project') return [PROJECT_SCOPE];
  const materialScope: ExportScope = { type: 'material', plan };
  return dedupeBy([getPlanScope(plan, range), materialScope, PROJECT_SCOPE], ({ type }) => type);
}

/** The choices of the export sheet, and the document that they describe. */
export function usePlanExport(plan: Plan, range: ProgramRange): PlanExport {
  const project = useProject();
  const inventory = useProjectInventory();
  const localizer = useLocalizer();
  const [format, setFormat] = useState<PlanFormat>('report');
  const [scopeType, setScopeType] = useState<ExportScope['type']>('range');

  const scopes = useMemo(() => listScopes(format, plan, range), [format, plan, range]);
  const scope = scopes.find(({ type }) => type === scopeType) ?? scopes[0];
  const selection = useMemo(
    () => selectScope(project, scope, inventory),
    [project, scope, inventory],
  );
  const isTooLarge = countPhysicalCuts(selection) > (MAX_CUT_COUNTS[format] ?? Infinity);
  const document = isTooLarge
    ? null
    : PLAN_DOCUMENTS[format](selection, createExportContext(localizer));

  return { format, setFormat, scopes, setScopeType, selection, document };
}
