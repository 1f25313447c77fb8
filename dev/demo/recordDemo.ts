// Usage: npm run demo
// Records assets/demo.mp4, a captioned walk through the preview. Needs ffmpeg on PATH.
import path from 'node:path';

import { type Locator, type Page, test } from '@playwright/test';

import { recordScreen } from './screenRecorder';

const OUTPUT_PATH = path.join(__dirname, '../../assets/demo.mp4');
const TAP_MS = 280;

const OVERLAY_STYLES = `
  #root { height: calc(100% - 84px) }
  body::after {
    content: attr(data-caption); position: fixed; inset: auto 0 0; height: 84px; padding: 0 24px;
    display: grid; place-items: center; text-align: center; background: #171C24; color: #F4F6F8;
    font: 19px/25px IBMPlexSans_500Medium;
  }
  [data-tapped] { outline: 4px solid #FF7A1A; outline-offset: -2px; filter: brightness(0.92) }`;

async function showCaption(page: Page, caption: string, durationMs: number): Promise<void> {
  await page.evaluate((text) => (document.body.dataset.caption = text), caption);
  await page.waitForTimeout(durationMs);
}

async function tapControl(control: Locator): Promise<void> {
  await control.evaluate(async (element, durationMs) => {
    element.dataset.tapped = '';
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    delete element.dataset.tapped;
  }, TAP_MS);
  await control.click();
}

async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names)
    await tapControl(page.getByRole('button', { name, exact: true }).first());
}

async function typeText(page: Page, name: string, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name, exact: true });
  await field.clear();
  await field.pressSequentially(text, { delay: 45 });
}

async function showTypedJob(page: Page): Promise<void> {
  await showCaption(page, 'From a piece list to the fewest bars', 1600);
  await tapButtons(page, 'New calculation');
  await showCaption(page, 'Name the profile. Its weight fills itself in', 0);
  await typeText(page, 'Project name', 'Gate frame');
  await typeText(page, 'Profile', 'SHS80X4');
  await page.waitForTimeout(700);
  await tapButtons(page, 'Continue');

  await showCaption(page, 'Type the pieces, or import DSTV, KISS or a spreadsheet', 400);
  for (const [lengthText, quantityText] of Object.entries({ 1700: '4', 2500: '2' })) {
    await typeText(page, 'Length', lengthText);
    await typeText(page, 'Qty', quantityText);
    await tapButtons(page, 'Add piece');
  }
  await tapButtons(page, 'Calculate');
  await showCaption(page, 'Six algorithms, all on the phone, all offline', 1800);
  await tapButtons(page, 'Run');
  await showCaption(page, 'Two bars instead of three, and a proof that one is impossible', 3200);
  await tapButtons(page, 'Back');
}

async function showExampleJob(page: Page): Promise<void> {
  await showCaption(page, 'A whole job has a plan for each profile', 0);
  await tapButtons(page, 'Open example');
  await page.waitForTimeout(2200);
  await tapButtons(page, /\bB2\b/);
  await showCaption(page, 'Every piece has its shop drawing', 2600);
  await tapButtons(page, 'Back', 'Order list');
  await showCaption(page, 'One list says what to buy', 2300);
  await tapButtons(page, 'Back', 'Export');
  await showCaption(page, 'Print the plan, or share it', 2000);
  await tapButtons(page, 'Close', 'Start cutting');
  await showCaption(page, 'At the saw: one cut at a time', 1500);
  await tapButtons(page, 'Cut done');
  await showCaption(page, 'Every tap is saved, so nothing is cut twice', 1300);
  await tapButtons(page, 'Cut done');
  await page.waitForTimeout(1800);
}

test('record the demo', async ({ page }, { outputDir }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'New calculation' }).waitFor();
  await page.addStyleTag({ content: OVERLAY_STYLES });
  await recordScreen(page, { frameDirectory: outputDir, outputPath: OUTPUT_PATH }, async () => {
    await showTypedJob(page);
    await showExampleJob(page);
  });
});
