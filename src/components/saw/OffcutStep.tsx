import Recycle from 'lucide-react-native/icons/recycle';
import Trash from 'lucide-react-native/icons/trash';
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
} from '@/services/planning/cutting/cuttingProgress';
import { getBarUsage } from '@/services/planning/programs/programLayout';

import { LargeLength } from './LargeLength';
import { SawFrame, type SawStepProps } from './SawFrame';

/** A mill delivers a bar up to this much longer than ordered. More than that is a typing error. */
const MAX_OVERLENGTH_MM = 150;

/** Asks whether to keep the offcut of the bars that were just cut. */
export function OffcutStep(stepProps: SawStepProps): ReactElement {
  const { t, formatLengthWithUnit } = useLocalizer();
  const { plan, position, controls } = stepProps;
  const { programIndex, cutIndex } = position;
  const program = plan.programs[programIndex];
  const { stockLengthMm } = program;
  const { offcutMm } = getBarUsage(program);
  const maxLengthMm = Math.floor(offcutMm + MAX_OVERLENGTH_MM);
  const { control, handleSubmit } = useForm({
    mode: 'onTouched',
    defaultValues: { measuredLengthMm: offcutMm },
  });
  const keepMeasuredOffcuts = handleSubmit(({ measuredLengthMm }) =>
    controls.recordProgress(keepOffcuts(plan, programIndex, measuredLengthMm)),
  );

  const buttonProps = { size: 'saw', disabled: controls.isDebouncing } as const;
  const keepButton = (
    <Button
      {...buttonProps}
      fillsRow
      icon={Recycle}
      label={t('saw.keep')}
      onPress={keepMeasuredOffcuts}
    />
  );
  return (
    <SawFrame {...stepProps} action={keepButton}>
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
            lengthMm <= maxLengthMm ||
            t('common.fieldErrors.maximum', { maximum: formatLengthWithUnit(maxLengthMm) })
          }
        />
      </Card>
      <Button
        {...buttonProps}
        variant="secondary"
        icon={Trash}
        label={t('saw.scrap')}
        onPress={() => controls.recordProgress(scrapOffcuts(plan, programIndex))}
      />
    </SawFrame>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1 },
});
