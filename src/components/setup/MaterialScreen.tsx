import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { FormProvider, useFormContext } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { navigateBack } from '@/hooks/navigation';
import { useSetupForm } from '@/hooks/setup/useSetupForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { getMaterialKey, type Material } from '@/services/model/material';
import {
  getMaterialValues,
  setMaterialValues,
  type SetupValues,
} from '@/services/planning/project/jobSetup';
import {
  getMaterialSettings,
  listMaterials,
  updateMaterialSettings,
} from '@/services/planning/project/materials';

import { CostFields } from './CostFields';
import { formatStock } from './formatStock';
import { RememberedStockOffer } from './RememberedStockOffer';
import { StockFields } from './StockFields';

/** Says that the material follows the job's stock, or offers to return to it. */
function JobStockNote({ material }: { material: Material }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const project = useProject();
  const { editProject } = useProjectEditor();
  const { setValue } = useFormContext<SetupValues>();
  const { stockItems } = project.settings;

  function followJobStock(): void {
    setValue('stockItems', stockItems);
    // The form saves nothing when the material's own stock already equals the job's.
    editProject((latest) => updateMaterialSettings(latest, material, { stockItems: null }));
  }

  return getMaterialSettings(project, material).stockItems ? (
    <Button
      label={t('setup.useJobStock', { stock: formatStock(stockItems, localizer) })}
      variant="tonal"
      size="small"
      onPress={followJobStock}
    />
  ) : (
    <Text variant="caption" color="textSecondary">
      {t('setup.followsJobStock')}
    </Text>
  );
}

function MaterialForm({ material }: { material: Material }): ReactElement {
  const { t, formatMaterial } = useLocalizer();
  const project = useProject();
  const storedValues = getMaterialValues(project, material);
  const form = useSetupForm({
    material,
    storedValues,
    setValues: (latest, values) => setMaterialValues(latest, material, values),
  });
  return (
    <Screen
      header={<Header title={t('setup.materialTitle')} subtitle={formatMaterial(material)} />}
      footer={<Button label={t('common.done')} onPress={form.handleSubmit(navigateBack)} />}
    >
      <FormProvider {...form}>
        <ScrollContent>
          <RememberedStockOffer profile={material.profile} currentStock={storedValues.stockItems} />
          <Card>
            <StockFields />
            <JobStockNote material={material} />
          </Card>
          <SectionHeader title={t('setup.weightAndCost')} />
          <Card>
            <CostFields material={material} fallbackPricePerKg={project.settings.pricePerKg} />
          </Card>
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}

/** The stock, weight and price of one material. */
export function MaterialScreen({ materialKey }: { materialKey: string | undefined }): ReactElement {
  const { t } = useLocalizer();
  const material = listMaterials(useProject()).find((item) => getMaterialKey(item) === materialKey);
  if (material) return <MaterialForm material={material} />;
  return (
    <Screen
      header={<Header title={t('setup.materialTitle')} />}
      footer={<Button label={t('common.done')} onPress={navigateBack} />}
    >
      <EmptyState icon={SearchX} title={t('setup.materialMissing')} />
    </Screen>
  );
}
