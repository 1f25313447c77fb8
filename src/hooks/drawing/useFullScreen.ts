import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { useServices } from '@/hooks/useServices';

/** In full screen the phone may turn to landscape, and Android's Back leaves only full screen. */
export function useFullScreen(): [boolean, (isFullScreen: boolean) => void] {
  const { display } = useServices();
  const [isFullScreen, setIsFullScreen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isFullScreen) return undefined;
      const restoreOrientation = display.allowLandscape();
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsFullScreen(false);
        return true;
      });
      return () => {
        subscription.remove();
        restoreOrientation();
      };
    }, [display, isFullScreen]),
  );

  return [isFullScreen, setIsFullScreen];
}
