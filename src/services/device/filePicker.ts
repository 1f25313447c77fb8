import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { showDirectoryDialog } from './directoryDialog';
import { ignoreErrorCodes } from './nativeErrors';
import type { FilePicker, InputFile } from './types';

const DIALOG_ALREADY_OPEN_CODE = 'ERR_PICKING_IN_PROGRESS';

function convertToInputFile(file: File, name: string): InputFile {
  return {
    name,
    // On Android each size is a blocking query to another process, so it is read on demand.
    get sizeBytes() {
      return file.size;
    },
    readBytes: () => file.bytes(),
  };
}

function listFiles(directory: Directory, maxFileCount: number): File[] {
  const files: File[] = [];
  for (const entry of directory.list()) {
    if (files.length >= maxFileCount) break;
    if (entry.name.startsWith('.')) continue;
    if (entry instanceof Directory) files.push(...listFiles(entry, maxFileCount - files.length));
    else files.push(entry);
  }
  return files;
}

export const filePicker: FilePicker = {
  async pickFiles() {
    const selection = getDocumentAsync({
      // The dialog filters by MIME type, and .nc1 and .kss have none.
      type: '*/*',
      multiple: true,
      // iOS hands over temporary copies that it may delete at any time. Android's URIs stay
      // readable, and copying them would block its main thread.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    const result = await ignoreErrorCodes(selection, [DIALOG_ALREADY_OPEN_CODE]);
    const assets = result?.assets ?? [];
    return assets.map((asset) => convertToInputFile(new File(asset.uri), asset.name));
  },

  async pickDirectory(maxFileCount) {
    const directory = await showDirectoryDialog();
    if (!directory) return [];
    return listFiles(directory, maxFileCount).map((file) => convertToInputFile(file, file.name));
  },

  // The name is the URI's last segment, which for some Android providers is only an id. Copying
  // the file to a directory would reveal its display name, but expo-file-system joins that name to
  // the path unchecked, which would let the sender write anywhere in the app's storage.
  async openUri(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`uri names no readable file: ${uri}`);
    return convertToInputFile(file, file.name);
  },
};
