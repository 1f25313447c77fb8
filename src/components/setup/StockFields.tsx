import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { SetupValues } from '@/services/planning/project/jobSetup';
import { convertToMm } from '@/utils/units';

import { StockLengthField, StockRow } from './StockRow';

const METRIC_LENGTHS_MM = [6000, 12000, 15000];
const IMPERIAL_LENGTHS_MM = [20, 24, 40].map((feet) => convertToMm(feet, 'ft'));
const FIRST_LENGTH_NAME = 'stockItems.0.lengthMm';

/** An added row starts with no length. */
interface StockRowValues {
  stockItems: { lengthMm: number | null; quantity: number | null }[];
}

function CommonLengthChips(): ReactElement[] {
  const { unitSystem, formatLength } = useLocalizer();
  const { control, setValue } = useFormContext<SetupValues>();
  const selectedLengthMm = useWatch({ control, name: FIRST_LENGTH_NAME });
  const lengthsMm = unitSystem === 'MILLIMETRES' ? METRIC_LENGTHS_MM : IMPERIAL_LENGTHS_MM;
  return lengthsMm.map((lengthMm) => (
    <Chip
      key={lengthMm}
      label={formatLength(lengthMm)}
      isSelected={lengthMm === selectedLengthMm}
      onPress={() => setValue(FIRST_LENGTH_NAME, lengthMm, { shouldValidate: true })}
    />
  ));
}

/** One bar length, until the user adds another or limits the number of bars. */
export function StockFields(): ReactElement {
  const { t } = useLocalizer();
  const { fields, append, remove } = useFieldArray<StockRowValues>({ name: 'stockItems' });
  const isSingleLength = fields.length === 1 && fields[0].quantity === null;
  return (
    <Column gap="xs">
      {isSingleLength ? (
        <StockLengthField key={fields[0].id} index={0} label={t('setup.stockLength')} />
      ) : (
        <Column gap="md">
          {fields.map(({ id }, index) => (
            <StockRow
              key={id}
              index={index}
              onRemove={fields.length > 1 ? () => remove(index) : undefined}
            />
          ))}
          <Text variant="caption" color="textSecondary">
            {t('setup.barCountHint')}
          </Text>
        </Column>
      )}
      <Row wrap style={styles.choices}>
        {isSingleLength && <CommonLengthChips />}
        <Button
          label={t('common.length')}
          aria-label={t('setup.addLength')}
          icon={Plus}
          variant="link"
          size="small"
          onPress={() => append({ lengthMm: null, quantity: null })}
          style={styles.addButton}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  choices: { columnGap: SPACING.sm, marginBottom: -SPACING.xs },
  addButton: { paddingHorizontal: 0, gap: SPACING.xs },
});
