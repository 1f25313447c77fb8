import { type ReactElement, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ExportSheet } from '@/components/export/ExportSheet';
import { Screen } from '@/components/ui/Screen';
import { useProgramSearch } from '@/hooks/results/useProgramSearch';
import { useProject } from '@/hooks/useProject';
import type { Material } from '@/services/model/material';
import { findPlan } from '@/services/planning/project/materials';

import { ProgramList } from './ProgramList';
import { NoPlanFooter, PlanFooter } from './ResultsFooter';
import { ResultsHeader } from './ResultsHeader';

export function ResultsScreen({ material }: { material: Material }): ReactElement {
  const plan = findPlan(useProject(), material);
  const search = useProgramSearch(plan);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [isExportOpen, setIsExportOpen] = useState(false);

  const footer = plan ? (
    <PlanFooter plan={plan} onExport={() => setIsExportOpen(true)} />
  ) : (
    <NoPlanFooter material={material} />
  );
  return (
    <Screen
      header={<ResultsHeader material={material} range={search.range} />}
      // The matches need the room that the keyboard leaves.
      footer={!isKeyboardVisible && footer}
      resizesForKeyboard
    >
      <ProgramList material={material} search={search} />
      {plan && isExportOpen && (
        <ExportSheet plan={plan} range={search.range} onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}
