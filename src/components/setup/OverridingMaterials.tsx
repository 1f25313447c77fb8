import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionIcon } from '@/components/materials/SectionIcon';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getProjectHref } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { getMaterialKey } from '@/services/model/material';
import {
  listOverridingMaterials,
  type MaterialSettingName,
} from '@/services/planning/project/jobSetup';
import { resolveMaterial } from '@/services/planning/project/materials';

const MESSAGE_KEYS = {
  stockItems: 'setup.ownStock',
  weightPerMetreKg: 'setup.ownWeight',
  pricePerKg: 'setup.ownPrice',
} as const;

/** Names the materials that ignore a default of the job, and leads to their own values. */
export function OverridingMaterials({
  setting,
}: {
  setting: MaterialSettingName;
}): ReactElement | null {
  const { t, formatMaterial } = useLocalizer();
  const project = useProject();
  const materials = listOverridingMaterials(project, setting);
  if (materials.length === 0) return null;
  return (
    <Column>
      <Text variant="caption" weight="medium">
        {t(MESSAGE_KEYS[setting], { count: materials.length })}
      </Text>
      <ChipRow>
        {materials.map((material) => {
          const key = getMaterialKey(material);
          const { section } = resolveMaterial(project, material);
          return (
            <Chip
              key={key}
              label={formatMaterial(material)}
              renderIcon={(color) => <SectionIcon type={section?.type} size={18} color={color} />}
              onPress={() =>
                router.navigate(getProjectHref(project.id, 'material', { material: key }))
              }
            />
          );
        })}
      </ChipRow>
    </Column>
  );
}
