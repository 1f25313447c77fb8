import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, type ViewStyle } from 'react-native';

import { Column, Row } from './Flex';
import { MAX_FONT_SCALE, Text } from './Text';
import { createStyles, FONT_FAMILIES, RADII, SPACING, TOUCH_TARGET, useColors } from './theme';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Gives `label` to screen readers only. */
  isLabelHidden?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A unit, or another short text after the value. */
  suffix?: string;
  hint?: string;
  errorMessage?: string;
  /** For a field too narrow for its message, which the caller then shows in a `FieldError`. */
  isErrorMessageHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="caption" weight="medium" color="textSecondary">
      {label}
    </Text>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" weight="medium" color="error">
      {message}
    </Text>
  );
}

export function Field({
  label,
  isLabelHidden = false,
  leading,
  trailing,
  suffix,
  hint,
  errorMessage,
  isErrorMessageHidden = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs" style={style}>
      {!isLabelHidden && <FieldLabel label={label} />}
      <Row
        style={[styles.box, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}
      >
        {leading && <Column style={styles.leading}>{leading}</Column>}
        <TextInput
          aria-label={label}
          autoComplete="off"
          autoCorrect={false}
          // Also gives the iOS number pads, which have no return key, a button above them.
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, Boolean(suffix) && styles.inputBeforeSuffix]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text variant="detail" color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing}
      </Row>
      {!isErrorMessageHidden && <FieldError message={errorMessage} />}
      {Boolean(hint) && !errorMessage && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    padding: 1,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  leading: { paddingLeft: SPACING.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET - 4,
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 17,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputBeforeSuffix: { paddingRight: SPACING.xs },
  suffix: { paddingRight: SPACING.md },
}));
