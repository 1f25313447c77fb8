import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

export const MAX_TEXT_LENGTH = 120;

export interface TextFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  onBlur,
  ...fieldProps
}: TextFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={field.value}
          maxLength={MAX_TEXT_LENGTH}
          errorMessage={fieldState.error?.message}
          onChangeText={(text) => {
            field.onChange(text);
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
