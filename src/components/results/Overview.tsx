import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';

import { MaterialTabs } from '@/components/calculation/MaterialTabs';
import { NoWorkloadState } from '@/components/calculation/NoWorkloadState';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import type { Material } from '@/services/model/material';
import { findPlan, listMaterials, resolveMaterial } from '@/services/planning/materials';
import type { UnplannedPiece } from '@/services/planning/quantities';
import { getWorkload } from '@/services/planning/workload';

import { FetchCard } from './FetchCard';
import { PlanHints } from './PlanHints';
import { StalePlanNotice } from './StalePlanNotice';
import { SummaryCard } from './SummaryCard';
import { UnplannedNotices } from './UnplannedNotices';

function NoPlanState({ material }: { material: Material }): ReactElement {
  const { t, formatMaterial } = useLocalizer();
  const { pieceCount: count } = getWorkload(useProject(), material);
  if (count === 0) return <NoWorkloadState />;
  return (
    <EmptyState
      icon={Calculator}
      title={t('results.noPlan.title')}
      message={t('results.noPlan.message', { count, material: formatMaterial(material) })}
    />
  );
}

interface OverviewProps {
  material: Material;
  unplannedPieces: UnplannedPiece[];
}

/** Everything above the programs: the tabs, the summary, and what needs the user's attention. */
export function Overview({ material, unplannedPieces }: OverviewProps): ReactElement {
  const project = useProject();
  const plan = findPlan(project, material);
  const materials = listMaterials(project).map((other) => resolveMaterial(project, other));
  return (
    <>
      <MaterialTabs materials={materials} selectedMaterial={material} />
      {plan ? (
        <>
          <StalePlanNotice plan={plan} />
          <SummaryCard plan={plan} />
          <UnplannedNotices pieces={unplannedPieces} />
          <PlanHints plan={plan} />
          <FetchCard plan={plan} />
        </>
      ) : (
        <NoPlanState material={material} />
      )}
    </>
  );
}
