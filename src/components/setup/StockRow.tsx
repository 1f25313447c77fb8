import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { FieldError, type FieldProps } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { NumberField } from '@/components/ui/NumberField';
import { SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getMinimumBarLength, type SetupValues } from '@/services/planning/project/jobSetup';

export function StockLengthField({
  index,
  ...fieldProps
}: FieldProps & { index: number }): ReactElement {
  const { t, formatLengthWithUnit } = useLocalizer();
  const { control } = useFormContext<SetupValues>();

  function validateLength(lengthMm: number, values: SetupValues): string | true {
    const minimumMm = getMinimumBarLength(values);
    if (lengthMm <= minimumMm) {
      return t('setup.errors.barTooShort', { minimum: formatLengthWithUnit(minimumMm) });
    }
    const equalItems = values.stockItems.filter((item) => item.lengthMm === lengthMm);
    return equalItems.length <= 1 || t('setup.errors.duplicateLength');
  }

  return (
    <NumberField
      control={control}
      name={`stockItems.${index}.lengthMm`}
      kind="length"
      isOptional={index > 0}
      validate={validateLength}
      {...fieldProps}
    />
  );
}

/** One of several stock lengths, with its optional number of bars. */
export function StockRow({
  index,
  onRemove,
}: {
  index: number;
  onRemove?: () => void;
}): ReactElement {
  const { t } = useLocalizer();
  const { control, formState } = useFormContext<SetupValues>();
  const errors = formState.errors.stockItems?.[index];
  const number = index + 1;
  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-end">
        <StockLengthField
          index={index}
          label={t('setup.numberedLength', { number })}
          isErrorMessageHidden
          style={styles.length}
        />
        <NumberField
          control={control}
          name={`stockItems.${index}.quantity`}
          kind="quantity"
          label={t('setup.barCount')}
          aria-label={t('setup.numberedBarCount', { number })}
          placeholder="∞"
          isOptional
          isErrorMessageHidden
          style={styles.quantity}
        />
        {onRemove && (
          <IconButton
            icon={X}
            label={t('setup.removeLength', { number })}
            color="textSecondary"
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </Row>
      <FieldError message={(errors?.lengthMm ?? errors?.quantity)?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  length: { flex: 2 },
  quantity: { flex: 1 },
  removeButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
