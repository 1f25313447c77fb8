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
import { getAutomaticWeight, type SetupValues } from '@/services/planning/project/jobSetup';
import { type ResolvedMaterial, resolveMaterial } from '@/services/planning/project/materials';
import { findSection } from '@/services/sections/findSection';

import { FieldPair } from './FieldPair';

interface PriceFieldProps {
  /** Applies while the price field is empty. */
  fallbackPricePerKg?: number | null;
}

function formatPlaceholder(value: number | null, kind: NumberKind, localizer: Localizer): string {
  return value === null ? '' : formatNumberInput(value, kind, localizer);
}

function describeWeightSource(
  { profile, weightSource }: ResolvedMaterial,
  { t }: Localizer,
): string {
  if (weightSource !== 'SECTION') return t(`setup.weightSources.${weightSource ?? 'NONE'}`);
  const { source = 'NONE', family = '' } = findSection(profile) ?? {};
  return t(`setup.weightSources.${source}`, { family });
}

export function PriceField({ fallbackPricePerKg = null }: PriceFieldProps): ReactElement {
  const localizer = useLocalizer();
  const { currency } = useProject().settings;
  const { control } = useFormContext<SetupValues>();
  return (
    <NumberField
      control={control}
      name="pricePerKg"
      kind="price"
      label={localizer.t('setup.price')}
      placeholder={formatPlaceholder(fallbackPricePerKg, 'price', localizer)}
      suffix={`${currency}/${localizer.units.weight.symbol}`}
      isOptional
    />
  );
}

/** The weight, with where it comes from, and the price. */
export function CostFields(props: PriceFieldProps & { material: Material }): ReactElement {
  const { material, fallbackPricePerKg } = props;
  const localizer = useLocalizer();
  const { t, unitSystem } = localizer;
  const project = useProject();
  const { control } = useFormContext<SetupValues>();
  const automaticWeight = getAutomaticWeight(project, material);
  return (
    <Column gap="sm">
      <FieldPair>
        <NumberField
          control={control}
          name="weightPerMetreKg"
          kind="weightPerLength"
          label={t(unitSystem === 'MILLIMETRES' ? 'setup.weightPerMetre' : 'setup.weightPerFoot')}
          placeholder={formatPlaceholder(automaticWeight, 'weightPerLength', localizer)}
          isOptional
        />
        <PriceField fallbackPricePerKg={fallbackPricePerKg} />
      </FieldPair>
      <Text variant="caption" color="textSecondary">
        {describeWeightSource(resolveMaterial(project, material), localizer)}
      </Text>
    </Column>
  );
}
