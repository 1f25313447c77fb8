import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { getProjectHref, navigateBack } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { joinDetails } from '@/services/i18n/localizer';
import { getMaterialKey } from '@/services/model/material';
import { listUnplannedPieces } from '@/services/planning/quantities';
import { findPlanToCut } from '@/services/planning/summarizeProject';
import { getTotals } from '@/services/planning/totals';
import { sumBy } from '@/utils/collections';

import { SawFrame, type SawStepProps } from './SawFrame';

export function FinishedStep({ plan, controls }: Omit<SawStepProps, 'position'>): ReactElement {
  const { t, formatMaterial } = useLocalizer();
  const project = useProject();
  const { barCount, pieceCount } = getTotals(plan.programs);
  const unplannedCount = sumBy(listUnplannedPieces(project, plan), ({ quantity }) => quantity);
  const resultsHref = getProjectHref(project.id, 'results', { material: getMaterialKey(plan) });
  const nextPlan = findPlanToCut(project.plans);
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
      actions={<Button fillsRow size="saw" disabled={controls.isDebouncing} {...action} />}
    >
      <EmptyState
        illustration={<Icon glyph={CircleCheck} size={88} color="success" />}
        title={t('saw.finishedTitle', { material: formatMaterial(plan) })}
        message={joinDetails(
          t('common.pieces', { count: pieceCount }),
          t('common.bars', { count: barCount }),
        )}
      />
      {unplannedCount > 0 && (
        <Notice
          tone="warning"
          icon={Inbox}
          title={t('saw.notPlanned', { count: unplannedCount })}
          action={{ label: t('saw.showResults'), onPress: () => router.dismissTo(resultsHref) }}
        />
      )}
    </SawFrame>
  );
}
