import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { ImportReview } from '@/hooks/import/useImportReview';
import { useLocalizer } from '@/hooks/useLocalizer';
import { sumQuantities } from '@/services/import/review/describePieces';
import { getMaterialKey } from '@/services/model/material';

const ROW_STATUSES = [
  { status: 'NEW', tone: 'success' },
  { status: 'CHANGED', tone: 'accent' },
  { status: 'UNCHANGED', tone: 'neutral' },
] as const;

function Figure({ value, label }: { value: string | number; label: string }): ReactElement {
  return (
    <Column accessible aria-label={`${value} ${label}`} style={styles.figure}>
      <Text variant="headline">{value}</Text>
      <Text variant="detail" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

export function ImportSummary({ files, rows }: Pick<ImportReview, 'files' | 'rows'>): ReactElement {
  const { t } = useLocalizer();
  const fileCount = files.filter(({ status }) => status !== 'IGNORED').length;
  const readCount = files.filter(({ error }) => !error).length;
  const pieces = rows.map(({ piece }) => piece);
  const pieceCount = sumQuantities(pieces);
  const materialCount = new Set(pieces.map(getMaterialKey)).size;

  return (
    <Card>
      <Row wrap gap="md" align="flex-start">
        <Figure
          value={
            readCount === fileCount
              ? readCount
              : t('importing.summary.share', { readCount, fileCount })
          }
          label={t('importing.summary.files', { count: fileCount })}
        />
        <Figure value={pieceCount} label={t('importing.summary.pieces', { count: pieceCount })} />
        <Figure
          value={materialCount}
          label={t('importing.summary.profiles', { count: materialCount })}
        />
      </Row>
      {rows.some(({ status }) => status !== 'NEW') && (
        <>
          <Divider />
          <Row wrap gap="sm">
            {ROW_STATUSES.map(({ status, tone }) => {
              const count = rows.filter((row) => row.status === status).length;
              return (
                count > 0 && (
                  <Badge
                    key={status}
                    tone={tone}
                    label={t(`importing.summary.${status}`, { count })}
                  />
                )
              );
            })}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
});
