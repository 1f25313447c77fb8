import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/components/ui/theme';
import { useProjectActions } from '@/hooks/home/useProjectActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectStore } from '@/hooks/useProjectStore';
import { MAX_RECENT_PROJECT_COUNT } from '@/services/model/limits';
import type { ProjectSummary } from '@/services/model/projectSummary';

import { ProjectMenu } from './ProjectMenu';
import { ProjectRow } from './ProjectRow';

export function ArchiveScreen(): ReactElement {
  const { t } = useLocalizer();
  const { reopenProject } = useProjectActions();
  const summaries = useProjectStore().summaries.slice(MAX_RECENT_PROJECT_COUNT);
  const [menuSummary, setMenuSummary] = useState<ProjectSummary | null>(null);
  const explanation = t('home.archive.explanation', { maximum: MAX_RECENT_PROJECT_COUNT });
  return (
    <Screen header={<Header title={t('home.archive.title')} />}>
      {summaries.length === 0 ? (
        <EmptyState icon={Archive} title={t('home.archive.emptyTitle')} message={explanation} />
      ) : (
        <List
          data={summaries}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <Text variant="detail" color="textSecondary" style={styles.explanation}>
              {explanation}
            </Text>
          }
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === summaries.length - 1}>
              <ProjectRow summary={item} onOpen={reopenProject} onOpenMenu={setMenuSummary} />
            </CardSegment>
          )}
        />
      )}
      <ProjectMenu summary={menuSummary} onClose={() => setMenuSummary(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
