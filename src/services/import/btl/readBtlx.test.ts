import { importContent } from '../../../../dev/testing/importContent';
import { buildBtlx, buildBtlxProcessing, buildZip } from '../../../../dev/testing/importFixtures';

async function importPart(processings, sizes) {
  return (await importContent(buildBtlx(processings, sizes))).pieces[0];
}

function buildEndCut(side, StartX, Angle, Inclination = 90) {
  return buildBtlxProcessing('JackRafterCut', side, {
    Orientation: 'end',
    StartX,
    Angle,
    Inclination,
  });
}

function listPoints({ vertices }) {
  return vertices.map(({ xMm, yMm }) => `${xMm},${yMm}`);
}

test('reads the parts, width before height, and not the raw parts', async () => {
  expect((await importContent(buildBtlx())).pieces).toMatchObject([
    { mark: '7', profile: '60X200', grade: 'C24', lengthMm: 1000, quantity: 3 },
  ]);
});

test('reads a BTLz archive', async () => {
  expect((await importContent(buildZip({ 'roof.btlx': buildBtlx() }))).pieces).toMatchObject([
    { mark: '7' },
  ]);
});

test('measures a drilling on side 2 from the top of the high face', async () => {
  const { machining } = await importPart([
    buildBtlxProcessing('Drilling', 2, { StartX: 300, StartY: 150, DepthLimited: 'no' }),
  ]);
  expect(machining).toMatchObject([
    { face: 'REAR', xMm: 300, yMm: 50, diameterMm: 20, depthMm: null },
  ]);
});

test.each([
  [4, 45, 90],
  [1, 90, 45],
])('gives one mitre the same angles from side %i', async (side, angle, inclination) => {
  expect(
    await importPart([buildEndCut(side, 1000, angle, inclination)], { height: 100 }),
  ).toMatchObject({
    angles: { webStartDeg: 0, webEndDeg: 45, flangeStartDeg: 0, flangeEndDeg: 0 },
    machining: [],
  });
});

test('draws an end with two cuts as an outline', async () => {
  const { angles, machining } = await importPart([
    buildEndCut(4, 900, 135),
    buildEndCut(4, 1100, 45),
  ]);
  expect(angles.webEndDeg).toBe(0);
  expect(listPoints(machining[0])).toEqual(['0,0', '900,0', '1000,100', '900,200', '0,200']);
});

test('opens a lap to the long edges that do not limit it', async () => {
  const lap = buildBtlxProcessing('Lap', 4, {
    StartX: 100,
    StartY: 20,
    Length: 140,
    Depth: 30,
    'MachiningLimits FaceLimitedBack="no"': '',
  });
  const { machining } = await importPart([lap]);
  expect(listPoints(machining[0])).toEqual(['100,20', '240,20', '240,200', '100,200']);
});

test('reads markings inside a processing group', async () => {
  const text = buildBtlxProcessing('Text', 4, { StartX: 50, Text: 'M8' });
  const line = buildBtlxProcessing('Marking', 4, { StartX: 70, Angle: 90 });
  const { machining } = await importPart([`<ProcessingGroup>${text}${line}</ProcessingGroup>`]);
  expect(machining[0]).toMatchObject({ type: 'TEXT_MARKING', text: 'M8' });
  expect(listPoints(machining[1])).toEqual(['70,0', '70,200']);
});

test('counts the processings that are not kept, except those switched off', async () => {
  const processings = [
    buildBtlxProcessing('Tenon', 1, {}),
    buildBtlxProcessing('Drilling', 100, {}),
    '<Mortise Process="no"/>',
  ];
  expect((await importContent(buildBtlx(processings))).warnings).toEqual([
    { code: 'MACHINING_NOT_KEPT', count: 2 },
  ]);
});
