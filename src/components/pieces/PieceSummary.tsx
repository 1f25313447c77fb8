import Drill from 'lucide-react-native/icons/drill';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type ColorName, SPACING, useColors } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Piece } from '@/services/model/piece';
import { getPieceColor } from '@/services/model/pieceColors';

import type { PieceDescription } from './describePiece';

interface StatusColors {
  /** Replaces the piece's own colour. */
  stripe?: ColorName;
  mark?: ColorName;
  length?: ColorName;
  detail: ColorName;
}

const STATUS_COLORS: Record<PieceDescription['status'], StatusColors> = {
  NORMAL: { detail: 'textSecondary' },
  AVAILABLE: { detail: 'accentText' },
  CUT: { detail: 'success' },
  TOO_LONG: { stripe: 'error', length: 'error', detail: 'error' },
  LOCKED: {
    stripe: 'inputBorder',
    mark: 'textSecondary',
    length: 'textSecondary',
    detail: 'textSecondary',
  },
};

/** What a row of the list shows of its piece. */
export function PieceSummary({
  piece,
  status,
  detail,
}: PieceDescription & { piece: Piece }): ReactElement {
  const { formatMark, formatLength, unitSystem } = useLocalizer();
  const colors = useColors();
  const { stripe, ...textColors } = STATUS_COLORS[status];
  const backgroundColor = stripe ? colors[stripe] : getPieceColor(piece.colorIndex);
  // Beside fractions, or on a small screen, the detail needs the row's whole width.
  const isDetailWide = useIsNarrow() || unitSystem !== 'MILLIMETRES';
  const figures = (
    <>
      <Text variant="title" color={textColors.length}>
        {formatLength(piece.lengthMm)}
      </Text>
      <Text color="textSecondary" align="right" style={styles.quantity}>
        ×{piece.quantity}
      </Text>
    </>
  );
  return (
    <Row flex={1} gap="sm">
      <View style={[styles.stripe, { backgroundColor }]} />
      <Column flex={1}>
        <Row gap="sm">
          <Text variant="strong" color={textColors.mark} numberOfLines={2} style={styles.mark}>
            {formatMark(piece.mark)}
          </Text>
          {isDetailWide && figures}
        </Row>
        <Row gap="xs">
          <Text variant="caption" color={textColors.detail} style={styles.detail}>
            {detail}
          </Text>
          {piece.machining.length > 0 && <Icon glyph={Drill} size={15} color="textSecondary" />}
        </Row>
      </Column>
      {!isDetailWide && figures}
    </Row>
  );
}

const styles = StyleSheet.create({
  stripe: { width: 6, height: 36, marginRight: SPACING.xs, borderRadius: 3 },
  mark: { flex: 1, minWidth: 0 },
  detail: { flexShrink: 1 },
  quantity: { flexShrink: 0, minWidth: 40 },
});
