import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/Button';
import { CheckIndicator } from '@/components/ui/ChoiceRows';
import { Row } from '@/components/ui/Flex';
import { Pressable } from '@/components/ui/Pressable';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { createStyles, SPACING } from '@/components/ui/theme';
import type { PieceActions } from '@/hooks/pieces/usePieceActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Localizer } from '@/services/i18n/localizer';
import type { Piece } from '@/services/model/piece';

import type { PieceDescription } from './describePiece';
import { PieceSummary } from './PieceSummary';

interface PieceRowProps extends PieceDescription {
  piece: Piece;
  /** `null` unless rows are being selected. */
  isSelected: boolean | null;
  actions: PieceActions;
  onEdit: (piece: Piece) => void;
  onToggleSelection: (pieces: Piece[]) => void;
}

function getSpokenLabel(piece: Piece, detail: string, localizer: Localizer): string {
  const { t, formatMark, formatLengthWithUnit } = localizer;
  const parts = [
    formatMark(piece.mark),
    formatLengthWithUnit(piece.lengthMm),
    t('common.pieces', { count: piece.quantity }),
    detail,
    piece.machining.length > 0 && t('pieces.row.machining'),
  ];
  return parts.filter(Boolean).join(', ');
}

export const PieceRow = memo(function PieceRow(props: PieceRowProps): ReactElement {
  const { piece, status, detail, isSelected, actions, onEdit, onToggleSelection } = props;
  const { isLocked } = piece;
  const styles = useStyles();
  const localizer = useLocalizer();
  const label = getSpokenLabel(piece, detail, localizer);
  const mark = localizer.formatMark(piece.mark);
  const summary = <PieceSummary piece={piece} status={status} detail={detail} />;

  if (isSelected !== null) {
    return (
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onToggleSelection([piece])}
        style={[styles.target, styles.selectable, isSelected && styles.selected]}
      >
        <CheckIndicator isSelected={isSelected} />
        {summary}
      </Pressable>
    );
  }
  return (
    <SwipeToDelete itemId={piece.id} onDelete={() => actions.deletePieces([piece])}>
      <Row style={isLocked && styles.locked}>
        <Pressable
          aria-label={label}
          onPress={() => onEdit(piece)}
          onLongPress={() => onToggleSelection([piece])}
          style={[styles.target, styles.editable]}
        >
          {summary}
        </Pressable>
        <IconButton
          icon={isLocked ? Lock : LockOpen}
          label={localizer.t(isLocked ? 'pieces.row.unlock' : 'pieces.row.lock', { mark })}
          color={isLocked ? 'text' : 'textSecondary'}
          onPress={() => actions.setLocked([piece], !isLocked)}
          style={styles.lockButton}
        />
      </Row>
    </SwipeToDelete>
  );
});

const useStyles = createStyles((colors) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  editable: { flex: 1 },
  selectable: { paddingRight: SPACING.lg },
  selected: { backgroundColor: colors.accentSurface },
  locked: { backgroundColor: colors.background },
  lockButton: { marginHorizontal: 2 },
}));
