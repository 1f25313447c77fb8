// Usage: npm run demo
// Records assets/demo/LANGUAGE.mp4, a captioned walk through the preview. Needs ffmpeg on PATH.
import path from 'node:path';

import { test } from '@playwright/test';

import { LOCALES } from '@/services/i18n/locales';
import { createLocalizer } from '@/services/i18n/localizer';
import type { Translate } from '@/services/i18n/translation';
import { LANGUAGES } from '@/services/model/appSettings';

import { CAPTIONS, type Captions } from './captions';
import { createPresenter, type Presenter } from './presenter';
import { recordScreen } from './screenRecorder';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/demo');

async function showTypedJob(presenter: Presenter, t: Translate, captions: Captions): Promise<void> {
  const { showCaption, tapButtons, typeText } = presenter;
  await showCaption(captions.home, 2400);
  await tapButtons(t('home.newCalculation'));
  await showCaption(captions.setup);
  await typeText(t('setup.projectName'), captions.projectName);
  await typeText(t('common.profile'), 'SHS80X4');
  await showCaption(captions.setup, 1000);
  await tapButtons(t('common.continue'));

  await showCaption(captions.pieces, 600);
  for (const [lengthText, quantityText] of Object.entries({ 1700: '4', 2500: '2' })) {
    await typeText(t('common.length'), lengthText);
    await typeText(t('common.quantityShort'), quantityText);
    await tapButtons(t('pieces.entry.add'));
  }
  await showCaption(captions.pieces, 900);
  await tapButtons(t('pieces.calculate'));
  await showCaption(captions.algorithm, 2900);
  await tapButtons(t('calculation.algorithm.run'));
  await showCaption(captions.results, 4900);
  await tapButtons(t('common.back'), t('common.back'), t('common.back'));
}

async function showExampleJob(
  presenter: Presenter,
  t: Translate,
  captions: Captions,
): Promise<void> {
  const { showCaption, tapButtons } = presenter;
  await showCaption(captions.example);
  await tapButtons(t('home.openExample'));
  await showCaption(captions.example, 3500);
  await tapButtons(/\bB2\b/);
  await showCaption(captions.drawing, 3800);
  await tapButtons(t('common.back'), t('results.orderList'));
  await showCaption(captions.purchaseList, 3300);
  await tapButtons(t('common.back'), t('results.export'));
  await showCaption(captions.export, 3100);
  await tapButtons(t('common.close'), t('results.startCutting'));
  await showCaption(captions.saw, 2600);
  await tapButtons(t('saw.cutDone'));
  await showCaption(captions.progress, 1900);
  await tapButtons(t('saw.cutDone'));
  await showCaption(captions.progress, 2600);
}

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: LOCALES[language].tag });

    test('record the demo', async ({ page }, { outputDir }) => {
      const { t } = createLocalizer(language, 'MILLIMETRES');
      const outputPath = path.join(OUTPUT_DIRECTORY, `${language}.mp4`);
      await page.goto('/');
      await page.getByRole('button', { name: t('home.newCalculation') }).waitFor();
      const presenter = await createPresenter(page);
      await recordScreen(page, { frameDirectory: outputDir, outputPath }, async () => {
        await showTypedJob(presenter, t, CAPTIONS[language]);
        await showExampleJob(presenter, t, CAPTIONS[language]);
      });
    });
  });
}
