import { useCallback, useEffect, useState } from 'react';

import { navigateHome } from '@/hooks/navigation';
import { showToast } from '@/hooks/toast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import type { InputFile } from '@/services/device/types';

import { applyReview, type FileErrorCode, type FileReview, reviewFile } from './fileReview';

export type OpeningState =
  | { status: 'choosing' | 'reading' }
  | { status: 'failed'; errorCode: FileErrorCode }
  | { status: 'reviewing'; review: FileReview };

interface FileOpening {
  state: OpeningState;
  chooseFile: () => void;
  updateReview: (review: FileReview) => void;
  confirmReview: (review: FileReview) => void;
}

/** `uri` is a file that another app sent. Without it, the user chooses one. */
export function useFileOpening(uri: string | undefined): FileOpening {
  const { t, formatProjectName } = useLocalizer();
  const { filePicker } = useServices();
  const stores = useStores();
  const [state, setState] = useState<OpeningState>({ status: uri ? 'reading' : 'choosing' });

  const readFile = useCallback(
    (pendingFile: Promise<InputFile | undefined>) => {
      pendingFile
        .then(async (file) => {
          if (!file) return;
          setState({ status: 'reading' });
          const result = await reviewFile(file, stores);
          if (typeof result === 'string') setState({ status: 'failed', errorCode: result });
          else setState({ status: 'reviewing', review: result });
        })
        .catch(() => setState({ status: 'failed', errorCode: 'READ_FAILED' }));
    },
    [stores],
  );

  useEffect(() => {
    if (uri) readFile(filePicker.openUri(uri));
  }, [uri, filePicker, readFile]);

  function confirmReview(review: FileReview): void {
    const onUndo = applyReview(review, stores, ({ name }) =>
      t('transfer.copyName', { name: formatProjectName(name) }),
    );
    navigateHome();
    showToast({ message: t('transfer.opened'), onUndo });
  }

  return {
    state,
    chooseFile: () => readFile(filePicker.pickFiles().then(([file]) => file)),
    updateReview: (review) => setState({ status: 'reviewing', review }),
    confirmReview,
  };
}
