import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarkBadge } from '@/components/materials/MarkBadge';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Piece } from '@/services/model/piece';

interface PieceLineProps {
  piece: Pick<Piece, 'mark' | 'colorIndex' | 'lengthMm'>;
  count: number;
  detail?: string;
  /** A badge at the end of the line. */
  children?: ReactNode;
}

/** A mark with a count and a length. It fills the rest of its `Row`. */
export function PieceLine({ piece, count, detail, children }: PieceLineProps): ReactElement {
  const { formatMark, formatLengthWithUnit } = useLocalizer();
  return (
    <Row flex={1} gap="md">
      <View style={styles.mark}>
        <MarkBadge label={formatMark(piece.mark)} colorIndex={piece.colorIndex} />
      </View>
      <Row flex={1} wrap gap="xs" justify="space-between">
        <Column style={styles.text}>
          <Text variant="strong">{`${count} × ${formatLengthWithUnit(piece.lengthMm)}`}</Text>
          {Boolean(detail) && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </Column>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { minWidth: 40, maxWidth: '35%' },
  text: { flexShrink: 1 },
});
