import { getLocales } from 'expo-localization';

import type { Services } from './types';

export const localization: Services['localization'] = {
  getPreferredLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
};
