import { type Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { allocateCacheFile } from './cacheFile';
import { showDirectoryDialog } from './directoryDialog';
import type { FileWriter } from './types';

function findUnusedName(directory: Directory, { name, extension }: File): string {
  const stem = name.slice(0, name.length - extension.length);
  let candidateName = name;
  for (let copyNumber = 1; new File(directory, candidateName).exists; copyNumber += 1) {
    candidateName = `${stem} (${copyNumber})${extension}`;
  }
  return candidateName;
}

export const fileWriter: FileWriter = {
  async writeFile(name, mimeType, content) {
    const file = allocateCacheFile(name);
    file.write(content);
    return { uri: file.uri, name: file.name, mimeType };
  },

  async saveFile({ uri, name, mimeType }) {
    const directory = await showDirectoryDialog();
    if (!directory) return 'dismissed';

    const source = new File(uri);
    const content = await source.bytes();
    // For a name that is in use, `createFile` throws on iOS and adds a number on Android.
    const savedName = Platform.OS === 'ios' ? findUnusedName(directory, source) : name;
    directory.createFile(savedName, mimeType).write(content);
    return 'saved';
  },
};
