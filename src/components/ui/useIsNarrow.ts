import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** Whether a small screen or large text leaves too little room for side-by-side labels. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
