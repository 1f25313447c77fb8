import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/components/import/ImportScreen';
import { useNewProjectTarget } from '@/hooks/import/useImportTarget';

export default function NewProjectImportRoute(): ReactElement {
  const { uri } = useLocalSearchParams<{ uri?: string }>();
  const target = useNewProjectTarget();
  return <ImportScreen key={uri} target={target} initialSource={uri ? { uri } : undefined} />;
}
