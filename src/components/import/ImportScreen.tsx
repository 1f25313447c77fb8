import FilePlus from 'lucide-react-native/icons/file-plus';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { type ImportSource, useImportedFiles } from '@/hooks/import/useImportedFiles';
import { useImportReview } from '@/hooks/import/useImportReview';
import type { ImportTarget } from '@/hooks/import/useImportTarget';
import { useLocalizer } from '@/hooks/useLocalizer';

import { ColumnsSheet } from './ColumnsSheet';
import { FileSheet } from './FileSheet';
import { ImportFooter } from './ImportFooter';
import { ImportProgressView } from './ImportProgressView';
import { ImportStart } from './ImportStart';
import { ReviewList } from './ReviewList';
import { listSourceItems } from './sourceItems';

type OpenSheet = { kind: 'sources' } | { kind: 'file' | 'columns'; fileIndex: number };

interface ImportScreenProps {
  target: ImportTarget;
  /** Read as soon as the screen opens. */
  initialSource?: ImportSource;
}

export function ImportScreen({ target, initialSource }: ImportScreenProps): ReactElement {
  const { t } = useLocalizer();
  const { results, suggestedName, progress, cancelTask, addSource, applyLayout } =
    useImportedFiles(initialSource);
  const review = useImportReview(results, target.existingPieces);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  const closeSheet = (): void => setSheet(null);
  const openColumns = (fileIndex: number): void => setSheet({ kind: 'columns', fileIndex });
  const sourceItems = listSourceItems(t, addSource);
  const addButton = (
    <IconButton
      icon={FilePlus}
      label={t('importing.addMore')}
      onPress={() => setSheet({ kind: 'sources' })}
    />
  );
  const header = (
    <Header
      title={t('importing.title')}
      subtitle={target.subtitle}
      exit="close"
      actions={results.length > 0 && !progress && addButton}
    />
  );

  if (progress)
    return <ImportProgressView header={header} progress={progress} onCancel={cancelTask} />;
  if (results.length === 0) return <ImportStart header={header} sourceItems={sourceItems} />;

  const openFile = sheet && 'fileIndex' in sheet ? review.files[sheet.fileIndex] : null;
  return (
    <Screen
      header={header}
      footer={
        <ImportFooter
          review={review}
          existingRowCount={target.existingPieces.length}
          onChooseFiles={() => addSource('files')}
          onCheckColumns={openColumns}
          onConfirm={() => target.confirmImport(review.rows, suggestedName)}
        />
      }
    >
      <ReviewList
        review={review}
        onOpenFile={(fileIndex) => setSheet({ kind: 'file', fileIndex })}
        onCheckColumns={openColumns}
      />
      {sheet?.kind === 'sources' && (
        <MenuSheet title={t('importing.addMore')} items={sourceItems} onClose={closeSheet} />
      )}
      {sheet?.kind === 'file' && openFile && (
        <FileSheet
          file={openFile}
          onInclude={review.setFilesIncluded}
          onCheckColumns={() => openColumns(sheet.fileIndex)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'columns' && openFile?.tableSource && (
        <ColumnsSheet
          fileName={openFile.name}
          table={openFile.tableSource.table}
          initialLayout={openFile.tableSource.layout}
          onApply={(layout) => applyLayout(sheet.fileIndex, layout)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
