import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CompareScreen } from '@/components/calculation/CompareScreen';
import { NoWorkloadScreen } from '@/components/calculation/NoWorkloadState';
import { useWorkloads } from '@/hooks/calculation/useWorkloads';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getMaterialKey } from '@/services/model/material';

export default function CompareRoute(): ReactElement {
  const { material: materialKey } = useLocalSearchParams<{ material?: string }>();
  const { t } = useLocalizer();
  const workloads = useWorkloads();
  if (workloads.length === 0) return <NoWorkloadScreen title={t('calculation.compare.title')} />;

  const workload = workloads.find(({ material }) => getMaterialKey(material) === materialKey);
  return <CompareScreen workload={workload ?? workloads[0]} />;
}
