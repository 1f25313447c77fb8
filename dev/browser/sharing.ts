import type { Sharing } from '@/services/device/types';

import { createBlobFile, downloadFile } from './blobFile';

/** Whatever the phone would hand to the share sheet is downloaded. */
export const sharing: Sharing = {
  isAvailable: async () => true,
  shareFile: async (file) => downloadFile(file),
  shareText: async (text) => downloadFile(createBlobFile('shared-text.txt', 'text/plain', text)),
};
