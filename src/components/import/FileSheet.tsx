import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';

import { RowCard } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/ChoiceRows';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ImportReview } from '@/hooks/import/useImportReview';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeFilePieces } from '@/services/import/review/describePieces';
import type { ReviewedFile } from '@/services/import/review/reviewFiles';

import { MoreCount } from './MoreCount';
import { PiecePreview } from './PiecePreview';
import { WarningList } from './WarningList';

const MAX_WARNING_COUNT = 100;
const MAX_PIECE_COUNT = 30;

interface FileSheetProps {
  file: ReviewedFile;
  onInclude: ImportReview['setFilesIncluded'];
  onCheckColumns: () => void;
  onClose: () => void;
}

export function FileSheet({
  file,
  onInclude,
  onCheckColumns,
  onClose,
}: FileSheetProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <Sheet
      title={file.name}
      subtitle={describeFilePieces(file.pieces, localizer)}
      onClose={onClose}
    >
      <RowCard>
        <CheckRow
          title={t('importing.includeFile')}
          isSelected={file.isIncluded}
          onPress={() => onInclude([file], !file.isIncluded)}
        />
        {file.tableSource && (
          <ListRow
            title={t('importing.checkColumns')}
            leading={<Icon glyph={Columns3} size={22} />}
            hasChevron
            onPress={onCheckColumns}
          />
        )}
      </RowCard>
      <WarningList warnings={file.warnings} maxCount={MAX_WARNING_COUNT} />
      <PiecePreview pieces={file.pieces.slice(0, MAX_PIECE_COUNT)} />
      <MoreCount count={file.pieces.length - MAX_PIECE_COUNT} />
    </Sheet>
  );
}
