import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useProject } from '@/hooks/useProject';
import { getMaterialKey, type Material } from '@/services/model/material';
import { findPlan, listMaterials } from '@/services/planning/project/materials';

/** Returns the material that the route names, or else the first with a plan, or else the first. */
export function useRouteMaterial(): Material | undefined {
  const { material: materialKey } = useLocalSearchParams<{ material?: string }>();
  const project = useProject();
  return useMemo(() => {
    const materials = listMaterials(project);
    return (
      materials.find((material) => getMaterialKey(material) === materialKey) ??
      materials.find((material) => findPlan(project, material)) ??
      materials[0]
    );
  }, [project, materialKey]);
}
