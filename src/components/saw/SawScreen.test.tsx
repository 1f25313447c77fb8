import { fireEvent, screen } from '@testing-library/react-native';

import { SQUARE_ENDS } from '@/services/model/angles';
import { getMaterialKey } from '@/services/model/material';
import { updatePieces } from '@/services/planning/project/pieceEdits';

import { buildPlannedProject, IPE200 } from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/userActions';

/** One bar, which leaves an offcut worth keeping. */
const ROWS = [[2000, 1, { angles: { ...SQUARE_ENDS, webEndDeg: -15 } }], [1500], [1000]];

async function renderSaw(givenProject) {
  const project = givenProject ?? (await buildPlannedProject(ROWS));
  return renderApp({
    projects: [project],
    initialUrl: `/project/${project.id}/saw?material=${getMaterialKey(IPE200)}`,
  });
}

async function resumeAfterRestart(view) {
  view.unmount();
  await renderApp({ services: view.services });
  await pressControl(/At the saw/);
}

test('shows the length, the angle with its direction, and the next cut', async () => {
  await renderSaw();
  expect(screen.getByRole('heading', { name: '2000 mm' })).toBeOnTheScreen();
  expect(screen.getByText('15° web')).toBeOnTheScreen();
  expect(screen.getByText('Long at top')).toBeOnTheScreen();
  expect(screen.getByText('1500 P2 · move the stop')).toBeOnTheScreen();
});

test('keeps the screen awake only while it is open', async () => {
  const { services } = await renderSaw();
  expect(services.display.keepAwakeCount).toBe(1);
  await pressControl('Close');
  expect(services.display.keepAwakeCount).toBe(0);
});

test('counts a double tap as one cut', async () => {
  await renderSaw();
  await pressControl('Cut done');
  fireEvent.press(screen.getByRole('button', { name: 'Cut done' }));
  expect(screen.getByText(/^Cut 2 of 3/)).toBeOnTheScreen();
});

test('resumes from Home at the same cut after a restart', async () => {
  const view = await renderSaw();
  await pressControl('Cut done');
  await resumeAfterRestart(view);
  expect(await screen.findByText(/^Cut 2 of 3/)).toBeOnTheScreen();
});

test('undoes the cuts made before a restart one by one', async () => {
  const view = await renderSaw();
  await pressControl('Cut done');
  await pressControl('Cut done');
  await resumeAfterRestart(view);
  await pressControl('Undo');
  await pressControl('Undo');
  expect(screen.getByText('Cut 1 of 3')).toBeOnTheScreen();
});

test('undoes a whole program in one step', async () => {
  await renderSaw(await buildPlannedProject([[2900, 6]]));
  await pressControl('Whole program done');
  expect(screen.getByText('All planned bars are cut')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(screen.getByText('Program 1 · bar 1 of 3')).toBeOnTheScreen();
});

test('puts a kept offcut in the rack with its measured length', async () => {
  await renderSaw();
  await pressControl('Whole bar done');
  await typeText('Measured length', '1485');
  await pressControl('Keep');
  await pressControl('Done');
  await pressControl('Offcut rack');
  expect(screen.getByText('1485 mm')).toBeOnTheScreen();
});

test('refuses a measured length far above the offcut', async () => {
  await renderSaw();
  await pressControl('Whole bar done');
  await typeText('Measured length', '4185');
  await pressControl('Keep');
  expect(screen.getByText('Enter 1640 mm at most')).toBeOnTheScreen();
});

test('plans a spoiled piece again', async () => {
  await renderSaw();
  await pressControl('Cut done');
  await pressControl('Programs');
  await pressControl('Cut again, or correct');
  await pressControl(/^Cut P1 again/);
  expect(await screen.findByText('P1 will be cut again in program 2')).toBeOnTheScreen();
});

test('refuses to cut from an out-of-date plan', async () => {
  const project = await buildPlannedProject(ROWS);
  await renderSaw(updatePieces(project, [project.pieces[0].id], () => ({ lengthMm: 2100 })));
  expect(screen.queryByRole('button', { name: 'Cut done' })).toBeNull();
  await pressControl('Recalculate');
  expect(await screen.findByRole('heading', { name: '2100 mm' })).toBeOnTheScreen();
});
