import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { MaterialFields } from '@/components/materials/MaterialFields';
import { RowCard } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/ChoiceRows';
import { Disclosure } from '@/components/ui/Disclosure';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { NumberField } from '@/components/ui/NumberField';
import { TextField } from '@/components/ui/TextField';
import { useLocalizer } from '@/hooks/useLocalizer';
import { hasAngledEnd } from '@/services/model/angles';
import type { Material } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';

import { AngleFields } from './AngleFields';
import { pieceFieldStyles } from './pieceFieldStyles';

export interface PieceValues extends Pick<
  Piece,
  'mark' | 'lengthMm' | 'quantity' | 'angles' | 'isLocked'
> {
  material: Material;
}

/** Every field of a piece, in the surrounding form. `notice` stands under the length. */
export function PieceFields({ notice }: { notice: ReactNode }): ReactElement {
  const { t } = useLocalizer();
  const { control, formState, getValues, trigger } = useFormContext<PieceValues>();
  const { field: materialField } = useController({ control, name: 'material' });
  const { field: lockField } = useController({ control, name: 'isLocked' });
  const { errors } = formState;
  return (
    <>
      <Column gap="xs">
        <Row gap="sm" align="flex-end">
          <TextField
            control={control}
            name="mark"
            label={t('common.mark')}
            autoCapitalize="characters"
            style={pieceFieldStyles.mark}
          />
          <NumberField
            control={control}
            name="lengthMm"
            kind="length"
            label={t('common.length')}
            isErrorMessageHidden
            style={pieceFieldStyles.length}
          />
          <NumberField
            control={control}
            name="quantity"
            kind="quantity"
            label={t('common.quantityShort')}
            isErrorMessageHidden
            style={pieceFieldStyles.quantity}
          />
        </Row>
        <FieldError message={(errors.lengthMm ?? errors.quantity)?.message} />
      </Column>
      {notice}
      <MaterialFields value={materialField.value} onChange={materialField.onChange} />
      <Disclosure
        title={t('pieces.angles.title')}
        isInitiallyOpen={hasAngledEnd(getValues('angles'))}
        validateContent={() => trigger('angles')}
      >
        <AngleFields />
      </Disclosure>
      <RowCard>
        <CheckRow
          title={t('common.unplannedReasons.LOCKED')}
          subtitle={t('pieces.edit.lockHint')}
          isSelected={lockField.value}
          onPress={() => lockField.onChange(!lockField.value)}
        />
      </RowCard>
    </>
  );
}
