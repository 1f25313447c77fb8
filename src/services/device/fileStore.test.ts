import { Directory, Paths } from 'expo-file-system';
import fc from 'fast-check';

import { disk, resetDisk } from '../../../dev/testing/fakeFileSystem';

import { createFileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual('../../../dev/testing/fakeFileSystem'));

// Truncate, write half, write the rest, commit, delete the old value, rename.
const REPLACEMENT_STEP_COUNTS = [0, 1, 2, 3, 4, 5];

function openStore() {
  return createFileStore(new Directory(Paths.document, 'store'));
}

/** Resolves to whether `operation` completed within `stepCount` changes to the disk. */
async function runWithStepLimit(stepCount, operation) {
  disk.remainingStepCount = stepCount;
  const [{ status }] = await Promise.allSettled([operation()]);
  disk.remainingStepCount = Infinity;
  return status === 'fulfilled';
}

beforeEach(resetDisk);

test('is empty on a new installation', async () => {
  expect(await openStore().listKeys()).toEqual([]);
  expect(await openStore().get('project.a')).toBeNull();
});

test('keeps a value across a restart', async () => {
  await openStore().set('project.a', 'Pavilhão Ø20');

  expect(await openStore().get('project.a')).toBe('Pavilhão Ø20');
});

test('leaves one file per key', async () => {
  await openStore().set('project.a', 'old');
  await openStore().set('project.a', 'new');

  expect([...disk.files.keys()]).toEqual(['file:///documents/store/project.a.json']);
});

test('applies operations that are not awaited in call order', async () => {
  const store = openStore();

  await Promise.all([store.set('a', 'first'), store.remove('a'), store.set('a', 'last')]);

  expect(await store.get('a')).toBe('last');
});

test('keeps keys apart that resemble its own file names', async () => {
  const keys = ['a', 'a.json', 'a.pending', 'write', 'write.tmp'];
  for (const key of keys) await openStore().set(key, key);

  expect(await openStore().listKeys()).toEqual(keys);
  expect(await Promise.all(keys.map(openStore().get))).toEqual(keys);
});

test('reads the directory once for any number of listings', async () => {
  const readDirectory = jest.spyOn(Directory.prototype, 'info');
  const store = openStore();

  await store.listKeys();
  await store.set('a', 'value');

  expect(await store.listKeys()).toEqual(['a']);
  expect(readDirectory).toHaveBeenCalledTimes(1);
});

test('removes an absent key without an error', async () => {
  await expect(openStore().remove('a')).resolves.toBeUndefined();
});

test.each(['', '../a', 'a/b'])('rejects the key "%s"', async (key) => {
  await expect(openStore().set(key, 'value')).rejects.toThrow('key must match');
});

test.each(REPLACEMENT_STEP_COUNTS)('reports a failure after step %i of set', async (stepCount) => {
  await openStore().set('a', 'old');

  expect(await runWithStepLimit(stepCount, () => openStore().set('a', 'new'))).toBe(false);
});

test('holds the whole old or new value after any sequence of interruptions', async () => {
  const operations = fc.array(
    fc.record({
      key: fc.constantFrom('a', 'b'),
      isRemoval: fc.boolean(),
      stepCount: fc.integer({ min: 0, max: 8 }),
    }),
    { maxLength: 30, size: 'max' },
  );

  await fc.assert(
    fc.asyncProperty(operations, async (sequence) => {
      resetDisk();
      const store = openStore();
      const storedValues = { a: null, b: null };
      for (const [index, { key, isRemoval, stepCount }] of sequence.entries()) {
        const value = isRemoval ? null : `value ${index}`;
        const isCompleted = await runWithStepLimit(stepCount, () =>
          isRemoval ? store.remove(key) : store.set(key, value),
        );

        const allowedValues = isCompleted ? [value] : [value, storedValues[key]];
        storedValues[key] = await openStore().get(key);
        expect(allowedValues).toContain(storedValues[key]);
        const expectedKeys = ['a', 'b'].filter((candidate) => storedValues[candidate] !== null);
        expect((await store.listKeys()).sort()).toEqual(expectedKeys);
        expect((await openStore().listKeys()).sort()).toEqual(expectedKeys);
      }
    }),
    { numRuns: 300 },
  );
});
