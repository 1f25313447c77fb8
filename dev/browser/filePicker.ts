import type { FilePicker, InputFile } from '@/services/device/types';

type DialogOptions = Partial<Pick<HTMLInputElement, 'multiple' | 'webkitdirectory'>>;

function showFileDialog(options: DialogOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  return new Promise((resolve) => {
    const resolveSelection = (): void => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    document.body.append(input);
    input.click();
  });
}

function convertToInputFile(file: File): InputFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const filePicker: FilePicker = {
  async pickFiles() {
    const files = await showFileDialog({ multiple: true });
    return files.map(convertToInputFile);
  },

  async pickDirectory(maxFileCount) {
    const files = await showFileDialog({ webkitdirectory: true });
    return files.slice(0, maxFileCount).map(convertToInputFile);
  },

  async openUri(uri) {
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`Fetching uri ${uri} returned status ${response.status}.`);
    const { pathname } = new URL(response.url);
    const name = decodeURIComponent(pathname.slice(pathname.lastIndexOf('/') + 1));
    return convertToInputFile(new File([await response.blob()], name));
  },
};
