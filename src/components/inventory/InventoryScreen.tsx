import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/components/ui/theme';
import { useInventory } from '@/hooks/useInventory';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Material } from '@/services/model/material';
import type { InventoryEntry } from '@/services/planning/inventory';

import { listInventoryRows } from './inventoryRows';
import { describeEntries, InventoryRowView } from './InventoryRowView';
import { RemnantSheet } from './RemnantSheet';

/** A rack this small fits one screen, and needs no search. */
const MAX_UNSEARCHED_COUNT = 8;

export function InventoryScreen(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { entries, addRemnants, updateRemnant, deleteRemnant } = useInventory();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [editedEntry, setEditedEntry] = useState<InventoryEntry | null>(null);
  const [lastMaterial, setLastMaterial] = useState<Material>({ profile: '', grade: '' });
  const subtitle = entries.length > 0 ? describeEntries(entries, localizer) : undefined;

  return (
    <Screen
      resizesForKeyboard
      header={<Header title={t('inventory.title')} subtitle={subtitle} />}
      footer={
        <Button icon={Plus} label={t('inventory.addOffcut')} onPress={() => setIsAdding(true)} />
      }
    >
      {(entries.length > MAX_UNSEARCHED_COUNT || query !== '') && (
        <SearchField
          label={t('inventory.searchLabel')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      {entries.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon={Layers}
            title={t('inventory.emptyTitle')}
            message={t('inventory.emptyMessage')}
          />
        </ScrollContent>
      ) : (
        <List
          data={listInventoryRows(entries, query)}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          ListEmptyComponent={<EmptyState icon={SearchX} title={t('inventory.noMatch')} />}
          renderItem={({ item }) => (
            <InventoryRowView row={item} onEdit={setEditedEntry} onDelete={deleteRemnant} />
          )}
        />
      )}
      {isAdding && (
        <RemnantSheet
          title={t('inventory.addOffcut')}
          initialMaterial={lastMaterial}
          initialLengthMm={null}
          onSubmit={(fields, quantity) => {
            addRemnants(fields, quantity);
            setLastMaterial(fields);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedEntry && (
        <RemnantSheet
          title={t('inventory.editOffcut')}
          subtitle={editedEntry.reservedBy ? t('inventory.reservedHint') : undefined}
          initialMaterial={editedEntry.remnant}
          initialLengthMm={editedEntry.remnant.lengthMm}
          onSubmit={(fields) => updateRemnant(editedEntry.remnant, fields)}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
