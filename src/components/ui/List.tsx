import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

/** A screen's virtualised list. Rows are recycled, so they keep no state of their own. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  // The screen's transition starts at once, and the rows render while it runs.
  const isMounted = useDeferredValue(true, false);
  if (!isMounted) return <View style={styles.placeholder} />;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Otherwise a row restored at the top, by Undo or a cleared search, lands out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function ListGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  placeholder: { flex: 1 },
  gap: { height: SPACING.md },
});
