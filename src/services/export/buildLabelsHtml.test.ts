import { SQUARE_ENDS } from '@/services/model/angles';

import { exportPlan, listPageTexts } from '../../../dev/testing/exportContent';
import { rejectFirstCut } from '../../../dev/testing/exportProjects';
import { buildPlannedProject } from '../../../dev/testing/projects';

/** Returns the labels of each sheet. */
function listSheets(project) {
  return listPageTexts(exportPlan(project, 'labels')).map((page) => page.match(/P\d .*?Rev\. \d/g));
}

test('each piece has a label, in cutting order', async () => {
  expect(
    listSheets(
      await buildPlannedProject([
        [2000, 2],
        [3900, 2],
      ]),
    ),
  ).toEqual([
    [
      'P2 3900 mm IPE200 Test job Program 1 · Bar 1 · Cut 1 Rev. 1',
      'P1 2000 mm IPE200 Test job Program 1 · Bar 1 · Cut 2 Rev. 1',
      'P2 3900 mm IPE200 Test job Program 1 · Bar 2 · Cut 1 Rev. 1',
      'P1 2000 mm IPE200 Test job Program 1 · Bar 2 · Cut 2 Rev. 1',
    ],
  ]);
});

test.each([
  [{ webEndDeg: -15 }, '0° / 15° web · Long at top'],
  [{ webEndDeg: 15 }, '0° / 15° web · Long at bottom'],
  [{ webStartDeg: 30, flangeStartDeg: 10, webEndDeg: 15 }, '30° web, 10° flange / 15° web'],
])('the label of a piece with %j reads "%s"', async (angles, expected) => {
  const project = await buildPlannedProject([[1000, 1, { angles: { ...SQUARE_ENDS, ...angles } }]]);
  expect(listSheets(project)).toEqual([[expect.stringContaining(expected)]]);
});

test('a sheet holds 21 labels', async () => {
  const sheets = listSheets(await buildPlannedProject([[1000, 45]]));
  expect(sheets.map((labels) => labels.length)).toEqual([21, 21, 3]);
});

test('a rejected cut has no label', async () => {
  const project = await buildPlannedProject([[2900, 2]]);
  expect(listSheets(rejectFirstCut(project))).toEqual([[expect.stringContaining('Cut 2')]]);
});
