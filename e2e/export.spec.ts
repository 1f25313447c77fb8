import { readPrintFonts } from '../dev/commands/printFonts';
import { exportPlan, exportPurchaseList, exportSheets } from '../dev/testing/exportContent';
import {
  buildCrowdedBarProject,
  buildProgramsProject,
  buildWorstCaseProject,
} from '../dev/testing/exportProjects';
import { buildPlannedProject } from '../dev/testing/projects';

import { getButton, pressButtons } from './support/actions';
import { captureDownload, capturePrintedHtml } from './support/files';
import { expect, test } from './support/test';

test.describe('the example job', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await pressButtons(page, 'Open example', 'Export');
  });

  test('has the Share button in view on a small phone', async ({ page }) => {
    await expect(getButton(page, 'Share')).toBeInViewport({ ratio: 1 });
  });

  test('is saved under a name that says what it is', async ({ page }) => {
    await page.getByRole('radio', { name: 'KISS' }).click();
    const file = await captureDownload(page, () => pressButtons(page, 'Save'));

    expect(file.name).toBe('Workshop mezzanine - IPE200 S275 - Piece list.kss');
    await expect(page.getByText(`Saved ${file.name}`)).toBeVisible();
  });

  test('is printed whole with the network off', async ({ page, context }) => {
    await context.setOffline(true);
    await page.getByRole('radio', { name: 'Whole project' }).click();
    const html = await capturePrintedHtml(page, () => pressButtons(page, 'Print'));

    expect(html).toMatch(/Overview.*IPE200 · S275.*HEA160 · S355/s);
    expect(html.match(/url\(.{5}/g)).toEqual(Array(3).fill('url(data:'));
  });
});

/** Runs in the page. Lists the text of whatever reaches past its box or into the footer. */
function listOverflows() {
  const boxes = [
    ...document.querySelectorAll(
      '.page, .row, .row span, .figures, .label, .position, .notes p, .line span',
    ),
  ];
  const crowdedBoxes = boxes.filter(
    (box) =>
      box.scrollWidth > box.clientWidth + 1 ||
      (box.matches('.row, .label') && box.scrollHeight > box.offsetHeight + 1),
  );
  const coveredFooters = [...document.querySelectorAll('footer')].filter(
    (footer) =>
      footer.previousElementSibling.getBoundingClientRect().bottom >
      footer.getBoundingClientRect().top,
  );
  return [...crowdedBoxes, ...coveredFooters].map((element) => element.textContent.slice(0, 80));
}

test.describe('no page overflows', () => {
  test.use({ isMobile: false, viewport: { width: 900, height: 1200 } });

  const endlessText = 'WM '.repeat(2000);
  const endlessFields = { mark: endlessText, profile: endlessText, grade: endlessText };
  const projectBuilders = {
    '300 programs': () => buildProgramsProject(300),
    '60 different pieces on a bar': () => buildCrowdedBarProject(60),
    'thousands of pieces on a bar': () =>
      buildPlannedProject(
        [
          [2, 1200],
          [1, 1200],
        ],
        { kerfMm: 1 },
      ),
    '24 bars in a program': () => buildPlannedProject([[4000, 24]]),
    'progress, remnants and long names': buildWorstCaseProject,
    'names of 6,000 characters': () =>
      buildPlannedProject(
        [
          [1000, 1, endlessFields],
          [9000, 1, endlessFields],
        ],
        { name: endlessText },
      ),
  };

  for (const [name, buildProject] of Object.entries(projectBuilders)) {
    test(`with ${name}`, async ({ page }) => {
      const project = await buildProject();
      const options = { fonts: readPrintFonts(), language: 'fr', unitSystem: 'FEET_AND_INCHES' };
      const firstPrograms = { type: 'range', plan: project.plans[0], range: { from: 1, to: 3 } };
      const documents = [
        exportPlan(project, 'report', options),
        exportPlan(project, 'compact', options),
        exportPlan(project, 'labels', { ...options, scope: firstPrograms }),
        exportPurchaseList(project, 'pdf', options),
        exportSheets({ ...project, pieces: project.pieces.slice(0, 3) }, options),
      ];

      for (const html of documents) {
        await page.setContent(html);
        await page.evaluate(() => document.fonts.ready);
        expect(await page.evaluate(listOverflows)).toEqual([]);

        const pdf = await page.pdf({ preferCSSPageSize: true });
        const printedPages = pdf.toString('latin1').match(/\/Type \/Page\b/g);
        expect(printedPages).toHaveLength(await page.locator('.page').count());
      }
    });
  }
});
