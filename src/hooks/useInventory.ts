import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Remnant } from '@/services/model/inventory';
import {
  type InventoryEntry,
  listInventoryEntries,
  putRemnants,
  removeRemnants,
} from '@/services/planning/inventory';
import { createId } from '@/utils/id';

import { showToast } from './toast';
import { useLocalizer } from './useLocalizer';
import { useProjectStore } from './useProjectStore';
import { useStores } from './useStores';

export type RemnantFields = Pick<Remnant, 'profile' | 'grade' | 'lengthMm'>;

/** Every change shows a toast with Undo. */
interface InventoryEditor {
  entries: InventoryEntry[];
  addRemnants: (fields: RemnantFields, count: number) => void;
  updateRemnant: (remnant: Remnant, fields: RemnantFields) => void;
  deleteRemnant: (remnant: Remnant) => void;
}

export function useInventory(): InventoryEditor {
  const { t, formatLengthWithUnit } = useLocalizer();
  const { value: inventory, updateValue } = useStore(useStores().inventoryStore);
  const { summaries } = useProjectStore();
  const entries = useMemo(() => listInventoryEntries(inventory, summaries), [inventory, summaries]);

  function storeRemnants(remnants: Remnant[]): void {
    updateValue((current) => putRemnants(current, remnants));
  }

  function discardRemnants(remnants: Remnant[]): void {
    const remnantIds = remnants.map(({ id }) => id);
    updateValue((current) => removeRemnants(current, remnantIds));
  }

  function addRemnants(fields: RemnantFields, count: number): void {
    const createRemnant = (): Remnant => ({ ...fields, id: createId(), sourceProjectId: null });
    const remnants = Array.from({ length: count }, createRemnant);
    storeRemnants(remnants);
    showToast({
      message: t('inventory.added', { count }),
      onUndo: () => discardRemnants(remnants),
    });
  }

  function updateRemnant(remnant: Remnant, fields: RemnantFields): void {
    storeRemnants([{ ...remnant, ...fields }]);
    showToast({ message: t('inventory.changed'), onUndo: () => storeRemnants([remnant]) });
  }

  function deleteRemnant(remnant: Remnant): void {
    discardRemnants([remnant]);
    const message = t('inventory.deleted', { length: formatLengthWithUnit(remnant.lengthMm) });
    showToast({ message, onUndo: () => storeRemnants([remnant]) });
  }

  return { entries, addRemnants, updateRemnant, deleteRemnant };
}
