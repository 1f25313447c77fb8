import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Plan } from '@/services/model/plan';
import { getSingleStockLength } from '@/services/planning/calculation/proof';
import { hasCuttingStarted } from '@/services/planning/programs/bars';
import { listUnstartedBars } from '@/services/planning/programs/programStatus';
import { listStockUsage } from '@/services/planning/totals/totals';

/** Lists the bars and remnants to bring to the saw. For one length, the summary says it all. */
export function FetchCard({ plan }: { plan: Plan }): ReactElement | null {
  const { t, formatLengthWithUnit } = useLocalizer();
  if (getSingleStockLength(plan) !== null) return null;
  const usages = listStockUsage(listUnstartedBars(plan.programs));
  if (usages.length === 0) return null;

  return (
    <Card>
      <Text role="heading" variant="label" color="textSecondary">
        {t(hasCuttingStarted(plan) ? 'results.fetch.remainingTitle' : 'results.fetch.title')}
      </Text>
      {usages.map(({ lengthMm, isRemnant, barCount }) => (
        <Row key={`${lengthMm} ${isRemnant}`} accessible gap="sm" justify="space-between">
          <Text variant="strong">{`${barCount} × ${formatLengthWithUnit(lengthMm)}`}</Text>
          {isRemnant ? (
            <Badge label={t('results.fetch.fromRack')} tone="accent" />
          ) : (
            <Badge label={t('results.fetch.newBars', { count: barCount })} />
          )}
        </Row>
      ))}
    </Card>
  );
}
