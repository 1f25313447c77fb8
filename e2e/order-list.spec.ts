import Papa from 'papaparse';

import { sumBy } from '../src/utils/collections';

import { getField, importFiles, pressButtons } from './support/actions';
import { captureDownload } from './support/files';
import { expect, test } from './support/test';

const BAR_MM = 12000;
const PRICE_PER_KG = 1.25;

// prettier-ignore
const KG_PER_METRE = {
  IPE100: 8.1, IPE120: 10.4, IPE140: 12.9, IPE160: 15.8, IPE180: 18.8, IPE200: 22.4, IPE240: 30.7,
  HEA100: 16.7, HEA120: 19.9, HEA160: 30.4, HEA200: 42.3, HEB140: 33.7, HEB200: 61.3, UPN120: 13.4,
};

// One long and two short pieces nearly fill a bar, so the total length gives the minimum bar count.
// First-fit decreasing pairs the long pieces and needs more.
const MATERIALS = Object.keys(KG_PER_METRE)
  .flatMap((profile) => ['S275', 'S355'].map((grade) => ({ profile, grade })))
  .map(({ profile, grade }, index) => {
    const setCount = 2 + (index % 5);
    const pieces = [
      { mark: `A${index}`, lengthMm: 5000 + 5 * index, quantity: setCount },
      { mark: `B${index}`, lengthMm: 3400, quantity: 2 * setCount },
    ];
    const barCount = Math.ceil(
      sumBy(pieces, ({ lengthMm, quantity }) => lengthMm * quantity) / BAR_MM,
    );
    const weightKg = (barCount * BAR_MM * KG_PER_METRE[profile]) / 1000;
    return { profile, grade, pieces, barCount, weightKg };
  });

async function importJob(page) {
  const rows = MATERIALS.flatMap(({ profile, grade, pieces }) =>
    pieces.map(({ mark, lengthMm, quantity }) => ({
      mark,
      length: lengthMm,
      quantity,
      profile,
      grade,
    })),
  );
  await page.goto('/');
  await importFiles(page, { 'Warehouse.csv': Papa.unparse(rows) });
  await pressButtons(page, /^Add \d+ pieces/);
}

function getExpectedFigures(barCount, weightKg) {
  return [barCount, expect.closeTo(weightKg, 2), expect.closeTo(weightKg * PRICE_PER_KG, 2)];
}

test('14 profiles in two grades are calculated in one run and ordered from one list', async ({
  page,
}) => {
  await importJob(page);
  await getField(page, /^Stock bar length/).fill(String(BAR_MM));
  await getField(page, /^Price/).fill(String(PRICE_PER_KG));
  await pressButtons(page, 'Continue', 'Calculate', /^All profiles/, 'Run', 'Order list');

  const barCount = sumBy(MATERIALS, (material) => material.barCount);
  const weightKg = sumBy(MATERIALS, (material) => material.weightKg);
  const cost = (weightKg * PRICE_PER_KG).toLocaleString('en-GB', {
    style: 'currency',
    currency: 'EUR',
  });
  await expect(page.getByText(cost, { exact: true })).toBeVisible();

  await pressButtons(page, 'Share order list');
  await page.getByRole('radio', { name: 'CSV' }).click();
  await page.getByRole('checkbox', { name: 'Include prices' }).click();
  const file = await captureDownload(page, () => pressButtons(page, 'Share'));

  expect(file.name).toBe('Warehouse - Order list.csv');
  expect(Papa.parse(file.text.trim(), { dynamicTyping: true }).data.slice(1)).toEqual([
    ...MATERIALS.map((material) => [
      material.profile,
      material.grade,
      BAR_MM,
      ...getExpectedFigures(material.barCount, material.weightKg),
      null,
    ]),
    ['Total', null, null, ...getExpectedFigures(barCount, weightKg), null],
  ]);
});
