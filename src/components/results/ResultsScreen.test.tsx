import { screen } from '@testing-library/react-native';

import { updatePieces } from '@/services/planning/project/pieceEdits';
import { setPlanProgress } from '@/services/planning/project/projectEdits';

import {
  buildPlannedProject,
  buildProject,
  calculateProject,
  completeCuts,
} from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/userActions';

function openResults(project) {
  return renderApp({ initialUrl: `/project/${project.id}/results`, projects: [project] });
}

function buildGreedyProject(rows) {
  return calculateProject(buildProject(rows), { algorithm: 'GREEDY' });
}

/** Program 1 is 2 × [5000 800], and program 2 is 1 × [4000]. */
async function openTwoPrograms() {
  const project = await buildGreedyProject([[5000, 2], [4000], [800, 2]]);
  return { project, view: await openResults(project) };
}

describe('summary', () => {
  test('weight and cost are those of the whole bars', async () => {
    await openResults(await buildPlannedProject([[4000]], { pricePerKg: 2 }));

    expect(await screen.findByText('134 kg')).toBeVisible();
    expect(screen.getByText('€268.80')).toBeVisible();
  });

  test('without a price, a link takes the place of the cost', async () => {
    await openTwoPrograms();

    expect(await screen.findByText('Add a price to see the cost')).toBeVisible();
    expect(screen.queryByText('Cost')).toBeNull();
  });

  test('a tap breaks the bars down into pieces, kerf, trim and offcuts', async () => {
    await openResults(await buildPlannedProject([[4000]], { trimMm: 10 }));
    await pressControl(/efficiency/);

    for (const length of ['4000 mm', '3 mm', '10 mm', '1987 mm', '6000 mm']) {
      expect(screen.getByText(length)).toBeVisible();
    }
  });

  test('after a recalculation with started bars, the proof covers the remaining pieces', async () => {
    const project = await buildPlannedProject([[1990, 6]]);
    await openResults(
      await calculateProject(setPlanProgress(project, completeCuts(project.plans[0], 4))),
    );

    expect(await screen.findByText('Proven minimum for the remaining pieces')).toBeVisible();
  });
});

describe('notices', () => {
  test('a near miss recalculates on the longer bar', async () => {
    await openResults(await buildPlannedProject([[2000, 3]]));
    await pressControl('Recalculate with 6006 mm');

    expect(screen.getByText('bar of 6006')).toBeVisible();
  });

  test('Undo of a near miss restores the bar length in an open form', async () => {
    await openResults(await buildPlannedProject([[2000, 3]]));
    await pressControl('Recalculate with 6006 mm');
    await pressControl('Add a price to see the cost');
    await pressControl('Undo');

    expect(screen.getByLabelText('Stock bar length')).toHaveDisplayValue('6000');
  });

  test('Keep searching replaces a plan that is not minimal', async () => {
    await openResults(
      await buildGreedyProject([
        [2500, 2],
        [1700, 4],
      ]),
    );
    await pressControl('Keep searching');

    expect(screen.getByText('Proven minimum · 1 bar fewer than Greedy')).toBeVisible();
  });

  test('recalculating an out-of-date plan leaves out a locked piece', async () => {
    const project = await buildPlannedProject([[4000], [1000]]);
    await openResults(updatePieces(project, [project.pieces[1].id], () => ({ isLocked: true })));
    await pressControl('Recalculate');

    expect(screen.getByText('1 piece locked')).toBeVisible();
    expect(screen.queryByText('This plan is out of date')).toBeNull();
  });

  test('pieces that are not in the plan are counted by reason', async () => {
    const stockItems = [{ lengthMm: 6000, quantity: 1 }];
    await openResults(await buildPlannedProject([[4000, 3], [7000]], { stockItems }));

    expect(await screen.findByText('No stock for 2 pieces')).toBeVisible();
    expect(screen.getByText('1 piece too long')).toBeVisible();
  });
});

describe('search', () => {
  test('a range hides the other programs', async () => {
    await openTwoPrograms();
    await typeText('From program', '2');

    expect(screen.getByText('Program 2')).toBeVisible();
    expect(screen.queryByText('Program 1')).toBeNull();
  });

  test('a search with no match leads back to all programs', async () => {
    await openTwoPrograms();
    await pressControl('Search the plan');
    await typeText('Mark or length', 'Z9');
    await pressControl('Show all programs');

    expect(screen.getByText('Program 1')).toBeVisible();
  });

  test('a cut opens its drawing with the searched range', async () => {
    const { project, view } = await openTwoPrograms();
    await typeText('From program', '2');
    await pressControl('Cut 1 · 4000 mm · P2');

    expect(view.getPathname()).toBe(`/project/${project.id}/drawing`);
    expect(view.getSearchParams()).toMatchObject({ pieceId: project.pieces[1].id, from: '2' });
  });
});

describe('editing', () => {
  test('deleting a program makes its pieces available', async () => {
    await openTwoPrograms();
    await pressControl('More actions for Program 1');
    await pressControl(/^Delete program/);

    expect(screen.getByText('4 pieces available')).toBeVisible();
    expect(screen.getByText('bar of 6000')).toBeVisible();
  });

  test('deleting one bar keeps the other bars of its program', async () => {
    await openTwoPrograms();
    await pressControl('More actions for Program 1');
    await pressControl(/^Delete one bar/);

    expect(screen.getAllByText('×1')).toHaveLength(2);
  });

  test('the menu undoes the deletion of the last program', async () => {
    await openResults(await buildPlannedProject([[4000]]));
    await pressControl('More actions for Program 1');
    await pressControl(/^Delete program/);
    await pressControl('More actions');
    await pressControl('Undo last change');

    expect(screen.getByText('Program 1')).toBeVisible();
  });

  test('a piece moves to a bar where it fits', async () => {
    await openTwoPrograms();
    await pressControl('More actions for Program 1');
    await pressControl('Move a piece');
    await pressControl('Program 2 · Offcut 1997 → 1194 mm');

    expect(screen.getByText('Keep 1194 mm')).toBeVisible();
  });
});
