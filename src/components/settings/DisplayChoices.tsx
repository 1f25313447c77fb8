import type { ReactElement } from 'react';

import { RowCard } from '@/components/ui/Card';
import { RadioRow } from '@/components/ui/ChoiceRows';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { LOCALES } from '@/services/i18n/locales';
import { LANGUAGES, PROJECTIONS, UNIT_SYSTEMS } from '@/services/model/appSettings';

interface ChoiceSectionProps<Value> {
  title: string;
  options: readonly Value[];
  describeOption: (option: Value) => { title: string; subtitle?: string };
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceSection<Value extends string>(props: ChoiceSectionProps<Value>): ReactElement {
  const { title, options, describeOption, value, onChange } = props;
  return (
    <>
      <SectionHeader title={title} />
      <RowCard role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={option}
            {...describeOption(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </RowCard>
    </>
  );
}

/** Language, units and projection. */
export function DisplayChoices(): ReactElement {
  const { t } = useLocalizer();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const imperialSystem = settings.unitSystem === 'MILLIMETRES' ? null : settings.unitSystem;
  return (
    <>
      <ChoiceSection
        title={t('settings.language')}
        options={LANGUAGES}
        describeOption={(language) => ({ title: LOCALES[language].name })}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <ChoiceSection
        title={t('settings.units')}
        options={UNIT_SYSTEMS}
        describeOption={(unitSystem) => ({
          title: t(`settings.unitSystems.${unitSystem}`),
          subtitle: unitSystem === imperialSystem ? t('settings.unitsHint') : undefined,
        })}
        value={settings.unitSystem}
        onChange={(unitSystem) => updateSettings({ unitSystem })}
      />
      <ChoiceSection
        title={t('settings.projection')}
        options={PROJECTIONS}
        describeOption={(projection) => ({
          title: t(`settings.projections.${projection}`),
          subtitle: t(`settings.projectionHints.${projection}`),
        })}
        value={settings.projection}
        onChange={(projection) => updateSettings({ projection })}
      />
    </>
  );
}
