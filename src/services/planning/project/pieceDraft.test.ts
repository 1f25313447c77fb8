import { createLocalizer } from '@/services/i18n/localizer';
import { SQUARE_ENDS } from '@/services/model/angles';

import { buildProject } from '../../../../dev/testing/projects';

import {
  advanceDraft,
  createPieceDraft,
  incrementMark,
  parseDraft,
  resumePieceDraft,
  setPieceDraft,
} from './pieceDraft';
import { updateJobSettings } from './projectEdits';

const METRIC = createLocalizer('en', 'MILLIMETRES');
const DRAFT = createPieceDraft(buildProject());

test.each([
  ['B1', 'B2'],
  ['B09', 'B10'],
  ['2-C007a', '2-C008a'],
  ['Post', 'Post'],
  ['', ''],
])('the mark after "%s" is "%s"', (mark, expected) => {
  expect(incrementMark(mark)).toBe(expected);
});

test('a new draft skips the marks in use', () => {
  const project = buildProject([
    [1000, 1, { mark: 'B2' }],
    [1000, 1, { mark: 'B1' }],
  ]);
  expect(createPieceDraft(project).mark).toBe('B3');
});

test('a job with no profile continues in the material of its last row', () => {
  const project = updateJobSettings(buildProject([[1000, 1, { grade: 'S355' }]]), { profile: '' });
  expect(createPieceDraft(project)).toMatchObject({ profile: 'IPE200', grade: 'S355' });
});

test('a stored draft with no length skips a mark that was added since', () => {
  const project = { ...buildProject([[1000, 1, { mark: 'B1' }]]), pieceDraft: DRAFT };
  expect(resumePieceDraft(project, 'MILLIMETRES').mark).toBe('B2');
});

test.each([
  ['1200', 'MILLIMETRES', 'INCHES', 1200],
  ['27 5/8', 'INCHES', 'MILLIMETRES', 701.675],
  [`2' 3`, 'FEET_AND_INCHES', 'MILLIMETRES', 685.8],
  ['1.2 m', 'INCHES', 'MILLIMETRES', 1200],
])(
  'a draft of %s typed in %s and added in %s is %d mm',
  (lengthText, typedIn, addedIn, expectedMm) => {
    const project = setPieceDraft(buildProject(), { ...DRAFT, lengthText }, typedIn);
    const { piece } = parseDraft(
      resumePieceDraft(project, addedIn),
      createLocalizer('en', addedIn),
    );
    expect(piece.lengthMm).toBe(expectedMm);
  },
);

test('a draft resumes as it was typed while the units are the same', () => {
  const project = setPieceDraft(buildProject(), { ...DRAFT, lengthText: '1200,' }, 'MILLIMETRES');
  expect(resumePieceDraft(project, 'MILLIMETRES').lengthText).toBe('1200,');
});

test('the material and the angles carry over to the next row', () => {
  const carriedFields = { grade: 'S355', angles: { ...SQUARE_ENDS, webEndDeg: 45 } };
  const draft = { ...DRAFT, ...carriedFields, lengthText: '1200', quantityText: '4' };
  expect(advanceDraft(draft)).toEqual({ ...DRAFT, ...carriedFields, mark: 'B2' });
});

test('an empty quantity is 1', () => {
  const { piece } = parseDraft({ ...DRAFT, lengthText: '1200,5' }, METRIC);
  expect(piece).toMatchObject({ lengthMm: 1200.5, quantity: 1 });
});

test('a quantity above the limit is an error and is not clamped', () => {
  expect(parseDraft({ ...DRAFT, lengthText: '1200', quantityText: '10000' }, METRIC)).toEqual({
    piece: null,
    errors: { quantityText: 'Enter a whole number from 1 to 9999' },
  });
});
