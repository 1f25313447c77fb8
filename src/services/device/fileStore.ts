// A key-value store with one file per key.
//
// expo-file-system has no atomic replacement: `write` truncates first, and `move` with `overwrite`
// deletes the destination first. Only a move to an unused name is atomic, so `set` has three steps:
//
//   1. write the value to the temporary file, which is never read;
//   2. move it to KEY.pending, which commits it;
//   3. move that over KEY.json.
//
// A pending file is therefore complete, and newer than KEY.json. Every native call is synchronous,
// so operations never interleave and none is left waiting on the event loop of a suspended app.

import { type Directory, File } from 'expo-file-system';

import type { KeyValueStore } from '@/services/storage/keyValueStore';

const KEY_PATTERN = /^[\w.-]+$/;
const STORED_NAME_PATTERN = /^(.+)\.(?:json|pending)$/;
const TEMPORARY_NAME = 'write.tmp';

interface KeyFiles {
  currentFile: File;
  pendingFile: File;
}

function getKeyFiles(directory: Directory, key: string): KeyFiles {
  if (!KEY_PATTERN.test(key)) throw new Error(`key must match ${KEY_PATTERN}, received "${key}".`);
  return {
    currentFile: new File(directory, `${key}.json`),
    pendingFile: new File(directory, `${key}.pending`),
  };
}

function moveFile(source: File, destination: File): void {
  // `moveSync` changes the `uri` of its receiver, which `source` must keep.
  new File(source).moveSync(destination, { overwrite: true });
}

function readKeys(directory: Directory): Set<string> {
  // `info` returns plain names, where `list` parses a URL and creates a native object per file.
  const fileNames = directory.info().files ?? [];
  return new Set(fileNames.flatMap((name) => STORED_NAME_PATTERN.exec(name)?.[1] ?? []));
}

/** The store must be the only writer of `directory`, which it lists only once. */
export function createFileStore(directory: Directory): KeyValueStore {
  let cachedKeys: Set<string> | null = null;

  return {
    async get(key) {
      const { currentFile, pendingFile } = getKeyFiles(directory, key);
      if (pendingFile.exists) return pendingFile.textSync();
      return currentFile.exists ? currentFile.textSync() : null;
    },

    async set(key, value) {
      const { currentFile, pendingFile } = getKeyFiles(directory, key);
      directory.create({ idempotent: true, intermediates: true });
      // Completes an interrupted `set`, so that the pending name is unused.
      if (pendingFile.exists) moveFile(pendingFile, currentFile);

      const temporaryFile = new File(directory, TEMPORARY_NAME);
      temporaryFile.write(value);
      moveFile(temporaryFile, pendingFile);
      cachedKeys?.add(key);
      moveFile(pendingFile, currentFile);
    },

    async remove(key) {
      const { currentFile, pendingFile } = getKeyFiles(directory, key);
      // The older value goes first, so that an interruption cannot bring it back.
      if (currentFile.exists) currentFile.delete();
      if (pendingFile.exists) pendingFile.delete();
      cachedKeys?.delete(key);
    },

    async listKeys() {
      cachedKeys ??= readKeys(directory);
      return [...cachedKeys];
    },
  };
}
