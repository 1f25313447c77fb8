import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BarDrawing } from '@/components/drawing/BarDrawing';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Program } from '@/services/model/plan';
import {
  getRepeatCount,
  isRemnantProgram,
  isStartedProgram,
} from '@/services/planning/programs/bars';
import { countCuts } from '@/services/planning/programs/cutRuns';
import { getBarUsage } from '@/services/planning/programs/programLayout';
import { countCompletedCuts, getOffcutStatus } from '@/services/planning/programs/programStatus';
import { countCompletedBars } from '@/services/planning/totals/totals';

import { CutList, type CutListProps } from './CutList';

interface ProgramProps {
  program: Program;
}

function OffcutLabel({ program }: ProgramProps): ReactElement {
  const { t, formatLengthWithUnit } = useLocalizer();
  const status = getOffcutStatus(program);
  const length = formatLengthWithUnit(getBarUsage(program).offcutMm);
  const label = t(`results.program.offcuts.${status}`, { length });
  if (status === 'KEEP' || status === 'KEPT') return <Badge label={label} tone="success" />;
  return (
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
  );
}

function StockBadge({ program }: ProgramProps): ReactElement {
  const { t, formatLengthWithUnit } = useLocalizer();
  const length = formatLengthWithUnit(program.stockLengthMm);
  if (!isRemnantProgram(program)) return <Badge label={t('results.program.newBar', { length })} />;
  return <Badge label={t('results.program.remnant', { length })} tone="accent" />;
}

function ProgressBadges({ program }: ProgramProps): ReactElement {
  const { t } = useLocalizer();
  const count = getRepeatCount(program);
  const completed = countCompletedBars(program);
  const barsLabel = t('results.program.barsCut', { completed, count });
  if (completed === count) return <Badge label={barsLabel} tone="success" icon={CircleCheck} />;

  const number = countCompletedCuts(program) + 1;
  const cutLabel = t('results.program.nextCut', { number, total: countCuts(program.cutRuns) });
  return (
    <>
      {completed > 0 && <Badge label={barsLabel} tone="accent" />}
      {number > 1 && <Badge label={cutLabel} tone="accent" />}
    </>
  );
}

/** The number, repeat count and offcut of a program. It fills the rest of its `Row`. */
export function ProgramTitle({ program, number }: ProgramProps & { number: number }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Row flex={1} wrap gap="xs" justify="space-between" style={styles.title}>
      <Row gap="sm">
        <Text role="heading" variant="strong">
          {t('common.programNumber', { number })}
        </Text>
        <Badge label={`×${getRepeatCount(program)}`} tone="strong" />
      </Row>
      <OffcutLabel program={program} />
    </Row>
  );
}

interface ProgramCardProps extends CutListProps {
  number: number;
  scaleLengthMm: number;
  /** Names the bar's length, for a plan whose bars differ. */
  showsStock: boolean;
  onOpenMenu: (program: Program) => void;
}

export const ProgramCard = memo(function ProgramCard(props: ProgramCardProps): ReactElement {
  const { program, number, scaleLengthMm, showsStock, cutFilter, onOpenMenu, onOpenPiece } = props;
  const { t } = useLocalizer();
  const hasProgress = isStartedProgram(program);
  return (
    <RowCard style={styles.card}>
      <Column style={styles.content}>
        <Row>
          <ProgramTitle program={program} number={number} />
          <IconButton
            icon={EllipsisVertical}
            label={t('common.moreActionsFor', { name: t('common.programNumber', { number }) })}
            color="textSecondary"
            onPress={() => onOpenMenu(program)}
            style={styles.menuButton}
          />
        </Row>
        {(showsStock || hasProgress) && (
          <Row wrap gap="xs" style={styles.badges}>
            {showsStock && <StockBadge program={program} />}
            <ProgressBadges program={program} />
          </Row>
        )}
        <BarDrawing
          program={program}
          scaleLengthMm={scaleLengthMm}
          completedCutCount={countCompletedCuts(program)}
        />
        <CutList program={program} cutFilter={cutFilter} onOpenPiece={onOpenPiece} />
      </Column>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.lg },
  title: { paddingVertical: SPACING.sm },
  menuButton: { marginRight: -SPACING.lg, marginLeft: -SPACING.xs },
  badges: { paddingBottom: SPACING.md },
});
