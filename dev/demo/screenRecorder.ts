import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

const ENCODER_OPTIONS =
  '-vf fps=20,scale=600:-2,format=yuv420p -c:v libx264 -preset slow -crf 27 -movflags +faststart';

/**
 * Takes screenshots of `page` as fast as it can until `performActions` ends, and encodes them with
 * ffmpeg, each for as long as it was on screen. Chromium's own screencast ignores the pixel ratio.
 */
export async function recordScreen(
  page: Page,
  { frameDirectory, outputPath }: { frameDirectory: string; outputPath: string },
  performActions: () => Promise<void>,
): Promise<void> {
  const playlistLines: string[] = [];
  let isRecording = true;

  async function captureFrames(): Promise<void> {
    while (isRecording) {
      const startMs = Date.now();
      const fileName = `${playlistLines.length}.jpg`;
      await page.screenshot({
        path: path.join(frameDirectory, fileName),
        quality: 95,
        caret: 'initial',
      });
      playlistLines.push(`file ${fileName}\nduration ${(Date.now() - startMs) / 1000}`);
    }
  }

  mkdirSync(frameDirectory, { recursive: true });
  await Promise.all([captureFrames(), performActions().finally(() => (isRecording = false))]);

  const playlistPath = path.join(frameDirectory, 'frames.txt');
  writeFileSync(playlistPath, playlistLines.join('\n'));
  const inputOptions = ['-y', '-loglevel', 'error', '-f', 'concat', '-i', playlistPath];
  execFileSync('ffmpeg', [...inputOptions, ...ENCODER_OPTIONS.split(' '), outputPath]);
}
