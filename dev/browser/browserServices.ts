import type { Services } from '@/services/device/types';

import { display } from './display';
import { filePicker } from './filePicker';
import { fileWriter } from './fileWriter';
import { createIndexedDbStore } from './indexedDbStore';
import { createPrinting } from './printing';
import { sharing } from './sharing';
import { createWorkerSolverRunner } from './solverRunner';

const VIBRATION_DURATION_MS = 10;

export function createBrowserServices(): Services {
  return {
    settingsStore: createIndexedDbStore('kerfbar-settings'),
    documentStore: createIndexedDbStore('kerfbar-documents'),
    filePicker,
    fileWriter,
    sharing,
    printing: createPrinting(),
    solverRunner: createWorkerSolverRunner(),
    display,
    clipboard: { getText: () => navigator.clipboard.readText() },
    connectivity: { isOnline: async () => navigator.onLine },
    browser: {
      async openUrl(url) {
        window.open(url, '_blank', 'noopener');
      },
    },
    // Safari and Firefox have no Vibration API.
    haptics: { playFeedback: () => navigator.vibrate?.(VIBRATION_DURATION_MS) },
    localization: {
      getPreferredLanguageCodes: () =>
        navigator.languages.map((languageTag) => new Intl.Locale(languageTag).language),
    },
    demoUrl: process.env.EXPO_PUBLIC_DEMO_URL || null,
  };
}
