import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';

export function NoWorkloadState(): ReactElement {
  const { t } = useLocalizer();
  return (
    <EmptyState
      icon={ListPlus}
      title={t('calculation.empty.title')}
      message={t('calculation.empty.message')}
    />
  );
}

/** Takes the place of a screen that needs a piece to plan. */
export function NoWorkloadScreen({ title }: { title: string }): ReactElement {
  const { t } = useLocalizer();
  const { replaceScreen } = useProjectNavigation();
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button label={t('calculation.empty.action')} onPress={() => replaceScreen('pieces')} />
      }
    >
      <ScrollContent>
        <NoWorkloadState />
      </ScrollContent>
    </Screen>
  );
}
