import type { ReactElement } from 'react';
import { ScrollView } from 'react-native-gesture-handler';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Flex';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { createStyles, RADII, SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';
import { countColumns, getCell } from '@/services/import/table/createTable';
import { findColumnRole } from '@/services/import/table/editLayout';
import type { TableLayout, TableRow } from '@/services/import/table/types';

const EMPTY_CELL = '–';

interface ColumnPickerProps {
  headerRow: TableRow | null;
  rows: TableRow[];
  layout: TableLayout;
  selectedIndex: number;
  onSelect: (columnIndex: number) => void;
}

/** The first rows of a table, as one selectable card per column under its role. */
export function ColumnPicker({
  headerRow,
  rows,
  layout,
  selectedIndex,
  onSelect,
}: ColumnPickerProps): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const shownRows = headerRow ? [headerRow, ...rows] : rows;

  function renderColumn(_: unknown, columnIndex: number): ReactElement {
    const role = findColumnRole(layout, columnIndex);
    const roleLabel = role ? t(`common.${role}`) : t('importing.columns.unused');
    const name = t('importing.columns.number', { number: columnIndex + 1 });
    const cells = shownRows.map((row) => getCell(row, columnIndex));
    return (
      <Pressable
        key={columnIndex}
        role="tab"
        aria-label={joinDetails(name, roleLabel, cells.join(', '))}
        aria-selected={columnIndex === selectedIndex}
        onPress={() => onSelect(columnIndex)}
        style={[styles.column, columnIndex === selectedIndex && styles.selected]}
      >
        <Row style={styles.role}>
          <Badge tone={role ? 'accent' : 'neutral'} label={roleLabel} />
        </Row>
        {cells.map((cell, rowIndex) => (
          <Text
            key={rowIndex}
            variant={shownRows[rowIndex] === headerRow ? 'label' : 'detail'}
            color={role ? 'text' : 'textSecondary'}
            numberOfLines={1}
          >
            {cell || EMPTY_CELL}
          </Text>
        ))}
      </Pressable>
    );
  }

  return (
    <ScrollView
      horizontal
      role="tablist"
      style={styles.scroller}
      contentContainerStyle={styles.columns}
    >
      {Array.from({ length: countColumns(shownRows) }, renderColumn)}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  // Reaches the sheet's edges, so that a partly hidden column shows that there are more.
  scroller: { marginHorizontal: -SPACING.lg },
  columns: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  column: {
    flexGrow: 1,
    minWidth: 88,
    maxWidth: 180,
    padding: SPACING.sm + 1,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { padding: SPACING.sm, borderWidth: 2, borderColor: colors.accent },
  role: { marginBottom: SPACING.xs },
}));
