import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

/**
 * Counts the user's returns to this screen. A form reads the project again when the count changes,
 * because a screen above it may have edited the same values.
 */
export function useReturnCount(): number {
  const focusCountRef = useRef(0);
  const [returnCount, setReturnCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      setReturnCount(focusCountRef.current);
      focusCountRef.current += 1;
    }, []),
  );
  return returnCount;
}
