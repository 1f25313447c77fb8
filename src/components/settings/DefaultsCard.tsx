import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { NumberField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { useDefaultsForm } from '@/hooks/useDefaultsForm';
import { useLocalizer } from '@/hooks/useLocalizer';

const MAX_CURRENCY_LENGTH = 5;

export function DefaultsCard(): ReactElement {
  const { t } = useLocalizer();
  const { control } = useDefaultsForm();
  return (
    <Card>
      <NumberField
        control={control}
        name="defaultBarMm"
        kind="length"
        label={t('settings.barLength')}
        validate={(barMm, values) =>
          barMm <= values.defaultKerfMm ? t('settings.barTooShort') : true
        }
      />
      <NumberField
        control={control}
        name="defaultKerfMm"
        kind="allowance"
        label={t('common.kerf')}
        validate={(kerfMm, values) =>
          kerfMm >= values.defaultBarMm ? t('settings.kerfTooWide') : true
        }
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
