import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { Column } from '@/components/ui/Flex';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import type { Localizer } from '@/services/i18n/localizer';
import { formatNumberInput, type NumberKind } from '@/services/i18n/numberInput';
import type { Material } from '@/services/model/material';
import { getAutomaticWeight, type SetupValues } from '@/services/planning/jobSetup';
import { type ResolvedMaterial, resolveMaterial } from '@/services/planning/materials';
import { findSection } from '@/services/sections/findSection';

import { FieldPair } from './FieldPair';

interface CostFieldsProps {
  material: Material;
  /** Applies while the price field is empty. */
  fallbackPricePerKg?: number | null;
}

function describeWeightSource(
  { profile, weightSource }: ResolvedMaterial,
  { t }: Localizer,
): string {
  if (weightSource !== 'SECTION') return t(`setup.weightSources.${weightSource ?? 'NONE'}`);
  const { source = 'NONE', family = '' } = findSection(profile) ?? {};
  return t(`setup.weightSources.${source}`, { family });
}

/** The weight, with where it comes from, and the price. */
export function CostFields({ material, fallbackPricePerKg = null }: CostFieldsProps): ReactElement {
  const localizer = useLocalizer();
  const { t, units, unitSystem } = localizer;
  const project = useProject();
  const { control } = useFormContext<SetupValues>();
  const formatPlaceholder = (value: number | null, kind: NumberKind): string | undefined =>
    value === null ? undefined : formatNumberInput(value, kind, localizer);
  return (
    <Column gap="sm">
      <FieldPair>
        <NumberField
          control={control}
          name="weightPerMetreKg"
          kind="weightPerLength"
          label={t(unitSystem === 'MILLIMETRES' ? 'setup.weightPerMetre' : 'setup.weightPerFoot')}
          placeholder={formatPlaceholder(getAutomaticWeight(project, material), 'weightPerLength')}
          isOptional
        />
        <NumberField
          control={control}
          name="pricePerKg"
          kind="price"
          label={t('setup.price')}
          placeholder={formatPlaceholder(fallbackPricePerKg, 'price')}
          suffix={`${project.settings.currency}/${units.weight.symbol}`}
          isOptional
        />
      </FieldPair>
      <Text variant="caption" color="textSecondary">
        {describeWeightSource(resolveMaterial(project, material), localizer)}
      </Text>
    </Column>
  );
}
