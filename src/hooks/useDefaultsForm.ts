import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { appSettingsSchema } from '@/services/model/appSettings';
import { replaceInvalidValues } from '@/utils/replaceInvalidValues';

import { useSettings, useUpdateSettings } from './useSettings';

const defaultsSchema = appSettingsSchema.pick({
  defaultBarMm: true,
  defaultKerfMm: true,
  currency: true,
});

/** Saves every valid change at once. An invalid field keeps the value that the screen opened with. */
export function useDefaultsForm(): UseFormReturn<z.infer<typeof defaultsSchema>> {
  const { defaultBarMm, defaultKerfMm, currency } = useSettings();
  const updateSettings = useUpdateSettings();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { defaultBarMm, defaultKerfMm, currency },
  });
  const { getValues, subscribe } = form;

  useEffect(() => {
    const initialValues = getValues();
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const defaults = replaceInvalidValues(values, initialValues, defaultsSchema);
        updateSettings(defaults.defaultKerfMm < defaults.defaultBarMm ? defaults : initialValues);
      },
    });
  }, [getValues, subscribe, updateSettings]);

  return form;
}
