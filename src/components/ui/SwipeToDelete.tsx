import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useServices } from '@/hooks/useServices';

import { Column } from './Flex';
import { Icon } from './Icon';
import { createStyles, SPACING } from './theme';

const DELETE_THRESHOLD = 96;

/** Wider than any screen, which leaves a drag to the right to the iOS back gesture. */
const UNREACHABLE_OFFSET = 10_000;

interface SwipeToDeleteProps {
  /** Identifies the row, whose `testID` is `swipeable-ITEM_ID`. */
  itemId: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A shortcut only: the row also offers its deletion as a button, and the deletion has an Undo. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const [deletionCount, setDeletionCount] = useState(0);
  return (
    <Swipeable
      // A list recycles a deleted row, which must not stay open. Keying by `itemId` would also
      // rebuild the gestures of every row that scrolls into view.
      key={deletionCount}
      testID={`swipeable-${itemId}`}
      rightThreshold={DELETE_THRESHOLD}
      dragOffsetFromLeftEdge={UNREACHABLE_OFFSET}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <Column flex={1} align="flex-end" justify="center" style={styles.action}>
          <Icon glyph={Trash} size={22} color="error" />
        </Column>
      )}
      onSwipeableWillOpen={() => {
        setDeletionCount(deletionCount + 1);
        haptics.playFeedback('impact');
        onDelete();
      }}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { backgroundColor: colors.surface },
  action: { paddingRight: SPACING.xl, backgroundColor: colors.errorSurface },
}));
