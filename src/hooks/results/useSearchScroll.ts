import type { FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { ProgramSearch } from './useProgramSearch';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface SearchScroll<Item> {
  listProps: { ref: Ref<FlashListRef<Item>>; onScroll: (event: ScrollEvent) => void };
  /** The `onLayout` handler of the list's header, which ends with the search bar. */
  measureHeader: (event: LayoutChangeEvent) => void;
  isHeaderHidden: boolean;
  revealSearch: () => void;
}

/** Scrolls a list to its search fields when the search opens, and tells when they are out of view. */
export function useSearchScroll<Item>({ openedBy, openSearch }: ProgramSearch): SearchScroll<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const headerHeightRef = useRef(Infinity);
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);

  useEffect(() => {
    if (openedBy) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [openedBy]);

  function trackScroll({ nativeEvent }: ScrollEvent): void {
    setIsHeaderHidden(nativeEvent.contentOffset.y > headerHeightRef.current);
  }

  function measureHeader({ nativeEvent }: LayoutChangeEvent): void {
    headerHeightRef.current = nativeEvent.layout.height;
  }

  function revealSearch(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    openSearch('query');
  }

  const listProps = { ref: listRef, onScroll: trackScroll };
  return { listProps, measureHeader, isHeaderHidden, revealSearch };
}
