import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/ChoiceRows';
import { Column } from '@/components/ui/Flex';
import { List } from '@/components/ui/List';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/components/ui/theme';
import type { ImportReview } from '@/hooks/import/useImportReview';
import { useLocalizer } from '@/hooks/useLocalizer';

import { FileRow } from './FileRow';
import { ImportSummary } from './ImportSummary';
import { MatchedRow } from './MatchedRow';
import { listReviewItems, type ReviewEntry, type ReviewSection } from './reviewItems';

interface ReviewListProps {
  review: ImportReview;
  onOpenFile: (fileIndex: number) => void;
  onCheckColumns: (fileIndex: number) => void;
}

function Heading({ section, count }: { section: ReviewSection; count: number }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Column style={styles.heading}>
      <SectionHeader title={t(`importing.sections.${section}`)} detail={String(count)} />
      {section === 'plates' && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('importing.platesNote')}
        </Text>
      )}
    </Column>
  );
}

function Entry({
  entry,
  review,
  onOpenFile,
  onCheckColumns,
}: ReviewListProps & { entry: ReviewEntry }): ReactElement {
  const { t } = useLocalizer();
  if (entry.type === 'file') {
    return (
      <FileRow
        file={entry.file}
        onOpen={() => onOpenFile(entry.file.index)}
        onCheckColumns={() => onCheckColumns(entry.file.index)}
        onInclude={review.setFilesIncluded}
      />
    );
  }
  if (entry.type === 'matchedRow') {
    return (
      <MatchedRow
        row={entry.row}
        onChoose={(action) => review.setRowsAction([entry.row], action)}
      />
    );
  }
  const isAdded = entry.rows.every(({ action }) => action === 'ADD');
  return (
    <CheckRow
      title={t('importing.identical.title', { count: entry.rows.length })}
      subtitle={t('importing.identical.message')}
      isSelected={isAdded}
      onPress={() => review.setRowsAction(entry.rows, isAdded ? 'SKIP' : 'ADD')}
    />
  );
}

export function ReviewList(props: ReviewListProps): ReactElement {
  const { files, rows } = props.review;
  const items = useMemo(() => listReviewItems(files, rows), [files, rows]);
  return (
    <List
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={<ImportSummary files={files} rows={rows} />}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <Heading section={item.section} count={item.count} />
        ) : (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <Entry entry={item} {...props} />
          </CardSegment>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
