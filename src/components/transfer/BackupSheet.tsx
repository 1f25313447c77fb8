import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDocumentActions } from '@/hooks/export/useDocumentActions';
import { type Backup, useBackup } from '@/hooks/transfer/useBackup';
import { useInventory } from '@/hooks/useInventory';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createBackupDocument } from '@/services/export/kerfbarDocuments';
import { joinDetails } from '@/services/i18n/localizer';

function ReadyBackup({ backup }: { backup: Extract<Backup, { status: 'ready' }> }): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { entries } = useInventory();
  const { saveDocument, shareDocument, busyAction } = useDocumentActions();
  const { content, projectCount, unreadableCount } = backup;
  const document = createBackupDocument(content, formatDate(new Date().toISOString()));
  return (
    <>
      <Text variant="strong">
        {joinDetails(
          t('transfer.projects', { count: projectCount }),
          t('common.offcuts', { count: entries.length }),
          t('settings.title'),
        )}
      </Text>
      <Text color="textSecondary">{t('transfer.backupAdvice')}</Text>
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('transfer.leftOut', { count: unreadableCount })}
        />
      )}
      <Row gap="sm">
        <Button
          fillsRow
          variant="secondary"
          icon={Download}
          label={t('common.save')}
          isBusy={busyAction === 'save'}
          onPress={() => saveDocument(document)}
        />
        <Button
          fillsRow
          icon={Share}
          label={t('exporting.share')}
          isBusy={busyAction === 'share'}
          onPress={() => shareDocument(document)}
        />
      </Row>
    </>
  );
}

export function BackupSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLocalizer();
  const backup = useBackup();
  return (
    <Sheet title={t('settings.backUp')} onClose={onClose}>
      {backup.status === 'building' && <LoadingState />}
      {backup.status === 'ready' && <ReadyBackup backup={backup} />}
      {backup.status === 'tooLarge' && (
        <Notice
          tone="error"
          icon={TriangleAlert}
          title={t('transfer.tooLarge')}
          message={t('transfer.tooLargeAdvice')}
        />
      )}
    </Sheet>
  );
}
