import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FieldError, FieldLabel } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { isRowIssueCode } from '@/services/import/issues';
import {
  EDITABLE_ROLES,
  findColumnRole,
  previewLayout,
  setColumnRole,
  setUnit,
} from '@/services/import/table/editLayout';
import type { Table, TableLayout } from '@/services/import/table/types';
import { type DecimalMark, parseNumber } from '@/utils/parseNumber';
import type { LengthUnit } from '@/utils/units';

import { ColumnPicker } from './ColumnPicker';
import { PiecePreview } from './PiecePreview';
import { WarningList } from './WarningList';

const UNITS: LengthUnit[] = ['mm', 'cm', 'm', 'in', 'ft'];
const DECIMAL_MARKS: DecimalMark[] = [',', '.'];

interface ColumnsSheetProps {
  fileName: string;
  table: Table;
  initialLayout: TableLayout;
  onApply: (layout: TableLayout) => void;
  onClose: () => void;
}

interface DecimalMarkChoiceProps {
  /** A cell such as `1.250`; each option shows what it makes of it. */
  example: string;
  value: DecimalMark;
  onChange: (decimalMark: DecimalMark) => void;
}

function DecimalMarkChoice({ example, value, onChange }: DecimalMarkChoiceProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const label = t('importing.columns.decimalMark', { value: example });
  const digits = example.replace(/[^\d.,]/g, '');
  return (
    <Column gap="xs">
      <FieldLabel label={label} />
      <SegmentedControl
        label={label}
        options={DECIMAL_MARKS}
        getOptionLabel={(mark) => formatNumber(parseNumber(digits, mark).value ?? 0)}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}

/** Lets the user say what each column of a table holds, and shows the pieces that result. */
export function ColumnsSheet({
  fileName,
  table,
  initialLayout,
  onApply,
  onClose,
}: ColumnsSheetProps): ReactElement {
  const { t } = useLocalizer();
  const [layout, setLayout] = useState(initialLayout);
  const [columnIndex, setColumnIndex] = useState(0);
  const preview = useMemo(() => previewLayout(table, layout), [table, layout]);
  const hasLength = layout.columns.length !== undefined;
  const rowIssues = preview.warnings.filter(({ code }) => isRowIssueCode(code));

  function applyLayout(): void {
    onClose();
    onApply(layout);
  }

  return (
    <Sheet
      title={t('importing.checkColumns')}
      subtitle={fileName}
      onClose={onClose}
      footer={
        <Button label={t('importing.columns.apply')} disabled={!hasLength} onPress={applyLayout} />
      }
    >
      <ColumnPicker
        headerRow={layout.headerIndex === null ? null : table.rows[layout.headerIndex]}
        rows={preview.rows}
        layout={layout}
        selectedIndex={columnIndex}
        onSelect={setColumnIndex}
      />
      <Column>
        <FieldLabel label={t('importing.columns.role', { number: columnIndex + 1 })} />
        <Row wrap style={{ columnGap: SPACING.sm }}>
          {[...EDITABLE_ROLES, null].map((role) => (
            <Chip
              key={role}
              label={role ? t(`common.${role}`) : t('importing.columns.unused')}
              isSelected={role === findColumnRole(layout, columnIndex)}
              onPress={() => setLayout(setColumnRole(table, layout, columnIndex, role))}
            />
          ))}
        </Row>
      </Column>
      <Column gap="xs">
        <FieldLabel label={t('importing.columns.unit')} />
        <SegmentedControl
          label={t('importing.columns.unit')}
          options={UNITS}
          getOptionLabel={(unit) => unit}
          value={layout.unit}
          onChange={(unit) => setLayout(setUnit(table, layout, unit))}
        />
      </Column>
      {preview.ambiguousNumber !== null && layout.decimalMark && (
        <DecimalMarkChoice
          example={preview.ambiguousNumber}
          value={layout.decimalMark}
          onChange={(decimalMark) => setLayout({ ...layout, decimalMark })}
        />
      )}
      {hasLength ? (
        <Column gap="xs">
          <FieldLabel label={t('importing.columns.preview')} />
          <PiecePreview pieces={preview.pieces} />
          <WarningList warnings={rowIssues} maxCount={rowIssues.length} />
        </Column>
      ) : (
        <FieldError message={t('importing.columns.lengthRequired')} />
      )}
    </Sheet>
  );
}
