import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { usePieceActions } from '@/hooks/pieces/usePieceActions';
import type { PieceSelection } from '@/hooks/pieces/usePieceSelection';
import { useLocalizer } from '@/hooks/useLocalizer';

import { ChangeMaterialSheet } from './ChangeMaterialSheet';

/** The actions on the selected rows. Each ends the selection. */
export function SelectionFooter({ selection }: { selection: PieceSelection }): ReactElement {
  const { selectedPieces, endSelection } = selection;
  const { t } = useLocalizer();
  const actions = usePieceActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function setLocked(isLocked: boolean): void {
    actions.setLocked(selectedPieces, isLocked);
    endSelection();
  }

  function deleteSelection(): void {
    actions.deletePieces(selectedPieces);
    endSelection();
  }

  const buttons: ButtonProps[] = [
    { icon: Lock, label: t('pieces.selection.lock'), onPress: () => setLocked(true) },
    { icon: LockOpen, label: t('pieces.selection.unlock'), onPress: () => setLocked(false) },
    { icon: Replace, label: t('pieces.entry.material'), onPress: () => setIsSheetOpen(true) },
    { icon: Trash, label: t('common.delete'), variant: 'danger', onPress: deleteSelection },
  ];
  return (
    <Row wrap gap="sm" align="stretch">
      {buttons.map((button) => (
        <Button
          key={button.label}
          variant="secondary"
          size="small"
          fillsRow
          disabled={selectedPieces.length === 0}
          style={styles.button}
          {...button}
        />
      ))}
      {isSheetOpen && (
        <ChangeMaterialSheet
          pieces={selectedPieces}
          onChanged={endSelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Two to a line.
  button: { flexBasis: '40%' },
});
