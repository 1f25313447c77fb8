import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { createStyles } from './theme';

const INDICATOR_SIZE = 22;

interface SelectionProps {
  isSelected: boolean;
}

type ChoiceRowProps = SelectionProps & Omit<ListRowProps, 'leading'>;

export function RadioIndicator({ isSelected }: SelectionProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.indicator, styles.radio, isSelected && styles.selectedRadio]} />;
}

export function CheckIndicator({ isSelected }: SelectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.indicator, isSelected && styles.selectedCheck]}>
      {isSelected && <Icon glyph={Check} size={16} color="onAccent" />}
    </View>
  );
}

export function RadioRow({ isSelected, ...rowProps }: ChoiceRowProps): ReactElement {
  const indicator = <RadioIndicator isSelected={isSelected} />;
  return <ListRow role="radio" aria-checked={isSelected} leading={indicator} {...rowProps} />;
}

export function CheckRow({ isSelected, ...rowProps }: ChoiceRowProps): ReactElement {
  const indicator = <CheckIndicator isSelected={isSelected} />;
  return <ListRow role="checkbox" aria-checked={isSelected} leading={indicator} {...rowProps} />;
}

const useStyles = createStyles((colors) => ({
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  radio: { borderRadius: INDICATOR_SIZE / 2 },
  selectedRadio: { borderWidth: 7, borderColor: colors.accent, backgroundColor: colors.surface },
  selectedCheck: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
