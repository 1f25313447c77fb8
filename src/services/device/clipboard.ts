import { getStringAsync } from 'expo-clipboard';

import type { Services } from './types';

export const clipboard: Services['clipboard'] = {
  // Resolves to an empty string when the user refuses the paste prompt on iOS.
  getText: () => getStringAsync(),
};
