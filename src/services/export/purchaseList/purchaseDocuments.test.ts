import { updateMaterialSettings } from '@/services/planning/project/materials';
import { setPlanProgress } from '@/services/planning/project/projectEdits';

import { exportPurchaseList, listPageTexts } from '../../../../dev/testing/exportContent';
import { changeKerf } from '../../../../dev/testing/exportProjects';
import {
  buildPlannedProject,
  buildProject,
  calculateProject,
  completeCuts,
  IPE200,
} from '../../../../dev/testing/projects';

function buildPricedProject() {
  const rows = [
    [4000, 2],
    [4000, 1, { profile: 'HEA160', grade: 'S355' }],
  ];
  return buildPlannedProject(rows, { pricePerKg: 1.5 });
}

test('the text has a paragraph for each material', async () => {
  const text = exportPurchaseList(await buildPricedProject(), 'text');
  expect(text.replaceAll('\u00A0', ' ').split('\n\n')).toEqual([
    'Order list · Test job · 25 Mar 2027',
    'IPE200\n- 2 × 6000 mm · 269 kg · €403.20',
    'HEA160 · S355\n- 1 × 6000 mm · 182 kg · €273.60',
    'Total: 3 bars · 451 kg · €676.80',
  ]);
});

test('the CSV has a row for each stock length, and a total', async () => {
  const csv = exportPurchaseList(await buildPricedProject(), 'csv', { language: 'fr' });
  expect(csv.trim().split('\r\n')).toEqual([
    'Profilé;Nuance;Longueur de barre (mm);Barres;Poids (kg);Coût (€);Remarque',
    'IPE200;;6000;2;268,8;403,2;',
    'HEA160;S355;6000;1;182,4;273,6;',
    'Total;;;3;451,2;676,8;',
  ]);
});

test('the PDF has a row for each stock length, and a total', async () => {
  const [page] = listPageTexts(exportPurchaseList(await buildPricedProject(), 'pdf'));
  expect(page).toContain(
    'IPE200 6000 mm 2 269 kg €403.20 HEA160 S355 6000 mm 1 182 kg €273.60 Total 3 451 kg €676.80',
  );
});

test('the page that has the total of a long PDF says that plans are out of date', async () => {
  const rows = Array.from({ length: 50 }, (_, index) => [
    1000,
    1,
    { profile: `FL${20 + index}X5` },
  ]);
  const project = changeKerf(await buildPlannedProject(rows));
  const [, secondPage] = listPageTexts(exportPurchaseList(project, 'pdf'));
  expect(secondPage).toMatch(/50 plans are out of date.*Total 50/);
});

describe.each(['pdf', 'csv', 'text'])('the %s order list', (format) => {
  test('can leave out every price', async () => {
    const project = updateMaterialSettings(await buildPricedProject(), IPE200, { pricePerKg: 2 });
    expect(exportPurchaseList(project, format, { includesPrices: false })).not.toMatch(
      /€|Cost|537\.6|273\.6/,
    );
  });

  test('says what it does not cover', async () => {
    const content = exportPurchaseList(
      changeKerf(await buildPlannedProject([[1000], [7000, 2]])),
      format,
    );
    expect(content).toContain('2 pieces are not covered. 1 plan is out of date.');
    expect(content).toContain('2 pieces too long · P2');
  });

  test('says when the weight is incomplete', async () => {
    const project = await buildPlannedProject([[1000], [1000, 1, { profile: 'CUSTOM' }]]);
    expect(exportPurchaseList(project, format)).toContain('The weight leaves out 1 profile.');
  });

  test('lists remnants as not to order', async () => {
    const remnants = [{ ...IPE200, id: 'r1', lengthMm: 2100, sourceProjectId: null }];
    const project = await calculateProject(buildProject([[2000]]), { remnants });
    expect(exportPurchaseList(project, format)).toMatch(/not to order.*1\s×\s2100\smm/is);
  });

  test('says when some of its bars are already being cut', async () => {
    const project = await buildPricedProject();
    const startedProject = setPlanProgress(project, completeCuts(project.plans[0], 1));
    expect(exportPurchaseList(startedProject, format)).toContain(
      '1 of these bars is already at the saw.',
    );
  });
});
