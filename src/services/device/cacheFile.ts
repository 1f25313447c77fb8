import { Directory, File, Paths } from 'expo-file-system';

import { createId } from '@/utils/id';

// What FAT and Windows refuse, and the brackets and caret that java.net.URI refuses on Android.
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|[\]^\u0000-\u001f]/g;

/**
 * Returns an unused location in the cache. Each file has its own directory, because the app that
 * received an earlier file of the same `name` may still be reading it.
 */
export function allocateCacheFile(name: string): File {
  const directory = new Directory(Paths.cache, 'exports', createId());
  directory.create({ intermediates: true });
  return new File(directory, name.replace(UNSAFE_CHARACTER_PATTERN, '_'));
}
