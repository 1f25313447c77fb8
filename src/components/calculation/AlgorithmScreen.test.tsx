import { act, screen } from '@testing-library/react-native';

import { buildPlannedProject, buildProject } from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl } from '../../../dev/testing/userActions';

// Greedy takes three bars of 6000, and the minimum is two.
const ROWS = [
  [2500, 2],
  [1700, 4],
];
const TWO_PROFILES = [...ROWS, [1000, 1, { profile: 'HEA200' }]];

async function openScreen(project, screenName) {
  const initialUrl = `/project/${project.id}/${screenName}`;
  return (await renderApp({ initialUrl, projects: [project] })).services;
}

/** Starts a Greedy run from the Results of a two-bar plan, and keeps it running. */
async function startHeldRun() {
  const { solverRunner } = await openScreen(await buildPlannedProject(ROWS), 'results');
  await pressControl('More actions');
  await pressControl('Another algorithm');
  await pressControl(/^Greedy/, 'radio');
  solverRunner.holdRuns();
  await pressControl('Run');
  return solverRunner;
}

test('Optimized Plus is preselected, and its run ends on Results', async () => {
  await openScreen(buildProject(ROWS), 'algorithm');
  await pressControl('Fewer changes', 'radio');
  await pressControl('Run');

  expect(await screen.findByText('Optimized Plus · Fewer changes')).toBeVisible();
});

test('an algorithm without a goal hides the goal toggle', async () => {
  await openScreen(buildProject(ROWS), 'algorithm');
  await pressControl(/^Greedy/, 'radio');

  expect(screen.queryByRole('radio', { name: 'Least waste' })).toBeNull();
});

test('choosing one profile leaves the other without a plan', async () => {
  await openScreen(buildProject(TWO_PROFILES), 'profile-choice');
  await pressControl(/^HEA200/);
  await pressControl('Run');
  await pressControl('IPE200', 'tab');

  expect(screen.getByText('6 pieces of IPE200 are ready to calculate.')).toBeVisible();
});

test('All profiles plans every profile', async () => {
  await openScreen(buildProject(TWO_PROFILES), 'profile-choice');
  await pressControl(/^All profiles/);
  await pressControl('Run');
  await pressControl('HEA200', 'tab');

  expect(screen.getByText('Keep 4997 mm')).toBeVisible();
});

test('the progress sheet says which profile is running', async () => {
  const { solverRunner } = await openScreen(buildProject(TWO_PROFILES), 'algorithm');
  solverRunner.holdRuns();
  await pressControl('Run');

  expect(await screen.findByText('IPE200 · profile 1 of 2')).toBeVisible();
});

test('the progress sheet stays closed during the first moment of a run', async () => {
  await startHeldRun();

  expect(screen.getByRole('button', { name: 'Run' })).toBeBusy();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});

test('Cancel keeps the previous plan', async () => {
  await startHeldRun();
  await pressControl('Cancel');
  await pressControl('Back');

  expect(screen.getByText('Proven minimum · 1 bar fewer than Greedy')).toBeVisible();
});

test('Use this plan stops the run and keeps its best plan', async () => {
  // A choice of stock lengths needs no further run for the comparison with Greedy.
  const stockItems = [6000, 2000].map((lengthMm) => ({ lengthMm, quantity: null }));
  const { solverRunner } = await openScreen(buildProject(ROWS, { stockItems }), 'algorithm');
  solverRunner.holdRuns();
  await pressControl('Run');
  await pressControl('Use this plan');

  expect(await screen.findByText('bars of 6000')).toBeVisible();
});

test('a run can be undone when it replaces a plan', async () => {
  const solverRunner = await startHeldRun();
  await act(async () => solverRunner.releaseRuns());
  await pressControl('Undo');

  expect(screen.getByText('Optimized · Least waste')).toBeVisible();
});

test('Compare marks the best values', async () => {
  await openScreen(buildProject(ROWS), 'compare');

  expect(await screen.findByLabelText(/^Optimized Plus, Bars 2 \(Best value\),/)).toBeVisible();
  expect(screen.getByLabelText(/^Greedy, Bars 3, /)).toBeVisible();
});

test('Compare adopts the chosen plan', async () => {
  await openScreen(buildProject(ROWS), 'compare');
  await pressControl(/^Greedy/, 'radio');
  await pressControl('Use Greedy');

  expect(await screen.findByText('Best found · at most 1 bar above the minimum')).toBeVisible();
});

test('Back leads to Pieces from a first plan that was adopted in Compare', async () => {
  const project = buildProject(ROWS);
  await openScreen(project, 'pieces');
  for (const name of ['Calculate', 'Compare algorithms', 'Use Optimized Plus', 'Back']) {
    await pressControl(name);
  }

  expect(screen).toHavePathname(`/project/${project.id}/pieces`);
});
