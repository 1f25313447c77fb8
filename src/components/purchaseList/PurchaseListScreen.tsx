import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { List, ListGap } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { usePurchaseList } from '@/hooks/export/usePurchaseList';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { joinDetails } from '@/services/i18n/localizer';
import { getMaterialKey } from '@/services/model/material';
import type { PurchaseEntry } from '@/services/planning/totals/purchaseList';

import { PurchaseEntryCard } from './PurchaseEntryCard';
import { PurchaseShareSheet } from './PurchaseShareSheet';
import { PurchaseSummary } from './PurchaseSummary';

function renderEntry({ item }: { item: PurchaseEntry }): ReactElement {
  return <PurchaseEntryCard entry={item} />;
}

export function PurchaseListScreen(): ReactElement {
  const { t, formatProjectName } = useLocalizer();
  const { name } = useProject();
  const list = usePurchaseList();
  const [isSharing, setIsSharing] = useState(false);
  const subtitle = joinDetails(
    formatProjectName(name),
    t('common.profiles', { count: list.entries.length }),
  );
  return (
    <Screen
      header={<Header title={t('purchaseList.title')} subtitle={subtitle} />}
      footer={
        <Button label={t('purchaseList.share')} icon={Share} onPress={() => setIsSharing(true)} />
      }
    >
      <List
        data={list.entries}
        keyExtractor={({ material }) => getMaterialKey(material)}
        renderItem={renderEntry}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={<PurchaseSummary list={list} />}
      />
      {isSharing && (
        <PurchaseShareSheet hasPrices={list.cost !== null} onClose={() => setIsSharing(false)} />
      )}
    </Screen>
  );
}
