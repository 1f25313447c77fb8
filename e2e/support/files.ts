import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

type ChosenFiles = Parameters<FileChooser['setFiles']>[0];
type Action = () => Promise<unknown>;

export interface DownloadedFile {
  name: string;
  bytes: Buffer;
  text: string;
}

export function createUpload(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** Answers the file or directory dialog that `openDialog` opens. */
export async function chooseFiles(page: Page, openDialog: Action, files: ChosenFiles) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openDialog()]);
  await fileChooser.setFiles(files);
}

/** Returns the file that `action` shares or saves. */
export async function captureDownload(page: Page, action: Action): Promise<DownloadedFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, text: bytes.toString() };
}

/** Returns the HTML that `action` sends to the print dialog. */
export async function capturePrintedHtml(page: Page, action: Action): Promise<string> {
  const [frame] = await Promise.all([
    page.waitForEvent('framenavigated', (candidate) => candidate.url().startsWith('blob:')),
    action(),
  ]);
  await frame.waitForLoadState();
  return frame.content();
}
