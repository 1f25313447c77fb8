import { Redirect, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { navigateHome } from '@/hooks/navigation';
import { hasChanges } from '@/hooks/transfer/fileReview';
import { useFileOpening } from '@/hooks/transfer/useFileOpening';
import { useLocalizer } from '@/hooks/useLocalizer';
import { BYTES_PER_MB, MAX_FILE_BYTES } from '@/services/model/limits';

import { FileReviewList } from './FileReviewList';

export function OpenFileScreen(): ReactElement {
  const { t } = useLocalizer();
  const { uri } = useLocalSearchParams<{ uri?: string }>();
  const { state, chooseFile, updateReview, confirmReview } = useFileOpening(uri);
  const header = <Header exit="close" title={t('settings.openFile')} />;

  if (uri && state.status === 'failed' && state.errorCode === 'NOT_KERFBAR') {
    // expo-router encodes a parameter once and decodes it twice.
    return <Redirect href={{ pathname: '/import', params: { uri: encodeURIComponent(uri) } }} />;
  }
  if (state.status === 'reviewing') {
    const action = hasChanges(state.review)
      ? { label: t('transfer.confirm'), onPress: () => confirmReview(state.review) }
      : { label: t('common.done'), onPress: navigateHome };
    return (
      <Screen header={header} footer={<Button {...action} />}>
        <FileReviewList review={state.review} onChange={updateReview} />
      </Screen>
    );
  }
  const isReading = state.status === 'reading';
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon={FolderOpen}
          label={t('transfer.chooseFile')}
          disabled={isReading}
          onPress={chooseFile}
        />
      }
    >
      <ScrollContent>
        {isReading && <LoadingState />}
        {state.status === 'choosing' && (
          <EmptyState
            icon={FolderOpen}
            title={t('transfer.chooseTitle')}
            message={t('transfer.chooseMessage')}
          />
        )}
        {state.status === 'failed' && (
          <EmptyState
            icon={FileX}
            title={t('transfer.errorTitle')}
            message={t(`transfer.errors.${state.errorCode}`, {
              limit: MAX_FILE_BYTES / BYTES_PER_MB,
            })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
