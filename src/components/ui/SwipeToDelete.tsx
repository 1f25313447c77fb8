import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useServices } from '@/hooks/useServices';

import { Column } from './Flex';
import { Icon } from './Icon';
import { createStyles, SPACING } from './theme';

const DELETE_THRESHOLD = 96;

interface SwipeToDeleteProps {
  /** Keeps a recycled list row from showing another item's swipe. */
  itemId: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A shortcut only: the row also offers its deletion as a button, and the deletion has an Undo. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  return (
    <Swipeable
      key={itemId}
      rightThreshold={DELETE_THRESHOLD}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <Column flex={1} align="flex-end" justify="center" style={styles.action}>
          <Icon glyph={Trash} size={22} color="error" />
        </Column>
      )}
      onSwipeableOpen={() => {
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
