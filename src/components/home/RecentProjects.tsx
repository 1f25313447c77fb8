import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useState } from 'react';

import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useProjectActions } from '@/hooks/home/useProjectActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectStore } from '@/hooks/useProjectStore';
import { MAX_RECENT_PROJECT_COUNT } from '@/services/model/limits';
import type { ProjectSummary } from '@/services/model/projectSummary';

import { ProjectMenu } from './ProjectMenu';
import { ProjectRow } from './ProjectRow';
import { SawProgressCard } from './SawProgressCard';
import { UnreadableProjectRow } from './UnreadableRecords';

export function RecentProjects(): ReactElement {
  const { t } = useLocalizer();
  const { openProject } = useProjectActions();
  const { summaries, unreadableIds } = useProjectStore();
  const [menuSummary, setMenuSummary] = useState<ProjectSummary | null>(null);

  const recentSummaries = summaries.slice(0, MAX_RECENT_PROJECT_COUNT);
  const archivedCount = summaries.length - recentSummaries.length;
  const summaryAtSaw = recentSummaries.find(({ cuttingProgress }) => cuttingProgress?.material);
  const counts = { listed: recentSummaries.length, maximum: MAX_RECENT_PROJECT_COUNT };
  return (
    <>
      {summaryAtSaw && <SawProgressCard summary={summaryAtSaw} />}
      <SectionHeader title={t('home.recentProjects')} detail={t('home.recentCount', counts)} />
      <RowCard>
        {recentSummaries.map((summary) => (
          <ProjectRow
            key={summary.id}
            summary={summary}
            onOpen={openProject}
            onOpenMenu={setMenuSummary}
          />
        ))}
        {unreadableIds.map((projectId) => (
          <UnreadableProjectRow key={projectId} projectId={projectId} />
        ))}
      </RowCard>
      {archivedCount > 0 && (
        <RowCard>
          <ListRow
            title={t('home.archive.title')}
            subtitle={t('home.archive.projects', { count: archivedCount })}
            leading={<Icon glyph={Archive} size={22} />}
            hasChevron
            onPress={() => router.navigate('/archive')}
          />
        </RowCard>
      )}
      <ProjectMenu summary={menuSummary} onClose={() => setMenuSummary(null)} />
    </>
  );
}
