import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProjectGate } from '@/components/shell/ProjectGate';
import { ScreenStack } from '@/components/shell/ScreenStack';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** For a route that holds only a `Sheet`, over the previous screen. */
const SHEET_ROUTE_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function ProjectLayout(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <ProjectGate key={projectId} projectId={projectId}>
      <ScreenStack>
        <Stack.Screen name="profile-choice" options={SHEET_ROUTE_OPTIONS} />
      </ScreenStack>
    </ProjectGate>
  );
}
