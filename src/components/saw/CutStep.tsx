import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BarDrawing } from '@/components/drawing/BarDrawing';
import { MarkBadge } from '@/components/materials/MarkBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { SAW_TOUCH_TARGET, SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';
import type { Program } from '@/services/model/plan';
import {
  completeBar,
  completeCut,
  completeProgram,
} from '@/services/planning/cutting/cuttingProgress';
import { getRepeatCount, isRemnantProgram } from '@/services/planning/programs/bars';
import { countCuts } from '@/services/planning/programs/cutRuns';
import type { CutRunLayout } from '@/services/planning/programs/programLayout';

import { EndCutsCard } from './EndCutsCard';
import { LargeLength } from './LargeLength';
import { NextCut } from './NextCut';
import { SawFrame, type SawStepProps } from './SawFrame';

interface CutProps {
  program: Program;
  cut: CutRunLayout;
}

function CutHeadline({ program, cut }: CutProps): ReactElement {
  const { t, formatMark, formatLengthWithUnit, unitSystem, units } = useLocalizer();
  const { trimMm } = program.saw;
  const isFirstCut = cut.firstOrder === 1;
  const loadText = joinDetails(
    t(isRemnantProgram(program) ? 'saw.loadRemnant' : 'saw.loadBar', {
      length: formatLengthWithUnit(program.stockLengthMm),
    }),
    trimMm > 0 && t('saw.trimFirst', { length: formatLengthWithUnit(trimMm) }),
  );
  return (
    <Column align="center" justify="center" style={styles.headline}>
      <Row wrap gap="sm" justify="center">
        <Text variant="title" weight="regular" color="textSecondary">
          {joinDetails(
            t('saw.cutOrder', { order: cut.firstOrder, cutCount: countCuts(program.cutRuns) }),
            !isFirstCut && t('saw.startsAt', { length: formatLengthWithUnit(cut.startMm) }),
          )}
        </Text>
        {isFirstCut && <Badge tone="accent" label={loadText} />}
      </Row>
      <LargeLength lengthMm={cut.lengthMm} />
      <Row wrap gap="md" justify="center" style={styles.markRow}>
        <MarkBadge variant="heading" label={formatMark(cut.mark)} colorIndex={cut.colorIndex} />
        {unitSystem === 'MILLIMETRES' && (
          <Text variant="heading" weight="regular" color="textSecondary">
            {units.lengthSymbol}
          </Text>
        )}
      </Row>
    </Column>
  );
}

function BulkActions({ plan, position, controls }: SawStepProps): ReactElement {
  const { t } = useLocalizer();
  const { recordProgress, isDebouncing } = controls;
  const buttonProps = {
    variant: 'secondary',
    disabled: isDebouncing,
    style: styles.bulkButton,
  } as const;
  return (
    <Row gap="md" align="stretch">
      <Button
        {...buttonProps}
        label={t('saw.barDone')}
        onPress={() => recordProgress(completeBar(plan, position))}
      />
      {getRepeatCount(plan.programs[position.programIndex]) > 1 && (
        <Button
          {...buttonProps}
          label={t('saw.programDone')}
          onPress={() => recordProgress(completeProgram(plan, position.programIndex))}
        />
      )}
    </Row>
  );
}

export function CutStep({ cut, ...stepProps }: SawStepProps & Pick<CutProps, 'cut'>): ReactElement {
  const { t } = useLocalizer();
  const { plan, position, controls } = stepProps;
  const program = plan.programs[position.programIndex];
  const doneButton = (
    <Button
      fillsRow
      size="saw"
      icon={Check}
      label={t('saw.cutDone')}
      disabled={controls.isDebouncing}
      onPress={() => controls.recordProgress(completeCut(plan, position))}
    />
  );
  return (
    <SawFrame {...stepProps} action={doneButton}>
      <CutHeadline program={program} cut={cut} />
      <BarDrawing
        program={program}
        scaleLengthMm={program.stockLengthMm}
        height={52}
        completedCutCount={position.cutIndex}
        currentCutIndex={position.cutIndex}
      />
      <EndCutsCard cut={cut} />
      <NextCut plan={plan} position={position} currentLengthMm={cut.lengthMm} />
      <BulkActions {...stepProps} />
    </SawFrame>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1 },
  markRow: { alignSelf: 'stretch', paddingTop: SPACING.xs },
  bulkButton: { flex: 1, minHeight: SAW_TOUCH_TARGET },
});
