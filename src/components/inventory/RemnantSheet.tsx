import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MaterialFields } from '@/components/materials/MaterialFields';
import { Row } from '@/components/ui/Flex';
import { FormSheet } from '@/components/ui/FormSheet';
import { NumberField } from '@/components/ui/NumberField';
import type { SheetProps } from '@/components/ui/Sheet';
import type { RemnantFields } from '@/hooks/useInventory';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getMaterial, type Material } from '@/services/model/material';
import { normalizeMaterial } from '@/services/planning/project/materialEdits';

interface RemnantSheetProps extends Omit<SheetProps, 'children'> {
  initialMaterial: Material;
  /** `null` for new remnants, which also have a quantity. */
  initialLengthMm: number | null;
  onSubmit: (fields: RemnantFields, quantity: number) => void;
}

export function RemnantSheet(props: RemnantSheetProps): ReactElement {
  const { initialMaterial, initialLengthMm, onSubmit, ...sheetProps } = props;
  const { t } = useLocalizer();
  const isNew = initialLengthMm === null;
  const { control, handleSubmit, formState } = useForm({
    mode: 'onTouched',
    defaultValues: {
      material: getMaterial(initialMaterial),
      lengthMm: initialLengthMm,
      quantity: 1,
    },
  });
  const submitForm = handleSubmit(({ material, lengthMm, quantity }) => {
    if (lengthMm === null) return;
    sheetProps.onClose();
    onSubmit({ ...normalizeMaterial(material), lengthMm }, quantity);
  });
  return (
    <FormSheet {...sheetProps} hasChanges={formState.isDirty} onSave={submitForm}>
      <Controller
        control={control}
        name="material"
        render={({ field }) => <MaterialFields value={field.value} onChange={field.onChange} />}
      />
      <Row gap="md" align="flex-start">
        <NumberField
          control={control}
          name="lengthMm"
          kind="length"
          label={t('common.length')}
          style={styles.length}
        />
        {isNew && (
          <NumberField
            control={control}
            name="quantity"
            kind="quantity"
            label={t('common.quantity')}
            style={styles.quantity}
          />
        )}
      </Row>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  length: { flex: 2 },
  quantity: { flex: 1 },
});
