import { screen } from 'expo-router/testing-library';

import { addPieces } from '@/services/planning/project/pieceEdits';

import { changeKerf } from '../../../dev/testing/exportProjects';
import {
  buildPieces,
  buildPlannedProject,
  buildProject,
  calculateProject,
  IPE200,
} from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';

function openOrderList(project) {
  return renderApp({ initialUrl: `/project/${project.id}/order-list`, projects: [project] });
}

function buildPricedProject() {
  return buildPlannedProject(
    [
      [4000, 2],
      [4000, 1, { profile: 'HEA160' }],
    ],
    { pricePerKg: 1.5 },
  );
}

test('the list shows the total and each material', async () => {
  await openOrderList(await buildPricedProject());
  for (const text of [
    '€676.80',
    '3 bars',
    '269 kg · €403.20',
    '2 bars',
    '182 kg · €273.60',
    '1 bar',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a material opens its stock and price', async () => {
  await openOrderList(await buildPricedProject());
  await pressControl(/HEA160/);
  expect(screen).toHaveSegments(['project', '[projectId]', 'material']);
  expect(screen.getSearchParams().material).toBe('pHEA160g');
});

test('offcuts from the rack are listed apart from the bars to buy', async () => {
  const remnants = [{ ...IPE200, id: 'r1', lengthMm: 2100, sourceProjectId: null }];
  await openOrderList(await calculateProject(buildProject([[2000]]), { remnants }));
  expect(await screen.findByText('1 × 2100 mm')).toBeOnTheScreen();
  expect(screen.getByText('Nothing to buy')).toBeOnTheScreen();
});

test('totals that lack a weight say so', async () => {
  await openOrderList(
    await buildPlannedProject([[1000], [1000, 1, { profile: 'CUSTOM' }]], { pricePerKg: 1 }),
  );
  expect(await screen.findByText('Weight and cost leave out 1 profile.')).toBeOnTheScreen();
});

test('a material with no plan leads to its calculation', async () => {
  const latePieces = buildPieces([[500, 5, { profile: 'UPN120' }]]);
  await openOrderList(addPieces(await buildPricedProject(), latePieces));
  await pressControl(/5 pieces not calculated/);
  expect(screen).toHaveSegments(['project', '[projectId]', 'algorithm']);
  expect(screen.getSearchParams().material).toBe('pUPN120g');
});

test('an out-of-date plan is recalculated in place', async () => {
  await openOrderList(changeKerf(await buildPlannedProject([[1998, 3]])));
  await pressControl('Recalculate');
  expect(await screen.findAllByText('2 bars')).toHaveLength(2);
  expect(screen.queryByText(/out of date/)).toBeNull();
});

test('a project with no plan offers to calculate', async () => {
  await openOrderList(buildProject([[1000]]));
  await pressControl('Calculate all');
  expect(screen).toHaveSegments(['project', '[projectId]', 'algorithm']);
});

test('prices are shared only when asked for', async () => {
  const { services } = await openOrderList(await buildPricedProject());
  await pressControl('Share order list');
  await pressControl(/Text/, 'radio');
  await pressControl('Share');
  await pressControl(/Include prices/, 'checkbox');
  await pressControl('Share');
  expect(services.sharing.sharedTexts).toEqual([
    expect.not.stringContaining('€'),
    expect.stringContaining('€676.80'),
  ]);
});
