import type { FileWriter } from '@/services/device/types';

import { createBlobFile, downloadFile } from './blobFile';

export const fileWriter: FileWriter = {
  writeFile: async (name, mimeType, content) => createBlobFile(name, mimeType, content),

  async saveFile(file) {
    downloadFile(file);
    return 'saved';
  },
};
