import type { ReactElement } from 'react';

import { SectionTile } from '@/components/materials/SectionIcon';
import { Badge } from '@/components/ui/Badge';
import { RowCard } from '@/components/ui/Card';
import { RadioRow } from '@/components/ui/ChoiceRows';
import { ListRow } from '@/components/ui/ListRow';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Project } from '@/services/model/project';
import { countLostCuts } from '@/services/planning/cutting/cutPieces';
import { summarizeProject } from '@/services/planning/project/summarizeProject';
import {
  CONFLICT_RESOLUTIONS,
  type ConflictResolution,
  type IncomingProject,
} from '@/services/storage/fileMerge';

const STATUS_TONES = { NEW: 'success', IDENTICAL: 'neutral', DIFFERENT: 'warning' } as const;

interface IncomingProjectCardProps {
  incoming: IncomingProject;
  onChange: (incoming: IncomingProject) => void;
}

function describeVersion(project: Project, { t, formatDate }: Localizer): string {
  const { barCount, cuttingProgress } = summarizeProject(project);
  const completed = cuttingProgress?.completedBarCount ?? 0;
  return joinDetails(
    formatDate(project.updatedAt),
    barCount === 0 ? t('home.draft') : t('saw.barsCut', { completed, count: barCount }),
  );
}

function describeResolutions(
  project: Project,
  localProject: Project,
  localizer: Localizer,
): Partial<Record<ConflictResolution, string>> {
  const losesProgress = countLostCuts(localProject, project) > 0;
  return {
    REPLACE: losesProgress ? localizer.t('transfer.losesProgress') : undefined,
    SKIP: describeVersion(localProject, localizer),
  };
}

export function IncomingProjectCard({
  incoming,
  onChange,
}: IncomingProjectCardProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatProjectName } = localizer;
  const isNarrow = useIsNarrow();
  const { project, status } = incoming;
  return (
    <RowCard>
      <ListRow
        title={formatProjectName(project.name)}
        subtitle={describeVersion(project, localizer)}
        leading={!isNarrow && <SectionTile type={summarizeProject(project).sectionType} />}
        trailing={<Badge tone={STATUS_TONES[status]} label={t(`transfer.statuses.${status}`)} />}
      />
      {incoming.status === 'DIFFERENT' &&
        CONFLICT_RESOLUTIONS.map((resolution) => (
          <RadioRow
            key={resolution}
            title={t(`transfer.resolutions.${resolution}`)}
            subtitle={describeResolutions(project, incoming.localProject, localizer)[resolution]}
            isSelected={resolution === incoming.resolution}
            onPress={() => onChange({ ...incoming, resolution })}
          />
        ))}
    </RowCard>
  );
}
