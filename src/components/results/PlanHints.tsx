import Coins from 'lucide-react-native/icons/coins';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressSheet } from '@/components/calculation/ProgressSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/components/ui/theme';
import { useCalculation } from '@/hooks/calculation/useCalculation';
import { useImprovement } from '@/hooks/results/useImprovement';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useStaleReasons } from '@/hooks/useProjectInventory';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import type { Plan } from '@/services/model/plan';
import { getPlanProof } from '@/services/planning/calculation/proof';
import { getPlanRequest } from '@/services/planning/calculation/workload';
import { hasCuttingStarted } from '@/services/planning/programs/bars';
import { listUnstartedBars } from '@/services/planning/programs/programStatus';
import { resolveMaterial, updateMaterialSettings } from '@/services/planning/project/materials';

interface PlanProps {
  plan: Plan;
}

function NearMissNotice({ plan }: PlanProps): ReactElement | null {
  const { t, formatLengthWithUnit } = useLocalizer();
  const { task, calculatePlans } = useCalculation();
  if (!plan.nearMiss || hasCuttingStarted(plan)) return null;

  const { stockLengthMm, barCount } = plan.nearMiss;
  const length = formatLengthWithUnit(stockLengthMm);
  const stockItems = [{ ...plan.stockItems[0], lengthMm: stockLengthMm }];
  const recalculatePlan = (): Promise<boolean> =>
    calculatePlans([getPlanRequest(plan)], (project) =>
      updateMaterialSettings(project, plan, { stockItems }),
    );
  return (
    <>
      <Notice
        tone="accent"
        icon={Lightbulb}
        title={t('results.nearMiss.title', { length, count: barCount })}
        message={t('results.nearMiss.message')}
        action={{ label: t('results.nearMiss.action', { length }), onPress: recalculatePlan }}
      />
      <ProgressSheet task={task} />
    </>
  );
}

function ImprovementButton({ plan }: PlanProps): ReactElement | null {
  const { t } = useLocalizer();
  const { task, startSearch } = useImprovement(plan);
  if (getPlanProof(plan).isOptimal || listUnstartedBars(plan.programs).length === 0) return null;
  return (
    <>
      <Button
        label={t('results.improvement.action')}
        variant="tonal"
        size="small"
        icon={RefreshCw}
        isBusy={task.isRunning}
        onPress={startSearch}
      />
      <ProgressSheet task={task} />
    </>
  );
}

function MissingValueButton({ plan }: PlanProps): ReactElement | null {
  const { t } = useLocalizer();
  const { pushScreen } = useProjectNavigation();
  const { weightPerMetreKg, pricePerKg } = resolveMaterial(useProject(), plan);
  if (weightPerMetreKg !== null && pricePerKg !== null) return null;
  return (
    <Button
      label={t(`results.summary.${weightPerMetreKg === null ? 'addWeight' : 'addPrice'}`)}
      variant="link"
      size="small"
      icon={Coins}
      onPress={() => pushScreen('material', plan)}
      style={styles.link}
    />
  );
}

/** What could make an up-to-date plan cheaper, or its summary complete. */
export function PlanHints({ plan }: PlanProps): ReactElement | null {
  if (useStaleReasons(plan).length > 0) return null;
  return (
    <>
      <ImprovementButton plan={plan} />
      <NearMissNotice plan={plan} />
      <MissingValueButton plan={plan} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -SPACING.sm },
});
