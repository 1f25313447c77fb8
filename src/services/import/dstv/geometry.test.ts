import { importContent } from '../../../../dev/testing/importContent';
import {
  buildContradictoryDstv,
  buildDstv,
  buildDstvBlock,
  buildDstvOutline,
  buildShapedPlateDstv,
  DSTV_FLAT,
} from '../../../../dev/testing/importFixtures';

import { getArcExtremes } from './outline';

const MITRED_WEB = buildDstvOutline('v', [0, 0], [5480, 0], [5280, 200], [200, 200]);

async function importAngles(options) {
  const { pieces } = await importContent(buildDstv(options));
  return Object.values(pieces[0].angles);
}

describe('end angles', () => {
  test('come from the header, without its noise', async () => {
    expect(await importAngles({ anglesDeg: [-29.2, 60.8, 0.07, 15] })).toEqual([
      -29.2, 60.8, 0, 15,
    ]);
  });

  test('come from the web outline when the header has none', async () => {
    expect(await importAngles({ blocks: [MITRED_WEB] })).toEqual([-45, 45, 0, 0]);
  });

  test('come from the flange outline when the header has none', async () => {
    const outline = buildDstvOutline('u', [100, 0], [5480, 0], [5480, 100], [0, 100]);
    expect(await importAngles({ blocks: [outline] })).toEqual([0, 0, 45, 0]);
  });

  test('come from a cut plane when there is no outline', async () => {
    expect(await importAngles({ blocks: [buildDstvBlock('SC', '5480 0 0 1 1 0')] })).toEqual([
      0, 45, 0, 0,
    ]);
  });

  test('stay square beside a clipped corner', async () => {
    const outline = buildDstvOutline('v', [0, 0], [5480, 0], [5480, 150], [5430, 200], [0, 200]);
    expect(await importAngles({ blocks: [outline] })).toEqual([0, 0, 0, 0]);
  });
});

describe('a header that contradicts the outline', () => {
  test('keeps its length, and both lengths are reported', async () => {
    expect(await importContent(buildContradictoryDstv())).toMatchObject({
      pieces: [{ lengthMm: 1894 }],
      warnings: [{ code: 'LENGTH_CONTRADICTION', conflict: { header: 1894, outline: 1673 } }],
    });
  });

  test('has both angles reported', async () => {
    const { warnings } = await importContent(
      buildDstv({ anglesDeg: [-45, -30, 0, 0], blocks: [MITRED_WEB] }),
    );
    expect(warnings).toEqual([
      { code: 'ANGLE_CONTRADICTION', conflict: { header: -30, outline: 45 } },
    ]);
  });

  test('is not suspected when an arc reaches its length', async () => {
    const outline = buildDstvOutline('v', [0, 0], [5380, 0, 100], [5380, 200], [0, 200]);
    expect((await importContent(buildDstv({ blocks: [outline] }))).warnings).toEqual([]);
  });
});

test('a half circle with a positive radius bulges to the right of an upward edge', () => {
  const vertices = [
    { xMm: 100, yMm: 0, radiusMm: 20 },
    { xMm: 100, yMm: 40, radiusMm: 0 },
  ];
  expect(getArcExtremes(vertices)).toMatchObject([{ xMm: 120, yMm: 20 }]);
});

test('the unrolled outline of a round tube is counted, not drawn', async () => {
  const blocks = [buildDstvOutline('v', [0, 0], [5480, 0], [5400, 157], [5480, 314], [0, 314])];
  expect(
    await importContent(
      buildDstv({ profileCode: 'RO', dimensionsMm: [100, 100, 5, 5, 0], blocks }),
    ),
  ).toMatchObject({
    pieces: [{ machining: [] }],
    warnings: [{ code: 'MACHINING_NOT_KEPT', count: 1 }],
  });
});

describe('a flat', () => {
  test('is locked when it is a shaped plate', async () => {
    expect(await importContent(buildShapedPlateDstv())).toMatchObject({
      pieces: [{ isLocked: true }],
      warnings: [{ code: 'SHAPED_PLATE' }],
    });
  });

  test('is not locked when it is a strip with angled ends', async () => {
    const blocks = [buildDstvOutline('v', [0, 0], [400, 0], [290, 110], [50, 110])];
    expect((await importContent(buildDstv({ ...DSTV_FLAT, blocks }))).pieces[0].isLocked).toBe(
      false,
    );
  });
});
