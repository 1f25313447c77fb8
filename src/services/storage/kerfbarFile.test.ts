import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { setPlanProgress } from '@/services/planning/project/projectEdits';

import { buildExampleProject, completeCuts } from '../../../dev/testing/projects';

import { isKerfbarFile, parseKerfbarFile, serializeProjectFile } from './kerfbarFile';
import { getRecordErrorCode } from './record';

function readFile(bytes) {
  try {
    return parseKerfbarFile(bytes).projects;
  } catch (error) {
    return getRecordErrorCode(error);
  }
}

test('round-trips pieces, machining, plans and progress', async () => {
  const example = { ...(await buildExampleProject()), name: 'Galpão Ø' };
  const project = setPlanProgress(example, completeCuts(example.plans[0], 2));
  expect(readFile(serializeProjectFile(project))).toEqual([project]);
});

test('reports a file from a newer version', () => {
  const bytes = zipSync({ 'kerfbar.json': strToU8('{"schemaVersion":2,"future":true}') });
  expect(readFile(bytes)).toBe('NEWER_VERSION');
});

test('recognises a truncated file and reports it as damaged', async () => {
  const bytes = serializeProjectFile(await buildExampleProject()).slice(0, 500);
  expect(isKerfbarFile(bytes)).toBe(true);
  expect(readFile(bytes)).toBe('DAMAGED');
});

test('does not take another ZIP archive for a Kerfbar file', () => {
  expect(isKerfbarFile(zipSync({ 'pieces.csv': strToU8('A1;1000;2') }))).toBe(false);
});

test('never reads other values from a file with a changed byte', async () => {
  const project = await buildExampleProject();
  const bytes = serializeProjectFile(project);
  const property = fc.property(fc.nat(bytes.length - 1), fc.nat(7), (byteIndex, bitIndex) => {
    const changedBytes = bytes.slice();
    changedBytes[byteIndex] ^= 1 << bitIndex;
    expect([[project], 'DAMAGED', 'NEWER_VERSION']).toContainEqual(readFile(changedBytes));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
