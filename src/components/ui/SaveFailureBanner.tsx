import SaveOff from 'lucide-react-native/icons/save-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useSaveStatus } from '@/hooks/useSaveStatus';

import { Notice } from './Notice';
import { SPACING } from './theme';

export function SaveFailureBanner(): ReactElement | null {
  const { t } = useLocalizer();
  const { unsavedSubject, retrySave } = useSaveStatus();
  if (!unsavedSubject) return null;
  return (
    <View style={styles.banner}>
      <Notice
        tone="error"
        icon={SaveOff}
        title={t('common.saveFailed.banner')}
        message={t('common.saveFailed.advice')}
        action={{ label: t('common.retry'), onPress: retrySave }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
