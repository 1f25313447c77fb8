import fc from 'fast-check';

import { createLocalizer } from '@/services/i18n/localizer';
import { LANGUAGES } from '@/services/model/appSettings';
import { pieceSchema } from '@/services/model/piece';
import { roundLength } from '@/utils/units';

import { importContents } from '../../../dev/testing/importContent';
import { buildFormatSamples } from '../../../dev/testing/importFixtures';

import { describeIssue } from './describeIssue';

const PARAMETERS = { seed: 20260325, numRuns: 150 };
const LOCALIZERS = LANGUAGES.map((language) => createLocalizer(language, 'MILLIMETRES'));
const SAMPLES = Object.entries(buildFormatSamples()).map(([name, content]) => [
  name,
  Buffer.from(content),
]);
const TOKENS = [
  '',
  '\n',
  ' ',
  ',',
  ';',
  '.',
  '-',
  '"',
  '<',
  '>',
  '/',
  '0',
  '1e999',
  '9'.repeat(400),
  'NaN',
  '\nST\n',
  '\nEN\n',
];

const editArbitrary = fc.record({
  position: fc.noBias(fc.nat()),
  deleteCount: fc.nat(12),
  insertion: fc.oneof(
    fc.constantFrom(...TOKENS).map((token) => Buffer.from(token)),
    fc.uint8Array({ maxLength: 3 }),
  ),
  keepsLength: fc.boolean(),
});

function applyEdit(bytes, { position, deleteCount, insertion, keepsLength }) {
  const index = position % (bytes.length + 1);
  const endIndex = index + (keepsLength ? insertion.length : deleteCount);
  return Buffer.concat([bytes.subarray(0, index), insertion, bytes.subarray(endIndex)]);
}

async function expectPiecesOrError(bytes) {
  const results = await importContents({ file: bytes });
  expect(results).not.toHaveLength(0);
  for (const { pieces, warnings, error } of results) {
    expect(pieces.length > 0).toBe(error === null);
    for (const piece of pieces) {
      expect(pieceSchema.safeParse({ ...piece, id: 'a', colorIndex: 0 }).error).toBeUndefined();
      expect(piece.lengthMm).toBe(roundLength(piece.lengthMm));
    }
    const issues = [...warnings, ...(error ? [error] : [])].map((issue) => ({
      ...issue,
      value: 'x',
    }));
    const messages = LOCALIZERS.flatMap((localizer) =>
      issues.map((issue) => describeIssue(issue, 'error', localizer)),
    );
    expect(messages.join()).not.toMatch(/importing\.|\{\{|undefined|NaN/);
  }
}

test.each(SAMPLES)('a mutated %s gives valid pieces or a worded error', async (_, bytes) => {
  const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(editsArbitrary, (edits) =>
      expectPiecesOrError(edits.reduce(applyEdit, bytes)),
    ),
    PARAMETERS,
  );
});

test.each(SAMPLES)('a truncated %s gives valid pieces or a worded error', async (_, bytes) => {
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length), (length) =>
      expectPiecesOrError(bytes.subarray(0, length)),
    ),
    PARAMETERS,
  );
});
