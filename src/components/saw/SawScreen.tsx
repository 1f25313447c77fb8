import Hand from 'lucide-react-native/icons/hand';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactElement, useEffect } from 'react';

import { StalePlanNotice } from '@/components/results/StalePlanNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useSawControls } from '@/hooks/saw/useSawControls';
import { useSawPlan } from '@/hooks/saw/useSawPlan';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useStaleReasons } from '@/hooks/useProjectInventory';
import { useServices } from '@/hooks/useServices';
import { getMaterialKey } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import { getSawPosition } from '@/services/planning/cuttingProgress';
import { getCutLayout } from '@/services/planning/programLayout';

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

export function SawScreen(): ReactElement {
  const { t } = useLocalizer();
  const { display } = useServices();
  const plan = useSawPlan();
  const isStale = useStaleReasons(plan).length > 0;
  useEffect(() => display.keepAwake(), [display]);

  if (plan && !isStale) return <CurrentStep key={getMaterialKey(plan)} plan={plan} />;
  return (
    <Screen header={<Header title={t('saw.title')} exit="close" />}>
      <ScrollContent>
        {plan ? (
          <>
            <EmptyState icon={Hand} title={t('saw.staleTitle')} message={t('saw.staleMessage')} />
            <StalePlanNotice plan={plan} />
          </>
        ) : (
          <EmptyState icon={Inbox} title={t('saw.noPlan')} message={t('saw.noPlanMessage')} />
        )}
      </ScrollContent>
    </Screen>
  );
}
