import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Header } from '@/components/ui/Header';
import { List, ListGap } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/hooks/navigation';
import { useSawPlan } from '@/hooks/saw/useSawPlan';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectEditor } from '@/hooks/useProject';
import type { Plan } from '@/services/model/plan';
import { getSawPosition, selectProgram } from '@/services/planning/cutting/cuttingProgress';
import { getLongestBarLength } from '@/services/planning/programs/programStatus';
import { setPlanProgress } from '@/services/planning/project/projectEdits';

import { CorrectionMenu } from './CorrectionMenu';
import { SawProgramCard } from './SawProgramCard';

function SawProgramList({ plan }: { plan: Plan }): ReactElement {
  const { editProject } = useProjectEditor('cut');
  const [correctedIndex, setCorrectedIndex] = useState<number | null>(null);
  const currentIndex = getSawPosition(plan)?.programIndex;
  const scaleLengthMm = getLongestBarLength(plan.programs);

  function jumpToProgram(programIndex: number): void {
    editProject((project) => setPlanProgress(project, selectProgram(plan, programIndex)));
    navigateBack();
  }

  return (
    <>
      <List
        data={plan.programs}
        initialScrollIndex={currentIndex}
        ItemSeparatorComponent={ListGap}
        renderItem={({ item, index }) => (
          <SawProgramCard
            program={item}
            number={index + 1}
            scaleLengthMm={scaleLengthMm}
            isCurrent={index === currentIndex}
            onSelect={() => jumpToProgram(index)}
            onCorrect={() => setCorrectedIndex(index)}
          />
        )}
      />
      <CorrectionMenu
        plan={plan}
        programIndex={correctedIndex}
        onClose={() => setCorrectedIndex(null)}
      />
    </>
  );
}

export function SawProgramsScreen(): ReactElement {
  const { t } = useLocalizer();
  const plan = useSawPlan();
  if (!plan) return <Redirect href="/" />;
  return (
    <Screen header={<Header title={t('saw.programs')} subtitle={t('saw.programsHint')} />}>
      <SawProgramList plan={plan} />
    </Screen>
  );
}
