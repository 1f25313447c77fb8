import type { Solution, SolverProgress, SolverRequest } from '@/services/solver/types';
import type { KeyValueStore } from '@/services/storage/keyValueStore';

/** A file that the user chose. Its size is known before its content is read. */
export interface InputFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** A file that the app wrote to its cache directory. */
export interface OutputFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FilePicker {
  /** Resolves to no files when the dialog is dismissed. */
  pickFiles: () => Promise<InputFile[]>;
  /** Lists a directory recursively, and stops after `maxFileCount` files. */
  pickDirectory: (maxFileCount: number) => Promise<InputFile[]>;
  /** Opens a file that another app sent. */
  openUri: (uri: string) => Promise<InputFile>;
}

export interface FileWriter {
  /** Writes text as UTF-8. */
  writeFile: (name: string, mimeType: string, content: string | Uint8Array) => Promise<OutputFile>;
  /** Copies the file to a directory that the user chooses. */
  saveFile: (file: OutputFile) => Promise<'saved' | 'dismissed'>;
}

/** A dismissed share sheet resolves like a completed one. */
export interface Sharing {
  isAvailable: () => Promise<boolean>;
  shareFile: (file: OutputFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

/** The app's typeface as base64 TrueType files, by weight: 400, 500 and 600. */
export interface PrintFonts {
  regular: string;
  medium: string;
  semibold: string;
}

export type PageOrientation = 'portrait' | 'landscape';

export interface Printing {
  loadFonts: () => Promise<PrintFonts>;
  /** Renders on A4 with no page margin, so the HTML draws its own. */
  renderPdf: (name: string, html: string, orientation: PageOrientation) => Promise<OutputFile>;
  /** A dismissed dialog resolves like a completed one. */
  printPdf: (file: OutputFile, orientation: PageOrientation) => Promise<void>;
}

export interface SolverRun {
  solution: Promise<Solution>;
  /** Makes `solution` resolve early with the best found so far. */
  stop: () => void;
}

/** Runs the solver off the JavaScript thread. */
export interface SolverRunner {
  startRun: (request: SolverRequest, onProgress?: (progress: SolverProgress) => void) => SolverRun;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

/** Each call returns the function that ends its effect. */
export interface Display {
  keepAwake: () => () => void;
  allowLandscape: () => () => void;
}

/** Everything that the app needs from the phone. An entry point hands it in. */
export interface Services {
  settingsStore: KeyValueStore;
  /** Holds projects and the inventory, which can outgrow the settings store. */
  documentStore: KeyValueStore;
  filePicker: FilePicker;
  fileWriter: FileWriter;
  sharing: Sharing;
  printing: Printing;
  solverRunner: SolverRunner;
  display: Display;
  clipboard: { getText: () => Promise<string> };
  connectivity: { isOnline: () => Promise<boolean> };
  browser: { openUrl: (url: string) => Promise<void> };
  haptics: { playFeedback: (feedback: HapticFeedback) => void };
  localization: { getPreferredLanguageCodes: () => string[] };
  /** The address of the demo video that the build is configured with. */
  demoUrl: string | null;
}
