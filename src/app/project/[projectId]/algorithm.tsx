import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AlgorithmScreen } from '@/components/calculation/AlgorithmScreen';
import { NoWorkloadScreen } from '@/components/calculation/NoWorkloadState';
import { useWorkloads } from '@/hooks/calculation/useWorkloads';
import { useLocalizer } from '@/hooks/useLocalizer';
import { getMaterialKey } from '@/services/model/material';

export default function AlgorithmRoute(): ReactElement {
  const { material: materialKey } = useLocalSearchParams<{ material?: string }>();
  const { t } = useLocalizer();
  const workloads = useWorkloads().filter(
    ({ material }) => !materialKey || getMaterialKey(material) === materialKey,
  );
  if (workloads.length === 0) return <NoWorkloadScreen title={t('calculation.algorithm.title')} />;
  return <AlgorithmScreen workloads={workloads} />;
}
