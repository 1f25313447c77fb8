import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';

import { CardSegment } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import type { PieceActions } from '@/hooks/pieces/usePieceActions';
import type { PieceSelection } from '@/hooks/pieces/usePieceSelection';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getMaterialKey } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import type { PieceGroup } from '@/services/planning/project/pieceList';

import { describePiece } from './describePiece';
import { GroupHeader } from './GroupHeader';
import { JobSetupLink } from './JobSetupLink';
import { NoMatchingPieces, NoPieces } from './NoPieces';
import { PieceRow } from './PieceRow';

/** A row, or the header of its group when `piece` is `null`. */
interface ListItem {
  group: PieceGroup;
  piece: Piece | null;
}

interface PieceListProps {
  groups: PieceGroup[];
  /** `null` while the search is closed. */
  query: string | null;
  /** Scrolled into view once. */
  addedPieceId: string | null;
  selection: PieceSelection;
  actions: PieceActions;
  onEditPiece: (piece: Piece) => void;
  onOpenGroupMenu: (group: PieceGroup) => void;
}

function listItems(groups: PieceGroup[]): ListItem[] {
  return groups.flatMap((group) => [null, ...group.pieces].map((piece) => ({ group, piece })));
}

function getItemKey({ group, piece }: ListItem): string {
  return piece?.id ?? getMaterialKey(group.material);
}

function getItemType({ piece }: ListItem): string {
  return piece ? 'piece' : 'header';
}

export const PieceList = memo(function PieceList(props: PieceListProps): ReactElement {
  const { groups, query, addedPieceId, selection, actions, onEditPiece, onOpenGroupMenu } = props;
  const { isSelecting, areSelected, togglePieces } = selection;
  const isSearching = query !== null;
  const localizer = useLocalizer();
  const items = useMemo(() => listItems(groups), [groups]);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const revealedIdRef = useRef(addedPieceId);

  useEffect(() => {
    if (query) listRef.current?.scrollToTop();
  }, [query]);

  useEffect(() => {
    if (addedPieceId === revealedIdRef.current) return;
    const index = items.findIndex(({ piece }) => piece?.id === addedPieceId);
    if (index < 0) return;
    revealedIdRef.current = addedPieceId;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [items, addedPieceId]);

  function renderItem({ item: { group, piece } }: { item: ListItem }): ReactElement {
    const { pieces } = group;
    const isSelected = isSelecting ? areSelected(piece ? [piece] : pieces) : null;
    if (!piece) {
      const handlePress = (): void => (isSelecting ? togglePieces(pieces) : onOpenGroupMenu(group));
      return <GroupHeader group={group} isSelected={isSelected} onPress={handlePress} />;
    }
    return (
      <CardSegment isFirst={piece === pieces[0]} isLast={piece === pieces[pieces.length - 1]}>
        <PieceRow
          {...describePiece(piece, group, localizer)}
          piece={piece}
          isSelected={isSelected}
          actions={actions}
          onEdit={onEditPiece}
          onToggleSelection={togglePieces}
        />
      </CardSegment>
    );
  }

  return (
    <List
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      // The iOS keyboard has no key that closes it.
      keyboardDismissMode={Platform.select({ ios: 'on-drag' })}
      ListHeaderComponent={isSearching ? null : JobSetupLink}
      ListEmptyComponent={isSearching ? NoMatchingPieces : NoPieces}
    />
  );
});
