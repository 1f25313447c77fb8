import { router } from 'expo-router';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';

import { BackupSheet } from '@/components/transfer/BackupSheet';
import { RowCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';

import { DefaultsCard } from './DefaultsCard';
import { DisplayChoices } from './DisplayChoices';

export function SettingsScreen(): ReactElement {
  const { t } = useLocalizer();
  const [isBackupOpen, setIsBackupOpen] = useState(false);
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollContent>
        <DisplayChoices />

        <SectionHeader title={t('settings.newProjects')} />
        <DefaultsCard />

        <SectionHeader title={t('settings.data')} />
        <RowCard>
          <ListRow
            title={t('settings.backUp')}
            subtitle={t('settings.backUpHint')}
            leading={<Icon glyph={DatabaseBackup} size={22} />}
            hasChevron
            onPress={() => setIsBackupOpen(true)}
          />
          <ListRow
            title={t('settings.openFile')}
            subtitle={t('settings.openFileHint')}
            leading={<Icon glyph={FolderOpen} size={22} />}
            hasChevron
            onPress={() => router.navigate('/open')}
          />
        </RowCard>
        <Text variant="caption" color="textSecondary" align="center">
          {t('settings.privacy')}
        </Text>
      </ScrollContent>
      {isBackupOpen && <BackupSheet onClose={() => setIsBackupOpen(false)} />}
    </Screen>
  );
}
