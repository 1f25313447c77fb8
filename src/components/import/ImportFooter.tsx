import Files from 'lucide-react-native/icons/files';
import { type ReactElement, useRef, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { ImportReview } from '@/hooks/import/useImportReview';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useServices } from '@/hooks/useServices';
import { joinDetails } from '@/services/i18n/localizer';
import { sumQuantities } from '@/services/import/review/describePieces';
import { selectPieces } from '@/services/import/review/mergeImport';
import { MAX_ROW_COUNT } from '@/services/model/limits';

import { UndecidedFilesSheet } from './UndecidedFilesSheet';

interface ImportFooterProps {
  review: ImportReview;
  existingRowCount: number;
  onChooseFiles: () => void;
  onCheckColumns: (fileIndex: number) => void;
  onConfirm: () => void;
}

/** The next step: choosing other files, answering the open questions, or confirming. */
export function ImportFooter(props: ImportFooterProps): ReactElement {
  const { review, onChooseFiles, onCheckColumns } = props;
  const { t } = useLocalizer();
  const [isAsking, setIsAsking] = useState(false);
  const undecidedFiles = review.files.filter(({ isUndecided }) => isUndecided);

  if (review.files.every(({ error }) => error !== null)) {
    const table = review.files.find(({ status }) => status === 'NEEDS_LAYOUT');
    if (table)
      return <Button label={t('common.continue')} onPress={() => onCheckColumns(table.index)} />;
    return <Button icon={Files} label={t('importing.chooseOthers')} onPress={onChooseFiles} />;
  }
  if (undecidedFiles.length === 0) return <Confirmation {...props} />;
  return (
    <>
      <Button label={t('common.continue')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <UndecidedFilesSheet
          files={undecidedFiles}
          onDecide={(isIncluded) => {
            setIsAsking(false);
            review.setFilesIncluded(undecidedFiles, isIncluded);
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

function Confirmation({ review, existingRowCount, onConfirm }: ImportFooterProps): ReactElement {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  const isConfirmedRef = useRef(false);

  const additions = selectPieces(review.rows, 'ADD');
  const replacedCount = selectPieces(review.rows, 'REPLACE').length;
  const leftOutCount = review.files.filter(
    (file) => !file.isIncluded && file.status !== 'IGNORED' && file.status !== 'FAILED',
  ).length;
  const excessRowCount = existingRowCount + additions.length - MAX_ROW_COUNT;
  const label = joinDetails(
    additions.length > 0 && t('importing.add', { count: sumQuantities(additions) }),
    replacedCount > 0 && t('importing.replace', { count: replacedCount }),
  );

  function confirmOnce(): void {
    // A second tap before the screen closes would add every piece twice.
    if (isConfirmedRef.current) return;
    isConfirmedRef.current = true;
    haptics.playFeedback('success');
    onConfirm();
  }

  return (
    <>
      {excessRowCount > 0 && (
        <FieldError
          message={t('importing.projectFull', {
            limit: MAX_ROW_COUNT,
            excessCount: excessRowCount,
          })}
        />
      )}
      {leftOutCount > 0 && (
        <Text variant="caption" weight="medium" color="warning" align="center">
          {t('importing.filesLeftOut', { count: leftOutCount })}
        </Text>
      )}
      <Button
        label={label || t('importing.nothingToAdd')}
        disabled={label === '' || excessRowCount > 0}
        onPress={confirmOnce}
      />
    </>
  );
}
