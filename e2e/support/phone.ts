import path from 'node:path';

import { createLocalizer } from '@/services/i18n/localizer';
import { createProjectRepository } from '@/services/storage/projectRepository';

import { createMemoryStore } from '../../dev/testing/memoryStore';

import { getField } from './actions';
import { test as baseTest } from './test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_MS = 900;

/** Runs in the page, once the app has created the database. */
function writeRecords(records) {
  return new Promise((resolve) => {
    const request = indexedDB.open('kerfbar-documents');
    request.onsuccess = () => {
      const transaction = request.result.transaction('values', 'readwrite');
      for (const [key, text] of records) transaction.objectStore('values').put(text, key);
      transaction.oncomplete = () => resolve();
    };
  });
}

/** Drives the app in the variant's language. A name is a catalogue key, or a pattern. */
function createPhone(page, { locale, textScalePct, variantName }) {
  const { t } = createLocalizer(locale.slice(0, 2), 'MILLIMETRES');

  async function openUrl(url) {
    await page.goto(url);
    await page.addStyleTag({
      content: `* { text-size-adjust: ${textScalePct}% } h1[aria-label] { text-size-adjust: 100% }`,
    });
    await page.getByRole('button').first().waitFor();
  }

  return {
    page,
    t,
    openUrl,
    openScreen: (project, screen) => openUrl(`/project/${project.id}/${screen}`),
    typeText: (key, text) => getField(page, t(key)).fill(text),

    async pressControl(name, { role = 'button', ...parameters } = {}) {
      if (name instanceof RegExp) return page.getByRole(role, { name }).first().click();
      const label = t(name, parameters);
      const controls = page.getByRole(role, { name: label });
      const exactControls = page.getByRole(role, { name: label, exact: true });
      await controls.first().waitFor();
      return ((await exactControls.count()) > 0 ? exactControls : controls).first().click();
    },

    async storeData(projects, otherRecords = {}) {
      const store = createMemoryStore(otherRecords);
      for (const project of projects) await createProjectRepository(store).saveProject(project);
      await openUrl('/');
      await page.evaluate(writeRecords, [...store.entries]);
    },

    async captureScreen(name) {
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
    },
  };
}

export const test = baseTest.extend({
  textScalePct: [100, { option: true }],
  phone: ({ page, locale, textScalePct }, runTest, { project }) =>
    runTest(createPhone(page, { locale, textScalePct, variantName: project.name })),
});
