import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  Pressable,
  type StyleProp,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Column } from './Flex';
import { MAX_FONT_SCALE, Text } from './Text';
import { createStyles, FONT_FAMILIES, RADII, SPACING, TOUCH_TARGET, useColors } from './theme';
import { useIsNarrow } from './useIsNarrow';

export interface FieldHandle {
  focus: () => void;
}

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Gives `label` to screen readers only. */
  isLabelHidden?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A unit, or another short text after the value. */
  suffix?: string;
  /** Hides `suffix` and keeps its room. */
  isSuffixHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  /** For a field too narrow for its message, which the caller then shows in a `FieldError`. */
  isErrorMessageHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<FieldHandle>;
}

export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Text variant="caption" weight="medium" color="textSecondary">
      {label}
    </Text>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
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
  isSuffixHidden = false,
  hint,
  errorMessage,
  isErrorMessageHidden = false,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useLocalizer();
  const inset = useIsNarrow() ? SPACING.sm : SPACING.md;
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);
  return (
    <Column gap="xs" style={style}>
      {!isLabelHidden && <FieldLabel label={label} />}
      <Pressable
        // Extends the input's touch target over the icon and the unit.
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.box, isFocused && styles.focused, Boolean(errorMessage) && styles.invalid]}
      >
        {leading && <Column style={{ paddingLeft: inset }}>{leading}</Column>}
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoComplete="off"
          autoCorrect={false}
          // Also gives the iOS number pads, which have no return key, a button above them.
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.done')}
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
          style={[
            styles.input,
            { paddingLeft: inset, paddingRight: SPACING.xs },
            inputProps.value === '' && styles.placeholder,
          ]}
          {...inputProps}
        />
        {Boolean(suffix) && (
          <Text
            variant="detail"
            color="textSecondary"
            style={{ paddingRight: inset, opacity: isSuffixHidden ? 0 : 1 }}
          >
            {suffix}
          </Text>
        )}
        {trailing}
      </Pressable>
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
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    // Overlaps the border, so that the box is no higher than the touch target.
    marginVertical: -2,
    paddingVertical: 0,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 17,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  placeholder: { fontFamily: FONT_FAMILIES.regular },
}));
