import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { type ColorName, SPACING, TOUCH_TARGET } from '@/components/ui/theme';
import type { ProjectScreen } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import {
  describeShortfall,
  describeValuation,
  formatShortfallMarks,
} from '@/services/export/purchaseList/purchaseWording';
import type { Material } from '@/services/model/material';
import type { PurchaseLine, Shortfall } from '@/services/planning/totals/purchaseList';

/** Where the user resolves each kind of shortfall. */
const SHORTFALL_SCREENS: Record<Shortfall['reason'], ProjectScreen> = {
  NO_PLAN: 'algorithm',
  AVAILABLE: 'add-pieces',
  LOCKED: 'pieces',
  TOO_LONG: 'material',
  STOCK_EXHAUSTED: 'material',
};

interface LineRowProps {
  line: PurchaseLine;
  /** A material's only line would repeat the weight and cost above it. */
  showsValuation: boolean;
}

export function LineRow({ line, showsValuation }: LineRowProps): ReactElement {
  const localizer = useLocalizer();
  const { currency } = useProject().settings;
  return (
    <Row accessible gap="sm" style={styles.row}>
      <Column flex={1}>
        <Text>{localizer.formatLengthWithUnit(line.lengthMm)}</Text>
        {showsValuation && (
          <Text variant="caption" color="textSecondary">
            {describeValuation(line, currency, localizer)}
          </Text>
        )}
      </Column>
      <Text variant="strong">{localizer.t('common.bars', { count: line.barCount })}</Text>
    </Row>
  );
}

interface NoteProps {
  icon: Glyph;
  color: ColorName;
  title: string;
  detail?: string;
}

function Note({ icon, color, title, detail }: NoteProps): ReactElement {
  return (
    <Row flex={1} gap="sm">
      <Icon glyph={icon} size={18} color={color} />
      <Column flex={1}>
        <Text variant="detail" weight="medium" color={color}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function CountRow({ count, ...noteProps }: NoteProps & { count: string }): ReactElement {
  return (
    <Row accessible gap="sm" style={styles.row}>
      <Note {...noteProps} />
      <Text variant="label" color={noteProps.color}>
        {count}
      </Text>
    </Row>
  );
}

interface ShortfallRowProps {
  material: Material;
  shortfall: Shortfall;
}

export function ShortfallRow({ material, shortfall }: ShortfallRowProps): ReactElement {
  const localizer = useLocalizer();
  const { pushScreen } = useProjectNavigation();
  return (
    <Pressable onPress={() => pushScreen(SHORTFALL_SCREENS[shortfall.reason], material)}>
      <Row gap="sm" style={[styles.row, styles.touchTarget]}>
        <Note
          icon={TriangleAlert}
          color="warning"
          title={describeShortfall(shortfall, localizer)}
          detail={formatShortfallMarks(shortfall)}
        />
        <Icon glyph={ChevronRight} color="textSecondary" />
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 42, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  touchTarget: { minHeight: TOUCH_TARGET },
});
