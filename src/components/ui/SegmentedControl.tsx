import type { ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';

import { Column, Row } from './Flex';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { createStyles, RADII, SPACING, TOUCH_TARGET } from './theme';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectOption(option: Value): void {
    haptics.playFeedback('selection');
    onChange(option);
  }

  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => selectOption(option)}
          style={styles.target}
        >
          <Column justify="center" style={[styles.segment, option === value && styles.selected]}>
            <Text
              variant="label"
              align="center"
              color={option === value ? 'text' : 'textSecondary'}
            >
              {getOptionLabel(option)}
            </Text>
          </Column>
        </Pressable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: RADII.field, backgroundColor: colors.tint },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field - SEGMENT_INSET,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.surface, borderColor: colors.inputBorder },
}));
