import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/EmptyState';
import { navigateHome } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { ProjectIdContext } from '@/hooks/useProject';
import { useProjectLoader } from '@/hooks/useProjectLoader';

import { ErrorScreen } from './ErrorScreen';

interface ProjectGateProps {
  projectId: string;
  children: ReactNode;
}

/** Loads a project, and gives it to `children` through `useProject`. */
export function ProjectGate({ projectId, children }: ProjectGateProps): ReactElement {
  const { t } = useLocalizer();
  const { project, errorCode, retryLoad } = useProjectLoader(projectId);
  if (project) return <ProjectIdContext value={projectId}>{children}</ProjectIdContext>;
  if (!errorCode) return <LoadingState />;
  return (
    <ErrorScreen
      title={t('common.projectUnreadable.title')}
      message={t(`common.projectUnreadable.${errorCode}`)}
    >
      {errorCode === 'READ_FAILED' && (
        <Button label={t('common.retry')} variant="secondary" onPress={retryLoad} />
      )}
      <Button label={t('common.goHome')} onPress={navigateHome} />
    </ErrorScreen>
  );
}
