import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { formatStock } from '@/components/setup/formatStock';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { createStyles, RADII, SPACING, TOUCH_TARGET } from '@/components/ui/theme';
import { getProjectHref } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { joinDetails } from '@/services/i18n/localizer';

/** Shows the job's stock and kerf, and opens Job setup. */
export function JobSetupLink(): ReactElement {
  const styles = useStyles();
  const localizer = useLocalizer();
  const { t, formatLengthWithUnit } = localizer;
  const { id, settings } = useProject();
  const kerf = t('pieces.kerfSummary', { kerf: formatLengthWithUnit(settings.saw.kerfMm) });
  return (
    <Pressable
      onPress={() => router.navigate(getProjectHref(id, 'setup', { mode: 'edit' }))}
      style={styles.link}
    >
      <Icon glyph={SlidersHorizontal} size={18} />
      <Row flex={1} wrap align="baseline" style={styles.text}>
        <Text variant="label">{t('setup.title')}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {joinDetails(formatStock(settings.stockItems, localizer), kerf)}
        </Text>
      </Row>
      <Icon glyph={ChevronRight} color="textSecondary" />
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  text: { columnGap: SPACING.sm },
}));
