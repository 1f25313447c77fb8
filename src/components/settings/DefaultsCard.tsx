import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import { NumberField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

const MAX_CURRENCY_LENGTH = 5;

export function DefaultsCard(): ReactElement {
  const { t } = useLocalizer();
  const { defaultBarMm, defaultKerfMm, currency } = useSettings();
  const updateSettings = useUpdateSettings();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { defaultBarMm, defaultKerfMm, currency },
  });
  const { control } = form;
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          values.defaultKerfMm < values.defaultBarMm && updateSettings(values),
      }),
    [form, updateSettings],
  );
  return (
    <Card>
      <NumberField
        control={control}
        name="defaultBarMm"
        kind="length"
        label={t('settings.barLength')}
        validate={(barMm, values) => !(barMm <= values.defaultKerfMm) || t('settings.barTooShort')}
      />
      <NumberField
        control={control}
        name="defaultKerfMm"
        kind="allowance"
        label={t('common.kerf')}
        validate={(kerfMm, values) => !(kerfMm >= values.defaultBarMm) || t('settings.kerfTooWide')}
      />
      <TextField
        control={control}
        name="currency"
        label={t('settings.currency')}
        maxLength={MAX_CURRENCY_LENGTH}
      />
    </Card>
  );
}
