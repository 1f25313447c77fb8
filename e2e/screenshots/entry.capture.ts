import { generateProject } from '../../dev/benchmarks/generateProject';
import { buildWorstCaseProject } from '../../dev/testing/exportProjects';
import {
  buildContradictoryDstv,
  buildDstv,
  buildDstvBlock,
  buildShapedPlateDstv,
  buildZip,
} from '../../dev/testing/importFixtures';
import { buildExampleProject } from '../../dev/testing/projects';
import { chooseFiles, createUpload } from '../support/files';
import { test } from '../support/phone';

function uploadFiles(phone, contentByName) {
  const uploads = Object.entries(contentByName).map(([name, content]) =>
    createUpload(name, content),
  );
  return chooseFiles(
    phone.page,
    () => phone.pressControl('importing.sources.files.label'),
    uploads,
  );
}

test('Job setup and the first piece', async ({ phone }) => {
  await phone.openUrl('/');
  await phone.pressControl('home.newCalculation');
  await phone.captureScreen('setup-empty');
  await phone.typeText('setup.projectName', 'Mezzanine');
  await phone.typeText('common.profile', 'IPE200');
  await phone.captureScreen('setup');
  await phone.typeText('setup.stockLength', '12.000');
  await phone.pressControl('common.continue');
  await phone.captureScreen('setup-error');
  await phone.typeText('setup.stockLength', '12000');
  await phone.pressControl('common.continue');
  await phone.captureScreen('pieces-empty');

  await phone.typeText('common.length', '5480');
  await phone.pressControl('pieces.entry.add');
  await phone.typeText('common.length', '1.250');
  await phone.pressControl('pieces.entry.add');
  await phone.captureScreen('pieces-one-and-error');
});

test('Pieces', async ({ phone }) => {
  const projects = [
    await buildExampleProject(),
    await buildWorstCaseProject(),
    generateProject(3000),
  ];
  const [example, worstCase, largeProject] = projects;
  await phone.storeData(projects);
  await phone.openScreen(example, 'pieces');
  await phone.captureScreen('pieces');
  await phone.pressControl(/^B2,/);
  await phone.captureScreen('pieces-edit');
  await phone.openScreen(example, 'material?material=pL60X6gS275');
  await phone.captureScreen('material');
  await phone.openScreen(worstCase, 'pieces');
  await phone.captureScreen('pieces-long-names');
  await phone.openScreen(worstCase, 'setup?mode=edit');
  await phone.pressControl('setup.clampAndOffcuts');
  await phone.captureScreen('setup-several-lengths');
  await phone.openScreen(largeProject, 'pieces');
  await phone.captureScreen('pieces-thousands');
  await phone.page.getByRole('button', { name: /^B2,/ }).click({ delay: 900 });
  await phone.captureScreen('pieces-selection');
});

test('Import', async ({ phone }) => {
  const example = await buildExampleProject();
  await phone.storeData([example]);
  await phone.openScreen(example, 'import');
  await phone.captureScreen('import-empty');
  await uploadFiles(phone, {
    'B5.nc1': buildDstv({ mark: 'B5', quantity: 10, blocks: [buildDstvBlock('BO', 'v 45 52 18')] }),
    'B6.nc1': buildDstv({ mark: 'B6', quantity: 12 }),
    'B7.nc1': buildDstv().slice(0, 40),
    'bracing.csv': 'D5;2100;20;L60X6\nD6;1800;20;L60X6\nD7;TBC;4;L60X6',
  });
  await phone.captureScreen('import');
  await phone.pressControl('importing.checkColumns');
  await phone.captureScreen('import-columns');

  await phone.openScreen(example, 'import');
  await uploadFiles(phone, {
    [`${'Revision C, north elevation '.repeat(3)}.nc1`]: buildContradictoryDstv({ mark: 'N1' }),
    'PL1.nc1': buildShapedPlateDstv({ mark: 'PL1' }),
    'changes.csv': 'Mark;Length;Qty;Profile;Grade\nJ2;1150;12;IPE200;S275\nS1;620;2;IPE200;S275',
  });
  await phone.captureScreen('import-changes');

  const entries = Array.from({ length: 2000 }, (_, index) => [
    `M${index}.nc1`,
    buildDstv({ mark: `M${index}` }),
  ]);
  await phone.openUrl('/import');
  await uploadFiles(phone, { 'Warehouse.zip': buildZip(Object.fromEntries(entries)) });
  await phone.page.getByText(phone.t('importing.sections.ready'), { exact: true }).waitFor();
  await phone.captureScreen('import-thousands');

  await phone.openUrl('/import');
  await phone.page.evaluate(() => void (Blob.prototype.arrayBuffer = () => new Promise(() => {})));
  await uploadFiles(phone, Object.fromEntries(entries.slice(0, 40)));
  await phone.captureScreen('import-loading');
});
