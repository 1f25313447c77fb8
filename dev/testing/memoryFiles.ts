import type {
  FilePicker,
  FileWriter,
  InputFile,
  OutputFile,
  PageOrientation,
  Printing,
  Sharing,
} from '@/services/device/types';

/** The content of a rendered PDF is its HTML. */
export interface MemoryFile extends OutputFile {
  content: string | Uint8Array;
}

export interface MemoryFilePicker extends FilePicker {
  /** Answers the next file or directory dialog. With nothing queued, the dialog is dismissed. */
  queueResult: (result: InputFile[] | Error) => void;
  /** The files that `openUri` finds. */
  filesByUri: Map<string, InputFile>;
}

export interface MemoryFileWriter extends FileWriter {
  writtenFiles: MemoryFile[];
  savedFiles: MemoryFile[];
  /** While true, `writeFile` and `saveFile` reject. */
  shouldFailWrites: boolean;
  saveResult: 'saved' | 'dismissed';
}

export interface MemorySharing extends Sharing {
  sharedFiles: MemoryFile[];
  sharedTexts: string[];
}

export interface MemoryPrinting extends Printing {
  printJobs: { file: MemoryFile; orientation: PageOrientation }[];
}

export function createInputFile(name: string, content: string | Uint8Array): InputFile {
  const bytes = typeof content === 'string' ? Uint8Array.from(Buffer.from(content)) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

function createMemoryFile(
  name: string,
  mimeType: string,
  content: string | Uint8Array,
): MemoryFile {
  return { uri: `memory:///${encodeURIComponent(name)}`, name, mimeType, content };
}

export function createMemoryFilePicker(): MemoryFilePicker {
  const results: (InputFile[] | Error)[] = [];
  const filesByUri = new Map<string, InputFile>();

  async function takeResult(): Promise<InputFile[]> {
    const result = results.shift() ?? [];
    if (!Array.isArray(result)) throw result;
    return result;
  }

  return {
    filesByUri,
    queueResult: (result) => void results.push(result),
    pickFiles: takeResult,
    pickDirectory: async (maxFileCount) => (await takeResult()).slice(0, maxFileCount),
    async openUri(uri) {
      const file = filesByUri.get(uri);
      if (!file) throw new Error(`No file has uri ${uri}.`);
      return file;
    },
  };
}

export function createMemoryFileWriter(): MemoryFileWriter {
  function beginWrite(name: string): void {
    if (writer.shouldFailWrites) throw new Error(`Writing ${name} failed as the test requested.`);
  }

  const writer: MemoryFileWriter = {
    writtenFiles: [],
    savedFiles: [],
    shouldFailWrites: false,
    saveResult: 'saved',
    async writeFile(name, mimeType, content) {
      beginWrite(name);
      const file = createMemoryFile(name, mimeType, content);
      writer.writtenFiles.push(file);
      return file;
    },
    async saveFile(file) {
      beginWrite(file.name);
      if (writer.saveResult === 'saved') writer.savedFiles.push(file as MemoryFile);
      return writer.saveResult;
    },
  };
  return writer;
}

export function createMemorySharing(isAvailable: boolean): MemorySharing {
  const sharedFiles: MemoryFile[] = [];
  const sharedTexts: string[] = [];
  return {
    sharedFiles,
    sharedTexts,
    isAvailable: async () => isAvailable,
    shareFile: async (file) => void sharedFiles.push(file as MemoryFile),
    shareText: async (text) => void sharedTexts.push(text),
  };
}

export function createMemoryPrinting(): MemoryPrinting {
  const printJobs: MemoryPrinting['printJobs'] = [];
  return {
    printJobs,
    loadFonts: async () => ({
      regular: btoa('regular'),
      medium: btoa('medium'),
      semibold: btoa('semibold'),
    }),
    renderPdf: async (name, html) => createMemoryFile(name, 'application/pdf', html),
    printPdf: async (file, orientation) =>
      void printJobs.push({ file: file as MemoryFile, orientation }),
  };
}
