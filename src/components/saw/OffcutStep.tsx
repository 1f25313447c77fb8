import Recycle from 'lucide-react-native/icons/recycle';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { BarDrawing } from '@/components/drawing/BarDrawing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import {
  countUndecidedOffcuts,
  keepOffcuts,
  scrapOffcuts,
} from '@/services/planning/cuttingProgress';
import { getBarUsage } from '@/services/planning/programLayout';

import { LargeLength } from './LargeLength';
import { SawFrame, type SawStepProps } from './SawFrame';

/** Asks whether to keep the offcut of the bars that were just cut. */
export function OffcutStep(stepProps: SawStepProps): ReactElement {
  const { t, formatLengthWithUnit } = useLocalizer();
  const { plan, position, controls } = stepProps;
  const { programIndex, cutIndex } = position;
  const program = plan.programs[programIndex];
  const { stockLengthMm } = program;
  const { offcutMm } = getBarUsage(program);
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: { measuredLengthMm: offcutMm },
  });
  const keepMeasuredOffcuts = handleSubmit(({ measuredLengthMm }) =>
    controls.recordProgress(keepOffcuts(plan, programIndex, measuredLengthMm)),
  );

  const buttonProps = { fillsRow: true, size: 'saw', disabled: controls.isDebouncing } as const;
  const actions = (
    <>
      <Button
        {...buttonProps}
        variant="muted"
        label={t('saw.scrap')}
        onPress={() => controls.recordProgress(scrapOffcuts(plan, programIndex))}
      />
      <Button {...buttonProps} icon={Recycle} label={t('saw.keep')} onPress={keepMeasuredOffcuts} />
    </>
  );
  return (
    <SawFrame {...stepProps} actions={actions}>
      <Column justify="center" style={styles.headline}>
        <Text role="heading" variant="headline" align="center">
          {t('saw.offcutQuestion', { count: countUndecidedOffcuts(program) })}
        </Text>
        <LargeLength lengthMm={offcutMm} />
      </Column>
      <BarDrawing
        program={program}
        scaleLengthMm={stockLengthMm}
        height={52}
        completedCutCount={cutIndex}
      />
      <Card>
        <NumberField
          control={control}
          name="measuredLengthMm"
          kind="length"
          label={t('saw.measuredLength')}
          hint={t('saw.measureHint')}
          validate={(lengthMm) =>
            lengthMm < stockLengthMm ||
            t('saw.longerThanBar', { length: formatLengthWithUnit(stockLengthMm) })
          }
        />
      </Card>
    </SawFrame>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1 },
});
