import { type StyleSheet, useColorScheme } from 'react-native';

import { memoizeByIdentity } from '@/utils/memoize';

const LIGHT_COLORS = {
  background: '#F3F4F6',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EBEF',
  surfaceInverse: '#171C24',
  border: '#DFE2E7',
  inputBorder: '#858E9B',
  text: '#14181F',
  textSecondary: '#59626F',
  accent: '#FF7A1A',
  onAccent: '#14181F',
  accentText: '#B03E00',
  accentSurface: '#FFF0E3',
  success: '#0E7245',
  successSurface: '#DFF4E9',
  warning: '#855400',
  warningSurface: '#FFF2D1',
  error: '#BA2525',
  errorSurface: '#FDE8E8',
  // On surfaceInverse, which is dark in both themes.
  inverseText: '#F4F6F8',
  inverseTextSecondary: '#A3ADBB',
  inverseBorder: '#394250',
  inverseSuccess: '#5FD6A0',
  inverseSuccessSurface: '#12352A',
  inverseWarning: '#F5CB6B',
  inverseWarningSurface: '#33290F',
  /** A translucent tint that darkens or lightens any surface. */
  tint: '#14181F12',
  // Technical drawings.
  dimension: '#1D62B8',
  steel: '#EDF1F7',
};

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0E1116',
  surface: '#1A1F27',
  surfaceMuted: '#262C36',
  surfaceInverse: '#222934',
  border: '#2C333E',
  inputBorder: '#6B7686',
  text: '#F1F3F6',
  textSecondary: '#9BA5B3',
  accentText: '#FF9A52',
  accentSurface: '#3A2413',
  success: '#5FD6A0',
  successSurface: '#12352A',
  warning: '#F5CB6B',
  warningSurface: '#33290F',
  error: '#FF8F8F',
  errorSurface: '#3B1717',
  tint: '#F1F3F614',
  dimension: '#7FB5F0',
  steel: '#2A323F',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { badge: 8, field: 12, button: 14, card: 16, sheet: 24 };
export const TOUCH_TARGET = 48;
export const SAW_TOUCH_TARGET = 72;

/** Keeps lines readable on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
};

/** Pairs of a text colour and the surface behind it. */
export const TONES = {
  neutral: { text: 'textSecondary', surface: 'surfaceMuted' },
  strong: { text: 'surface', surface: 'text' },
  accent: { text: 'accentText', surface: 'accentSurface' },
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  error: { text: 'error', surface: 'errorSurface' },
  inverseSuccess: { text: 'inverseSuccess', surface: 'inverseSuccessSurface' },
  inverseWarning: { text: 'inverseWarning', surface: 'inverseWarningSurface' },
} satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type Tone = keyof typeof TONES;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the styles for the current theme. Each theme's are built once. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoizeByIdentity(buildStyles);
  return function useStyles() {
    return getStyles(useColors());
  };
}
