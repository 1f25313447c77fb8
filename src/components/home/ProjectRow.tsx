import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionTile } from '@/components/materials/SectionIcon';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useProjectActions } from '@/hooks/home/useProjectActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { ProjectSummary } from '@/services/model/projectSummary';
import { countDaysBetween } from '@/utils/dates';

/** Older dates show their year. */
const RECENT_DAY_COUNT = 180;

interface ProjectRowProps {
  summary: ProjectSummary;
  onOpen: (summary: ProjectSummary) => void;
  onOpenMenu: (summary: ProjectSummary) => void;
}

function formatUpdateDay(updatedAt: string, { t, formatDay, formatDate }: Localizer): string {
  const dayCount = countDaysBetween(new Date(updatedAt), new Date());
  if (dayCount === 0) return t('home.today');
  if (dayCount === 1) return t('home.yesterday');
  return dayCount <= RECENT_DAY_COUNT ? formatDay(updatedAt) : formatDate(updatedAt);
}

function PlanFigures({ summary }: Pick<ProjectRowProps, 'summary'>): ReactElement {
  const { t, formatPercent } = useLocalizer();
  if (summary.barCount === 0) return <Badge label={t('home.draft')} />;
  return (
    <Column align="flex-end">
      <Text variant="strong">{formatPercent(summary.efficiencyPct)}</Text>
      <Text variant="detail" color="textSecondary">
        {t('common.bars', { count: summary.barCount })}
      </Text>
    </Column>
  );
}

export function ProjectRow({ summary, onOpen, onOpenMenu }: ProjectRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { deleteProject } = useProjectActions();
  const isNarrow = useIsNarrow();
  const name = localizer.formatProjectName(summary.name);
  const details = joinDetails(
    summary.materialCount > 1
      ? t('common.profiles', { count: summary.materialCount })
      : summary.profile,
    formatUpdateDay(summary.updatedAt, localizer),
    summary.cuttingProgress?.isComplete && t('home.allCut'),
  );
  return (
    <SwipeToDelete itemId={summary.id} onDelete={() => deleteProject(summary.id, name)}>
      <Row>
        <ListRow
          title={name}
          subtitle={details}
          leading={!isNarrow && <SectionTile type={summary.sectionType} />}
          trailing={<PlanFigures summary={summary} />}
          onPress={() => onOpen(summary)}
          style={styles.main}
        />
        <IconButton
          icon={EllipsisVertical}
          label={t('common.moreActionsFor', { name })}
          color="textSecondary"
          onPress={() => onOpenMenu(summary)}
        />
      </Row>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, paddingRight: 0 },
});
