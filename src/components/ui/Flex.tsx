import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from './theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes this share of the parent's free space. */
  flex?: number;
  wrap?: boolean;
}

export function Column(props: FlexProps): ReactElement {
  const { gap, align, justify, flex, wrap, style, ...viewProps } = props;
  const layout: ViewStyle = {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({ align = 'center', style, ...flexProps }: FlexProps): ReactElement {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...flexProps} />;
}
