import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import type { PieceBrowser } from '@/hooks/drawing/usePieceBrowser';
import { useSheetsDocument } from '@/hooks/drawing/useSheetsDocument';
import { useDocumentActions } from '@/hooks/export/useDocumentActions';
import { useLocalizer } from '@/hooks/useLocalizer';

import { PrintAllSheet } from './PrintAllSheet';

export function PrintActions({ browser }: { browser: PieceBrowser }): ReactElement {
  const { t } = useLocalizer();
  const document = useSheetsDocument([browser.piece], browser.piece.mark);
  const { printDocument, busyAction } = useDocumentActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row gap="sm" align="stretch">
      <Button
        fillsRow
        variant="secondary"
        label={t('drawing.print.all')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        fillsRow
        icon={Printer}
        label={t('drawing.print.piece')}
        isBusy={busyAction === 'print'}
        onPress={() => printDocument(document)}
      />
      {isSheetOpen && <PrintAllSheet browser={browser} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}
