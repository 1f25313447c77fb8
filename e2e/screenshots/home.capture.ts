import { setPlanProgress } from '@/services/planning/project/projectEdits';
import { serializeKerfbarFile } from '@/services/storage/kerfbarFile';
import { serializeRecord } from '@/services/storage/record';

import { buildWorstCaseProject } from '../../dev/testing/exportProjects';
import {
  APP_SETTINGS,
  buildExampleProject,
  buildPlannedProject,
  buildProject,
  completeCuts,
  IPE200,
} from '../../dev/testing/projects';
import { chooseFiles, createUpload } from '../support/files';
import { test } from '../support/phone';

const PROFILE_BY_JOB = {
  'Yard gate frames': 'SHS80X4',
  'Warehouse columns': 'HEA200',
  'Stair bracing': 'L60X6',
};

const REMNANTS = Array.from({ length: 2000 }, (_, index) => ({
  ...IPE200,
  profile: index < 3 ? 'IPE200' : 'UPN120',
  id: index === 0 ? 'remnant' : `remnant${index}`,
  lengthMm: 2800 - ((index * 735) % 2200),
  sourceProjectId: null,
}));

function buildJobs(dayOffset) {
  return Object.entries(PROFILE_BY_JOB).map(async ([name, profile], index) => ({
    ...(await buildPlannedProject([[1930 - 70 * index, 27, { profile }]], { name })),
    updatedAt: new Date(Date.now() - (dayOffset + index) * 86_400_000).toISOString(),
  }));
}

test('Home and Archive', async ({ phone }) => {
  await phone.openUrl('/');
  await phone.captureScreen('home-empty');
  await phone.pressControl('demo.watch');
  await phone.captureScreen('demo');
  await phone.openUrl('/archive');
  await phone.captureScreen('archive-empty');

  const example = await buildExampleProject();
  await phone.storeData([
    setPlanProgress(example, completeCuts(example.plans[0], 9)),
    ...(await Promise.all(buildJobs(1))),
  ]);
  await phone.openUrl('/');
  await phone.captureScreen('home');
  await phone.pressControl('common.moreActionsFor', { name: example.name });
  await phone.captureScreen('home-menu');

  const olderJobs = await Promise.all([10, 20, 400].flatMap(buildJobs));
  await phone.storeData([
    await buildWorstCaseProject(),
    buildProject([], { name: '' }),
    ...olderJobs,
  ]);
  await phone.openUrl('/');
  await phone.captureScreen('home-long-names');
  await phone.pressControl('home.archive.projects', { count: 5 });
  await phone.captureScreen('archive');
});

test('storage errors', async ({ phone }) => {
  await phone.storeData([], { 'project.damaged': '{', inventory: '{' });
  await phone.openUrl('/');
  await phone.captureScreen('home-unreadable');
  await phone.pressControl('home.unreadable.project');
  await phone.captureScreen('project-unreadable');

  await phone.openUrl('/');
  await phone.page.evaluate(() => delete IDBObjectStore.prototype.put);
  await phone.pressControl('home.openExample');
  await phone.page.getByRole('tab').first().waitFor();
  await phone.captureScreen('save-failed');
});

test('Rack', async ({ phone }) => {
  await phone.openUrl('/rack');
  await phone.captureScreen('rack-empty');
  await phone.pressControl('inventory.addOffcut');
  await phone.typeText('common.profile', 'IPE200');
  await phone.pressControl('common.save');
  await phone.captureScreen('rack-error');

  const inventory = serializeRecord({ remnants: REMNANTS, removedIds: [] });
  await phone.storeData([await buildWorstCaseProject()], { inventory });
  await phone.openUrl('/rack');
  await phone.captureScreen('rack-thousands');
});

test('Settings and Kerfbar files', async ({ phone }) => {
  const example = await buildExampleProject();
  await phone.storeData([setPlanProgress(example, completeCuts(example.plans[0], 3))]);
  await phone.openUrl('/settings');
  await phone.captureScreen('settings');
  await phone.pressControl('settings.backUp');
  await phone.captureScreen('settings-backup');

  const backup = serializeKerfbarFile({
    projects: [example, await buildWorstCaseProject()],
    inventory: { remnants: REMNANTS.slice(0, 4), removedIds: [] },
    settings: APP_SETTINGS,
  });
  await phone.openUrl('/open');
  await phone.captureScreen('open-empty');
  for (const [name, content] of Object.entries({
    'open-error': backup.slice(0, 99),
    open: backup,
  })) {
    await chooseFiles(
      phone.page,
      () => phone.pressControl('transfer.chooseFile'),
      createUpload('backup.kerfbar', content),
    );
    await phone.captureScreen(name);
  }
});
