import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { RadioIndicator } from '@/components/ui/ChoiceRows';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { createStyles, SPACING, useColors } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Localizer } from '@/services/i18n/localizer';
import type { Metric, Score } from '@/services/planning/calculation/comparePlans';
import type { Algorithm } from '@/services/solver/types';

const COLUMN_FLEX: Record<Metric, number> = {
  barCount: 4.6,
  stockMm: 6,
  programCount: 5.5,
  changeCount: 6,
  longestOffcutMm: 7.4,
};

function formatScore({ metric, value }: Score, localizer: Localizer): string {
  if (metric === 'stockMm') return localizer.formatTotalLength(value);
  return metric === 'longestOffcutMm' ? localizer.formatLength(value) : String(value);
}

function describeScore(score: Score, localizer: Localizer): string {
  const { t } = localizer;
  const text = `${t(`calculation.compare.columns.${score.metric}`)} ${formatScore(score, localizer)}`;
  return score.isBest ? `${text} (${t('calculation.compare.best')})` : text;
}

/** Hidden from screen readers, because each row's label names its values. */
export function ComparisonHeader({ metrics }: { metrics: Metric[] }): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" align="flex-end" style={styles.row}>
      {metrics.map((metric) => (
        <Text
          key={metric}
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ flex: COLUMN_FLEX[metric] }}
        >
          {t(`calculation.compare.columns.${metric}`)}
        </Text>
      ))}
    </Row>
  );
}

function ScoreCell({ score }: { score: Score }): ReactElement {
  const localizer = useLocalizer();
  const isCompact = useIsNarrow() || localizer.unitSystem !== 'MILLIMETRES';
  return (
    <Row flex={COLUMN_FLEX[score.metric]} gap="xs">
      <Text
        variant={isCompact ? 'detail' : 'body'}
        weight={score.isBest ? 'semibold' : 'regular'}
        color={score.isBest ? 'success' : 'text'}
        style={useStyles().score}
      >
        {formatScore(score, localizer)}
      </Text>
      {score.isBest && <Icon glyph={Check} size={14} color="success" />}
    </Row>
  );
}

interface ComparisonRowProps {
  algorithm: Algorithm;
  /** `null` until the algorithm has run. */
  scores: Score[] | null;
  /** Pieces that the plan leaves out for lack of stock. */
  omittedCount: number;
  isRunning: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function ComparisonRow(props: ComparisonRowProps): ReactElement {
  const { algorithm, scores, omittedCount, isRunning, isSelected, onSelect } = props;
  const localizer = useLocalizer();
  const styles = useStyles();
  const colors = useColors();
  const { t } = localizer;
  const name = t(`common.algorithms.${algorithm}`);
  const status = t(isRunning ? 'calculation.progress.titles.START' : 'calculation.compare.waiting');
  const warning = omittedCount > 0 && t('calculation.compare.omitted', { count: omittedCount });
  const details = scores?.map((score) => describeScore(score, localizer)) ?? [status];
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, ...details, warning].filter(Boolean).join(', ')}
      onPress={onSelect}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Row gap="md">
        <RadioIndicator isSelected={isSelected} />
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        {isRunning && <ActivityIndicator color={colors.accent} />}
      </Row>
      <Row gap="xs">
        {scores?.map((score) => (
          <ScoreCell key={score.metric} score={score} />
        ))}
        {!scores && <Text color="textSecondary">{status}</Text>}
      </Row>
      {warning && (
        <Text variant="caption" weight="medium" color="warning">
          {warning}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { rowGap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  selected: { backgroundColor: colors.accentSurface },
  score: { flexShrink: 1 },
  name: { flex: 1 },
}));
