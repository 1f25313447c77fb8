import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { MarkBadge } from '@/components/materials/MarkBadge';
import { formatEndAngles } from '@/components/pieces/formatEndAngles';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { createStyles, RADII, SPACING, TOUCH_TARGET } from '@/components/ui/theme';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import { hasAngledEnd } from '@/services/model/angles';
import type { Program } from '@/services/model/plan';
import { type CutRunLayout, getProgramLayout } from '@/services/planning/programs/programLayout';
import type { CutFilter } from '@/services/planning/programs/programSearch';
import { countCompletedCuts } from '@/services/planning/programs/programStatus';

const MIN_TABLET_WIDTH = 600;

export interface CutListProps {
  program: Program;
  /** Highlights the cuts that a search found. */
  cutFilter: CutFilter | null;
  onOpenPiece: (pieceId: string) => void;
}

interface CutButtonProps {
  cutRun: CutRunLayout;
  isCompleted: boolean;
  isHighlighted: boolean;
  onPress: () => void;
}

function getNote({ rejection, angles }: CutRunLayout, localizer: Localizer): string | null {
  if (rejection) return localizer.t(`results.program.rejections.${rejection}`);
  return hasAngledEnd(angles) ? formatEndAngles(angles, localizer) : null;
}

function CutButton({ cutRun, isCompleted, isHighlighted, onPress }: CutButtonProps): ReactElement {
  const { firstOrder: first, lastOrder: last, count, lengthMm, mark, rejection } = cutRun;
  const localizer = useLocalizer();
  const { t, formatLength, formatLengthWithUnit } = localizer;
  const styles = useStyles();
  const isTablet = useWindowDimensions().width >= MIN_TABLET_WIDTH;
  const gap = useIsNarrow() ? 'xs' : 'sm';
  const note = getNote(cutRun, localizer);
  const label = joinDetails(
    t('results.program.cuts', { count, first, last }),
    formatLengthWithUnit(lengthMm),
    mark,
    note,
    isCompleted && t('results.program.completed'),
  );
  return (
    <Pressable
      aria-label={label}
      accessibilityHint={t('results.program.openDrawing')}
      onPress={onPress}
      style={[
        styles.cut,
        { gap: SPACING[gap] },
        isTablet && styles.tabletCut,
        isHighlighted && styles.highlighted,
      ]}
    >
      <MarkBadge
        label={count === 1 ? String(first) : `${first}–${last}`}
        colorIndex={cutRun.colorIndex}
      />
      <Column style={styles.shrinking}>
        <Row gap={gap} align="baseline">
          <Text variant="strong" style={rejection && styles.rejected}>
            {formatLength(lengthMm)}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={2} style={styles.shrinking}>
            {mark}
          </Text>
          {isCompleted && (
            <Column style={styles.check}>
              <Icon glyph={Check} size={16} color="success" />
            </Column>
          )}
        </Row>
        {note !== null && (
          <Text variant="caption" color={rejection ? 'error' : 'textSecondary'}>
            {note}
          </Text>
        )}
      </Column>
    </Pressable>
  );
}

/** The cuts of one bar in order. They are the touch targets, as a drawn piece can be tiny. */
export const CutList = memo(function CutList({
  program,
  cutFilter,
  onOpenPiece,
}: CutListProps): ReactElement {
  const completedCutCount = countCompletedCuts(program);
  return (
    <Row wrap align="stretch" style={useStyles().list}>
      {getProgramLayout(program).cutRuns.map((cutRun, index) => (
        <CutButton
          key={index}
          cutRun={cutRun}
          isCompleted={!cutRun.rejection && cutRun.lastOrder <= completedCutCount}
          isHighlighted={cutFilter?.(cutRun) ?? false}
          onPress={() => onOpenPiece(cutRun.pieceId)}
        />
      ))}
    </Row>
  );
});

const useStyles = createStyles((colors) => ({
  list: { marginHorizontal: -SPACING.xs, paddingBottom: SPACING.xs },
  // A cut that is wider than its column takes the next one too.
  cut: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    minWidth: '50%',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.badge,
  },
  tabletCut: { minWidth: '25%' },
  highlighted: { backgroundColor: colors.accentSurface },
  check: { alignSelf: 'center' },
  shrinking: { flexShrink: 1 },
  rejected: { textDecorationLine: 'line-through' },
}));
