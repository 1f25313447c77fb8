import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { usePieceActions } from '@/hooks/pieces/usePieceActions';
import { usePieceGroups } from '@/hooks/pieces/usePieceGroups';
import { usePieceSearch } from '@/hooks/pieces/usePieceSearch';
import { usePieceSelection } from '@/hooks/pieces/usePieceSelection';
import type { Piece } from '@/services/model/piece';
import type { PieceGroup } from '@/services/planning/project/pieceList';

import { ChangeMaterialSheet } from './ChangeMaterialSheet';
import { EntryFooter } from './EntryFooter';
import { GroupMenu } from './GroupMenu';
import { PieceList } from './PieceList';
import { PiecesHeader } from './PiecesHeader';
import { PieceSheet } from './PieceSheet';
import { SelectionFooter } from './SelectionFooter';

export function PiecesScreen(): ReactElement {
  const groups = usePieceGroups();
  const actions = usePieceActions();
  const search = usePieceSearch(groups);
  const selection = usePieceSelection(search.visiblePieces);
  const [addedPieceId, setAddedPieceId] = useState<string | null>(null);
  const [editedPiece, setEditedPiece] = useState<Piece | null>(null);
  const [menuGroup, setMenuGroup] = useState<PieceGroup | null>(null);
  const [piecesToChange, setPiecesToChange] = useState<Piece[] | null>(null);
  const isSearching = search.query !== null;
  const closeMaterialSheet = (): void => setPiecesToChange(null);

  const footer = selection.isSelecting ? (
    <SelectionFooter selection={selection} />
  ) : (
    !isSearching && <EntryFooter groups={groups} onPieceAdded={setAddedPieceId} />
  );
  return (
    <Screen
      header={<PiecesHeader search={search} selection={selection} />}
      footer={footer}
      resizesForKeyboard
    >
      <PieceList
        groups={search.visibleGroups}
        query={search.appliedQuery}
        addedPieceId={addedPieceId}
        selection={selection}
        actions={actions}
        onEditPiece={setEditedPiece}
        onOpenGroupMenu={setMenuGroup}
      />
      {editedPiece && (
        <PieceSheet key={editedPiece.id} piece={editedPiece} onClose={() => setEditedPiece(null)} />
      )}
      {menuGroup && (
        <GroupMenu
          group={menuGroup}
          onChangeMaterial={setPiecesToChange}
          onSelect={selection.togglePieces}
          onClose={() => setMenuGroup(null)}
        />
      )}
      {piecesToChange && (
        <ChangeMaterialSheet
          pieces={piecesToChange}
          onChanged={closeMaterialSheet}
          onClose={closeMaterialSheet}
        />
      )}
    </Screen>
  );
}
