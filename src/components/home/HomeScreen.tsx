import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useDemo } from '@/hooks/home/useDemo';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectStore } from '@/hooks/useProjectStore';

import { BarsIllustration } from './BarsIllustration';
import { HomeActions } from './HomeActions';
import { HomeHeader } from './HomeHeader';
import { RecentProjects } from './RecentProjects';
import { UnreadableRecordNotice } from './UnreadableRecords';

function DemoLink(): ReactElement {
  const { t } = useLocalizer();
  const openDemo = useDemo();
  return (
    <Button
      variant="link"
      size="small"
      icon={CirclePlay}
      label={t('demo.watch')}
      onPress={openDemo}
    />
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useLocalizer();
  const { summaries, unreadableIds } = useProjectStore();
  const isEmpty = summaries.length + unreadableIds.length === 0;
  return (
    <Screen header={<HomeHeader />} footer={<HomeActions />}>
      <ScrollContent>
        <UnreadableRecordNotice subject="settings" />
        <UnreadableRecordNotice subject="inventory" />
        {isEmpty ? (
          <EmptyState
            illustration={<BarsIllustration />}
            title={t('home.tagline')}
            message={t('home.emptyMessage')}
          >
            <DemoLink />
          </EmptyState>
        ) : (
          <>
            <RecentProjects />
            <DemoLink />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
