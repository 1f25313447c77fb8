import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, useColors } from './theme';

/** An icon imported from `lucide-react-native/icons/NAME`. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ glyph: GlyphView, size = 20, color = 'text' }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <GlyphView size={size} color={useColors()[color]} />
    </View>
  );
}
