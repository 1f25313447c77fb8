import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { ImportProgress } from '@/services/import/importFiles';

interface ImportProgressViewProps {
  header: ReactNode;
  progress: ImportProgress;
  onCancel: () => void;
}

export function ImportProgressView({
  header,
  progress,
  onCancel,
}: ImportProgressViewProps): ReactElement {
  const { t } = useLocalizer();
  const colors = useColors();
  const { completedCount, fileCount, fileName } = progress;
  const title = t('importing.progress.title', { count: fileCount });
  return (
    <Screen
      header={header}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <ScrollContent>
        <Card isInverse>
          <Row justify="space-between">
            <Text role="heading" variant="strong" color="inverseText">
              {title}
            </Text>
            <ActivityIndicator aria-hidden color={colors.accent} />
          </Row>
          {fileCount > 1 && (
            <>
              <Row gap="sm" align="baseline">
                <Text variant="display" color="inverseText">
                  {completedCount + 1}
                </Text>
                <Text color="inverseTextSecondary">
                  {t('importing.progress.total', { fileCount })}
                </Text>
              </Row>
              <ProgressBar isInverse fraction={completedCount / fileCount} label={title} />
            </>
          )}
          <Text
            variant="detail"
            color="inverseTextSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {fileName}
          </Text>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
