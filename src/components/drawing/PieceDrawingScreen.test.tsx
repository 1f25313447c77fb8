import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { buildHole } from '../../../dev/testing/drawings';
import { buildPlannedProject } from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';

const HOLES = [buildHole('FRONT', 50, 60), buildHole('FRONT', 50, 140)];
const ROWS = [
  [5900, 1, { machining: HOLES }],
  [5000],
  [4000],
  [300, 1, { profile: 'ZED' }],
  [300, 1, { profile: 'PL10X200' }],
];

const getButton = (name) => screen.getByRole('button', { name });
const pressButton = (name) => fireEvent.press(getButton(name));

function listDrawnPaths() {
  return screen
    .getByLabelText(/^Drawing of/)
    .findAllByType(Path)
    .map(({ props }) => props);
}

async function openDrawing(pieceIndex, query = '') {
  const project = await buildPlannedProject(ROWS);
  const pieceId = project.pieces[pieceIndex].id;
  const initialUrl = `/project/${project.id}/drawing?pieceId=${pieceId}${query}`;
  const { services } = await renderApp({ initialUrl, projects: [project] });
  const nativeEvent = { layout: { width: 356, height: 450 } };
  fireEvent(await screen.findByTestId('drawing-viewer'), 'layout', { nativeEvent });
  return services;
}

async function waitForPrintedPageCount({ printing }) {
  await waitFor(() => expect(printing.printJobs).toHaveLength(1));
  return printing.printJobs[0].file.content.split('class="page"').length - 1;
}

test('the drawing has a screen-reader label', async () => {
  await openDrawing(0);
  expect(screen.getByLabelText('Drawing of P1, IPE200, 5900 mm long')).toBeOnTheScreen();
});

test('a row of the machining list switches its highlight on and off', async () => {
  await openDrawing(0);
  const hasHighlight = () => listDrawnPaths().some(({ fill }) => fill === '#FF7A1A');
  pressButton(/2 holes Ø18/);
  expect(hasHighlight()).toBe(true);
  pressButton(/2 holes Ø18/);
  expect(hasHighlight()).toBe(false);
});

test('True scale removes the break lines', async () => {
  await openDrawing(1);
  const brokenPathCount = listDrawnPaths().length;
  pressButton('True scale');
  expect(listDrawnPaths().length).toBeLessThan(brokenPathCount);
});

test('a piece that is drawn whole does not offer True scale', async () => {
  await openDrawing(4);
  expect(screen.queryByRole('button', { name: 'True scale' })).toBeNull();
});

test('Zoom out is available only after zooming in', async () => {
  await openDrawing(0);
  expect(getButton('Zoom out')).toBeDisabled();
  pressButton('Zoom in');
  await waitFor(() => expect(getButton('Zoom out')).toBeEnabled());
});

test('Next piece stops at the end of the searched range', async () => {
  await openDrawing(0, '&from=1&to=2');
  pressButton('Next piece');
  expect(screen.getByLabelText(/^Drawing of P2/)).toBeOnTheScreen();
  expect(getButton('Next piece')).toBeDisabled();
});

test('landscape is allowed in full screen only', async () => {
  const { display } = await openDrawing(0);
  pressButton('Full screen');
  expect(display.allowLandscapeCount).toBe(1);
  pressButton('Exit full screen');
  expect(display.allowLandscapeCount).toBe(0);
});

test('Print A4 prints one sheet', async () => {
  const services = await openDrawing(0);
  pressButton('Print A4');
  expect(await waitForPrintedPageCount(services)).toBe(1);
});

test('Print all sheets shows the page count before it prints', async () => {
  const services = await openDrawing(0);
  pressButton('Print all sheets');
  const confirmButton = await screen.findByRole('button', { name: 'Print 3 pages' });
  expect(services.printing.printJobs).toEqual([]);
  fireEvent.press(confirmButton);
  expect(await waitForPrintedPageCount(services)).toBe(3);
});

test('an unknown section is flagged', async () => {
  await openDrawing(3);
  expect(screen.getByText(/Section size unknown/)).toBeOnTheScreen();
});

test('a piece that does not exist says what to do', async () => {
  const project = await buildPlannedProject(ROWS);
  await renderApp({
    initialUrl: `/project/${project.id}/drawing?pieceId=gone`,
    projects: [project],
  });
  expect(await screen.findByText('Go back and choose another piece.')).toBeOnTheScreen();
});
