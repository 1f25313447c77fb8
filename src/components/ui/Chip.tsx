import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/services/i18n/localizer';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { type ColorName, RADII, SPACING, TOUCH_TARGET, useColors } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'tab';
  /** Shows a warning sign, which screen readers announce with this text. */
  warning?: string | null;
  renderIcon?: (color: ColorName) => ReactNode;
}

/** Looks 38 dp high, inside a full-height touch target. */
export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, isSelected, role, warning, renderIcon } = props;
  const colors = useColors();
  const color = isSelected ? 'surface' : 'text';
  const backgroundColor = isSelected ? colors.text : colors.surfaceMuted;
  return (
    <Pressable
      role={role}
      aria-label={joinDetails(label, warning)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap="sm" justify="center" style={[styles.chip, { backgroundColor }]}>
        {renderIcon?.(color)}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {Boolean(warning) && (
          <Icon glyph={TriangleAlert} size={16} color={isSelected ? color : 'warning'} />
        )}
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  chip: { minHeight: 38, paddingHorizontal: SPACING.md, borderRadius: RADII.field },
  label: { maxWidth: 220 },
});
