import { router } from 'expo-router';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import type { ReactElement } from 'react';

import { RowCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { createStyles, SAW_TOUCH_TARGET, SPACING } from '@/components/ui/theme';
import { getProjectHref } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import type { CutRun } from '@/services/model/plan';
import { listEndSlopes, type PieceEnd } from '@/services/planning/programs/endCuts';

function EndCut({ cut, end }: { cut: CutRun; end: PieceEnd }): ReactElement {
  const { t, formatAngle } = useLocalizer();
  const slopes = listEndSlopes(cut.angles, end);
  return (
    <Column accessible flex={1} style={useStyles().end}>
      <Text variant="caption" color="textSecondary">
        {t(`saw.${end}`)}
      </Text>
      {slopes.length === 0 && <Text variant="heading">{t('saw.square')}</Text>}
      {slopes.map(({ plane, angleDeg, longPoint }) => (
        <Column key={plane}>
          <Text variant="heading">
            {t(`saw.angles.${plane}`, { angle: formatAngle(angleDeg) })}
          </Text>
          <Text variant="caption" weight="medium">
            {t(`saw.longPoints.${longPoint}`)}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

export function EndCutsCard({ cut }: { cut: CutRun }): ReactElement {
  const { t } = useLocalizer();
  const drawingHref = getProjectHref(useProject().id, 'drawing', { pieceId: cut.pieceId });
  return (
    <RowCard>
      <Row align="stretch">
        <EndCut cut={cut} end="start" />
        <EndCut cut={cut} end="end" />
        <Pressable onPress={() => router.navigate(drawingHref)} style={useStyles().drawing}>
          <Icon glyph={DraftingCompass} size={24} color="accentText" />
          <Text variant="label" color="accentText">
            {t('saw.drawing')}
          </Text>
        </Pressable>
      </Row>
    </RowCard>
  );
}

const useStyles = createStyles((colors) => ({
  end: {
    // The height of one slope, so that the screen does not jump between square and angled cuts.
    minHeight: 86,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  drawing: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: SAW_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
  },
}));
