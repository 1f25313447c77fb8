import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { createStyles } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Plan } from '@/services/model/plan';
import { getTotals } from '@/services/planning/totals/totals';

const MAX_SEGMENT_COUNT = 24;

/** One segment for each bar, or a continuous bar when they are too many to count at a glance. */
export function BarProgress({ plan }: { plan: Plan }): ReactElement {
  const styles = useStyles();
  const { t } = useLocalizer();
  const { barCount, completedBarCount } = getTotals(plan.programs);
  const label = t('saw.barsCut', { completed: completedBarCount, count: barCount });
  if (barCount > MAX_SEGMENT_COUNT) {
    return <ProgressBar fraction={completedBarCount / barCount} label={label} />;
  }
  return (
    <Row accessible role="progressbar" aria-label={label} gap="xs">
      {Array.from({ length: barCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < completedBarCount && styles.completed,
            index === completedBarCount && styles.current,
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.border },
  completed: { backgroundColor: colors.success },
  current: { backgroundColor: colors.accent },
}));
