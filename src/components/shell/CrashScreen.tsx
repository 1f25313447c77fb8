import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { navigateHome } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';

import { ErrorScreen } from './ErrorScreen';

/** The error boundary. The stores outlive it, so nothing unsaved is lost. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocalizer();

  function leaveScreen(): void {
    navigateHome();
    void retry();
  }

  return (
    <ErrorScreen title={t('common.crash.title')} message={t('common.crash.message')}>
      <Button label={t('common.goHome')} variant="secondary" onPress={leaveScreen} />
      <Button label={t('common.retry')} onPress={retry} />
    </ErrorScreen>
  );
}
