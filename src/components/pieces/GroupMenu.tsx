import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Replace from 'lucide-react-native/icons/replace';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { formatStock } from '@/components/setup/formatStock';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { getProjectHref } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { joinDetails } from '@/services/i18n/localizer';
import { getMaterialKey } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import type { PieceGroup } from '@/services/planning/project/pieceList';

interface GroupMenuProps {
  group: PieceGroup;
  onChangeMaterial: (pieces: Piece[]) => void;
  onSelect: (pieces: Piece[]) => void;
  onClose: () => void;
}

export function GroupMenu({
  group,
  onChangeMaterial,
  onSelect,
  onClose,
}: GroupMenuProps): ReactElement {
  const { material, pieces } = group;
  const { stockItems, weightPerMetreKg } = material;
  const localizer = useLocalizer();
  const { t, formatMaterial, formatWeightPerLength } = localizer;
  const materialHref = getProjectHref(useProject().id, 'material', {
    material: getMaterialKey(material),
  });
  const weight = weightPerMetreKg !== null && formatWeightPerLength(weightPerMetreKg);
  return (
    <MenuSheet
      title={formatMaterial(material)}
      subtitle={t('pieces.rows', { count: pieces.length })}
      onClose={onClose}
      items={[
        {
          icon: Ruler,
          label: t('setup.materialTitle'),
          description: joinDetails(formatStock(stockItems, localizer), weight),
          onPress: () => router.navigate(materialHref),
        },
        {
          icon: Replace,
          label: t('pieces.changeMaterial.title'),
          onPress: () => onChangeMaterial(pieces),
        },
        { icon: ListChecks, label: t('pieces.selection.start'), onPress: () => onSelect(pieces) },
      ]}
    />
  );
}
