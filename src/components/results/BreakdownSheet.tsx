import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type ColorName, SPACING, useColors } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import type { Plan } from '@/services/model/plan';
import { type ResolvedMaterial, resolveMaterial } from '@/services/planning/project/materials';
import { getTotals } from '@/services/planning/totals/totals';
import { valueLength } from '@/services/planning/totals/valuation';

/** These totals sum to the length of the bars. */
const PARTS = [
  { total: 'piecesMm', color: 'dimension' },
  { total: 'rejectedMm', color: 'error' },
  { total: 'kerfMm', color: 'accent' },
  { total: 'trimMm', color: 'warning' },
  { total: 'keepMm', color: 'success' },
  { total: 'scrapMm', color: 'inputBorder' },
] as const;

interface BreakdownRowProps {
  label: string;
  lengthMm: number;
  material: ResolvedMaterial;
  /** The sum has none. */
  color?: ColorName;
}

function BreakdownRow({ label, lengthMm, material, color }: BreakdownRowProps): ReactElement {
  const { formatLengthWithUnit, formatWeight } = useLocalizer();
  const colors = useColors();
  const { weightKg } = valueLength(lengthMm, material);
  return (
    <Row accessible gap="md" style={[styles.row, !color && { backgroundColor: colors.tint }]}>
      {color && <View style={[styles.swatch, { backgroundColor: colors[color] }]} />}
      <Text variant={color ? 'body' : 'strong'} style={styles.label}>
        {label}
      </Text>
      <Column align="flex-end">
        <Text variant="strong">{formatLengthWithUnit(lengthMm)}</Text>
        {weightKg !== null && (
          <Text variant="caption" color="textSecondary">
            {formatWeight(weightKg)}
          </Text>
        )}
      </Column>
    </Row>
  );
}

interface BreakdownSheetProps {
  plan: Plan;
  onClose: () => void;
}

export function BreakdownSheet({ plan, onClose }: BreakdownSheetProps): ReactElement {
  const { t, formatMaterial } = useLocalizer();
  const colors = useColors();
  const material = resolveMaterial(useProject(), plan);
  const totals = getTotals(plan.programs);
  const parts = PARTS.filter(({ total }) => totals[total] > 0);
  return (
    <Sheet title={t('results.breakdown.title')} subtitle={formatMaterial(plan)} onClose={onClose}>
      <Row aria-hidden align="stretch" style={styles.chart}>
        {parts.map(({ total, color }) => (
          <View
            key={total}
            style={[styles.share, { flexGrow: totals[total], backgroundColor: colors[color] }]}
          />
        ))}
      </Row>
      <RowCard>
        {parts.map(({ total, color }) => (
          <BreakdownRow
            key={total}
            label={t(`results.breakdown.${total}`)}
            lengthMm={totals[total]}
            material={material}
            color={color}
          />
        ))}
        <BreakdownRow
          label={t('common.bars', { count: totals.barCount })}
          lengthMm={totals.stockMm}
          material={material}
        />
      </RowCard>
      {totals.keepMm > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('results.breakdown.note')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chart: { height: 28, gap: 1, borderRadius: 6, overflow: 'hidden' },
  share: { flexBasis: 3 },
  row: { minHeight: 52, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  label: { flex: 1 },
});
