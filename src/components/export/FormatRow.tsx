import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RadioIndicator } from '@/components/ui/ChoiceRows';
import { Row } from '@/components/ui/Flex';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SPACING, TOUCH_TARGET } from '@/components/ui/theme';

interface FormatRowProps {
  icon: Glyph;
  name: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio row whose description stands beside the name, or under it where the two do not fit. */
export function FormatRow(props: FormatRowProps): ReactElement {
  const { icon, name, description, isSelected, onPress } = props;
  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <Icon glyph={icon} />
      <Row flex={1} wrap style={styles.text}>
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <Text variant="detail" color="textSecondary" style={styles.description}>
          {description}
        </Text>
      </Row>
      <RadioIndicator isSelected={isSelected} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: 3,
  },
  text: { columnGap: SPACING.sm },
  // The minimum widths make all the rows of a list wrap together.
  name: { minWidth: 76 },
  description: { minWidth: 140, flexShrink: 1 },
});
