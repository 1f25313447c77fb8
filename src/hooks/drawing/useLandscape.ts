import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/hooks/useServices';

/** Lets the phone turn to landscape while the caller is mounted and its screen has the focus. */
export function useLandscape(): void {
  const { display } = useServices();
  useFocusEffect(useCallback(() => display.allowLandscape(), [display]));
}
