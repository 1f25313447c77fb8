// A mock of expo-file-system with the behaviour of its Swift and Kotlin sources: `write` truncates
// before it writes, `move` deletes the destination before it renames, and `delete` throws for a
// missing file.

import { posix } from 'node:path';

type PathPart = string | { uri: string };

export const disk = {
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  /** The number of changes that succeed before every later one throws. */
  remainingStepCount: Infinity,
};

export function resetDisk(): void {
  disk.files.clear();
  disk.directories.clear();
  disk.remainingStepCount = Infinity;
}

/** Creates the file and its parent directories. */
export function addFile(uri: string, content: string): void {
  new Directory(posix.dirname(uri)).create({ intermediates: true, idempotent: true });
  new File(uri).write(content);
}

function runStep(applyChange: () => void): void {
  if (disk.remainingStepCount === 0) throw new Error('Interrupted as the test requested.');
  disk.remainingStepCount -= 1;
  applyChange();
}

function assertParentExists(uri: string): void {
  if (!disk.directories.has(posix.dirname(uri))) throw new Error(`${uri} has no parent directory.`);
}

class Entry {
  uri: string;

  constructor(base: PathPart, ...names: string[]) {
    const baseUri = typeof base === 'string' ? base : base.uri;
    this.uri = [baseUri, ...names.map(encodeURIComponent)].join('/');
  }

  get name() {
    return posix.basename(decodeURIComponent(this.uri));
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri);
  }

  get extension() {
    return posix.extname(this.name);
  }

  get size() {
    return this.readContent().length;
  }

  async bytes() {
    return Uint8Array.from(this.readContent());
  }

  async base64() {
    return this.readContent().toString('base64');
  }

  textSync() {
    return this.readContent().toString();
  }

  write(content: string | Uint8Array) {
    assertParentExists(this.uri);
    const bytes = Buffer.from(content);
    for (const length of [0, bytes.length >> 1, bytes.length]) {
      runStep(() => disk.files.set(this.uri, bytes.subarray(0, length)));
    }
  }

  delete() {
    this.readContent();
    runStep(() => disk.files.delete(this.uri));
  }

  moveSync(destination: File, { overwrite = false } = {}) {
    const content = this.readContent();
    assertParentExists(destination.uri);
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists.`);
    if (destination.exists) destination.delete();
    runStep(() => {
      disk.files.delete(this.uri);
      disk.files.set(destination.uri, content);
    });
    this.uri = destination.uri;
  }

  async move(destination: File) {
    this.moveSync(destination);
  }

  private readContent() {
    const content = disk.files.get(this.uri);
    if (!content) throw new Error(`${this.uri} does not exist.`);
    return content;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  get exists() {
    return disk.directories.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists.`);
    if (!intermediates) assertParentExists(this.uri);
    for (let uri = this.uri; uri.includes('/'); uri = posix.dirname(uri)) disk.directories.add(uri);
  }

  /** Refuses a name that is in use, as iOS does. */
  createFile(name: string) {
    const file = new File(this, name);
    if (file.exists) throw new Error(`${file.uri} already exists.`);
    file.write('');
    return file;
  }

  info() {
    return { exists: this.exists, files: this.exists ? this.list().map(({ name }) => name) : null };
  }

  list() {
    const isChild = (uri: string) => posix.dirname(uri) === this.uri;
    return [
      ...[...disk.directories].filter(isChild).map((uri) => new Directory(uri)),
      ...[...disk.files.keys()].filter(isChild).map((uri) => new File(uri)),
    ];
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};
