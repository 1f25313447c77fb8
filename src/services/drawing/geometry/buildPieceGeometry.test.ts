import {
  buildBeam,
  buildContour,
  buildHole,
  buildSlot,
  COPED_WEB,
} from '../../../../dev/testing/drawings';
import { getBounds, getSubpathBounds } from '../shapes/paths';

import { buildPieceGeometry } from './buildPieceGeometry';

const buildGeometry = (fields) => buildPieceGeometry(buildBeam(fields));
const findView = (fields, viewName) =>
  buildGeometry(fields).views.find(({ name }) => name === viewName);
const findFeature = (item) => buildGeometry({ machining: [item] }).groups[0].features[0];
const roundValue = (value) => Math.round(value * 100) / 100 + 0;
const formatPoints = (points) =>
  points.map(({ x, y }) => `${roundValue(x)} ${roundValue(y)}`).join(', ');
const formatOutline = (view) => formatPoints(view.layers.at(-1).points);
const listValues = (points, axis) => [...new Set(points.map((point) => roundValue(point[axis])))];
const listBounds = (subpath) => Object.values(getSubpathBounds(subpath)).map(roundValue);

describe('end angles', () => {
  test.each([
    [{ webStartDeg: 45 }, 'FRONT', '200 0, 1000 0, 1000 200, 0 200'],
    [{ webStartDeg: -45 }, 'FRONT', '0 0, 1000 0, 1000 200, 200 200'],
    [{ webEndDeg: 45 }, 'FRONT', '0 0, 1000 0, 800 200, 0 200'],
    [{ webEndDeg: -45 }, 'FRONT', '0 0, 800 0, 1000 200, 0 200'],
    [{ flangeStartDeg: 45 }, 'TOP', '100 0, 1000 0, 1000 100, 0 100'],
    [{ flangeStartDeg: -45 }, 'TOP', '0 0, 1000 0, 1000 100, 100 100'],
    [{ flangeEndDeg: 45 }, 'TOP', '0 0, 1000 0, 900 100, 0 100'],
    [{ flangeEndDeg: -45 }, 'TOP', '0 0, 900 0, 1000 100, 0 100'],
  ])('%j gives the %s face the corners %s', (angles, viewName, expected) => {
    expect(formatOutline(findView({ angles }, viewName))).toBe(expected);
  });

  test('opposite signs give a trapezoid', () => {
    const angles = { webStartDeg: -29.202, webEndDeg: 60.798 };
    const view = findView({ profile: 'HSS2X2X3/16', lengthMm: 2259.98, angles }, 'FRONT');
    expect(formatOutline(view)).toBe('0 0, 2259.98 0, 2169.09 50.8, 28.39 50.8');
  });

  test.each(['IPE200', 'RHS100X50X5', 'CHS88.9X5', 'SQ40'])(
    'compound cuts keep the overall length of %s',
    (profile) => {
      const angles = { webStartDeg: 20, flangeStartDeg: -30, webEndDeg: 40, flangeEndDeg: 10 };
      const { layers } = findView({ profile, angles }, 'FRONT');
      expect(getBounds(layers.flatMap(({ points }) => points))).toMatchObject({
        minX: expect.closeTo(0, 1),
        maxX: expect.closeTo(1000, 1),
      });
    },
  );

  test('a mitre that only the contour has is found, with its sign', () => {
    const { spec } = findFeature(buildContour('FRONT', '0 0, 800 0, 1000 200, 0 200'));
    expect(spec).toEqual({ type: 'ANGLED_CUT', end: 'END', angleDeg: -45 });
  });

  test('a mitre in both the contour and the end angles is one cut', () => {
    const machining = [buildContour('FRONT', '0 0, 800 0, 1000 200, 0 200')];
    expect(findView({ machining, angles: { webEndDeg: -45 } }, 'FRONT').features).toHaveLength(1);
  });

  test('the short point of an unknown section gets no dimension', () => {
    const { features } = findView({ profile: 'ZED', angles: { webEndDeg: 45 } }, 'FRONT');
    expect(features).toMatchObject([{ xPoints: [] }]);
  });
});

describe('slots and arcs', () => {
  test.each([
    [{}, [93, 43, 127, 57]],
    [{ angleDeg: 90 }, [93, 43, 107, 77]],
    [{ extensionXMm: 0, extensionYMm: 20 }, [93, 43, 107, 77]],
    [{ diameterMm: 0, extensionYMm: 10 }, [100, 50, 120, 60]],
  ])('a slot at (100, 50) with %j has the bounds %j', (fields, expected) => {
    expect(listBounds(findFeature(buildSlot('FRONT', 100, 50, fields)).subpath)).toEqual(expected);
  });

  test('a slot is dimensioned at its middle', () => {
    expect(findFeature(buildSlot('FRONT', 100, 50)).xPoints).toEqual([{ x: 110, y: 50 }]);
  });

  test.each([
    [20, '120 20'],
    [-20, '80 20'],
    [19.99, '120 20'],
  ])('an arc of radius %d from (100, 0) to (100, 40) passes through %s', (radiusMm, expected) => {
    const machining = [buildContour('FRONT', `0 0, 100 0 ${radiusMm}, 100 40, 0 40`)];
    expect(formatOutline(findView({ machining }, 'FRONT')).split(', ')).toContain(expected);
  });

  test('a circular opening is a hole', () => {
    const feature = findFeature(buildContour('FRONT', '80 100 20, 120 100 20', 'INNER_CONTOUR'));
    expect(feature).toMatchObject({
      spec: { type: 'HOLE', diameterMm: 40 },
      position: { x: 100, y: 100 },
    });
  });
});

describe('copes', () => {
  test('a rectangular contour is no machining', () => {
    const machining = [buildContour('FRONT', '0 0, 1000 0, 1000 200, 0 200')];
    expect(buildGeometry({ machining }).groups).toEqual([]);
  });

  test('a step in the contour is a cope with its size and its end', () => {
    expect(findFeature(COPED_WEB).spec).toEqual({
      type: 'NOTCH',
      lengthMm: 80,
      widthMm: 40,
      end: 'START',
    });
  });

  test('a cope is dimensioned to the corner that its fillet rounds', () => {
    const { xPoints, yPoints } = findFeature(COPED_WEB);
    expect([listValues(xPoints, 'x'), listValues(yPoints, 'y')]).toEqual([[80], [160]]);
  });

  test('a fillet that is written as chords gets one radius', () => {
    const chords = '80 170, 79.24 166.17, 77.07 162.93, 73.83 160.76, 70 160';
    const { arcs } = findFeature(
      buildContour('FRONT', `0 0, 1000 0, 1000 200, 80 200, ${chords}, 0 160`),
    );
    expect(arcs).toMatchObject([{ radiusMm: expect.closeTo(10, 1) }]);
  });

  test('a cope in the web shortens the top flange', () => {
    expect(formatOutline(findView({ machining: [COPED_WEB] }, 'TOP'))).toBe(
      '80 0, 1000 0, 1000 100, 80 100',
    );
  });
});

describe('views', () => {
  test.each([
    ['no machining', [], ['FRONT', 'TOP']],
    ['a bottom hole', [buildHole('BOTTOM', 100, 25)], ['BOTTOM', 'FRONT', 'TOP']],
    ['a rear hole', [buildHole('REAR', 100, 50)], ['FRONT', 'TOP', 'REAR']],
    [
      'a plain bottom contour',
      [buildContour('BOTTOM', '0 0, 1000 0, 1000 100, 0 100')],
      ['FRONT', 'TOP'],
    ],
    [
      'a shortened bottom flange',
      [buildContour('BOTTOM', '0 0, 900 0, 900 100, 0 100')],
      ['BOTTOM', 'FRONT', 'TOP'],
    ],
  ])('a piece with %s has its views', (_, machining, expected) => {
    expect(buildGeometry({ machining }).views.map(({ name }) => name)).toEqual(expected);
  });

  test.each([
    ['IPE200', 1],
    ['RHS200X100X5', 0],
  ])('the front of %s shows %d of its rear holes', (profile, expectedCount) => {
    const view = findView({ profile, machining: [buildHole('REAR', 100, 50)] }, 'FRONT');
    expect(view.throughFeatures).toHaveLength(expectedCount);
  });

  test.each([
    ['IPE200', 'FRONT', 'visibleEdges', [191.5, 8.5]],
    ['IPE200', 'TOP', 'hiddenEdges', [47.2, 52.8]],
    ['UPN200', 'TOP', 'hiddenEdges', [8.5]],
    ['L80X60X8', 'TOP', 'visibleEdges', [8]],
    ['T60', 'FRONT', 'visibleEdges', [26.5, 33.5]],
    ['RHS100X50X5', 'FRONT', 'hiddenEdges', [95, 5]],
  ])('%s from the %s has %s at %j', (profile, viewName, edgeType, expected) => {
    const lines = findView({ profile }, viewName)[edgeType].filter(({ isClosed }) => !isClosed);
    expect(
      listValues(
        lines.flatMap(({ points }) => points),
        'y',
      ),
    ).toEqual(expected);
  });

  test('machining past the diameter of a round tube goes on its unrolled surface', () => {
    const view = findView(
      { profile: 'CHS100X5', machining: [buildHole('FRONT', 100, 235)] },
      'UNROLLED',
    );
    expect(formatOutline(view)).toBe('0 0, 1000 0, 1000 314.16, 0 314.16');
  });

  test('a lap across the top is a recess in the front', () => {
    const lap = { ...buildContour('TOP', '100 0, 160 0, 160 60, 100 60', 'CUTOUT'), depthMm: 30 };
    const { recesses } = findView({ profile: '60X200', machining: [lap] }, 'FRONT');
    expect(formatPoints(recesses[0].points)).toBe('100 200, 100 170, 160 170, 160 200');
  });
});

test.each([
  [[], { machining: [COPED_WEB] }],
  [['SECTION_UNKNOWN'], { profile: 'W12X30' }],
  [['CUTS_CROSS'], { lengthMm: 300, angles: { webStartDeg: -45, webEndDeg: 45 } }],
  [['OUTLINE_DIFFERS'], { lengthMm: 1200, machining: [COPED_WEB] }],
  [['ANGLES_DIFFER'], { angles: { webEndDeg: 30 }, machining: [COPED_WEB] }],
  [['MACHINING_OUTSIDE'], { machining: [buildHole('FRONT', 1100, 50)] }],
])('the warnings %j are raised', (expected, fields) => {
  expect(buildGeometry(fields).warnings).toEqual(expected);
});
