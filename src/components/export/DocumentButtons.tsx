import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { useDocumentActions } from '@/hooks/export/useDocumentActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ShareableDocument } from '@/services/export/document';

/** Print, Save and Share. Each is enabled only for a document that it can handle. */
export function DocumentButtons({ document }: { document: ShareableDocument }): ReactElement {
  const { t } = useLocalizer();
  const { printDocument, saveDocument, shareDocument, busyAction } = useDocumentActions();
  const canPrint = document.type === 'pdf';
  const canSave = document.type !== 'message';
  return (
    <Row gap="sm" wrap>
      <Button
        label={t('exporting.print')}
        icon={Printer}
        variant="secondary"
        fillsRow
        disabled={!canPrint}
        isBusy={busyAction === 'print'}
        onPress={() => canPrint && printDocument(document)}
      />
      <Button
        label={t('common.save')}
        icon={Download}
        variant="secondary"
        fillsRow
        disabled={!canSave}
        isBusy={busyAction === 'save'}
        onPress={() => canSave && saveDocument(document)}
      />
      <Button
        label={t('exporting.share')}
        icon={Share}
        fillsRow
        isBusy={busyAction === 'share'}
        onPress={() => shareDocument(document)}
      />
    </Row>
  );
}
