import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { NumberField } from '@/components/ui/NumberField';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { EndAngles } from '@/services/model/angles';

import { EndCutPreview } from './EndCutPreview';

interface AngleValues {
  angles: EndAngles;
}

interface AnglePairProps {
  startName: keyof EndAngles;
  endName: keyof EndAngles;
}

/** Reads the fields' values. A field without a number is a square cut. */
export function readAngles(angles: EndAngles): EndAngles {
  return {
    webStartDeg: angles.webStartDeg || 0,
    webEndDeg: angles.webEndDeg || 0,
    flangeStartDeg: angles.flangeStartDeg || 0,
    flangeEndDeg: angles.flangeEndDeg || 0,
  };
}

function AngleField({ name }: { name: keyof EndAngles }): ReactElement {
  const { t } = useLocalizer();
  const { control } = useFormContext<AngleValues>();
  return (
    <Column flex={1}>
      <NumberField
        control={control}
        name={`angles.${name}`}
        kind="angle"
        label={t(`pieces.angles.${name}`)}
        placeholder="0"
        isOptional
        isErrorMessageHidden
      />
    </Column>
  );
}

function AnglePair({ startName, endName }: AnglePairProps): ReactElement {
  const { control, formState } = useFormContext<AngleValues>();
  const angles = readAngles(useWatch({ control, name: 'angles' }));
  const errors = formState.errors.angles;
  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-end">
        <AngleField name={startName} />
        <EndCutPreview startDeg={angles[startName]} endDeg={angles[endName]} />
        <AngleField name={endName} />
      </Row>
      <FieldError message={(errors?.[startName] ?? errors?.[endName])?.message} />
    </Column>
  );
}

/** The four end angles of the surrounding form's `angles`. */
export function AngleFields(): ReactElement {
  const { t } = useLocalizer();
  return (
    <>
      <AnglePair startName="webStartDeg" endName="webEndDeg" />
      <AnglePair startName="flangeStartDeg" endName="flangeEndDeg" />
      <Text variant="caption" color="textSecondary">
        {t('pieces.angles.hint')}
      </Text>
    </>
  );
}
