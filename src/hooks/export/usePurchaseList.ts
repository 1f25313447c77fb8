import { useMemo } from 'react';

import { useProject } from '@/hooks/useProject';
import { useProjectInventory } from '@/hooks/useProjectInventory';
import { buildPurchaseList, type PurchaseList } from '@/services/planning/totals/purchaseList';

export function usePurchaseList(): PurchaseList {
  const project = useProject();
  const inventory = useProjectInventory();
  return useMemo(() => buildPurchaseList(project, inventory), [project, inventory]);
}
