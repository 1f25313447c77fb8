import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { PieceBrowser } from '@/hooks/drawing/usePieceBrowser';
import { useSheetsDocument } from '@/hooks/drawing/useSheetsDocument';
import { useDocumentActions } from '@/hooks/export/useDocumentActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { countSheetPages } from '@/services/export/sheets/buildSheetsHtml';
import { formatNumberRanges } from '@/services/export/sheets/sheetPieces';
import { joinDetails } from '@/services/i18n/localizer';

interface PrintAllSheetProps {
  browser: PieceBrowser;
  onClose: () => void;
}

/** Says how much paper the sheets take before any is printed. */
export function PrintAllSheet({ browser, onClose }: PrintAllSheetProps): ReactElement {
  const { piece, pieces, programNumbers } = browser;
  const localizer = useLocalizer();
  const { t } = localizer;
  const material = localizer.formatMaterial(piece);
  const document = useSheetsDocument(pieces, material);
  const { printDocument, shareDocument, busyAction } = useDocumentActions();
  const pageCount = useMemo(() => countSheetPages(pieces, localizer), [pieces, localizer]);
  const programs =
    programNumbers.length > 0 &&
    t('drawing.print.programs', {
      count: programNumbers.length,
      numbers: formatNumberRanges(programNumbers),
    });

  return (
    <Sheet
      title={t('drawing.print.all')}
      subtitle={joinDetails(material, programs)}
      onClose={onClose}
    >
      <Column>
        <Text variant="display">{t('drawing.print.pages', { count: pageCount })}</Text>
        <Text color="textSecondary">
          {t(pageCount > pieces.length ? 'drawing.print.formatWithTables' : 'drawing.print.format')}
        </Text>
      </Column>
      <Row gap="sm" align="stretch">
        <Button
          fillsRow
          variant="secondary"
          icon={Share}
          label={t('exporting.share')}
          isBusy={busyAction === 'share'}
          onPress={() => shareDocument(document)}
        />
        <Button
          fillsRow
          icon={Printer}
          label={t('drawing.print.confirm', { count: pageCount })}
          isBusy={busyAction === 'print'}
          onPress={() => printDocument(document)}
        />
      </Row>
    </Sheet>
  );
}
