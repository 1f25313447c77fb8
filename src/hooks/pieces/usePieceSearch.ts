import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { Piece } from '@/services/model/piece';
import { type PieceGroup, searchPieceGroups } from '@/services/planning/project/pieceList';

export interface PieceSearch {
  /** `null` while the search is closed. */
  query: string | null;
  /** The query that the visible rows match. It follows `query` once typing pauses. */
  appliedQuery: string | null;
  visibleGroups: PieceGroup[];
  visiblePieces: Piece[];
  setQuery: (query: string) => void;
  endSearch: () => void;
}

export function usePieceSearch(groups: PieceGroup[]): PieceSearch {
  const localizer = useLocalizer();
  const [query, setQuery] = useState<string | null>(null);
  const appliedQuery = useDeferredValue(query);
  const matches = useMemo(() => {
    const visibleGroups = searchPieceGroups(groups, appliedQuery ?? '', localizer);
    return { visibleGroups, visiblePieces: visibleGroups.flatMap(({ pieces }) => pieces) };
  }, [groups, appliedQuery, localizer]);
  const endSearch = useCallback(() => setQuery(null), []);
  return { ...matches, query, appliedQuery, setQuery, endSearch };
}
