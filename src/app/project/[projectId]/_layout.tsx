import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectGate } from '@/components/shell/ProjectGate';
import { ScreenStack } from '@/components/shell/ScreenStack';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function ProjectLayout(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <ProjectGate key={projectId} projectId={projectId}>
      <ScreenStack />
    </ProjectGate>
  );
}
