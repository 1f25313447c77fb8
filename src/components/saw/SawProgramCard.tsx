import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BarDrawing } from '@/components/drawing/BarDrawing';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SAW_TOUCH_TARGET, SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';
import type { Program } from '@/services/model/plan';
import { isUnfinished } from '@/services/planning/cutting/cuttingProgress';
import { getRepeatCount, isStartedProgram } from '@/services/planning/programs/bars';
import { countCompletedCuts } from '@/services/planning/programs/programStatus';
import { countCompletedBars } from '@/services/planning/totals/totals';

interface SawProgramCardProps {
  program: Program;
  number: number;
  scaleLengthMm: number;
  isCurrent: boolean;
  onSelect: () => void;
  onCorrect: () => void;
}

function ProgramOverview(props: SawProgramCardProps): ReactElement {
  const { program, number, scaleLengthMm, isCurrent } = props;
  const { t, formatLength } = useLocalizer();
  const progressText = t('saw.barsCut', {
    completed: countCompletedBars(program),
    count: getRepeatCount(program),
  });
  const cutTexts = program.cutRuns.map(({ mark, lengthMm, count }) =>
    `${count > 1 ? `${count} × ` : ''}${formatLength(lengthMm)} ${mark}`.trim(),
  );
  return (
    <Column gap="md" style={styles.overview}>
      <Row gap="sm">
        <Row wrap flex={1} gap="sm" justify="space-between">
          <Text variant="title">{t('common.programNumber', { number })}</Text>
          {isUnfinished(program) ? (
            <Badge tone={isCurrent ? 'accent' : 'neutral'} label={progressText} />
          ) : (
            <Badge tone="success" icon={Check} label={progressText} />
          )}
        </Row>
        {isUnfinished(program) && <Icon glyph={ChevronRight} color="textSecondary" />}
      </Row>
      <BarDrawing
        program={program}
        scaleLengthMm={scaleLengthMm}
        completedCutCount={countCompletedCuts(program)}
      />
      <Text variant="detail" color="textSecondary" numberOfLines={2}>
        {joinDetails(...cutTexts)}
      </Text>
    </Column>
  );
}

/** Tapping an unfinished program brings it to the saw. */
export function SawProgramCard(props: SawProgramCardProps): ReactElement {
  const { program, onSelect, onCorrect } = props;
  const { t } = useLocalizer();
  const overview = <ProgramOverview {...props} />;
  return (
    <RowCard>
      {isUnfinished(program) ? (
        <Pressable accessibilityHint={t('saw.jump')} onPress={onSelect}>
          {overview}
        </Pressable>
      ) : (
        overview
      )}
      {isStartedProgram(program) && (
        <Button
          variant="link"
          icon={RotateCw}
          label={t('saw.correct')}
          onPress={onCorrect}
          style={styles.correction}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  overview: { padding: SPACING.lg },
  correction: { minHeight: SAW_TOUCH_TARGET },
});
