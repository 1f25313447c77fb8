import CircleDot from 'lucide-react-native/icons/circle-dot';
import Crosshair from 'lucide-react-native/icons/crosshair';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pill from 'lucide-react-native/icons/pill';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import SquareSquare from 'lucide-react-native/icons/square-square';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardSegment, RowCard } from '@/components/ui/Card';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { createStyles, TOUCH_TARGET } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { FeatureGroup, FeatureSpec, PieceGeometry } from '@/services/drawing/geometry/types';
import { describeGroup, describeLocation } from '@/services/drawing/piece/describeFeatures';

const ICONS: Record<FeatureSpec['type'], Glyph> = {
  HOLE: CircleDot,
  SLOT: Pill,
  OPENING: SquareSquare,
  NOTCH: SquareDashed,
  POCKET: SquareDashed,
  ANGLED_CUT: TriangleRight,
  TEXT_MARKING: Type,
  LINE_MARKING: PenLine,
  PUNCH_MARK: Crosshair,
};

interface MachiningListProps {
  geometry: PieceGeometry;
  highlightedGroupId: string | null;
  onHighlight: (groupId: string | null) => void;
}

/** Scrolls under the drawing, so that a row and the features that it highlights show together. */
export function MachiningList(props: MachiningListProps): ReactElement {
  const {
    geometry: { groups, section },
    highlightedGroupId,
    onHighlight,
  } = props;
  const styles = useStyles();
  const localizer = useLocalizer();

  const renderRow = (group: FeatureGroup, index: number): ReactElement => {
    const isHighlighted = group.id === highlightedGroupId;
    return (
      <CardSegment isFirst={index === 0} isLast={index === groups.length - 1}>
        <ListRow
          title={describeGroup(group, localizer)}
          leading={
            <Icon glyph={ICONS[group.spec.type]} color={isHighlighted ? 'accentText' : 'text'} />
          }
          trailing={
            <Text variant="detail" color="textSecondary" align="right" style={styles.location}>
              {describeLocation(group, section, localizer)}
            </Text>
          }
          aria-selected={isHighlighted}
          onPress={() => onHighlight(isHighlighted ? null : group.id)}
          style={[styles.row, isHighlighted && styles.highlightedRow]}
        />
      </CardSegment>
    );
  };

  return (
    <View style={styles.frame}>
      <List
        data={groups}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListEmptyComponent={
          <RowCard>
            <ListRow
              title={localizer.t('drawing.noMachining')}
              leading={<Icon glyph={RectangleHorizontal} />}
              style={styles.row}
            />
          </RowCard>
        }
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The same for every piece, so that Next stays under the thumb.
  frame: { height: '26%' },
  row: { minHeight: TOUCH_TARGET, paddingVertical: 2 },
  highlightedRow: { backgroundColor: colors.accentSurface },
  location: { maxWidth: '38%' },
}));
