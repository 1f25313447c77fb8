// A document describes itself at once and builds its content only when the user asks for it.
import type { PageOrientation, PrintFonts } from '@/services/device/types';
import type { Localizer } from '@/services/i18n/localizer';

export interface ExportContext {
  localizer: Localizer;
  /** When the document is made. */
  timestamp: string;
}

export interface PdfDocument {
  type: 'pdf';
  fileName: string;
  orientation: PageOrientation;
  buildHtml: (fonts: PrintFonts) => string;
}

export interface FileDocument {
  type: 'file';
  fileName: string;
  mimeType: string;
  buildContent: () => string | Uint8Array;
}

/** Text that is shared as the body of a message, with no file. */
interface MessageDocument {
  type: 'message';
  buildText: () => string;
}

export type SavableDocument = PdfDocument | FileDocument;
export type ShareableDocument = SavableDocument | MessageDocument;

export function createExportContext(localizer: Localizer): ExportContext {
  return { localizer, timestamp: new Date().toISOString() };
}
