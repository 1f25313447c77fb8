import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { Plan } from '@/services/model/plan';
import {
  createCutFilter,
  type CutFilter,
  type NumberedProgram,
  type ProgramRange,
  searchPrograms,
} from '@/services/planning/programs/programSearch';

export type SearchFieldName = 'from' | 'to' | 'query';

export interface ProgramSearch {
  /** The field that opened the search, or `null` while it is closed. */
  openedBy: SearchFieldName | null;
  texts: Record<SearchFieldName, string>;
  range: ProgramRange;
  cutFilter: CutFilter | null;
  matches: NumberedProgram[];
  openSearch: (field: SearchFieldName) => void;
  setText: (field: SearchFieldName, text: string) => void;
  /** Also clears the fields. */
  closeSearch: () => void;
}

const EMPTY_TEXTS = { from: '', to: '', query: '' };

function parseProgramNumber(digits: string): number | null {
  return digits === '' ? null : Number(digits);
}

export function useProgramSearch(plan: Plan | null): ProgramSearch {
  const localizer = useLocalizer();
  const [openedBy, setOpenedBy] = useState<SearchFieldName | null>(null);
  const [texts, setTexts] = useState(EMPTY_TEXTS);

  // A new calculation starts with its summary in view. An edit keeps the search.
  const [searchedCreatedAt, setSearchedCreatedAt] = useState(plan?.createdAt);
  if (plan?.createdAt !== searchedCreatedAt) {
    setSearchedCreatedAt(plan?.createdAt);
    setOpenedBy(null);
    setTexts(EMPTY_TEXTS);
  }

  const result = useMemo(() => {
    const range = { from: parseProgramNumber(texts.from), to: parseProgramNumber(texts.to) };
    const cutFilter = createCutFilter(texts.query, localizer);
    return { range, cutFilter, matches: plan ? searchPrograms(plan, range, cutFilter) : [] };
  }, [plan, texts, localizer]);

  function openSearch(field: SearchFieldName): void {
    setOpenedBy((current) => current ?? field);
  }

  function setText(field: SearchFieldName, text: string): void {
    const value = field === 'query' ? text : text.replace(/\D/g, '');
    openSearch(field);
    setTexts((current) => ({ ...current, [field]: value }));
  }

  const closeSearch = useCallback(() => {
    Keyboard.dismiss();
    setOpenedBy(null);
    setTexts(EMPTY_TEXTS);
  }, []);

  return { ...result, openedBy, texts, openSearch, setText, closeSearch };
}
