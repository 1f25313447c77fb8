import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import {
  describeCoverage,
  describeMissingValues,
} from '@/services/export/purchaseList/purchaseWording';
import { formatValuation } from '@/services/export/wording';
import type { PurchaseEntry, PurchaseList } from '@/services/planning/totals/purchaseList';

/** The characters of display type that fit the card. */
const MAX_DISPLAY_LENGTHS = { narrow: 10, regular: 12 };

function needsCalculation({ isOutOfDate, shortfalls }: PurchaseEntry): boolean {
  return (
    isOutOfDate || shortfalls.some(({ reason }) => reason === 'NO_PLAN' || reason === 'AVAILABLE')
  );
}

/** The headline is the cost, or the bar count while there is no cost. */
function TotalsCard({ list }: { list: PurchaseList }): ReactElement {
  const localizer = useLocalizer();
  const { weight, cost } = formatValuation(list, useProject().settings.currency, localizer);
  const maxDisplayLength = MAX_DISPLAY_LENGTHS[useIsNarrow() ? 'narrow' : 'regular'];
  const bars = localizer.t('common.bars', { count: list.barCount });
  const [headline, firstDetail, secondDetail] = [cost, bars, weight].filter(Boolean);
  const missingValues = describeMissingValues(list, localizer);
  return (
    <Card isInverse accessible style={styles.card}>
      <Text variant="detail" color="inverseTextSecondary">
        {localizer.t('purchaseList.toBuy')}
      </Text>
      <Row wrap align="baseline" justify="space-between" style={styles.figures}>
        <Text
          variant={headline.length > maxDisplayLength ? 'headline' : 'display'}
          color="inverseText"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {headline}
        </Text>
        <Text color="inverseTextSecondary">
          <Text variant="strong" color="inverseText">
            {firstDetail}
          </Text>
          {secondDetail && ` · ${secondDetail}`}
        </Text>
      </Row>
      {missingValues !== '' && (
        <Row gap="sm">
          <Icon glyph={TriangleAlert} size={16} color="inverseWarning" />
          <Text variant="detail" color="inverseWarning" style={styles.warning}>
            {missingValues}
          </Text>
        </Row>
      )}
    </Card>
  );
}

export function PurchaseSummary({ list }: { list: PurchaseList }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { pushScreen } = useProjectNavigation();
  const coverage = describeCoverage(list, localizer);
  const calculateAll = {
    label: t('purchaseList.calculateAll'),
    onPress: () => pushScreen('algorithm'),
  };
  return (
    <Column gap="md" style={styles.summary}>
      <TotalsCard list={list} />
      {coverage !== '' && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('purchaseList.incomplete')}
          message={coverage}
          action={list.entries.some(needsCalculation) ? calculateAll : undefined}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACING.md },
  card: { gap: SPACING.xs },
  figures: { columnGap: SPACING.sm },
  warning: { flex: 1 },
});
