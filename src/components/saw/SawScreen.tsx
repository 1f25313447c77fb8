import Hand from 'lucide-react-native/icons/hand';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactElement, useEffect } from 'react';

import { ProgressSheet } from '@/components/calculation/ProgressSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useCalculation } from '@/hooks/calculation/useCalculation';
import { useSawControls } from '@/hooks/saw/useSawControls';
import { useSawPlan } from '@/hooks/saw/useSawPlan';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useStaleReasons } from '@/hooks/useProjectInventory';
import { useServices } from '@/hooks/useServices';
import { getMaterialKey } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import { getPlanRequest } from '@/services/planning/calculation/workload';
import { getSawPosition } from '@/services/planning/cutting/cuttingProgress';
import { getCutLayout } from '@/services/planning/programs/programLayout';

import { CutStep } from './CutStep';
import { FinishedStep } from './FinishedStep';
import { OffcutStep } from './OffcutStep';

function CurrentStep({ plan }: { plan: Plan }): ReactElement {
  const controls = useSawControls(plan);
  const position = getSawPosition(plan);
  if (!position) return <FinishedStep plan={plan} controls={controls} />;

  const stepProps = { plan, position, controls };
  const cut = getCutLayout(plan.programs[position.programIndex], position.cutIndex);
  if (cut) return <CutStep {...stepProps} cut={cut} />;
  return <OffcutStep key={`${plan.revision} ${position.programIndex}`} {...stepProps} />;
}

function StalePlanStep({ plan }: { plan: Plan }): ReactElement {
  const { t } = useLocalizer();
  const { task, calculatePlans } = useCalculation();
  const reasons = useStaleReasons(plan).map((reason) => t(`results.stale.reasons.${reason}`));
  const footer = (
    <Button
      size="saw"
      label={t('common.recalculate')}
      isBusy={task.isRunning}
      onPress={() => calculatePlans([getPlanRequest(plan)])}
    />
  );
  return (
    <Screen header={<Header title={t('saw.title')} exit="close" />} footer={footer}>
      <ScrollContent>
        <EmptyState
          icon={Hand}
          title={t('saw.staleTitle')}
          message={[...reasons, t('saw.staleMessage')].join(' ')}
        />
      </ScrollContent>
      <ProgressSheet task={task} />
    </Screen>
  );
}

export function SawScreen(): ReactElement {
  const { t } = useLocalizer();
  const { display } = useServices();
  const plan = useSawPlan();
  const isStale = useStaleReasons(plan).length > 0;
  useEffect(() => display.keepAwake(), [display]);

  if (plan && isStale) return <StalePlanStep plan={plan} />;
  if (plan) return <CurrentStep key={getMaterialKey(plan)} plan={plan} />;
  return (
    <Screen header={<Header title={t('saw.title')} exit="close" />}>
      <EmptyState icon={Inbox} title={t('saw.noPlan')} message={t('saw.noPlanMessage')} />
    </Screen>
  );
}
