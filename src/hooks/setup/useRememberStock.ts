import { useStores } from '@/hooks/useStores';
import type { StockItem } from '@/services/model/stock';
import { rememberStock } from '@/services/planning/project/jobSetup';

/** Returns the function that keeps a profile's stock for the next job. */
export function useRememberStock(): (profile: string, stockItems: StockItem[]) => void {
  const { settingsStore } = useStores();
  return (profile, stockItems) => {
    if (profile === '') return;
    settingsStore.getState().updateValue((value) => rememberStock(value, profile, stockItems));
  };
}
