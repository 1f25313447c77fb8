import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getProjectHref } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';
import { getMaterialKey } from '@/services/model/material';
import type { ProjectSummary } from '@/services/model/projectSummary';

/** Resumes saw mode. Renders nothing unless the project is partly cut. */
export function SawProgressCard({ summary }: { summary: ProjectSummary }): ReactElement | null {
  const { t, formatProjectName } = useLocalizer();
  const { id, name, barCount, cuttingProgress } = summary;
  if (!cuttingProgress?.material) return null;

  const { material, completedBarCount } = cuttingProgress;
  const href = getProjectHref(id, 'saw', { material: getMaterialKey(material) });
  const progressText = t('saw.barsCut', { completed: completedBarCount, count: barCount });
  return (
    <Pressable onPress={() => router.navigate(href)}>
      <Card isInverse>
        <Row gap="md">
          <Column flex={1}>
            <Text variant="caption" color="inverseTextSecondary">
              {t('home.atTheSaw')}
            </Text>
            <Text variant="title" color="inverseText" numberOfLines={2}>
              {joinDetails(formatProjectName(name), material.profile)}
            </Text>
          </Column>
          <Icon glyph={ArrowRight} size={24} color="accent" />
        </Row>
        <Column gap="sm">
          <ProgressBar isInverse fraction={completedBarCount / barCount} label={progressText} />
          <Text variant="caption" color="inverseTextSecondary">
            {progressText}
          </Text>
        </Column>
      </Card>
    </Pressable>
  );
}
