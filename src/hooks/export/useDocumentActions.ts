import { useRef, useState } from 'react';

import { showToast } from '@/hooks/toast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useServices } from '@/hooks/useServices';
import type { OutputFile } from '@/services/device/types';
import type { PdfDocument, SavableDocument, ShareableDocument } from '@/services/export/document';

type DocumentAction = 'print' | 'save' | 'share';

/** No action rejects: a failure shows a message. One action runs at a time. */
interface DocumentActions {
  printDocument: (document: PdfDocument) => Promise<void>;
  saveDocument: (document: SavableDocument) => Promise<void>;
  shareDocument: (document: ShareableDocument) => Promise<void>;
  busyAction: DocumentAction | null;
}

/** Building a document blocks the thread, so the busy state has to render first. */
function waitForRender(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

export function useDocumentActions(): DocumentActions {
  const { fileWriter, printing, sharing } = useServices();
  const { t } = useLocalizer();
  const [busyAction, setBusyAction] = useState<DocumentAction | null>(null);
  const isBusyRef = useRef(false);

  async function runAction(action: DocumentAction, run: () => Promise<void>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setBusyAction(action);
    try {
      await waitForRender();
      await run();
    } catch {
      showToast({ message: t(`exporting.failed.${action}`), tone: 'error' });
    } finally {
      isBusyRef.current = false;
      setBusyAction(null);
    }
  }

  async function writeDocument(document: SavableDocument): Promise<OutputFile> {
    if (document.type === 'file') {
      return fileWriter.writeFile(document.fileName, document.mimeType, document.buildContent());
    }
    const html = document.buildHtml(await printing.loadFonts());
    return printing.renderPdf(document.fileName, html, document.orientation);
  }

  async function printDocument(document: PdfDocument): Promise<void> {
    await printing.printPdf(await writeDocument(document), document.orientation);
  }

  async function saveDocument(document: SavableDocument): Promise<void> {
    const result = await fileWriter.saveFile(await writeDocument(document));
    if (result === 'dismissed') return;
    showToast({ message: t('exporting.saved', { name: document.fileName }) });
  }

  async function shareDocument(document: ShareableDocument): Promise<void> {
    if (!(await sharing.isAvailable())) {
      showToast({ message: t('exporting.sharingUnavailable'), tone: 'error' });
    } else if (document.type === 'message') {
      await sharing.shareText(document.buildText());
    } else {
      await sharing.shareFile(await writeDocument(document));
    }
  }

  return {
    printDocument: (document) => runAction('print', () => printDocument(document)),
    saveDocument: (document) => runAction('save', () => saveDocument(document)),
    shareDocument: (document) => runAction('share', () => shareDocument(document)),
    busyAction,
  };
}
