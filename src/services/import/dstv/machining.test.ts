import { importContent } from '../../../../dev/testing/importContent';
import {
  buildDstv,
  buildDstvBlock,
  buildDstvOutline,
} from '../../../../dev/testing/importFixtures';

async function importMachining(...blocks) {
  return (await importContent(buildDstv({ blocks }))).pieces[0].machining;
}

test.each([
  [
    'v 45.00s 52.00 18.00',
    { type: 'HOLE', face: 'FRONT', xMm: 45, yMm: 52, diameterMm: 18, depthMm: null },
  ],
  [
    'h100.00u60.00s18.0 4',
    { type: 'HOLE', face: 'REAR', yMm: 60, depthMm: 4, finish: 'COUNTERSINK' },
  ],
  ['u 45.00o 20.00g 12.00', { type: 'HOLE', face: 'BOTTOM', yMm: 20, finish: 'THREAD' }],
  ['o 45.00 20.00m 0.00', { type: 'PUNCH_MARK', face: 'TOP' }],
  [
    'v 45.00 20.00 0.00 0.00l 30.00 10.00 0.00',
    { type: 'SLOT', extensionXMm: 30, extensionYMm: 10 },
  ],
])('reads the hole row "%s"', async (row, expected) => {
  expect(await importMachining(buildDstvBlock('BO', row))).toMatchObject([expected]);
});

test('starts a slot at the centre of its first end', async () => {
  const [slot] = await importMachining(
    buildDstvBlock('BO', 'v 100.00s 50.00 14.00 0.00l 20.00 0.00 0.00'),
  );
  const radiusMm = slot.diameterMm / 2;
  expect([slot.xMm - radiusMm, slot.xMm + slot.extensionXMm + radiusMm]).toEqual([93, 127]);
  expect([slot.yMm - radiusMm, slot.yMm + slot.extensionYMm + radiusMm]).toEqual([43, 57]);
});

test('continues the previous face on a row without one', async () => {
  const holes = await importMachining(buildDstvBlock('BO', 'o 45 20 18', '90 20 18'));
  expect(holes.map(({ face }) => face)).toEqual(['TOP', 'TOP']);
});

test('names the line of an unreadable row, and keeps the others', async () => {
  const blocks = [buildDstvBlock('BO', 'v 45,5 20 18', 'v 90 20 18')];
  expect(await importContent(buildDstv({ blocks }))).toMatchObject({
    pieces: [{ machining: [{ xMm: 90 }] }],
    warnings: [{ code: 'UNREADABLE_MACHINING', line: 27 }],
  });
});

test('moves a hole on an extra plane to the nearest face', async () => {
  const plane = buildDstvBlock('E1', '500 200 100', '600 200 100', '500 200 0');
  expect(await importMachining(plane, buildDstvBlock('B1', '40 30 18'))).toMatchObject([
    { type: 'HOLE', face: 'TOP', xMm: 540, yMm: 70 },
  ]);
});

test('counts bends as machining that is not kept', async () => {
  const { warnings } = await importContent(
    buildDstv({ blocks: [buildDstvBlock('KA', '25 0 25 100 90')] }),
  );
  expect(warnings).toEqual([{ code: 'MACHINING_NOT_KEPT', count: 1 }]);
});

test.each([
  ['v 20.00u 30.00 0.00 10rF1000', 10, 'F1000'],
  ['v 20.00u 30.00 0.00 025  r 25', 25, 'r 25'],
])('reads the marking row "%s"', async (row, heightMm, text) => {
  expect(await importMachining(buildDstvBlock('SI', row))).toMatchObject([{ heightMm, text }]);
});

test('keeps a marking line open', async () => {
  expect(await importMachining(buildDstvBlock('KO', 'v 10 10 0', '10 90 0'))).toMatchObject([
    { type: 'LINE_MARKING', vertices: [{ yMm: 10 }, { yMm: 90 }] },
  ]);
});

test('reads a round opening as two half arcs', async () => {
  const block = buildDstvBlock('IK', 'v 420 100 30', '480 100 30', '420 100 0');
  expect(await importMachining(block)).toMatchObject([
    { type: 'INNER_CONTOUR', vertices: [{ radiusMm: 30 }, { radiusMm: 30 }] },
  ]);
});

test('keeps a positive radius on the front face counter-clockwise', async () => {
  const [outline] = await importMachining(
    buildDstvOutline('v', [0, 0], [100, 0, 20], [100, 40], [0, 40]),
  );
  expect(outline.vertices[1]).toEqual({ xMm: 100, yMm: 0, radiusMm: 20 });
});

test('mirrors the arcs of a clockwise top outline', async () => {
  const [outline] = await importMachining(
    buildDstvOutline('o', [0, 0], [0, 40], [100, 40, 20], [100, 0]),
  );
  expect(outline.vertices[2].radiusMm).toBe(-20);
});

test('leaves the corner of a notch out of the outline', async () => {
  const block = buildDstvBlock('AK', 'v 0 0 0', '900 0 0', '-16000 50t 10', '0 200 0', '0 0 0');
  const [outline] = await importMachining(block);
  expect(outline.vertices.map(({ xMm }) => xMm)).toEqual([0, 900, 0]);
});

test('does not take a plain rectangle for machining', async () => {
  const outline = buildDstvOutline('v', [0, 0], [2000, 0], [5480, 0], [5480, 200], [0, 200]);
  expect(await importMachining(outline)).toEqual([]);
});
