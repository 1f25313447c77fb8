import { Directory, Paths } from 'expo-file-system';

import { browser } from './browser';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { createDisplay } from './display';
import { filePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { fileWriter } from './fileWriter';
import { haptics } from './haptics';
import { localization } from './localization';
import { printing } from './printing';
import { settingsStore } from './settingsStore';
import { sharing } from './sharing';
import { createWorkletSolverRunner } from './solverRunner';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    settingsStore,
    documentStore: createFileStore(new Directory(Paths.document, 'store')),
    filePicker,
    fileWriter,
    sharing,
    printing,
    solverRunner: createWorkletSolverRunner(),
    display: createDisplay(),
    clipboard,
    connectivity: createConnectivity(),
    browser,
    haptics,
    localization,
    demoUrl: process.env.EXPO_PUBLIC_DEMO_URL || null,
  };
}
