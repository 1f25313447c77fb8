import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';

import { MaterialTabs } from '@/components/materials/MaterialTabs';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useStorePlans } from '@/hooks/calculation/useCalculation';
import { useComparison } from '@/hooks/calculation/useComparison';
import { useWorkloads } from '@/hooks/calculation/useWorkloads';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import { joinDetails } from '@/services/i18n/localizer';
import { ALGORITHMS } from '@/services/model/plan';
import { listMetrics, scorePlan } from '@/services/planning/calculation/comparePlans';
import { getInitialGoal, type Workload } from '@/services/planning/calculation/workload';
import { getTotals } from '@/services/planning/totals/totals';

import { RECOMMENDED_ALGORITHM } from './AlgorithmOption';
import { ComparisonHeader, ComparisonRow } from './ComparisonRow';
import { GoalControl } from './GoalControl';

export function CompareScreen({ workload }: { workload: Workload }): ReactElement {
  const { material, pieceCount } = workload;
  const { t, formatMaterial } = useLocalizer();
  const materials = useWorkloads().map((other) => other.material);
  const { showResults } = useProjectNavigation();
  const storePlans = useStorePlans();
  const [algorithm, setAlgorithm] = useState(RECOMMENDED_ALGORITHM);
  const [goal, setGoal] = useState(getInitialGoal(useProject(), material));
  const { plans, runningAlgorithm } = useComparison(material, goal);
  const plansByAlgorithm = new Map(plans.map((plan) => [plan.algorithm, plan]));
  const selectedPlan = plansByAlgorithm.get(algorithm);
  const subtitle = joinDetails(formatMaterial(material), t('common.pieces', { count: pieceCount }));

  function adoptPlan(): void {
    if (!selectedPlan) return;
    storePlans([selectedPlan]);
    showResults(material);
  }

  return (
    <Screen
      header={<Header title={t('calculation.compare.title')} subtitle={subtitle} />}
      footer={
        <Button
          label={t('calculation.compare.use', { algorithm: t(`common.algorithms.${algorithm}`) })}
          disabled={!selectedPlan}
          onPress={adoptPlan}
        />
      }
    >
      <ScrollContent>
        {materials.length > 1 && <MaterialTabs materials={materials} selectedMaterial={material} />}
        <GoalControl goal={goal} onChange={setGoal} />
        <RowCard role="radiogroup" aria-label={t('calculation.algorithm.title')}>
          <ComparisonHeader metrics={listMetrics(plans)} />
          {ALGORITHMS.map((option) => {
            const plan = plansByAlgorithm.get(option);
            return (
              <ComparisonRow
                key={option}
                algorithm={option}
                scores={plan ? scorePlan(plan, plans) : null}
                omittedCount={plan ? pieceCount - getTotals(plan.programs).pieceCount : 0}
                isRunning={option === runningAlgorithm}
                isSelected={option === algorithm}
                onSelect={() => setAlgorithm(option)}
              />
            );
          })}
        </RowCard>
        <Row justify="center">
          <Badge label={t('calculation.compare.best')} tone="success" icon={Check} />
        </Row>
      </ScrollContent>
    </Screen>
  );
}
