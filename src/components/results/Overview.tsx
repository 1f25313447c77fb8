import Calculator from 'lucide-react-native/icons/calculator';
import { memo, type ReactElement } from 'react';

import { NoWorkloadState } from '@/components/calculation/NoWorkloadState';
import { MaterialTabs } from '@/components/materials/MaterialTabs';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import type { Material } from '@/services/model/material';
import { getWorkload } from '@/services/planning/calculation/workload';
import { findPlan, listMaterials, resolveMaterial } from '@/services/planning/project/materials';
import { listStaleReasons } from '@/services/planning/staleness';
import { listUnplannedPieces, type UnplannedPiece } from '@/services/planning/totals/quantities';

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
export const Overview = memo(function Overview({
  material,
  unplannedPieces,
}: OverviewProps): ReactElement {
  const { t } = useLocalizer();
  const project = useProject();
  const inventory = useProjectInventory();
  const plan = findPlan(project, material);
  const materials = listMaterials(project).map((other) => resolveMaterial(project, other));

  function getWarning(tabMaterial: Material): string | null {
    const tabPlan = findPlan(project, tabMaterial);
    if (!tabPlan) return null;
    if (listStaleReasons(project, tabPlan, inventory).length > 0) return t('results.stale.short');
    const lacksPieces = listUnplannedPieces(project, tabPlan).some(
      ({ reason }) => reason !== 'LOCKED',
    );
    return lacksPieces ? t('results.incomplete') : null;
  }

  return (
    <>
      <MaterialTabs materials={materials} selectedMaterial={material} getWarning={getWarning} />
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
});
