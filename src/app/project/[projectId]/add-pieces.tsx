import type { ReactElement } from 'react';

import { AddPiecesScreen } from '@/components/addition/AddPiecesScreen';
import { NoWorkloadScreen } from '@/components/calculation/NoWorkloadState';
import { useRouteMaterial } from '@/hooks/results/useRouteMaterial';
import { useLocalizer } from '@/hooks/useLocalizer';

export default function AddPiecesRoute(): ReactElement {
  const { t } = useLocalizer();
  const material = useRouteMaterial();
  if (!material) return <NoWorkloadScreen title={t('results.addPieces')} />;
  return <AddPiecesScreen material={material} />;
}
