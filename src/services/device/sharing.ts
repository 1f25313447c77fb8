import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { ignoreErrorCodes } from './nativeErrors';
import type { Sharing } from './types';

const ANDROID_SHEET_ALREADY_OPEN_CODE = 'ERR_SHARING_IN_PROGRESS';

export const sharing: Sharing = {
  isAvailable: () => isAvailableAsync(),

  async shareFile({ uri, name, mimeType }) {
    await ignoreErrorCodes(shareAsync(uri, { mimeType, dialogTitle: name }), [
      ANDROID_SHEET_ALREADY_OPEN_CODE,
    ]);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
