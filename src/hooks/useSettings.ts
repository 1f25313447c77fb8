import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { AppSettings } from '@/services/model/appSettings';

import { useStores } from './useStores';

export function useSettings(): AppSettings {
  return useStore(useStores().settingsStore, ({ value }) => value);
}

export function useUpdateSettings(): (changes: Partial<AppSettings>) => void {
  const updateValue = useStore(useStores().settingsStore, (state) => state.updateValue);
  return useCallback(
    (changes) => updateValue((settings) => ({ ...settings, ...changes })),
    [updateValue],
  );
}
