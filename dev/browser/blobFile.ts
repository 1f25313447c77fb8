import type { OutputFile } from '@/services/device/types';

/** The file lives until the page is unloaded. */
export function createBlobFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array,
): OutputFile {
  const part = typeof content === 'string' ? content : new Uint8Array(content);
  return { uri: URL.createObjectURL(new Blob([part], { type: mimeType })), name, mimeType };
}

export function downloadFile(file: OutputFile): void {
  Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
}
