import { openBrowserAsync } from 'expo-web-browser';

import type { Services } from './types';

export const browser: Services['browser'] = {
  async openUrl(url) {
    await openBrowserAsync(url);
  },
};
