import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BarDrawing } from '@/components/drawing/BarDrawing';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { Pressable } from '@/components/ui/Pressable';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/components/ui/theme';
import { useProgramEdits } from '@/hooks/results/useProgramEdits';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';
import type { Plan } from '@/services/model/plan';
import { listMoveTargets, type MoveTarget } from '@/services/planning/editing/movePiece';
import { getBarUsage } from '@/services/planning/programs/programLayout';
import { getLongestBarLength, listMovableCuts } from '@/services/planning/programs/programStatus';

const PAGE_SIZE = 12;
const DRAWING_HEIGHT = 24;

interface TargetRowProps {
  plan: Plan;
  target: MoveTarget;
  onPress: () => void;
}

function TargetRow({ plan, target, onPress }: TargetRowProps): ReactElement {
  const { t, formatLength, formatLengthWithUnit } = useLocalizer();
  const program = plan.programs[target.programIndex];
  const name = t('common.programNumber', { number: target.programIndex + 1 });
  const offcutChange = t('results.edit.offcutChange', {
    before: formatLength(getBarUsage(program).offcutMm),
    after: formatLengthWithUnit(target.offcutMm),
  });
  return (
    <Pressable aria-label={joinDetails(name, offcutChange)} onPress={onPress} style={styles.target}>
      <Row wrap justify="space-between" style={styles.wrapping}>
        <Text variant="strong">{name}</Text>
        <Text variant="caption" color="textSecondary">
          {offcutChange}
        </Text>
      </Row>
      <BarDrawing
        program={program}
        scaleLengthMm={getLongestBarLength(plan.programs)}
        height={DRAWING_HEIGHT}
      />
    </Pressable>
  );
}

interface MovePieceSheetProps {
  plan: Plan;
  /** A program with a cut still to be made. */
  programIndex: number;
  onClose: () => void;
}

export function MovePieceSheet({ plan, programIndex, onClose }: MovePieceSheetProps): ReactElement {
  const { t, formatLength } = useLocalizer();
  const { moveCut } = useProgramEdits(plan, programIndex);
  const cutRuns = listMovableCuts(plan.programs[programIndex]);
  // The last cut is the shortest, and so the likeliest to fit elsewhere.
  const [selectedRun, setSelectedRun] = useState(cutRuns[cutRuns.length - 1]);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const targets = listMoveTargets(plan, { programIndex, pieceId: selectedRun.pieceId });

  function chooseTarget(target: MoveTarget): void {
    onClose();
    moveCut(selectedRun, target.programIndex);
  }

  return (
    <Sheet
      title={t('results.edit.move')}
      subtitle={t('results.edit.moveSource', { number: programIndex + 1 })}
      onClose={onClose}
    >
      <Row wrap role="tablist" style={styles.wrapping}>
        {cutRuns.map((cutRun) => (
          <Chip
            key={cutRun.pieceId}
            role="tab"
            label={joinDetails(formatLength(cutRun.lengthMm), cutRun.mark)}
            isSelected={cutRun.pieceId === selectedRun.pieceId}
            onPress={() => setSelectedRun(cutRun)}
          />
        ))}
      </Row>
      {targets.length === 0 ? (
        <EmptyState title={t('results.edit.noTarget')} message={t('results.edit.noTargetAdvice')} />
      ) : (
        <>
          <SectionHeader title={t('results.edit.moveTargets')} />
          <RowCard>
            {targets.slice(0, shownCount).map((target) => (
              <TargetRow
                key={target.programIndex}
                plan={plan}
                target={target}
                onPress={() => chooseTarget(target)}
              />
            ))}
          </RowCard>
        </>
      )}
      {targets.length > shownCount && (
        <Button
          label={t('results.edit.showMore')}
          variant="link"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrapping: { columnGap: SPACING.sm },
  target: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
