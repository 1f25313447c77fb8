import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionIcon } from '@/components/materials/SectionIcon';
import { CheckIndicator } from '@/components/ui/ChoiceRows';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SPACING, TOUCH_TARGET } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';
import { getGroupTotals, type PieceGroup } from '@/services/planning/project/pieceList';

interface GroupHeaderProps {
  group: PieceGroup;
  /** `null` unless rows are being selected. */
  isSelected: boolean | null;
  onPress: () => void;
}

/** Opens the group's menu or, while rows are being selected, selects the whole group. */
export function GroupHeader({ group, isSelected, onPress }: GroupHeaderProps): ReactElement {
  const { t, formatMaterial, formatTotalLength } = useLocalizer();
  const { pieceCount, lengthMm } = getGroupTotals(group);
  const name = formatMaterial(group.material);
  const isSelecting = isSelected !== null;
  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={isSelecting ? name : t('common.moreActionsFor', { name })}
      aria-checked={isSelected ?? undefined}
      onPress={onPress}
      style={[styles.header, isSelecting && styles.selectable]}
    >
      {isSelecting ? (
        <CheckIndicator isSelected={isSelected} />
      ) : (
        <SectionIcon type={group.material.section?.type} />
      )}
      <Row flex={1} wrap align="baseline" style={styles.text}>
        <Text variant="strong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(t('common.pieces', { count: pieceCount }), formatTotalLength(lengthMm))}
        </Text>
      </Row>
      {!isSelecting && <Icon glyph={Ellipsis} size={22} color="textSecondary" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET + SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  selectable: { gap: SPACING.md, paddingLeft: SPACING.lg + 1 },
  text: { columnGap: SPACING.sm },
});
