import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type Glyph, Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';
import { type ColorName, RADII, SAW_TOUCH_TARGET, SPACING, TOUCH_TARGET, useColors } from './theme';
import { useIsNarrow } from './useIsNarrow';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'muted' | 'link' | 'plain' | 'danger';

const VARIANTS: Record<ButtonVariant, { text: ColorName; fill?: ColorName; border?: ColorName }> = {
  primary: { text: 'onAccent', fill: 'accent' },
  secondary: { text: 'text', fill: 'surface', border: 'border' },
  tonal: { text: 'accentText', fill: 'surfaceMuted' },
  muted: { text: 'text', fill: 'surfaceMuted' },
  link: { text: 'accentText' },
  plain: { text: 'text' },
  danger: { text: 'error', fill: 'errorSurface' },
};

const SIZES = {
  small: { height: TOUCH_TARGET, text: 'label', iconSize: 18, soleIconSize: 22 },
  regular: { height: 52, text: 'strong', iconSize: 20, soleIconSize: 24 },
  saw: { height: SAW_TOUCH_TARGET, text: 'heading', iconSize: 28, soleIconSize: 28 },
} as const;

export interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: Glyph;
  trailingIcon?: Glyph;
  color?: ColorName;
  /** Shows only the icon, and gives `label` to screen readers. */
  isIconOnly?: boolean;
  /** Shares the width of its row. On a narrow screen the label then takes the icon's room. */
  fillsRow?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  color = VARIANTS[variant].text,
  isIconOnly = false,
  fillsRow = false,
  isBusy = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const hasRoomForIcon = !useIsNarrow() || !fillsRow || isIconOnly;
  const { fill, border } = VARIANTS[variant];
  const { height, text, iconSize, soleIconSize } = SIZES[size];
  return (
    <Pressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: height, minWidth: height },
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        !isIconOnly && styles.labelled,
        fillsRow && styles.filling,
        style,
      ]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && hasRoomForIcon && (
        <Icon glyph={icon} size={isIconOnly ? soleIconSize : iconSize} color={color} />
      )}
      {!isIconOnly && (
        <Text variant={text} color={color} align="center" style={styles.label}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon glyph={trailingIcon} size={iconSize} color={color} />}
    </Pressable>
  );
}

export function IconButton(props: ButtonProps & { icon: Glyph }): ReactElement {
  return <Button variant="plain" size="small" isIconOnly {...props} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.button,
  },
  labelled: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  filling: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
