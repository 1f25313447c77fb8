import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '@/components/import/ImportScreen';
import { useOpenProjectTarget } from '@/hooks/import/useImportTarget';

export default function ProjectImportRoute(): ReactElement {
  const { source } = useLocalSearchParams<{ source?: string }>();
  const target = useOpenProjectTarget();
  return (
    <ImportScreen target={target} initialSource={source === 'clipboard' ? source : undefined} />
  );
}
