import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import type { Piece } from '@/services/model/piece';
import { countInvalidatedCuts, countSurplusCuts } from '@/services/planning/cutting/cutPieces';

interface AlreadyCutNoticeProps {
  pieces: readonly Piece[];
  changes: Partial<Piece>;
}

/** Warns, before `changes` are saved, that they contradict what the saw has already cut. */
export function AlreadyCutNotice({ pieces, changes }: AlreadyCutNoticeProps): ReactElement | null {
  const { t } = useLocalizer();
  const project = useProject();
  const invalidatedCount = countInvalidatedCuts(project, pieces, changes);
  const surplusCount = countSurplusCuts(project, pieces, changes);
  if (invalidatedCount > 0) {
    const title = t('pieces.edit.alreadyCut', { count: invalidatedCount });
    return (
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={title}
        message={t('pieces.edit.cutAgain')}
      />
    );
  }
  if (surplusCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('pieces.edit.surplus', { count: surplusCount })}
    />
  );
}
