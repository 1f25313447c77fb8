import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';
import type { KeyboardTypeOptions } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useNumberText } from '@/hooks/useNumberText';
import type { Localizer } from '@/services/i18n/localizer';
import { isLengthKind, type NumberKind } from '@/services/i18n/numberInput';
import { hasLengthUnit } from '@/utils/parseLength';

import { Field, type FieldProps } from './Field';

export interface NumberFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  kind: NumberKind;
  /** Accepts an empty field, as `null`. */
  isOptional?: boolean;
  /** A rule beyond those of `kind`. Returns the error message, or `true`. */
  validate?: (value: number, values: Values) => string | true;
}

export function getKeyboardType(kind: NumberKind, { unitSystem }: Localizer): KeyboardTypeOptions {
  if (kind === 'quantity') return 'number-pad';
  // Decimal pads have no minus sign, slash or foot sign. Android shows its full keyboard instead.
  const needsSymbols = kind === 'angle' || (isLengthKind(kind) && unitSystem !== 'MILLIMETRES');
  return needsSymbols ? 'numbers-and-punctuation' : 'decimal-pad';
}

/** A price needs the project's currency, so its caller passes `suffix`. */
function getUnitSuffix(kind: NumberKind, { units }: Localizer): string {
  if (isLengthKind(kind)) return units.lengthSymbol;
  if (kind === 'weightPerLength') return units.weightPerLength.symbol;
  return kind === 'angle' ? '°' : '';
}

/**
 * A number field of a react-hook-form form, typed in the user's units. The form holds the value in
 * the stored unit: `null` while the field is empty, and `NaN` while its text is invalid.
 */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  kind,
  isOptional = false,
  validate,
  onChangeText,
  onBlur,
  ...fieldProps
}: NumberFieldProps<Values>): ReactElement {
  const localizer = useLocalizer();
  const { getText, parseText, getErrorMessage } = useNumberText(kind);

  function validateValue(value: number | null, values: Values): string | true {
    if (value === null) return isOptional || localizer.t('common.fieldErrors.required');
    return Number.isNaN(value) ? getErrorMessage() : (validate?.(value, values) ?? true);
  }

  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate: validateValue }}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={getText(field.value)}
          keyboardType={getKeyboardType(kind, localizer)}
          suffix={getUnitSuffix(kind, localizer)}
          // Removing it would resize the input, and Android then selects the text typed so far.
          isSuffixHidden={hasLengthUnit(getText(field.value))}
          selectTextOnFocus
          errorMessage={fieldState.error?.message}
          onChangeText={(text) => {
            field.onChange(parseText(text));
            onChangeText?.(text);
          }}
          onBlur={(event) => {
            field.onBlur();
            onBlur?.(event);
          }}
          {...fieldProps}
        />
      )}
    />
  );
}
