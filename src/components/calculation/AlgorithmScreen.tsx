import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useCalculation } from '@/hooks/calculation/useCalculation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import { ALGORITHMS, hasGoal } from '@/services/model/plan';
import { getInitialGoal, type Workload } from '@/services/planning/calculation/workload';

import { AlgorithmOption, RECOMMENDED_ALGORITHM } from './AlgorithmOption';
import { GoalControl } from './GoalControl';
import { ProgressSheet } from './ProgressSheet';
import { AllWorkloadsRow, WorkloadRow } from './WorkloadRow';

/** `workloads` holds at least one material. */
export function AlgorithmScreen({ workloads }: { workloads: Workload[] }): ReactElement {
  const { t, formatProjectName } = useLocalizer();
  const project = useProject();
  const { pushScreen, showResults } = useProjectNavigation();
  const { task, calculatePlans } = useCalculation();
  const firstMaterial = workloads[0].material;
  const [algorithm, setAlgorithm] = useState(RECOMMENDED_ALGORITHM);
  const [goal, setGoal] = useState(getInitialGoal(project, firstMaterial));
  const subtitle =
    project.plans.length === 0 ? t('calculation.algorithm.step') : formatProjectName(project.name);

  async function runCalculation(): Promise<void> {
    const requests = workloads.map(({ material }) => ({ material, algorithm, goal }));
    if (await calculatePlans(requests)) showResults(firstMaterial);
  }

  return (
    <Screen
      header={<Header title={t('calculation.algorithm.title')} subtitle={subtitle} />}
      footer={
        <Button
          label={t('calculation.algorithm.run')}
          isBusy={task.isRunning}
          onPress={runCalculation}
        />
      }
    >
      <ScrollContent>
        <RowCard>
          {workloads.length === 1 ? (
            <WorkloadRow workload={workloads[0]} showsStock />
          ) : (
            <AllWorkloadsRow workloads={workloads} />
          )}
        </RowCard>
        <RowCard role="radiogroup" aria-label={t('calculation.algorithm.title')}>
          {ALGORITHMS.map((option) => (
            <AlgorithmOption
              key={option}
              algorithm={option}
              isSelected={option === algorithm}
              onSelect={() => setAlgorithm(option)}
            >
              {option === algorithm && hasGoal(option) && (
                <GoalControl goal={goal} onChange={setGoal} />
              )}
            </AlgorithmOption>
          ))}
        </RowCard>
        <Button
          label={t('calculation.compare.open')}
          variant="link"
          icon={Scale}
          disabled={task.isRunning}
          onPress={() => pushScreen('compare', firstMaterial)}
        />
      </ScrollContent>
      <ProgressSheet task={task} />
    </Screen>
  );
}
