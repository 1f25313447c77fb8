import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useWorkloads } from '@/hooks/calculation/useWorkloads';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';

/** The order list of a project that has no plan. */
export function NoPlansScreen(): ReactElement {
  const { t, formatProjectName } = useLocalizer();
  const { name } = useProject();
  const { pushScreen } = useProjectNavigation();
  const canCalculate = useWorkloads().length > 0;
  return (
    <Screen
      header={<Header title={t('purchaseList.title')} subtitle={formatProjectName(name)} />}
      footer={
        <Button
          label={t(canCalculate ? 'purchaseList.calculateAll' : 'purchaseList.empty.openPieces')}
          onPress={() => pushScreen(canCalculate ? 'algorithm' : 'pieces')}
        />
      }
    >
      <ScrollContent>
        <EmptyState
          icon={ShoppingCart}
          title={t('purchaseList.empty.title')}
          message={t(canCalculate ? 'purchaseList.empty.noPlans' : 'purchaseList.empty.noPieces')}
        />
      </ScrollContent>
    </Screen>
  );
}
