import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useProject, useProjectEditor } from '@/hooks/useProject';
import { getMaterialKey, type Material } from '@/services/model/material';
import type { Project } from '@/services/model/project';
import { isSameStock } from '@/services/model/stock';
import { type SetupValues, setupValuesSchema } from '@/services/planning/project/jobSetup';
import { replaceInvalidValues } from '@/utils/replaceInvalidValues';

import { useRememberStock } from './useRememberStock';
import { useReturnCount } from './useReturnCount';

/** Keeps an error from flashing while a valid value is only partly typed. */
const ERROR_DELAY_MS = 700;

interface SetupFormOptions {
  /** Its profile remembers the stock. The form reads `storedValues` again when it changes. */
  material: Material;
  storedValues: SetupValues;
  setValues: (project: Project, values: SetupValues) => Project;
}

/**
 * A form that saves every valid change at once. While a field is invalid, the project holds the
 * value from before the user began typing in it, not the last valid prefix of the text.
 */
export function useSetupForm(options: SetupFormOptions): UseFormReturn<SetupValues> {
  const { material, storedValues, setValues } = options;
  const { plans } = useProject();
  const { editProject } = useProjectEditor();
  const rememberStock = useRememberStock();
  const returnCount = useReturnCount();
  const form = useForm({ defaultValues: storedValues, mode: 'all', delayError: ERROR_DELAY_MS });
  const materialKey = getMaterialKey(material);
  const { reset, subscribe, trigger } = form;

  const getStoredValues = useEffectEvent(() => storedValues);

  const saveValues = useEffectEvent((values: SetupValues, previousValues: SetupValues) => {
    const hasStockChanged = !isSameStock(values.stockItems, previousValues.stockItems);
    const names = Object.keys(values) as (keyof SetupValues)[];
    const hasChanged = (name: keyof SetupValues): boolean =>
      name === 'stockItems' ? hasStockChanged : values[name] !== previousValues[name];
    if (names.some(hasChanged)) editProject((project) => setValues(project, values));
    if (hasStockChanged) rememberStock(material.profile, values.stockItems);
  });

  useEffect(() => {
    let savedValues = getStoredValues();
    let valuesBeforeTyping = savedValues;
    let typedFieldName: string | undefined;
    reset(savedValues);
    return subscribe({
      formState: { values: true },
      callback: ({ values, errors = {}, name, type }) => {
        if (name !== typedFieldName) valuesBeforeTyping = savedValues;
        typedFieldName = type === 'change' ? name : undefined;
        const validValues = replaceInvalidValues(values, valuesBeforeTyping, setupValuesSchema);
        saveValues(validValues, savedValues);
        savedValues = validValues;

        // A longer bar can resolve the error of the kerf, and the other way round.
        const invalidNames = Object.keys(errors) as (keyof SetupValues)[];
        if (invalidNames.length > 0) void trigger(invalidNames);
      },
    });
    // Undo of a recalculation changes `plans`, and can change the stock with them.
  }, [materialKey, returnCount, plans, reset, subscribe, trigger]);

  return form;
}
