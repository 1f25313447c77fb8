import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MarkBadge } from '@/components/materials/MarkBadge';
import { AlreadyCutNotice } from '@/components/pieces/AlreadyCutNotice';
import { Column, Row } from '@/components/ui/Flex';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';
import { describeChanges } from '@/services/import/review/describePieces';
import type { RowAction } from '@/services/import/review/mergeImport';

import type { MatchedReviewRow } from './reviewItems';

const ACTIONS: Record<MatchedReviewRow['status'], RowAction[]> = {
  CHANGED: ['REPLACE', 'ADD'],
  UNCHANGED: ['SKIP', 'ADD'],
};

interface MatchedRowProps {
  row: MatchedReviewRow;
  onChoose: (action: RowAction) => void;
}

/** An imported row that differs from one in the project, with the choice of what to do. */
export function MatchedRow({ row, onChoose }: MatchedRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMark, formatMaterial, formatLengthWithUnit } = localizer;
  const { existingPiece, piece, status, action } = row;
  const mark = formatMark(piece.mark);
  return (
    <Column gap="sm" style={styles.row}>
      <Row wrap gap="sm">
        <MarkBadge label={mark} colorIndex={existingPiece.colorIndex} />
        <Text variant="detail" color="textSecondary" style={styles.material}>
          {joinDetails(formatMaterial(existingPiece), formatLengthWithUnit(existingPiece.lengthMm))}
        </Text>
      </Row>
      <Column>
        {describeChanges(existingPiece, piece, localizer).map((change) => (
          <Text key={change} weight="medium">
            {change}
          </Text>
        ))}
      </Column>
      {action === 'REPLACE' && <AlreadyCutNotice pieces={[existingPiece]} changes={piece} />}
      <SegmentedControl
        label={t('importing.actionFor', { mark })}
        options={ACTIONS[status]}
        getOptionLabel={(option) => t(`importing.actions.${option}`)}
        value={action}
        onChange={onChoose}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  material: { flexShrink: 1 },
});
