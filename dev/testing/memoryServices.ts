import type { HapticFeedback } from '@/services/device/types';

import { createDirectSolverRunner } from './directSolverRunner';
import {
  createMemoryFilePicker,
  createMemoryFileWriter,
  createMemoryPrinting,
  createMemorySharing,
} from './memoryFiles';
import { createMemoryStore } from './memoryStore';

export interface MemoryServicesOptions {
  languageCodes?: string[];
  clipboardText?: string;
  isOnline?: boolean;
  isSharingAvailable?: boolean;
  demoUrl?: string | null;
}

export type MemoryServices = ReturnType<typeof createMemoryServices>;

/** Counts the effects that have begun and not yet ended. */
function createMemoryDisplay() {
  const display = {
    keepAwakeCount: 0,
    allowLandscapeCount: 0,
    keepAwake() {
      display.keepAwakeCount += 1;
      return () => {
        display.keepAwakeCount -= 1;
      };
    },
    allowLandscape() {
      display.allowLandscapeCount += 1;
      return () => {
        display.allowLandscapeCount -= 1;
      };
    },
  };
  return display;
}

/** Services that keep everything in memory and record what the app asked of them. */
export function createMemoryServices({
  languageCodes = ['en'],
  clipboardText = '',
  isOnline = true,
  isSharingAvailable = true,
  demoUrl = null,
}: MemoryServicesOptions = {}) {
  const openedUrls: string[] = [];
  const playedFeedback: HapticFeedback[] = [];
  return {
    settingsStore: createMemoryStore(),
    documentStore: createMemoryStore(),
    filePicker: createMemoryFilePicker(),
    fileWriter: createMemoryFileWriter(),
    sharing: createMemorySharing(isSharingAvailable),
    printing: createMemoryPrinting(),
    solverRunner: createDirectSolverRunner(),
    display: createMemoryDisplay(),
    clipboard: { getText: async () => clipboardText },
    connectivity: { isOnline: async () => isOnline },
    browser: { openedUrls, openUrl: async (url: string) => void openedUrls.push(url) },
    haptics: {
      playedFeedback,
      playFeedback: (feedback: HapticFeedback) => void playedFeedback.push(feedback),
    },
    localization: { getPreferredLanguageCodes: () => languageCodes },
    demoUrl,
  };
}
