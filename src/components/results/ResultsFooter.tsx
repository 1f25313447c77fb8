import ListPlus from 'lucide-react-native/icons/list-plus';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useWorkloads } from '@/hooks/calculation/useWorkloads';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import { isSameMaterial, type Material } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import { getSawPosition } from '@/services/planning/cutting/cuttingProgress';
import { hasCuttingStarted } from '@/services/planning/programs/bars';

function getCuttingAction(plan: Plan): 'startCutting' | 'continueCutting' | 'reviewCutting' {
  if (!hasCuttingStarted(plan)) return 'startCutting';
  return getSawPosition(plan) ? 'continueCutting' : 'reviewCutting';
}

export function PlanFooter({ plan, onExport }: { plan: Plan; onExport: () => void }): ReactElement {
  const { t } = useLocalizer();
  const { pushScreen } = useProjectNavigation();
  const isNarrow = useIsNarrow();
  return (
    <Row gap="sm" align="stretch">
      <Button
        label={t('results.addPieces')}
        variant="secondary"
        icon={ListPlus}
        isIconOnly
        onPress={() => pushScreen('add-pieces', plan)}
      />
      <Button
        label={t('results.export')}
        variant="secondary"
        icon={Share}
        isIconOnly={isNarrow}
        fillsRow={!isNarrow}
        onPress={onExport}
      />
      <Button
        label={t(`results.${getCuttingAction(plan)}`)}
        icon={Play}
        fillsRow
        onPress={() => pushScreen('saw', plan)}
      />
    </Row>
  );
}

export function NoPlanFooter({ material }: { material: Material }): ReactElement {
  const { t } = useLocalizer();
  const { pushScreen } = useProjectNavigation();
  const workloads = useWorkloads();
  if (!workloads.some((workload) => isSameMaterial(workload.material, material))) {
    return <Button label={t('calculation.empty.action')} onPress={() => pushScreen('pieces')} />;
  }
  return (
    <Row gap="sm" align="stretch">
      {workloads.length > 1 && (
        <Button
          label={t('calculation.allProfiles')}
          variant="secondary"
          fillsRow
          onPress={() => pushScreen('algorithm')}
        />
      )}
      <Button
        label={t('results.noPlan.calculate')}
        fillsRow
        onPress={() => pushScreen('algorithm', material)}
      />
    </Row>
  );
}
