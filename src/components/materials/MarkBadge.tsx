import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '@/components/ui/Text';
import { RADII, SPACING } from '@/components/ui/theme';
import { getPieceColor } from '@/services/model/pieceColors';

interface MarkBadgeProps {
  /** A mark, or a cut's sequence number. */
  label: string;
  colorIndex: number;
  variant?: TextProps['variant'];
}

/** A label on the colour of its piece. */
export function MarkBadge({
  label,
  colorIndex,
  variant = 'caption',
}: MarkBadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: getPieceColor(colorIndex) }]}>
      <Text variant={variant} weight="semibold" color="onAccent" align="center" numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.badge,
  },
});
