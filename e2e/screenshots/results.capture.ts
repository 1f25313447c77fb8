import { generatePlannedProject, generateProject } from '../../dev/benchmarks/generateProject';
import { buildWorstCaseProject } from '../../dev/testing/exportProjects';
import { buildExampleProject, buildPlannedProject, buildProject } from '../../dev/testing/projects';
import { test } from '../support/phone';

test('Calculation', async ({ phone }) => {
  const projects = [await buildExampleProject(), generateProject(600), buildProject()];
  const [example, largeProject, emptyProject] = projects;
  await phone.storeData(projects);
  await phone.openScreen(emptyProject, 'algorithm');
  await phone.captureScreen('algorithm-empty');

  await phone.openScreen(example, 'pieces');
  await phone.pressControl('pieces.calculate');
  await phone.captureScreen('profile-choice');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^IPE200/ })
    .click();
  await phone.captureScreen('algorithm');
  await phone.pressControl('calculation.compare.open');
  await phone.page.waitForTimeout(2000);
  await phone.captureScreen('compare');

  await phone.openScreen(largeProject, 'results');
  await phone.captureScreen('results-empty');
  await phone.openScreen(largeProject, 'algorithm');
  await phone.pressControl('calculation.algorithm.run');
  await phone.page.getByRole('dialog').waitFor();
  await phone.captureScreen('progress');
});

test('Results and editing', async ({ phone }) => {
  const example = await buildExampleProject();
  await phone.storeData([example]);
  await phone.openScreen(example, 'results');
  await phone.captureScreen('results');
  const sheets = {
    'results-breakdown': 'results.summary.efficiency',
    'results-menu': 'common.moreActions',
    export: 'results.export',
  };
  for (const [name, key] of Object.entries(sheets)) {
    await phone.pressControl(key);
    await phone.captureScreen(name);
    await phone.pressControl('common.close');
  }
  await phone.pressControl('common.moreActionsFor', {
    name: phone.t('common.programNumber', { number: 1 }),
  });
  await phone.captureScreen('results-program-menu');
  await phone.pressControl('results.edit.deleteBar');
  await phone.captureScreen('results-available');
  await phone.pressControl('results.addPieces');
  await phone.captureScreen('add-pieces');
  await phone.page.getByRole('button', { name: /^\D+ \d+ \D+ plano?$/ }).click();
  await phone.captureScreen('add-pieces-done');
  await phone.pressControl('common.done');
  await phone.typeText('results.search.fromLabel', '99');
  await phone.captureScreen('results-no-match');
});

test('Results of other jobs', async ({ phone }) => {
  const projects = [
    await buildPlannedProject([[2000, 3]]),
    await buildWorstCaseProject(),
    await generatePlannedProject(3000),
  ];
  const [smallProject, worstCase, largeProject] = projects;
  await phone.storeData(projects);
  await phone.openScreen(smallProject, 'results');
  await phone.captureScreen('results-near-miss');
  await phone.openScreen(worstCase, 'results');
  await phone.captureScreen('results-several-lengths');
  await phone.page.mouse.move(150, 400);
  await phone.page.mouse.wheel(0, 750);
  await phone.captureScreen('results-long-names');
  await phone.openScreen(worstCase, 'results?material=pHEA160g');
  await phone.captureScreen('results-out-of-date');
  await phone.openScreen(largeProject, 'results');
  await phone.captureScreen('results-thousands');
});

test('Order list', async ({ phone }) => {
  const projectByName = {
    'order-list': await buildExampleProject(),
    'order-list-incomplete': await buildWorstCaseProject(),
    'order-list-empty': buildProject([[1000]]),
  };
  await phone.storeData(Object.values(projectByName));
  for (const [name, project] of Object.entries(projectByName).reverse()) {
    await phone.openScreen(project, 'order-list');
    await phone.captureScreen(name);
  }
  await phone.pressControl('purchaseList.share');
  await phone.captureScreen('order-list-share');
});
