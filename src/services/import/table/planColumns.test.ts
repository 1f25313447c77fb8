import { SQUARE_ENDS } from '@/services/model/angles';

import { exportPlan } from '../../../../dev/testing/exportContent';
import { importContent } from '../../../../dev/testing/importContent';
import { buildPlannedProject } from '../../../../dev/testing/projects';

const FIELDS = { mark: '1-2', angles: { ...SQUARE_ENDS, webStartDeg: -22.5, flangeEndDeg: 45 } };

describe.each(['MILLIMETRES', 'INCHES'])('a cutting list in %s', (unitSystem) => {
  test.each(['en', 'pt', 'es', 'fr'])('in %s reads back as its pieces', async (language) => {
    const project = await buildPlannedProject([[701.675, 3, FIELDS]]);
    expect(await importContent(exportPlan(project, 'csv', { language, unitSystem }))).toMatchObject(
      {
        pieces: [{ ...FIELDS, profile: 'IPE200', lengthMm: 701.675, quantity: 3 }],
        warnings: [],
      },
    );
  });
});

test('a rejected cut is no piece', async () => {
  const csv = exportPlan(await buildPlannedProject([[900, 3]]), 'csv');
  expect(await importContent(csv.replace('To cut', 'Rejected'))).toMatchObject({
    pieces: [{ quantity: 2 }],
    warnings: [{ code: 'REJECTED_CUT', line: 2 }],
  });
});
