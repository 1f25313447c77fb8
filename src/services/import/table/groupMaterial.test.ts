import { importContent } from '../../../../dev/testing/importContent';

const HEADER = 'Profile;Qty;Length';

async function importProfiles(...lines) {
  return (await importContent(lines.join('\n'))).pieces.map(({ profile }) => profile);
}

test('a heading gives its profile and grade to the rows below it, with a warning', async () => {
  expect(await importContent('Mark;Qty;Length\nIPE 200 S275\nV1;4;2500')).toMatchObject({
    pieces: [{ profile: 'IPE200', grade: 'S275' }],
    warnings: [{ code: 'PROFILE_FROM_GROUP', count: 1 }],
  });
});

test('a heading can stand above each header', async () => {
  const rows = ['Qtd.;Comp.', '4;900'];
  expect(await importProfiles('Perfil:;IPE 200', ...rows, 'Tubo 40x2', ...rows)).toEqual([
    'IPE200',
    'TUBO40X2',
  ]);
});

test('a heading that names no section ends the group', async () => {
  expect(await importProfiles(HEADER, 'IPE 200', ';4;900', 'Handrail', ';2;800')).toEqual([
    'IPE200',
    '',
  ]);
});

test('a profile in the first row of a group applies to the whole group', async () => {
  expect(
    await importProfiles(HEADER, 'L50;1;900', ';1;800', ';1;700', 'L60;1;900', ';1;800'),
  ).toEqual(['L50', 'L50', 'L50', 'L60', 'L60']);
});

test('an unreadable first row does not join its group to the one above', async () => {
  expect(
    await importProfiles(HEADER, 'L50;1;900', ';1;800', ';1;700', 'L60;1;TBC', ';1;800'),
  ).toEqual(['L50', 'L50', 'L50', '']);
});

test('a ditto mark repeats the profile above it', async () => {
  expect(await importProfiles(HEADER, 'L50;1;900', 'idem;1;800')).toEqual(['L50', 'L50']);
});

test('space-aligned text keeps headings of one family apart', async () => {
  expect(
    await importProfiles('IPE 200', 'Qty   Length', '  4      900', 'IPE 300', '  2      800'),
  ).toEqual(['IPE200', 'IPE300']);
});
