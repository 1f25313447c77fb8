import { useStore } from 'zustand';

import { createLocalizer, type Localizer } from '@/services/i18n/localizer';
import type { AppSettings } from '@/services/model/appSettings';

import { useStores } from './useStores';

const localizers = new Map<string, Localizer>();

function getLocalizer({ language, unitSystem }: AppSettings): Localizer {
  const key = `${language} ${unitSystem}`;
  const localizer = localizers.get(key) ?? createLocalizer(language, unitSystem);
  localizers.set(key, localizer);
  return localizer;
}

/** Returns the same object until the language or the units change. */
export function useLocalizer(): Localizer {
  return useStore(useStores().settingsStore, ({ value }) => getLocalizer(value));
}
