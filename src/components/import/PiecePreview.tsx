import Drill from 'lucide-react-native/icons/drill';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionIcon } from '@/components/materials/SectionIcon';
import { RowCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';
import { hasAngledEnd } from '@/services/model/angles';
import type { NewPiece } from '@/services/model/piece';
import { findSection } from '@/services/sections/findSection';

function PreviewRow({ piece }: { piece: NewPiece }): ReactElement {
  const { t, formatMark, formatMaterial, formatLengthWithUnit } = useLocalizer();
  const section = piece.section ?? findSection(piece.profile)?.section;
  const isMachined = piece.machining.length > 0 || hasAngledEnd(piece.angles);
  const length = formatLengthWithUnit(piece.lengthMm);
  const label = joinDetails(
    formatMark(piece.mark),
    formatMaterial(piece),
    length,
    t('common.pieces', { count: piece.quantity }),
    isMachined && t('importing.machined'),
    piece.isLocked && t('common.unplannedReasons.LOCKED'),
  );
  return (
    <Row accessible aria-label={label} gap="md" style={styles.line}>
      <SectionIcon type={section?.type} color="textSecondary" />
      <Column flex={1}>
        <Text variant="label" numberOfLines={1}>
          {formatMark(piece.mark)}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {formatMaterial(piece)}
        </Text>
      </Column>
      {isMachined && <Icon glyph={Drill} size={16} color="textSecondary" />}
      {piece.isLocked && <Icon glyph={Lock} size={16} color="textSecondary" />}
      <Column align="flex-end">
        <Text variant="strong">{length}</Text>
        <Text variant="caption" color="textSecondary">
          ×{piece.quantity}
        </Text>
      </Column>
    </Row>
  );
}

/** A few pieces as they will appear in the project. */
export function PiecePreview({ pieces }: { pieces: readonly NewPiece[] }): ReactElement | null {
  if (pieces.length === 0) return null;
  return (
    <RowCard>
      {pieces.map((piece, index) => (
        <PreviewRow key={index} piece={piece} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
