import { getMaterialKey, type Material, normalizeDesignation } from '@/services/model/material';
import type { InventoryEntry } from '@/services/planning/inventory';
import { groupBy } from '@/utils/collections';
import { compareNaturally } from '@/utils/compareText';

export type InventoryRow =
  | { type: 'material'; key: string; material: Material; entries: InventoryEntry[] }
  | { type: 'remnant'; key: string; entry: InventoryEntry; isLast: boolean };

/** Lists each material that matches `query`, followed by its remnants, longest first. */
export function listInventoryRows(allEntries: InventoryEntry[], query: string): InventoryRow[] {
  const designation = normalizeDesignation(query);
  const matchingEntries = allEntries
    .filter(({ remnant }) => `${remnant.profile}${remnant.grade}`.includes(designation))
    .sort((left, right) => right.remnant.lengthMm - left.remnant.lengthMm);
  return [...groupBy(matchingEntries, ({ remnant }) => getMaterialKey(remnant))]
    .sort(([leftKey], [rightKey]) => compareNaturally(leftKey, rightKey))
    .flatMap(([key, entries]): InventoryRow[] => [
      { type: 'material', key, material: entries[0].remnant, entries },
      ...entries.map((entry, index): InventoryRow => {
        const isLast = index === entries.length - 1;
        return { type: 'remnant', key: entry.remnant.id, entry, isLast };
      }),
    ]);
}
