import type { ReactElement } from 'react';

import { NoWorkloadScreen } from '@/components/calculation/NoWorkloadState';
import { ResultsScreen } from '@/components/results/ResultsScreen';
import { useRouteMaterial } from '@/hooks/results/useRouteMaterial';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';

export default function ResultsRoute(): ReactElement {
  const { formatProjectName } = useLocalizer();
  const { name } = useProject();
  const material = useRouteMaterial();
  if (!material) return <NoWorkloadScreen title={formatProjectName(name)} />;
  return <ResultsScreen material={material} />;
}
