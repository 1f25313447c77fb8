import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SectionTile } from '@/components/materials/SectionIcon';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListGap } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { Remnant } from '@/services/model/inventory';
import type { InventoryEntry } from '@/services/planning/inventory';
import { findSection } from '@/services/sections/findSection';
import { sumDecimals } from '@/utils/decimal';

import type { InventoryRow } from './inventoryRows';

interface InventoryRowViewProps {
  row: InventoryRow;
  onEdit: (entry: InventoryEntry) => void;
  onDelete: (remnant: Remnant) => void;
}

export function describeEntries(entries: InventoryEntry[], localizer: Localizer): string {
  const totalLength = sumDecimals(entries, ({ remnant }) => remnant.lengthMm);
  return joinDetails(
    localizer.t('common.offcuts', { count: entries.length }),
    localizer.formatTotalLength(totalLength.toNumber()),
  );
}

export function InventoryRowView({ row, onEdit, onDelete }: InventoryRowViewProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMaterial, formatLengthWithUnit, formatProjectName } = localizer;
  if (row.type === 'material') {
    return (
      <CardSegment isFirst isLast={false}>
        <ListRow
          title={formatMaterial(row.material)}
          subtitle={describeEntries(row.entries, localizer)}
          leading={<SectionTile type={findSection(row.material.profile)?.section.type} />}
        />
      </CardSegment>
    );
  }

  const { remnant, reservedBy } = row.entry;
  const length = formatLengthWithUnit(remnant.lengthMm);
  return (
    <>
      <CardSegment isFirst={false} isLast={row.isLast}>
        <SwipeToDelete itemId={remnant.id} onDelete={() => onDelete(remnant)}>
          <Row>
            <ListRow
              title={length}
              subtitle={
                reservedBy
                  ? t('inventory.reservedBy', { name: formatProjectName(reservedBy.name) })
                  : undefined
              }
              trailing={
                reservedBy ? (
                  <Icon glyph={Bookmark} color="accentText" />
                ) : (
                  <Badge tone="success" label={t('inventory.free')} />
                )
              }
              onPress={() => onEdit(row.entry)}
              style={styles.remnant}
            />
            <IconButton
              icon={Trash}
              label={t('inventory.deleteOffcut', { length })}
              color="textSecondary"
              onPress={() => onDelete(remnant)}
            />
          </Row>
        </SwipeToDelete>
      </CardSegment>
      {row.isLast && <ListGap />}
    </>
  );
}

const styles = StyleSheet.create({
  remnant: { flex: 1, paddingRight: 0 },
});
