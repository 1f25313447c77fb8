import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { SaveSubject } from '@/services/storage/saveQueue';

import { showToast } from './toast';
import { useLocalizer } from './useLocalizer';
import { useStores } from './useStores';

export function useSaveStatus(): { unsavedSubject: SaveSubject | null; retrySave: () => void } {
  const { statusStore, saveQueue } = useStores();
  const unsavedSubject = useStore(statusStore, (state) => state.unsavedSubject);
  return { unsavedSubject, retrySave: saveQueue.retryFailedTasks };
}

/** Announces a failed write, and retries whenever the user leaves the app or returns to it. */
export function useSaveFailureHandling(): void {
  const { t } = useLocalizer();
  const { unsavedSubject, retrySave } = useSaveStatus();
  useEffect(() => {
    if (!unsavedSubject) return undefined;
    showToast({ message: t(`common.saveFailed.${unsavedSubject}`), tone: 'error' });
    const subscription = AppState.addEventListener('change', retrySave);
    return () => subscription.remove();
  }, [unsavedSubject, retrySave, t]);
}
