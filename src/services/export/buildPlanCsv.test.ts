import Papa from 'papaparse';

import { SQUARE_ENDS } from '@/services/model/angles';

import { exportPlan } from '../../../dev/testing/exportContent';
import { rejectFirstCut } from '../../../dev/testing/exportProjects';
import { buildPlannedProject } from '../../../dev/testing/projects';

function exportRows(project, options) {
  return Papa.parse(exportPlan(project, 'csv', options), { header: true, skipEmptyLines: true })
    .data;
}

test('each physical cut has a row', async () => {
  const rows = exportRows(
    await buildPlannedProject([
      [3000, 2],
      [1400, 4],
    ]),
  );
  expect(rows.map((row) => Object.values(row).slice(0, 8).join())).toEqual([
    '1,1,1,P1,3000,IPE200,,6000',
    '1,1,2,P2,1400,IPE200,,6000',
    '1,1,3,P2,1400,IPE200,,6000',
    '1,2,1,P1,3000,IPE200,,6000',
    '1,2,2,P2,1400,IPE200,,6000',
    '1,2,3,P2,1400,IPE200,,6000',
  ]);
});

test('the file starts with a UTF-8 byte order mark', async () => {
  const csv = exportPlan(await buildPlannedProject([[1000, 1, { mark: 'Travessão' }]]), 'csv');
  expect([...Buffer.from(csv).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csv).toContain('Travessão');
});

test.each([
  ['en', 'P1,1250.5,IPE200,,6000,-22.5,0'],
  ['pt', 'P1;1250,5;IPE200;;6000;-22,5;0'],
  ['es', 'P1;1250,5;IPE200;;6000;-22,5;0'],
  ['fr', 'P1;1250,5;IPE200;;6000;-22,5;0'],
])('numbers are written as Excel reads them in %s', async (language, expected) => {
  const angles = { ...SQUARE_ENDS, webStartDeg: -22.5 };
  const project = await buildPlannedProject([[1250.5, 1, { angles }]]);
  expect(exportPlan(project, 'csv', { language })).toContain(expected);
});

test.each(['=1+1', '+A1', '-1+2', '@SUM(A1)', '=1\n+1'])(
  'the mark %j is no formula',
  async (mark) => {
    const [row] = exportRows(await buildPlannedProject([[1000, 1, { mark }]]));
    expect(row.Mark).toBe(`'${mark}`);
  },
);

test.each(['1-2', '3/4', '1-2-3', '1.10', '1,10', '10:30', '007', '1E5', '123456789012'])(
  'the mark %j is no date or number',
  async (mark) => {
    const [row] = exportRows(await buildPlannedProject([[1000, 1, { mark }]]));
    expect(row.Mark).toBe(`'${mark}`);
  },
);

test('a grade that is a material number keeps its last zero', async () => {
  const [row] = exportRows(await buildPlannedProject([[1000, 1, { grade: '1.0570' }]]));
  expect(row.Grade).toBe("'1.0570");
});

test('a mark with separators and quotes stays one cell', async () => {
  const mark = 'A, "B"; C';
  expect(exportRows(await buildPlannedProject([[1000, 1, { mark }]]))[0].Mark).toBe(mark);
});

test('imperial lengths are decimal inches', async () => {
  const [row] = exportRows(await buildPlannedProject([[701.675]]), {
    unitSystem: 'FEET_AND_INCHES',
  });
  expect(row['Length (in)']).toBe('27.625');
});

test('each cut has its status', async () => {
  const project = await buildPlannedProject([[1900, 3]]);
  const rows = exportRows(rejectFirstCut(project, 2));
  expect(rows.map(({ Status }) => Status)).toEqual(['Rejected', 'Done', 'To cut']);
});
