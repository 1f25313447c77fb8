import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CheckRow } from '@/components/ui/ChoiceRows';
import { Disclosure } from '@/components/ui/Disclosure';
import type { FieldProps } from '@/components/ui/Field';
import { NumberField } from '@/components/ui/NumberField';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import {
  type AllowanceName,
  getAllowanceLimit,
  type SetupValues,
} from '@/services/planning/project/jobSetup';
import { updateJobSettings } from '@/services/planning/project/projectEdits';

import { FieldPair } from './FieldPair';

function AllowanceField({
  name,
  ...fieldProps
}: FieldProps & { name: AllowanceName }): ReactElement {
  const { t, formatLengthWithUnit } = useLocalizer();
  const { control } = useFormContext<SetupValues>();

  function validateAllowance(allowanceMm: number, values: SetupValues): string | true {
    const limitMm = getAllowanceLimit(name, values);
    if (allowanceMm < limitMm) return true;
    return t('setup.errors.allowanceTooLong', { maximum: formatLengthWithUnit(limitMm) });
  }

  return (
    <NumberField
      control={control}
      name={name}
      kind="allowance"
      validate={validateAllowance}
      {...fieldProps}
    />
  );
}

export function SawFields(): ReactElement {
  const { t } = useLocalizer();
  const { control, trigger } = useFormContext<SetupValues>();
  const { saw, usesInventory } = useProject().settings;
  const { editProject } = useProjectEditor();

  function toggleInventory(): void {
    editProject((project) => updateJobSettings(project, { usesInventory: !usesInventory }));
  }

  return (
    <>
      <FieldPair>
        <AllowanceField name="kerfMm" label={t('common.kerf')} />
        <AllowanceField name="trimMm" label={t('common.trim')} />
      </FieldPair>
      <Disclosure
        title={t('setup.clampAndOffcuts')}
        isInitiallyOpen={saw.clampMm > 0 || !usesInventory}
        validateContent={() => trigger(['clampMm', 'minRemnantMm'])}
      >
        <AllowanceField name="clampMm" label={t('common.clamp')} hint={t('setup.clampHint')} />
        <NumberField
          control={control}
          name="minRemnantMm"
          kind="allowance"
          label={t('setup.minRemnant')}
          hint={t('setup.minRemnantHint')}
        />
        <CheckRow
          title={t('setup.usesInventory')}
          isSelected={usesInventory}
          onPress={toggleInventory}
          style={styles.checkRow}
        />
      </Disclosure>
    </>
  );
}

const styles = StyleSheet.create({
  checkRow: { paddingHorizontal: 0, paddingVertical: 0 },
});
