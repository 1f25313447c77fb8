import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeIssue } from '@/services/import/describeIssue';
import { needsConfirmation } from '@/services/import/issues';
import type { ReviewedFile } from '@/services/import/review/reviewFiles';

import { MoreCount } from './MoreCount';

const MAX_FILE_COUNT = 4;

interface UndecidedFilesSheetProps {
  files: ReviewedFile[];
  onDecide: (isIncluded: boolean) => void;
  onClose: () => void;
}

/** Asks once about all the doubtful files that the user has not answered one by one. */
export function UndecidedFilesSheet({
  files,
  onDecide,
  onClose,
}: UndecidedFilesSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const count = files.length;
  return (
    <Sheet title={t('importing.undecided.title', { count })} onClose={onClose}>
      <RowCard>
        {files.slice(0, MAX_FILE_COUNT).map(({ index, name, warnings }) => (
          <ListRow
            key={index}
            title={name}
            subtitle={describeIssue(warnings.filter(needsConfirmation)[0], 'warning', localizer)}
          />
        ))}
      </RowCard>
      <MoreCount count={count - MAX_FILE_COUNT} />
      <Button
        variant="secondary"
        label={t('importing.undecided.leaveOut', { count })}
        onPress={() => onDecide(false)}
      />
      <Button label={t('importing.undecided.include', { count })} onPress={() => onDecide(true)} />
    </Sheet>
  );
}
