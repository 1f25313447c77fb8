import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useRef } from 'react';

import { type ButtonProps, IconButton } from '@/components/ui/Button';
import { Field, FieldError, type FieldHandle } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { getKeyboardType } from '@/components/ui/NumberField';
import { MAX_TEXT_LENGTH } from '@/components/ui/TextField';
import { type PieceEntryOptions, usePieceEntry } from '@/hooks/pieces/usePieceEntry';
import { useNextKey } from '@/hooks/setup/useNextKey';
import { useLocalizer } from '@/hooks/useLocalizer';
import { DEFAULT_QUANTITY_TEXT } from '@/services/planning/project/pieceDraft';
import { hasLengthUnit } from '@/utils/parseLength';

import { DraftOptions } from './DraftOptions';
import { pieceFieldStyles } from './pieceFieldStyles';

interface PieceEntryFormProps extends PieceEntryOptions {
  /** For a screen whose main action is another button. */
  addButtonVariant?: ButtonProps['variant'];
}

/** Takes one row after another without closing the keyboard. */
export function PieceEntryForm(props: PieceEntryFormProps): ReactElement {
  const { addButtonVariant = 'primary' } = props;
  const localizer = useLocalizer();
  const { t } = localizer;
  const { draft, errors, focusRequest, changeDraft, submitDraft } = usePieceEntry(props);
  const sharedProps = { ...useNextKey(), isErrorMessageHidden: true };
  const markRef = useRef<FieldHandle>(null);
  const lengthRef = useRef<FieldHandle>(null);
  const quantityRef = useRef<FieldHandle>(null);

  // Runs once the advanced mark is rendered, so that the focus selects the new text.
  useEffect(() => {
    const refs = { mark: markRef, lengthText: lengthRef, quantityText: quantityRef };
    if (focusRequest) refs[focusRequest.field].current?.focus();
  }, [focusRequest]);

  return (
    <Column gap="xs">
      <Row gap="sm" align="flex-end">
        <Field
          {...sharedProps}
          ref={markRef}
          label={t('common.mark')}
          value={draft.mark}
          selectTextOnFocus
          autoCapitalize="characters"
          maxLength={MAX_TEXT_LENGTH}
          onChangeText={(mark) => changeDraft({ mark })}
          onSubmitEditing={() => lengthRef.current?.focus()}
          style={pieceFieldStyles.mark}
        />
        <Field
          {...sharedProps}
          ref={lengthRef}
          label={t('common.length')}
          value={draft.lengthText}
          keyboardType={getKeyboardType('length', localizer)}
          suffix={hasLengthUnit(draft.lengthText) ? '' : localizer.units.lengthSymbol}
          errorMessage={errors.lengthText}
          onChangeText={(lengthText) => changeDraft({ lengthText })}
          onSubmitEditing={() => quantityRef.current?.focus()}
          style={pieceFieldStyles.length}
        />
        <Field
          {...sharedProps}
          ref={quantityRef}
          label={t('common.quantityShort')}
          value={draft.quantityText}
          placeholder={DEFAULT_QUANTITY_TEXT}
          keyboardType={getKeyboardType('quantity', localizer)}
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('common.add')}
          errorMessage={errors.quantityText}
          onChangeText={(quantityText) => changeDraft({ quantityText })}
          onSubmitEditing={submitDraft}
          style={pieceFieldStyles.quantity}
        />
        <IconButton
          icon={Plus}
          label={t('pieces.entry.add')}
          variant={addButtonVariant}
          onPress={submitDraft}
        />
      </Row>
      <FieldError message={errors.lengthText ?? errors.quantityText} />
      <DraftOptions draft={draft} onChange={changeDraft} />
    </Column>
  );
}
