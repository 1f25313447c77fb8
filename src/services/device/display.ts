import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

import { createId } from '@/utils/id';

import type { Display } from './types';

const MIN_TABLET_WIDTH_DP = 600;

function isTablet(): boolean {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_TABLET_WIDTH_DP;
}

/** A tablet rotates freely. A phone stays in portrait unless a screen allows landscape. */
export function createDisplay(): Display {
  let landscapeRequestCount = 0;

  function updateOrientationLock(): void {
    const canRotate = landscapeRequestCount > 0 || isTablet();
    const lock = canRotate ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP;
    lockAsync(lock).catch(console.warn);
  }

  updateOrientationLock();

  return {
    keepAwake() {
      const tag = createId();
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => {
        deactivateKeepAwake(tag).catch(console.warn);
      };
    },

    allowLandscape() {
      landscapeRequestCount += 1;
      updateOrientationLock();
      return () => {
        landscapeRequestCount -= 1;
        updateOrientationLock();
      };
    },
  };
}
