import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { useProjectActions } from '@/hooks/home/useProjectActions';
import { useProjectSharing } from '@/hooks/transfer/useProjectSharing';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ProjectSummary } from '@/services/model/projectSummary';

interface ProjectMenuProps {
  /** `null` while the menu is closed. */
  summary: ProjectSummary | null;
  onClose: () => void;
}

export function ProjectMenu({ summary, onClose }: ProjectMenuProps): ReactElement | null {
  const { t, formatProjectName } = useLocalizer();
  const { deleteProject } = useProjectActions();
  const shareProject = useProjectSharing();
  if (!summary) return null;

  const name = formatProjectName(summary.name);
  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        {
          icon: Share,
          label: t('home.shareProject'),
          description: t('home.shareProjectHint'),
          onPress: () => shareProject(summary.id),
        },
        {
          icon: Trash,
          label: t('home.deleteProject'),
          isDestructive: true,
          onPress: () => deleteProject(summary.id, name),
        },
      ]}
    />
  );
}
