import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { showToast } from '@/hooks/toast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useServices } from '@/hooks/useServices';
import type { InputFile } from '@/services/device/types';
import { preloadDecoder } from '@/services/import/decodeText';
import { createTextFile, importFiles } from '@/services/import/importFiles';
import { readTable } from '@/services/import/table/readTable';
import type { TableLayout } from '@/services/import/table/types';
import type { FileResult } from '@/services/import/types';
import { MAX_IMPORT_FILE_COUNT } from '@/services/model/limits';
import { compareNaturally } from '@/utils/compareText';

import { type ImportTask, useImportTask } from './useImportTask';

/** `uri` is a file that another app sent. */
export type ImportSource = 'files' | 'directory' | 'clipboard' | { uri: string };

export interface ImportedFiles extends Pick<ImportTask, 'progress' | 'cancelTask'> {
  results: FileResult[];
  /** A name for a new project, or an empty string. */
  suggestedName: string;
  /** Reads the source's files, and appends their results. */
  addSource: (source: ImportSource) => void;
  applyLayout: (resultIndex: number, layout: TableLayout) => void;
}

/** One list or archive is named after its job. A file of one piece is named after its mark. */
function suggestProjectName(files: InputFile[], results: FileResult[]): string {
  const isList =
    results.length > 1 ||
    results.some(({ pieces, tableSource }) => pieces.length > 1 || tableSource);
  const baseName = /([^/]+)\.\w+$/.exec(files[0].name)?.[1] ?? '';
  return files.length === 1 && isList ? baseName : '';
}

export function useImportedFiles(initialSource?: ImportSource): ImportedFiles {
  const { filePicker, clipboard } = useServices();
  const { t } = useLocalizer();
  const { progress, runTask, cancelTask } = useImportTask();
  const [results, setResults] = useState<FileResult[]>([]);
  const [suggestedName, setSuggestedName] = useState('');
  const isChoosingRef = useRef(false);

  async function chooseFiles(source: ImportSource): Promise<InputFile[]> {
    if (source === 'files') return filePicker.pickFiles();
    // One file more than the limit tells a full directory from one that exceeds it.
    if (source === 'directory') return filePicker.pickDirectory(MAX_IMPORT_FILE_COUNT + 1);
    if (source !== 'clipboard') return [await filePicker.openUri(source.uri)];

    const text = await clipboard.getText();
    if (text.trim() !== '') return [createTextFile(t('importing.pastedRows'), text)];
    showToast({ message: t('importing.clipboardEmpty') });
    return [];
  }

  async function readFiles(files: InputFile[]): Promise<void> {
    const sortedFiles = [...files].sort((left, right) => compareNaturally(left.name, right.name));
    const newResults = await runTask((context, report) =>
      importFiles(sortedFiles, context, report),
    );
    if (!newResults) return;
    setSuggestedName((earlierName) => earlierName || suggestProjectName(files, newResults));
    setResults((earlierResults) => [...earlierResults, ...newResults]);
  }

  function addSource(source: ImportSource): void {
    // The system picker throws when it is opened a second time.
    if (isChoosingRef.current) return;
    isChoosingRef.current = true;
    void chooseFiles(source)
      .finally(() => (isChoosingRef.current = false))
      .then((files) => (files.length > 0 ? readFiles(files) : undefined))
      .catch(() => showToast({ message: t('importing.openFailed'), tone: 'error' }));
    // The JavaScript thread is idle while a system picker is open.
    if (source === 'files' || source === 'directory') preloadDecoder();
  }

  async function applyLayout(resultIndex: number, layout: TableLayout): Promise<void> {
    const { name, tableSource } = results[resultIndex];
    if (!tableSource) return;
    const newResult = await runTask((context) =>
      readTable({ name, table: tableSource.table }, layout, context),
    );
    if (!newResult) return;
    setResults((earlierResults) =>
      earlierResults.map((result, index) => (index === resultIndex ? newResult : result)),
    );
  }

  const addInitialSource = useEffectEvent(() => initialSource && addSource(initialSource));
  useEffect(() => void addInitialSource(), []);

  return { results, suggestedName, progress, cancelTask, addSource, applyLayout };
}
