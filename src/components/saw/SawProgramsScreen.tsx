import { Redirect } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { Header } from '@/components/ui/Header';
import { List, ListGap } from '@/components/ui/List';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { navigateBack } from '@/hooks/navigation';
import { useCutCorrections } from '@/hooks/saw/useCutCorrections';
import { useSawPlan } from '@/hooks/saw/useSawPlan';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectEditor } from '@/hooks/useProject';
import type { Plan } from '@/services/model/plan';
import { listCompletedCuts } from '@/services/planning/cutCorrections';
import { getSawPosition, selectProgram } from '@/services/planning/cuttingProgress';
import { getLongestBarLength } from '@/services/planning/programStatus';
import { setPlanProgress } from '@/services/planning/projectEdits';

import { SawProgramCard } from './SawProgramCard';

function ProgramList({ plan }: { plan: Plan }): ReactElement {
  const { t, formatMark, formatLengthWithUnit } = useLocalizer();
  const { editProject } = useProjectEditor('cut');
  const { getCutUndo, cutAgain } = useCutCorrections(plan);
  const [correctedIndex, setCorrectedIndex] = useState<number | null>(null);
  const currentIndex = getSawPosition(plan)?.programIndex;
  const scaleLengthMm = getLongestBarLength(plan.programs);

  function jumpToProgram(programIndex: number): void {
    editProject((project) => setPlanProgress(project, selectProgram(plan, programIndex)));
    navigateBack();
  }

  function listCorrections(programIndex: number): MenuItem[] {
    const cutAgainItems = listCompletedCuts(plan, programIndex).map((cut) => ({
      icon: RotateCw,
      label: t('saw.cutAgain', { mark: formatMark(cut.cutRun.mark) }),
      description: t('saw.cutAgainHint', { length: formatLengthWithUnit(cut.cutRun.lengthMm) }),
      onPress: () => cutAgain(cut),
    }));
    const undoCut = getCutUndo(programIndex);
    if (!undoCut) return cutAgainItems;
    const undoItem = { icon: Undo2, label: t('saw.undoCut'), description: t('saw.undoCutHint') };
    return [...cutAgainItems, { ...undoItem, onPress: undoCut }];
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
      {correctedIndex !== null && (
        <MenuSheet
          title={t('saw.correct')}
          subtitle={t('common.programNumber', { number: correctedIndex + 1 })}
          items={listCorrections(correctedIndex)}
          onClose={() => setCorrectedIndex(null)}
        />
      )}
    </>
  );
}

export function SawProgramsScreen(): ReactElement {
  const { t } = useLocalizer();
  const plan = useSawPlan();
  if (!plan) return <Redirect href="/" />;
  return (
    <Screen header={<Header title={t('saw.programs')} subtitle={t('saw.programsHint')} />}>
      <ProgramList plan={plan} />
    </Screen>
  );
}
