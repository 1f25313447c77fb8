import { useCallback, useEffect, useRef, useState } from 'react';

import { showToast } from '@/hooks/toast';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Localizer } from '@/services/i18n/localizer';
import { describeIssue } from '@/services/import/describeIssue';
import type { ImportProgress } from '@/services/import/importFiles';
import { ImportError } from '@/services/import/issues';
import type { ImportContext } from '@/services/import/types';

/** How long the import keeps the JavaScript thread before the screen gets a turn. */
const TIME_SLICE_MS = 50;

const INITIAL_PROGRESS: ImportProgress = { completedCount: 0, fileCount: 1, fileName: '' };

type Task<Result> = (
  context: ImportContext,
  reportProgress: (progress: ImportProgress) => void,
) => Promise<Result>;

export interface ImportTask {
  /** `null` while nothing runs. */
  progress: ImportProgress | null;
  /** Resolves to `null` when the task is cancelled or fails. */
  runTask: <Result>(task: Task<Result>) => Promise<Result | null>;
  cancelTask: () => void;
}

function showFailure(error: unknown, localizer: Localizer): void {
  if (error instanceof ImportError) {
    showToast({ message: describeIssue(error.issue, 'error', localizer), tone: 'error' });
    return;
  }
  console.error(error);
  showToast({ message: localizer.t('importing.openFailed'), tone: 'error' });
}

/** Runs import work in time slices. Unmounting cancels it. */
export function useImportTask(): ImportTask {
  const localizer = useLocalizer();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  const cancelTask = useCallback(() => {
    controllerRef.current?.abort();
    setProgress(null);
  }, []);
  useEffect(() => cancelTask, [cancelTask]);

  async function runTask<Result>(task: Task<Result>): Promise<Result | null> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let latestProgress = INITIAL_PROGRESS;
    let sliceEndMs = 0;

    async function yieldControl(): Promise<void> {
      if (!signal.aborted && Date.now() >= sliceEndMs) {
        setProgress(latestProgress);
        await new Promise((resolve) => setTimeout(resolve, 0));
        sliceEndMs = Date.now() + TIME_SLICE_MS;
      }
      if (signal.aborted) throw new Error('The import task is cancelled');
    }

    try {
      const preferredUnit = localizer.unitSystem === 'MILLIMETRES' ? 'mm' : 'in';
      const result = await task(
        { preferredUnit, yieldControl },
        (report) => (latestProgress = report),
      );
      return signal.aborted ? null : result;
    } catch (error) {
      if (!signal.aborted) showFailure(error, localizer);
      return null;
    } finally {
      if (!signal.aborted) setProgress(null);
    }
  }

  return { progress, runTask, cancelTask };
}
