import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// On Android, a sheet's drag would take the gesture from React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from './theme';

/** One line of chips, which scrolls sideways and leaves the keyboard open. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  content: { gap: SPACING.sm },
});
