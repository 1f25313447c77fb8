import Recycle from 'lucide-react-native/icons/recycle';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTile } from '@/components/materials/SectionIcon';
import { StalePlanNotice } from '@/components/results/StalePlanNotice';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import { formatStockUsages, formatValuation } from '@/services/export/wording';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import type { PurchaseEntry } from '@/services/planning/totals/purchaseList';
import { sumBy } from '@/utils/collections';

import { CountRow, LineRow, ShortfallRow } from './EntryRows';

/** The weight and the cost, or what is missing for them. */
function describeEntry(entry: PurchaseEntry, currency: string, localizer: Localizer): string {
  const { t } = localizer;
  if (!entry.plan) return t('purchaseList.noPlan');
  if (entry.lines.length === 0) return t('purchaseList.nothingToBuy');
  const { weight, cost } = formatValuation(entry, currency, localizer);
  return weight
    ? joinDetails(weight, cost || t('purchaseList.addPrice'))
    : t('purchaseList.addWeight');
}

export function PurchaseEntryCard({ entry }: { entry: PurchaseEntry }): ReactElement {
  const { material, plan, isOutOfDate, lines, startedBarCount, remnants, shortfalls } = entry;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { currency } = useProject().settings;
  const { pushScreen } = useProjectNavigation();
  return (
    <RowCard>
      <ListRow
        title={localizer.formatMaterial(material)}
        subtitle={describeEntry(entry, currency, localizer)}
        leading={<SectionTile type={material.section?.type} />}
        hasChevron
        accessibilityHint={t('purchaseList.openMaterial')}
        onPress={() => pushScreen('material', material)}
      />
      {lines.map((line) => (
        <LineRow key={line.lengthMm} line={line} showsValuation={lines.length > 1} />
      ))}
      {startedBarCount > 0 && (
        <CountRow
          icon={Scissors}
          color="textSecondary"
          title={t('purchaseList.started')}
          count={t('common.bars', { count: startedBarCount })}
        />
      )}
      {remnants.length > 0 && (
        <CountRow
          icon={Recycle}
          color="success"
          title={t('purchaseList.fromRack')}
          detail={formatStockUsages(remnants, localizer)}
          count={t('common.offcuts', { count: sumBy(remnants, ({ barCount }) => barCount) })}
        />
      )}
      {shortfalls.map((shortfall) => (
        <ShortfallRow key={shortfall.reason} material={material} shortfall={shortfall} />
      ))}
      {plan && isOutOfDate && (
        <View style={styles.notice}>
          <StalePlanNotice plan={plan} />
        </View>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.sm } });
