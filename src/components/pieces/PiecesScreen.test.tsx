import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_ROW_COUNT } from '@/services/model/limits';
import { getMaterialKey } from '@/services/model/material';
import { completeProgram } from '@/services/planning/cutting/cuttingProgress';
import { setPlanProgress } from '@/services/planning/project/projectEdits';

import { buildPlannedProject, buildProject } from '../../../dev/testing/projects';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressControl, typeText } from '../../../dev/testing/userActions';

const HEA200 = { profile: 'HEA200', grade: '' };
const MIXED_PROJECT = buildProject([[1000, 2], [2000], [3000, 1, HEA200]]);

function openPieces(project = buildProject()) {
  return renderApp({ initialUrl: `/project/${project.id}/pieces`, projects: [project] });
}

/** Returns what a screen reader says for each row. */
function listRows() {
  const rows = screen.queryAllByLabelText(/ mm, \d+ piece/);
  return rows.map(({ props }) => props.accessibilityLabel.replace(/\s/g, ' ')).sort();
}

async function buildCutProject() {
  const project = await buildPlannedProject([[1000, 4]]);
  return setPlanProgress(project, completeProgram(project.plans[0], 0));
}

describe('typing', () => {
  test('the material and the angles carry over, and the mark advances', async () => {
    await openPieces();
    await pressControl('IPE200');
    await pressControl('S355');
    await pressControl('Done');
    await pressControl('Square ends');
    await typeText('Web, end', '-45');
    await pressControl('Done');
    for (const lengthText of ['1200', '800,5']) {
      await typeText('Length', lengthText);
      await pressControl('Add piece');
    }

    expect(listRows()).toEqual([
      'B1, 1200 mm, 1 piece, IPE200 · S355 · 0° / -45°',
      'B2, 800.5 mm, 1 piece, IPE200 · S355 · 0° / -45°',
    ]);
  });

  test('an ambiguous length is not guessed', async () => {
    await openPieces();
    await typeText('Length', '1.250');
    await pressControl('Add piece');

    expect(screen.getByRole('alert')).toHaveTextContent('Write 1250 or 1.25');
    expect(listRows()).toEqual([]);
  });

  test('no return key closes the keyboard', async () => {
    await openPieces();

    for (const label of ['Mark', 'Length', 'Qty']) {
      expect(screen.getByLabelText(label)).toHaveProp('submitBehavior', 'submit');
    }
  });

  test('a full list says so instead of taking a row', async () => {
    await openPieces(buildProject(Array(MAX_ROW_COUNT).fill([1000])));

    expect(await screen.findByText('The list is full')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add piece')).toBeNull();
  });
});

describe('Calculate', () => {
  test('is disabled when every row is too long or locked', async () => {
    await openPieces(buildProject([[7000], [1000]]));
    await pressControl('Lock P2');

    expect(listRows()).toEqual([
      'P1, 7000 mm, 1 piece, Too long for a 6000 bar',
      'P2, 1000 mm, 1 piece, Locked',
    ]);
    expect(screen.getByRole('button', { name: 'Calculate' })).toBeDisabled();
  });

  test('asks for the profile when the unlocked rows have several', async () => {
    await openPieces(MIXED_PROJECT);
    await pressControl('Calculate');

    expect(screen).toHavePathname(`/project/${MIXED_PROJECT.id}/profile-choice`);
  });

  test('opens Algorithm for the only unlocked material', async () => {
    const project = buildProject([
      [1000, 1, { isLocked: true }],
      [1000, 1, HEA200],
    ]);
    await openPieces(project);
    await pressControl('Calculate');

    expect(screen).toHavePathnameWithParams(
      `/project/${project.id}/algorithm?material=${getMaterialKey(HEA200)}`,
    );
  });
});

describe('editing a row', () => {
  test('a higher quantity becomes available beside what is cut', async () => {
    await openPieces(await buildCutProject());
    await pressControl(/^P1,/);
    await typeText('Qty', '6');
    await pressControl('Save');

    expect(listRows()).toEqual(['P1, 1000 mm, 6 pieces, 4 cut · 2 available']);
  });

  test('changing the length of a cut piece says that it is cut', async () => {
    await openPieces(await buildCutProject());
    await pressControl(/^P1,/);
    await typeText('Length', '1100');

    expect(screen.getByText('4 pieces are already cut')).toBeOnTheScreen();
  });

  test('Cancel discards typed text only after a question', async () => {
    await openPieces(buildProject([[1000]]));
    await pressControl(/^P1,/);
    await typeText('Length', '1100');
    await pressControl('Cancel');
    expect(screen.getByRole('alert')).toHaveTextContent('Save your changes?');
    await pressControl('Discard');

    expect(listRows()).toEqual(['P1, 1000 mm, 1 piece, IPE200']);
  });

  test('a swipe deletes its own row only', async () => {
    const project = buildProject([[1000], [2000]]);
    await openPieces(project);
    const row = screen.getByTestId(`swipeable-${project.pieces[0].id}`);
    await act(async () => fireEvent(row, 'swipeableWillOpen'));

    expect(listRows()).toEqual(['P2, 2000 mm, 1 piece, IPE200']);
  });

  test('a deletion can be undone', async () => {
    await openPieces(buildProject([[1000]]));
    await pressControl(/^P1,/);
    await pressControl('Delete');
    expect(listRows()).toEqual([]);
    await pressControl('Undo the last change');

    expect(listRows()).toEqual(['P1, 1000 mm, 1 piece, IPE200']);
  });
});

describe('many rows', () => {
  test('changing the profile of a group merges it with another', async () => {
    await openPieces(MIXED_PROJECT);
    await pressControl('More actions for HEA200');
    await pressControl('Change profile or grade');
    await typeText('Profile', 'ipe 200');
    await pressControl('Save');

    expect(screen.getByLabelText(/^More actions for/)).toHaveTextContent(/4 pieces · 7.0 m/);
  });

  test("Undo of a group's profile change returns the entry form to the old profile", async () => {
    await openPieces(buildProject([[1000]]));
    await typeText('Length', '800');
    await pressControl('More actions for IPE200');
    await pressControl('Change profile or grade');
    await typeText('Profile', 'HEA200');
    await pressControl('Save');
    await pressControl('Undo');
    await pressControl('Add piece');

    expect(listRows()).toEqual(['P1, 1000 mm, 1 piece, IPE200', 'P2, 800 mm, 1 piece, IPE200']);
  });

  test("opening a group's menu withdraws the toast whose Undo would change the group", async () => {
    await openPieces(MIXED_PROJECT);
    await pressControl(/^P1,/);
    await pressControl('Delete');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await pressControl('More actions for IPE200');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('Select all after a search reaches only the matching rows', async () => {
    await openPieces(MIXED_PROJECT);
    await pressControl('Search');
    await typeText('Mark, length or profile', 'ipe');
    await pressControl('Select all');
    await pressControl('Delete');
    await pressControl('Close');

    expect(listRows()).toEqual(['P3, 3000 mm, 1 piece, HEA200']);
  });

  test('rows selected after a long press are locked together', async () => {
    await openPieces(MIXED_PROJECT);
    fireEvent(screen.getByLabelText(/^P1,/), 'longPress');
    await pressControl(/^P3,/, 'checkbox');
    await pressControl('Lock');

    expect(listRows()).toEqual([
      'P1, 1000 mm, 2 pieces, Locked',
      'P2, 2000 mm, 1 piece, IPE200',
      'P3, 3000 mm, 1 piece, Locked',
    ]);
  });
});
