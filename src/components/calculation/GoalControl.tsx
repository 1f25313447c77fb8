import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalizer } from '@/hooks/useLocalizer';
import { GOALS } from '@/services/model/plan';
import type { Goal } from '@/services/solver/types';

interface GoalControlProps {
  goal: Goal;
  onChange: (goal: Goal) => void;
}

export function GoalControl({ goal, onChange }: GoalControlProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <SegmentedControl
      label={t('calculation.algorithm.goal')}
      options={GOALS}
      getOptionLabel={(option) => t(`common.goals.${option}`)}
      value={goal}
      onChange={onChange}
    />
  );
}
