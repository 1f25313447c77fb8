import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useClock } from '@/hooks/calculation/useClock';
import type { PlanningTask } from '@/hooks/calculation/usePlanningTask';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';

import { describeProgress, getProgressFraction } from './describeProgress';

/** Also the delay before the sheet opens, so that a run that ends at once never shows it. */
const REFRESH_INTERVAL_MS = 300;

const FIGURES = ['best', 'bound', 'programs'] as const;

interface ProgressSheetProps {
  task: PlanningTask;
}

function RunningTaskSheet({ task }: ProgressSheetProps): ReactElement | null {
  const { position, progress, cancelTask, finishTask } = task;
  const localizer = useLocalizer();
  const isNarrow = useIsNarrow();
  const nowMs = useClock(REFRESH_INTERVAL_MS);
  if (nowMs === null || !position) return null;

  const { t, formatMaterial } = localizer;
  const text = describeProgress(progress, localizer);
  const subtitle = joinDetails(
    formatMaterial(position.material),
    position.count > 1 &&
      t('calculation.progress.position', { number: position.index + 1, total: position.count }),
  );
  return (
    <Sheet title={text.title} subtitle={subtitle} isPersistent onClose={cancelTask}>
      <ProgressBar
        label={t('calculation.progress.label')}
        fraction={getProgressFraction(position, progress, nowMs)}
      />
      <Row wrap gap="sm" justify="space-between">
        {FIGURES.map((figure) => (
          <Column key={figure} accessible>
            <Text variant="caption" color="textSecondary">
              {t(`calculation.progress.${figure}`)}
            </Text>
            <Text variant={isNarrow ? 'strong' : 'heading'}>{text[figure]}</Text>
          </Column>
        ))}
      </Row>
      <Row gap="sm">
        <Button label={t('common.cancel')} variant="secondary" fillsRow onPress={cancelTask} />
        <Button label={t('calculation.progress.usePlan')} fillsRow onPress={finishTask} />
      </Row>
    </Sheet>
  );
}

/** Shows `task` while it runs, and lets the user cancel it or keep its best plan so far. */
export function ProgressSheet({ task }: ProgressSheetProps): ReactElement | null {
  return task.isRunning ? <RunningTaskSheet task={task} /> : null;
}
