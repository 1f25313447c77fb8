import {
  buildBeam,
  buildContour,
  buildHole,
  buildSlot,
  buildTextMarking,
  COPED_WEB,
  drawBeam,
  ENGLISH,
  listSubpaths,
} from '../../../../dev/testing/drawings';
import { buildPieceGeometry } from '../geometry/buildPieceGeometry';

import { describeGroup, describeLocation, formatDimension } from './describeFeatures';

const HOLES = [buildHole('FRONT', 50, 60), buildHole('FRONT', 50, 140), buildHole('TOP', 50, 25)];

function listRows(fields) {
  const { groups, section } = buildPieceGeometry(buildBeam(fields));
  return groups.map(
    (group) => `${describeGroup(group, ENGLISH)} | ${describeLocation(group, section, ENGLISH)}`,
  );
}

test.each([
  [['2 holes Ø18 | Web', '1 hole Ø18 | Top flange'], { machining: HOLES }],
  [
    ['1 threaded hole Ø18, 5 deep | Web'],
    { machining: [{ ...HOLES[0], finish: 'THREAD', depthMm: 5 }] },
  ],
  [['1 slot 34 × 14 | Bottom flange'], { machining: [buildSlot('BOTTOM', 100, 25)] }],
  [['Cut-out 80 × 40 | Start, web'], { machining: [COPED_WEB] }],
  [
    ['Opening 60 × 40 | Web'],
    { machining: [buildContour('FRONT', '100 80, 160 80, 160 120, 100 120', 'INNER_CONTOUR')] },
  ],
  [['Angled cut 15° | End, flanges'], { angles: { flangeEndDeg: -15 } }],
  [
    ['Marking “B2” | Rear'],
    { profile: 'L80X8', machining: [buildTextMarking('REAR', 50, 40, 'B2')] },
  ],
])('the machining list reads %j', (expected, fields) => {
  expect(listRows(fields)).toEqual(expected);
});

test('translation syntax in a marking stays text', () => {
  const text = '$t(common.mark) {{count}} $&';
  expect(listRows({ machining: [buildTextMarking('FRONT', 50, 40, text)] })).toEqual([
    `Marking “${text}” | Web`,
  ]);
});

test('a row highlights its own features and no others', () => {
  const [{ id }] = buildPieceGeometry(buildBeam({ machining: HOLES })).groups;
  expect(
    listSubpaths(drawBeam({ machining: HOLES }, { highlightedGroupId: id }), 'highlight'),
  ).toHaveLength(2);
});

test.each([
  [133.35, '133.4'],
  [57.15, '57.2'],
  [-0.01, '0'],
])('the dimension %d reads %s', (lengthMm, expected) => {
  expect(formatDimension(lengthMm, ENGLISH)).toBe(expected);
});
