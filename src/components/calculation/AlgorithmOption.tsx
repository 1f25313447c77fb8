import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RadioIndicator } from '@/components/ui/ChoiceRows';
import { Column, Row } from '@/components/ui/Flex';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { createStyles, SPACING } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Algorithm } from '@/services/solver/types';

export const RECOMMENDED_ALGORITHM: Algorithm = 'OPTIMIZED_PLUS';

/** From the edge of the card to the text beside the radio button. */
const TEXT_INSET = 50;

interface AlgorithmOptionProps {
  algorithm: Algorithm;
  isSelected: boolean;
  onSelect: () => void;
  /** The algorithm's settings, under its description. */
  children?: ReactNode;
}

export function AlgorithmOption(props: AlgorithmOptionProps): ReactElement {
  const { algorithm, isSelected, onSelect, children } = props;
  const { t } = useLocalizer();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={isSelected && styles.selected}>
      <Pressable role="radio" aria-checked={isSelected} onPress={onSelect} style={styles.option}>
        <RadioIndicator isSelected={isSelected} />
        <Column flex={1}>
          <Row wrap justify="space-between">
            <Text variant="strong">{t(`common.algorithms.${algorithm}`)}</Text>
            {algorithm === RECOMMENDED_ALGORITHM && (
              <Text variant="caption" weight="semibold" color="accentText">
                {t('calculation.algorithm.recommended')}
              </Text>
            )}
          </Row>
          <Text variant="detail" color="textSecondary">
            {t(`calculation.descriptions.${algorithm}`)}
          </Text>
        </Column>
      </Pressable>
      {children && <View style={[styles.settings, !isNarrow && styles.inset]}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  selected: { backgroundColor: colors.accentSurface },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  settings: { paddingLeft: SPACING.xs, paddingRight: SPACING.xs, paddingBottom: SPACING.md },
  inset: { paddingLeft: TEXT_INSET, paddingRight: SPACING.lg },
}));
