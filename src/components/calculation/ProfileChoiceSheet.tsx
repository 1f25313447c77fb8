import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useWorkloads } from '@/hooks/calculation/useWorkloads';
import { navigateBack } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import { getMaterialKey } from '@/services/model/material';

import { AllWorkloadsRow, WorkloadRow } from './WorkloadRow';

export function ProfileChoiceSheet(): ReactElement {
  const { t } = useLocalizer();
  const workloads = useWorkloads();
  const hasUnaddedRow = Boolean(useProject().pieceDraft?.lengthText);
  // Algorithm replaces this modal, because iOS would put a pushed screen behind it.
  const { replaceScreen } = useProjectNavigation();
  return (
    <Sheet
      title={t('calculation.profileChoice.title')}
      subtitle={t('calculation.profileChoice.subtitle')}
      onClose={navigateBack}
    >
      {hasUnaddedRow && <Notice tone="warning" icon={Info} title={t('pieces.entry.notAdded')} />}
      <RowCard>
        <AllWorkloadsRow workloads={workloads} onPress={() => replaceScreen('algorithm')} />
        {workloads.map((workload) => (
          <WorkloadRow
            key={getMaterialKey(workload.material)}
            workload={workload}
            onPress={() => replaceScreen('algorithm', workload.material)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
