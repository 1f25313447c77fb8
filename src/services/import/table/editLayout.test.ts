import { IMPORT_CONTEXT, importContent } from '../../../../dev/testing/importContent';

import { previewLayout, setColumnRole, setUnit } from './editLayout';
import { readTable } from './readTable';

async function loadTable(text) {
  return (await importContent(text)).tableSource;
}

test('a role moves to the chosen column and displaces the role that it had', async () => {
  const { table, layout } = await loadTable('B1;900;4');
  expect(setColumnRole(table, layout, 2, 'length').columns).toEqual({ mark: 0, length: 2 });
});

test('the preview shows the pieces in the chosen unit', async () => {
  const { table, layout } = await loadTable('Mark;Length\nB1;12');
  expect(previewLayout(table, setUnit(table, layout, 'ft')).pieces[0].lengthMm).toBe(3657.6);
});

test.each([
  [',', 1250],
  ['.', 1.25],
])('the decimal mark "%s" makes 1.250 read as %d', async (decimalMark, expected) => {
  const { table, layout } = await loadTable('Mark;Length\nB1;1.250');
  const { pieces } = await readTable(
    { name: 'list', table },
    { ...layout, decimalMark },
    IMPORT_CONTEXT,
  );
  expect(pieces[0].lengthMm).toBe(expected);
});
