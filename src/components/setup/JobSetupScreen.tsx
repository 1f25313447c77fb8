import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getProjectHref, navigateBack } from '@/hooks/navigation';
import { useRememberStock } from '@/hooks/setup/useRememberStock';
import { useSetupForm } from '@/hooks/setup/useSetupForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { isSameStock } from '@/services/model/stock';
import { getJobValues, hasJobMaterial, setJobValues } from '@/services/planning/project/jobSetup';
import { getMaterialSettings } from '@/services/planning/project/materials';

import { CostFields, PriceField } from './CostFields';
import { OverridingMaterials } from './OverridingMaterials';
import { ProjectCard } from './ProjectCard';
import { RememberedStockOffer } from './RememberedStockOffer';
import { SawFields } from './SawFields';
import { StockFields } from './StockFields';

interface JobSetupScreenProps {
  /** Returns to the screen that opened it, instead of being the first step of a new job. */
  isEditing: boolean;
}

export function JobSetupScreen({ isEditing }: JobSetupScreenProps): ReactElement {
  const { t } = useLocalizer();
  const project = useProject();
  const { settings } = project;
  const { editProject } = useProjectEditor();
  const rememberStock = useRememberStock();
  const [initialStock] = useState(settings.stockItems);
  const form = useSetupForm({
    material: settings,
    storedValues: getJobValues(project),
    setValues: setJobValues,
  });
  const followsJobStock = getMaterialSettings(project, settings).stockItems === null;

  function openPieces(): void {
    // The form could not remember a stock that was entered before its profile.
    const { profile, stockItems } = settings;
    if (!isSameStock(stockItems, initialStock)) rememberStock(profile, stockItems);
    // A new project is stored from its first edit on, which accepting every default must be too.
    editProject((latest) => latest);
    router.navigate(getProjectHref(project.id, 'pieces'));
  }

  return (
    <Screen
      header={
        <Header
          title={t('setup.title')}
          subtitle={isEditing ? undefined : t('setup.step', { number: 1 })}
        />
      }
      footer={
        <Button
          label={t(isEditing ? 'common.done' : 'common.continue')}
          onPress={form.handleSubmit(isEditing ? navigateBack : openPieces)}
        />
      }
    >
      <FormProvider {...form}>
        <ScrollContent>
          <ProjectCard />
          <SectionHeader title={t('setup.barAndSaw')} />
          {followsJobStock && (
            <RememberedStockOffer profile={settings.profile} currentStock={settings.stockItems} />
          )}
          <Card>
            <StockFields />
            <OverridingMaterials setting="stockItems" />
            <SawFields />
          </Card>
          <SectionHeader title={t('setup.weightAndCost')} />
          <Card>
            {hasJobMaterial(project) ? <CostFields material={settings} /> : <PriceField />}
            <OverridingMaterials setting="pricePerKg" />
            <OverridingMaterials setting="weightPerMetreKg" />
          </Card>
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
