import { Directory } from 'expo-file-system';

import { ignoreErrorCodes } from './nativeErrors';

const ANDROID_DISMISSAL_CODE = 'ERR_PICKER_CANCELLED';
const IOS_DISMISSAL_CODE = 'ERR_FILE_PICKING_CANCELLED';

// A second call throws on iOS, and opens a second dialog on Android.
let isDialogOpen = false;

/** Resolves to `null` when the dialog is dismissed or already open. */
export async function showDirectoryDialog(): Promise<Directory | null> {
  if (isDialogOpen) return null;
  isDialogOpen = true;
  try {
    return await ignoreErrorCodes(Directory.pickDirectoryAsync(), [
      ANDROID_DISMISSAL_CODE,
      IOS_DISMISSAL_CODE,
    ]);
  } finally {
    isDialogOpen = false;
  }
}
