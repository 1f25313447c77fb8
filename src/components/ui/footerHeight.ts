import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

/** The height of the focused screen's footer, which toasts stay above. */
export const useFooterHeight = create<number>(() => 0);

/** Returns the `onLayout` handler for the view that holds a screen's footer. */
export function useFooterLayoutHandler(): (event: LayoutChangeEvent) => void {
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => useFooterHeight.setState(height), [height]));
  return (event) => setHeight(event.nativeEvent.layout.height);
}
