import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CardSegment } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { UnplannedPiece, UnplannedReason } from '@/services/planning/totals/quantities';

import { PieceLine } from './PieceLine';
import { UNPLANNED_REASONS } from './UnplannedNotices';

export function ReasonBadge({ reason }: { reason: UnplannedReason }): ReactElement {
  const { t } = useLocalizer();
  const { tone } = UNPLANNED_REASONS[reason];
  return <Badge label={t(`common.unplannedReasons.${reason}`)} tone={tone} />;
}

interface UnplannedRowProps {
  entry: UnplannedPiece;
  isFirst: boolean;
  isLast: boolean;
}

/** A row of the list under the programs. The first one carries the list's heading. */
export function UnplannedRow({ entry, isFirst, isLast }: UnplannedRowProps): ReactElement {
  const { t } = useLocalizer();
  return (
    <Column gap="sm">
      {isFirst && <SectionHeader title={t('results.unplanned.title')} />}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <Row accessible style={styles.row}>
          <PieceLine piece={entry.piece} count={entry.quantity}>
            <ReasonBadge reason={entry.reason} />
          </PieceLine>
        </Row>
      </CardSegment>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
