import type { ReactElement } from 'react';

import { NoPlansScreen } from '@/components/purchaseList/NoPlansScreen';
import { PurchaseListScreen } from '@/components/purchaseList/PurchaseListScreen';
import { useProject } from '@/hooks/useProject';

export default function OrderListRoute(): ReactElement {
  return useProject().plans.length > 0 ? <PurchaseListScreen /> : <NoPlansScreen />;
}
