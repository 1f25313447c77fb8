import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JobSetupScreen } from '@/components/setup/JobSetupScreen';

export default function SetupRoute(): ReactElement {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  return <JobSetupScreen isEditing={mode === 'edit'} />;
}
