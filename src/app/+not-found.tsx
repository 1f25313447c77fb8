import type { ReactElement } from 'react';

import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { Button } from '@/components/ui/Button';
import { navigateHome } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';

export default function NotFoundRoute(): ReactElement {
  const { t } = useLocalizer();
  return (
    <ErrorScreen title={t('common.notFound')}>
      <Button label={t('common.goHome')} onPress={navigateHome} />
    </ErrorScreen>
  );
}
