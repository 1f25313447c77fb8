import { screen } from '@testing-library/react-native';

import { createPieceDraft } from '@/services/planning/project/pieceDraft';
import { addPieces } from '@/services/planning/project/pieceEdits';
import { updateJobSettings } from '@/services/planning/project/projectEdits';

import { buildPieces, buildPlannedProject } from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/userActions';

/** One bar, with an offcut of 1500 mm. */
const ROWS = [[4497]];

function openAddPieces(project) {
  return renderApp({ initialUrl: `/project/${project.id}/add-pieces`, projects: [project] });
}

async function typePiece(lengthText) {
  await typeText('Length', lengthText);
  await pressControl('Add piece');
}

test('Fill offcuts puts a piece in an offcut, with no new bar', async () => {
  await openAddPieces(await buildPlannedProject(ROWS));
  await typePiece('1000');
  await pressControl('Add 1 piece to the plan');

  expect(screen.getByText('In the offcut')).toBeVisible();
  expect(screen.getByText('No new bar is needed.')).toBeVisible();
});

test('New bars leaves the offcuts as they are', async () => {
  await openAddPieces(await buildPlannedProject(ROWS));
  await typePiece('1000');
  await pressControl('New bars', 'radio');
  await pressControl('Add 1 piece to the plan');
  await pressControl('Done');

  expect(await screen.findByText('Keep 1500 mm')).toBeVisible();
  expect(screen.getByText('Keep 4997 mm')).toBeVisible();
});

test('a piece of another material goes to its own plan', async () => {
  const project = await buildPlannedProject([...ROWS, [3000, 1, { profile: 'HEA200' }]]);
  await openAddPieces(addPieces(project, buildPieces([[1000, 1, { profile: 'HEA200' }]])));
  await pressControl(/HEA200/, 'checkbox');
  await pressControl('Add 1 piece to the plan');
  await pressControl('Done');

  expect(await screen.findByRole('tab', { name: 'HEA200' })).toBeSelected();
  expect(screen.getByText('Keep 1994 mm')).toBeVisible();
});

test('a piece that finds no stock is named', async () => {
  const stockItems = [{ lengthMm: 6000, quantity: 1 }];
  await openAddPieces(await buildPlannedProject(ROWS, { stockItems }));
  await typePiece('2000');
  await pressControl('Add 1 piece to the plan');

  expect(screen.getByText('No stock for 1 piece')).toBeVisible();
});

test('Undo returns the added pieces to the pool', async () => {
  await openAddPieces(await buildPlannedProject(ROWS));
  await typePiece('1000');
  await pressControl('Add 1 piece to the plan');
  await pressControl('Undo');

  expect(screen.getByRole('checkbox', { name: /1 × 1000/ })).toBeChecked();
});

test('an out-of-date plan takes no piece until it is recalculated', async () => {
  const project = await buildPlannedProject(ROWS);
  await openAddPieces(updateJobSettings(project, { saw: { ...project.settings.saw, kerfMm: 4 } }));
  await typePiece('1000');

  expect(screen.getByRole('button', { name: 'Add 1 piece to the plan' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Recalculate' })).toBeEnabled();
});

test('typing keeps the unfinished row of another material in Pieces', async () => {
  const project = await buildPlannedProject(ROWS);
  const pieceDraft = { ...createPieceDraft(project), profile: 'HEA200', lengthText: '750' };
  const view = await openAddPieces({ ...project, pieceDraft });
  await typePiece('1000');
  view.unmount();
  await renderApp({ services: view.services, initialUrl: `/project/${project.id}/pieces` });

  expect(await screen.findByLabelText('Length')).toHaveDisplayValue('750');
});

test('a return from another screen shows the pool instead of the earlier placements', async () => {
  const stockItems = [{ lengthMm: 6000, quantity: 1 }];
  await openAddPieces(await buildPlannedProject(ROWS, { stockItems }));
  await typePiece('2000');
  await pressControl('Add 1 piece to the plan');
  await pressControl(/stock/i);
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'Add 1 piece to the plan' })).toBeEnabled();
});
