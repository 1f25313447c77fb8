import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';
import type { Plan } from '@/services/model/plan';
import { type CutReference, findFollowingCut } from '@/services/planning/cutting/cuttingProgress';

interface NextCutProps {
  plan: Plan;
  position: CutReference;
  currentLengthMm: number;
}

export function NextCut({ plan, position, currentLengthMm }: NextCutProps): ReactElement {
  const { t, formatLength } = useLocalizer();
  const cut = findFollowingCut(plan, position);
  if (!cut) {
    return (
      <Text variant="title" weight="regular" color="textSecondary" align="center">
        {t('saw.lastCut')}
      </Text>
    );
  }
  return (
    <Row gap="md" align="baseline" style={styles.row}>
      <Text variant="title" weight="regular" color="textSecondary">
        {t('saw.next')}
      </Text>
      <Text
        variant="title"
        weight="regular"
        color="textSecondary"
        align="right"
        numberOfLines={2}
        style={styles.cut}
      >
        <Text variant="title">{formatLength(cut.lengthMm)}</Text>{' '}
        {joinDetails(
          cut.mark,
          t(cut.lengthMm === currentLengthMm ? 'saw.sameStop' : 'saw.moveStop'),
        )}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
  cut: { flex: 1 },
});
