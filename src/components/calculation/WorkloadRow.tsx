import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';

import { SectionTile } from '@/components/materials/SectionIcon';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { createStyles, RADII } from '@/components/ui/theme';
import { useLocalizer } from '@/hooks/useLocalizer';
import { joinDetails } from '@/services/i18n/localizer';
import type { Workload } from '@/services/planning/calculation/workload';
import { sumBy } from '@/utils/collections';

interface WorkloadRowProps {
  workload: Workload;
  showsStock?: boolean;
  onPress?: () => void;
}

export function WorkloadRow({ workload, showsStock, onPress }: WorkloadRowProps): ReactElement {
  const { t, formatMaterial, formatLengthWithUnit } = useLocalizer();
  const { material, pieceCount, lengthCount } = workload;
  const { stockItems, section } = material;
  const stock =
    stockItems.length === 1
      ? t('calculation.barsOfLength', { length: formatLengthWithUnit(stockItems[0].lengthMm) })
      : t('calculation.stockLengths', { count: stockItems.length });
  return (
    <ListRow
      title={formatMaterial(material)}
      subtitle={joinDetails(
        t('common.pieces', { count: pieceCount }),
        t('calculation.lengths', { count: lengthCount }),
        showsStock && stock,
      )}
      leading={<SectionTile type={section?.type} />}
      onPress={onPress}
    />
  );
}

interface AllWorkloadsRowProps {
  workloads: Workload[];
  onPress?: () => void;
}

export function AllWorkloadsRow({ workloads, onPress }: AllWorkloadsRowProps): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  return (
    <ListRow
      title={t('calculation.allProfiles')}
      subtitle={joinDetails(
        t('common.pieces', { count: sumBy(workloads, ({ pieceCount }) => pieceCount) }),
        t('common.profiles', { count: workloads.length }),
      )}
      leading={
        <Column align="center" justify="center" style={styles.tile}>
          <Icon glyph={Layers} size={24} color="accentText" />
        </Column>
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStyles((colors) => ({
  tile: { width: 44, height: 44, borderRadius: RADII.field, backgroundColor: colors.accentSurface },
}));
