import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './Flex';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { RADII, SPACING, type Tone, TONES, useColors } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

/** As wide as its label inside a `Row`. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { text, surface } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[surface] }]}>
      {icon && <Icon glyph={icon} size={15} color={text} />}
      <Text variant="caption" weight="semibold" color={text} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
});
