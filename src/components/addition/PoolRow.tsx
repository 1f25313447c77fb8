import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PieceLine } from '@/components/results/PieceLine';
import { ReasonBadge } from '@/components/results/UnplannedRow';
import { CheckIndicator } from '@/components/ui/ChoiceRows';
import { Row } from '@/components/ui/Flex';
import { Pressable } from '@/components/ui/Pressable';
import { SPACING, TOUCH_TARGET } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { PoolEntry } from '@/services/planning/editing/additionPool';

interface PoolRowProps {
  entry: PoolEntry;
  /** For a piece that goes to another material's plan. */
  showsMaterial: boolean;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function PoolRow(props: PoolRowProps): ReactElement {
  const { entry, showsMaterial, isSelected, onChange } = props;
  const { piece, quantity, reason, isAddable } = entry;
  const { formatMaterial } = useLocalizer();
  const line = (
    <PieceLine piece={piece} count={quantity} detail={showsMaterial ? formatMaterial(piece) : ''}>
      {reason !== 'AVAILABLE' && <ReasonBadge reason={reason} />}
    </PieceLine>
  );
  if (!isAddable) {
    return (
      <Row accessible style={styles.row}>
        {line}
      </Row>
    );
  }
  return (
    <Pressable role="checkbox" aria-checked={isSelected} onPress={() => onChange(!isSelected)}>
      <Row gap="md" style={styles.row}>
        {line}
        <CheckIndicator isSelected={isSelected} />
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
