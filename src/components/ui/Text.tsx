import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, FONT_FAMILIES, useColors } from './theme';

type FontWeight = keyof typeof FONT_FAMILIES;

export const MAX_FONT_SCALE = 1.6;

const VARIANTS = {
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  detail: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  strong: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  title: { fontSize: 17, lineHeight: 22, weight: 'semibold' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'semibold' },
  headline: { fontSize: 24, lineHeight: 30, weight: 'semibold' },
  display: { fontSize: 44, lineHeight: 52, weight: 'semibold' },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { fontSize, lineHeight } = VARIANTS[variant];
  const baseStyle = {
    fontSize,
    lineHeight,
    fontFamily: FONT_FAMILIES[weight],
    color: useColors()[color],
    textAlign: align,
  };
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[baseStyle, style]} {...textProps} />
  );
}
