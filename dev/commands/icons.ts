// Renders the icons and the splash image from assets/icons/mark.svg.

import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../e2e/support/browser';

const ICON_DIRECTORY = path.join(__dirname, '..', '..', 'assets', 'icons');
const ICON_SIZE_PX = 1024;

// Android shows the central 72 of an adaptive icon's 108 dp, and may mask that to a circle.
const ADAPTIVE_STYLE = 'svg { scale: 0.6 }';

const ICON_STYLES = {
  'icon.png': 'body { background: #171C24 }',
  'adaptive-icon.png': ADAPTIVE_STYLE,
  'monochrome-icon.png': `${ADAPTIVE_STYLE} path { fill: white }`,
  'splash-icon.png': '',
};

async function renderIcons(): Promise<void> {
  const markSvg = await readFile(path.join(ICON_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
  for (const [fileName, style] of Object.entries(ICON_STYLES)) {
    await page.setContent(`<style>body { margin: 0 } ${style}</style>${markSvg}`);
    await page.screenshot({ path: path.join(ICON_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
