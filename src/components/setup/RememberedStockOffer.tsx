import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings } from '@/hooks/useSettings';
import { isSameStock, type StockItem } from '@/services/model/stock';
import { findRememberedStock, type SetupValues } from '@/services/planning/project/jobSetup';

import { formatStock } from './formatStock';

interface RememberedStockOfferProps {
  profile: string;
  currentStock: StockItem[];
}

/** Offers the stock that was last entered for `profile`, unless it is already in use. */
export function RememberedStockOffer(props: RememberedStockOfferProps): ReactElement | null {
  const { profile, currentStock } = props;
  const localizer = useLocalizer();
  const { setValue } = useFormContext<SetupValues>();
  const stockItems = findRememberedStock(useSettings(), profile);
  if (!stockItems || isSameStock(stockItems, currentStock)) return null;
  return (
    <Notice
      tone="accent"
      icon={RotateCcw}
      title={localizer.t('setup.rememberedStock', { profile })}
      message={formatStock(stockItems, localizer)}
      action={{
        label: localizer.t('setup.useRememberedStock'),
        onPress: () => setValue('stockItems', stockItems, { shouldValidate: true }),
      }}
    />
  );
}
