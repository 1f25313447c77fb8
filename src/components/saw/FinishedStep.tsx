import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { navigateBack } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import { joinDetails } from '@/services/i18n/localizer';
import { getMaterialKey } from '@/services/model/material';
import { findPlanToCut } from '@/services/planning/cutting/cuttingProgress';
import { listMaterials } from '@/services/planning/project/materials';
import { listUnplannedPieces } from '@/services/planning/totals/quantities';
import { getTotals } from '@/services/planning/totals/totals';
import { sumBy } from '@/utils/collections';

import { SawFrame, type SawStepProps } from './SawFrame';

export function FinishedStep({ plan, controls }: Omit<SawStepProps, 'position'>): ReactElement {
  const { t, formatMaterial } = useLocalizer();
  const project = useProject();
  const { showResults } = useProjectNavigation();
  const { barCount, pieceCount } = getTotals(plan.programs);
  const nextPlan = findPlanToCut(project);
  // After the last plan, the job is done only if no other material has pieces waiting.
  const unplannedPieces = (nextPlan ? [plan] : listMaterials(project)).flatMap((material) =>
    listUnplannedPieces(project, material),
  );
  const unplannedCount = sumBy(unplannedPieces, ({ quantity }) => quantity);
  const action = nextPlan
    ? {
        label: t('saw.nextMaterial', { profile: formatMaterial(nextPlan) }),
        onPress: () => router.setParams({ material: getMaterialKey(nextPlan) }),
      }
    : { label: t('common.done'), onPress: navigateBack };

  return (
    <SawFrame
      plan={plan}
      position={null}
      controls={controls}
      action={<Button fillsRow size="saw" disabled={controls.isDebouncing} {...action} />}
    >
      <EmptyState
        illustration={<Icon glyph={CircleCheck} size={88} color="success" />}
        title={t('saw.finishedTitle')}
        message={joinDetails(
          formatMaterial(plan),
          t('common.pieces', { count: pieceCount }),
          t('common.bars', { count: barCount }),
        )}
      />
      {unplannedCount > 0 && (
        <Notice
          tone="warning"
          icon={Inbox}
          title={t('saw.notPlanned', { count: unplannedCount })}
          action={{
            label: t('saw.showResults'),
            onPress: () => showResults(unplannedPieces[0].piece),
          }}
        />
      )}
    </SawFrame>
  );
}
