import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { ProgressSheet } from '@/components/calculation/ProgressSheet';
import { Notice } from '@/components/ui/Notice';
import { useCalculation } from '@/hooks/calculation/useCalculation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useStaleReasons } from '@/hooks/useProjectInventory';
import { joinDetails } from '@/services/i18n/localizer';
import type { Plan } from '@/services/model/plan';
import { getPlanRequest } from '@/services/planning/calculation/workload';

interface StalePlanNoticeProps {
  plan: Plan;
  /** For a screen that covers several materials. */
  showsMaterial?: boolean;
}

/** Says why `plan` is out of date, and recalculates it in place. Renders nothing otherwise. */
export function StalePlanNotice(props: StalePlanNoticeProps): ReactElement | null {
  const { plan, showsMaterial = false } = props;
  const { t, formatMaterial } = useLocalizer();
  const reasons = useStaleReasons(plan);
  const { task, calculatePlans } = useCalculation();
  if (reasons.length === 0) return null;

  const title = showsMaterial
    ? joinDetails(formatMaterial(plan), t('results.stale.short'))
    : t('results.stale.title');
  return (
    <>
      <Notice
        tone="error"
        icon={TriangleAlert}
        title={title}
        message={reasons.map((reason) => t(`results.stale.reasons.${reason}`)).join(' ')}
        action={{
          label: t('common.recalculate'),
          onPress: () => calculatePlans([getPlanRequest(plan)]),
        }}
      />
      <ProgressSheet task={task} />
    </>
  );
}
