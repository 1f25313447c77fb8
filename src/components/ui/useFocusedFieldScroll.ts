import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

/** Leaves the field's label in view above it. */
const LABEL_CLEARANCE = 32;

interface FocusedFieldScroll {
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
}

/** Scrolls the focused field to the top of a sheet once the keyboard has made the sheet shorter. */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);
  return { scrollRef, contentRef };
}
