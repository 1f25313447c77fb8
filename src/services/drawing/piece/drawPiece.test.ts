import { createLocalizer } from '@/services/i18n/localizer';

import {
  buildHole,
  buildSlot,
  buildTextMarking,
  COPED_WEB,
  drawBeam,
  listLabels,
  listSubpaths,
  listTexts,
} from '../../../../dev/testing/drawings';
import { findSpans } from '../geometry/intervals';
import { getBounds } from '../shapes/paths';

const CAPTIONS = ['Front', 'Top', 'Bottom', 'Rear'];
const ALL_FACES_DRILLED = ['FRONT', 'TOP', 'BOTTOM', 'REAR'].map((face) =>
  buildHole(face, 100, 30),
);

const findLabel = (drawing, text) => listLabels(drawing).find((label) => label.text === text);
const listHoles = (drawing, fill = 'paper') =>
  listSubpaths(drawing, fill).filter(({ center }) => center);
const getFrontBounds = (drawing) => getBounds(listSubpaths(drawing, 'material')[0].points);
const getEndViewBounds = (drawing) => getBounds(listSubpaths(drawing, 'ink')[0].points);

describe('projection', () => {
  test.each([
    ['EU', ['Bottom', 'Front', 'Top', 'Rear']],
    ['US', ['Rear', 'Top', 'Front', 'Bottom']],
  ])('%s stacks the views as %j', (projection, expected) => {
    const captions = listLabels(drawBeam({ machining: ALL_FACES_DRILLED }, { projection }))
      .filter(({ text }) => CAPTIONS.includes(text))
      .sort((left, right) => left.y - right.y);
    expect(captions.map(({ text }) => text)).toEqual(expected);
  });

  test('EU puts the end view on the right', () => {
    const drawing = drawBeam();
    expect(getEndViewBounds(drawing).minX).toBeGreaterThan(getFrontBounds(drawing).maxX);
  });

  test('US puts the end view on the left', () => {
    const drawing = drawBeam({}, { projection: 'US' });
    expect(getEndViewBounds(drawing).maxX).toBeLessThan(findLabel(drawing, 'Front').x);
  });

  test('the end view is level with the front and on its scale', () => {
    const drawing = drawBeam();
    const { minY, maxY } = getFrontBounds(drawing);
    expect(getEndViewBounds(drawing)).toMatchObject({ minY, maxY });
  });

  describe.each(['EU', 'US'])('in %s', (projection) => {
    test('the end view of a channel has its web on the left', () => {
      const drawing = drawBeam({ profile: 'UPN200' }, { projection });
      const { minX, minY, maxY } = getEndViewBounds(drawing);
      expect(findSpans(listSubpaths(drawing, 'ink'), (minY + maxY) / 2)).toMatchObject([
        { min: minX },
      ]);
    });

    test.each([
      ['FRONT', 'up'],
      ['BOTTOM', 'up'],
      ['TOP', 'down'],
      ['REAR', 'down'],
    ])('y on the %s face runs %s the page', (face, direction) => {
      const drawing = drawBeam(
        { profile: 'SHS200X8', machining: [buildHole(face, 100, 30, 20)] },
        { projection },
      );
      const [{ center, radius }] = listHoles(drawing);
      const { minX, minY, maxY } = listSubpaths(drawing, 'material')
        .map(({ points }) => getBounds(points))
        .find((bounds) => bounds.minY < center.y && center.y < bounds.maxY);
      const scale = radius / 10;
      expect((center.x - minX) / scale).toBeCloseTo(100);
      expect((direction === 'up' ? maxY - center.y : center.y - minY) / scale).toBeCloseTo(30);
    });
  });
});

describe('dimensions', () => {
  test('the length, the section and every feature are dimensioned', () => {
    const drawing = drawBeam({
      machining: [COPED_WEB, buildHole('FRONT', 45, 116), buildHole('TOP', 192, 22, 14)],
    });
    const expected = [
      '1000',
      '200',
      '100',
      '80',
      '160',
      'R10',
      '45',
      '116',
      'Ø18',
      '192',
      '22',
      'Ø14',
    ];
    expect(listTexts(drawing)).toEqual(expect.arrayContaining(expected));
  });

  test.each(['FRONT', 'TOP'])('ordinates on the %s face are in line with their hole', (face) => {
    const drawing = drawBeam({ machining: [buildHole(face, 150, 35)] });
    const [{ center }] = listHoles(drawing);
    expect(findLabel(drawing, '150').x).toBeCloseTo(center.x);
    expect(findLabel(drawing, '35').y).toBeCloseTo(center.y);
  });

  test('a callout names slots, since parentheses would mean a reference dimension', () => {
    const machining = [buildSlot('FRONT', 100, 60), buildSlot('FRONT', 100, 140)];
    expect(listTexts(drawBeam({ machining }))).toContain('2 slots 34 × 14');
  });

  test('an angled end has its angle and its short point', () => {
    expect(listTexts(drawBeam({ angles: { webEndDeg: -15 } }))).toEqual(
      expect.arrayContaining(['15°', '946.4']),
    );
  });

  test('an unknown section has no dimension but the length', () => {
    const texts = listTexts(drawBeam({ profile: 'ZED', angles: { webEndDeg: 45 } }));
    expect(texts.filter((text) => /\d/.test(text))).toEqual(['1000', '45°']);
  });

  test.each([
    [34.92, '1 3/8"'],
    [35.2, '≈1 3/8"'],
    [701.675, `2'-3 5/8"`],
  ])('%d mm reads %s in feet and inches', (xMm, expected) => {
    const localizer = createLocalizer('en', 'FEET_AND_INCHES');
    expect(
      listTexts(drawBeam({ machining: [buildHole('FRONT', xMm, 100)] }, { localizer })),
    ).toContain(expected);
  });

  test('labels that cannot fit are left out with a warning', () => {
    const machining = Array.from({ length: 300 }, (_, index) =>
      buildHole('FRONT', 50 + 3 * index, 100, 2),
    );
    const drawing = drawBeam({ machining }, { maxEnlargement: 1.5 });
    expect(drawing.warnings).toEqual(['LABELS_OMITTED']);
    expect(listHoles(drawing)).toHaveLength(300);
  });
});

describe('a 12 m beam', () => {
  const beam = { lengthMm: 12000, machining: [buildHole('FRONT', 11900, 100)] };

  test('is broken so that its section stays readable', () => {
    const drawing = drawBeam(beam);
    const { minY, maxY } = getFrontBounds(drawing);
    expect(drawing.hasBreaks).toBe(true);
    expect((maxY - minY) / drawing.width).toBeGreaterThan(0.25);
  });

  test('keeps true distances beyond the break', () => {
    const drawing = drawBeam(beam);
    const { minY, maxY, maxX } = getFrontBounds(drawing);
    expect((maxX - listHoles(drawing)[0].center.x) / (maxY - minY)).toBeCloseTo(100 / 200);
  });

  test('has its true proportions at true scale', () => {
    const { minX, minY, maxX, maxY } = getFrontBounds(drawBeam(beam, { isTrueScale: true }));
    expect((maxX - minX) / (maxY - minY)).toBeCloseTo(12000 / 200);
  });
});

test.each([
  ['on the piece when it fits', 'B2', 'B2'],
  ['in a callout when it does not', 'W'.repeat(20), `“${'W'.repeat(20)}”`],
])('a marking is written %s', (_, text, expected) => {
  const machining = [buildTextMarking('FRONT', 100, 100, text)];
  expect(listTexts(drawBeam({ lengthMm: 200, machining }))).toContain(expected);
});
