import type { Display } from '@/services/device/types';

export const display: Display = {
  keepAwake() {
    // A browser refuses the lock for a hidden page or in power-saving mode.
    const wakeLock = navigator.wakeLock.request('screen').catch(() => null);
    return () => void wakeLock.then((sentinel) => sentinel?.release());
  },
  // A browser window has no orientation lock to lift.
  allowLandscape: () => () => {},
};
