import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './Flex';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { type ColorName, SPACING } from './theme';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Not a control when the row itself is one: screen readers cannot reach a nested control. */
  trailing?: ReactNode;
  /** Marks a row that opens another screen or a sheet. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron = false,
  style,
  ...pressableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <Text variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        <Subtitle text={subtitle} />
      </Column>
      {trailing}
      {hasChevron && <Icon glyph={ChevronRight} color="textSecondary" />}
    </>
  );
  if (!pressableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Pressable style={[styles.row, style]} {...pressableProps}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
