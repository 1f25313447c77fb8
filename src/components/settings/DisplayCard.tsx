import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { FieldLabel } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { PROJECTIONS, UNIT_SYSTEMS } from '@/services/model/appSettings';

function Setting(props: { label: string; hint: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <FieldLabel label={props.label} />
      {props.children}
      <Text variant="caption" color="textSecondary">
        {props.hint}
      </Text>
    </Column>
  );
}

export function DisplayCard(): ReactElement {
  const { t } = useLocalizer();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Card>
      <Setting label={t('settings.units')} hint={t('settings.unitsHint')}>
        <SegmentedControl
          label={t('settings.units')}
          options={UNIT_SYSTEMS}
          getOptionLabel={(unitSystem) => t(`settings.unitSystems.${unitSystem}`)}
          value={settings.unitSystem}
          onChange={(unitSystem) => updateSettings({ unitSystem })}
        />
      </Setting>
      <Setting
        label={t('settings.projection')}
        hint={t(`settings.projectionHints.${settings.projection}`)}
      >
        <SegmentedControl
          label={t('settings.projection')}
          options={PROJECTIONS}
          getOptionLabel={(projection) => t(`settings.projections.${projection}`)}
          value={settings.projection}
          onChange={(projection) => updateSettings({ projection })}
        />
      </Setting>
    </Card>
  );
}
