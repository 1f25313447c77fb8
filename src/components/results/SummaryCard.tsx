import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { useStaleReasons } from '@/hooks/useProjectInventory';
import { joinDetails } from '@/services/i18n/localizer';
import type { Plan } from '@/services/model/plan';
import { getPlanProof } from '@/services/planning/calculation/proof';
import { describeBars, describeProof, describeSaving } from '@/services/planning/describePlan';
import { hasCuttingStarted } from '@/services/planning/programs/bars';
import { resolveMaterial } from '@/services/planning/project/materials';
import { getTotals } from '@/services/planning/totals/totals';
import { valueLength, valuePrograms } from '@/services/planning/totals/valuation';

import { BreakdownSheet } from './BreakdownSheet';

interface PlanProps {
  plan: Plan;
}

function Headline({ plan }: PlanProps): ReactElement {
  const localizer = useLocalizer();
  const { barCount, efficiencyPct } = getTotals(plan.programs);
  return (
    <Row gap="sm" align="flex-start">
      <Row flex={1} wrap align="baseline" style={styles.barCount}>
        <Text variant="display" color="inverseText">
          {barCount}
        </Text>
        <Text color="inverseTextSecondary">{describeBars(plan, localizer)}</Text>
      </Row>
      <Column align="flex-end">
        <Text variant="headline" color="inverseText">
          {localizer.formatPercent(efficiencyPct)}
        </Text>
        <Text variant="caption" color="inverseTextSecondary">
          {localizer.t('results.summary.efficiency')}
        </Text>
      </Column>
    </Row>
  );
}

/** An out-of-date plan shows no proof, because its proof is about other inputs. */
function ProofBadge({ plan }: PlanProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isStale = useStaleReasons(plan).length > 0;
  const { barCount, completedBarCount } = getTotals(plan.programs);
  if (isStale) return <Badge label={t('results.stale.short')} tone="inverseWarning" icon={Info} />;
  if (completedBarCount === barCount) {
    return <Badge label={t('results.proof.allCut')} tone="inverseSuccess" icon={CircleCheck} />;
  }
  const { isOptimal } = getPlanProof(plan);
  return (
    <Badge
      label={joinDetails(
        describeProof(plan, localizer),
        isOptimal && describeSaving(plan, localizer),
      )}
      tone={isOptimal ? 'inverseSuccess' : 'inverseWarning'}
      icon={isOptimal ? CircleCheck : Info}
    />
  );
}

function CuttingProgress({ plan }: PlanProps): ReactElement {
  const { t } = useLocalizer();
  const { barCount, completedBarCount } = getTotals(plan.programs);
  const label = t('results.program.barsCut', { completed: completedBarCount, count: barCount });
  return (
    <Column gap="xs">
      <Text variant="caption" weight="medium" color="inverseText">
        {label}
      </Text>
      <ProgressBar label={label} fraction={completedBarCount / barCount} isInverse />
    </Column>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column>
      <Text variant="caption" color="inverseTextSecondary">
        {label}
      </Text>
      <Text variant={useIsNarrow() ? 'label' : 'strong'} color="inverseText">
        {value}
      </Text>
    </Column>
  );
}

function Figures({ plan }: PlanProps): ReactElement {
  const { t, formatLengthWithUnit, formatWeight, formatMoney } = useLocalizer();
  const project = useProject();
  const material = resolveMaterial(project, plan);
  const { wasteMm } = getTotals(plan.programs);
  const wasteKg = valueLength(wasteMm, material).weightKg;
  const waste = joinDetails(
    formatLengthWithUnit(wasteMm),
    wasteKg !== null && formatWeight(wasteKg),
  );
  const { weightKg, cost } = valuePrograms(plan.programs, material);
  return (
    <Row wrap gap="sm" justify="space-between">
      <Figure label={t('common.waste')} value={waste} />
      {weightKg !== null && <Figure label={t('common.weight')} value={formatWeight(weightKg)} />}
      {cost !== null && (
        <Figure label={t('common.cost')} value={formatMoney(cost, project.settings.currency)} />
      )}
    </Row>
  );
}

/** The plan's headline figures. A tap opens the breakdown. */
export function SummaryCard({ plan }: PlanProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const { programCount, changeCount } = getTotals(plan.programs);
  const details = joinDetails(
    t('common.programs', { count: programCount }),
    t('results.changes', { count: changeCount }),
    !getPlanProof(plan).isOptimal && describeSaving(plan, localizer),
  );
  return (
    <>
      <Pressable
        accessibilityHint={t('results.summary.openBreakdown')}
        onPress={() => setIsBreakdownOpen(true)}
      >
        <Card isInverse>
          <Headline plan={plan} />
          <Row>
            <ProofBadge plan={plan} />
          </Row>
          {hasCuttingStarted(plan) && <CuttingProgress plan={plan} />}
          <Divider isInverse />
          <Figures plan={plan} />
          <Row>
            <Text variant="caption" color="inverseTextSecondary" style={styles.details}>
              {details}
            </Text>
            <Icon glyph={ChevronRight} size={18} color="inverseTextSecondary" />
          </Row>
        </Card>
      </Pressable>
      {isBreakdownOpen && <BreakdownSheet plan={plan} onClose={() => setIsBreakdownOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  barCount: { columnGap: SPACING.xs },
  details: { flex: 1 },
});
