import { router } from 'expo-router';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { FormSheet } from '@/components/ui/FormSheet';
import { getProjectHref } from '@/hooks/navigation';
import { usePieceActions } from '@/hooks/pieces/usePieceActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { getMaterial } from '@/services/model/material';
import type { NewPiece, Piece } from '@/services/model/piece';
import { countInvalidatedCuts } from '@/services/planning/cutting/cutPieces';
import { normalizeMaterial } from '@/services/planning/project/materialEdits';
import { updatePieces } from '@/services/planning/project/pieceEdits';

import { AlreadyCutNotice } from './AlreadyCutNotice';
import { readAngles } from './AngleFields';
import { PieceFields, type PieceValues } from './PieceFields';

function getPieceValues(piece: Piece): PieceValues {
  const { mark, lengthMm, quantity, angles, isLocked } = piece;
  return { mark, lengthMm, quantity, angles, isLocked, material: getMaterial(piece) };
}

/** A length or quantity that is not a number yet stays as it is in `piece`. */
function readChanges(values: PieceValues, piece: Piece): Partial<NewPiece> {
  return {
    ...normalizeMaterial(values.material),
    mark: values.mark.trim(),
    lengthMm: values.lengthMm || piece.lengthMm,
    quantity: values.quantity || piece.quantity,
    angles: readAngles(values.angles),
    isLocked: values.isLocked,
  };
}

/** Edits one row. */
export function PieceSheet({
  piece,
  onClose,
}: {
  piece: Piece;
  onClose: () => void;
}): ReactElement {
  const { t } = useLocalizer();
  const project = useProject();
  const { editProject } = useProjectEditor();
  const { deletePieces } = usePieceActions();
  const form = useForm({ defaultValues: getPieceValues(piece), mode: 'onTouched' });
  const { isDirty } = form.formState;
  const changes = useWatch({
    control: form.control,
    compute: (values: PieceValues) => readChanges(values, piece),
  });

  function savePiece(): void {
    // The notice may be scrolled out of view, so a toast repeats it and offers Undo.
    const count = countInvalidatedCuts(project, [piece], changes);
    const message = count > 0 ? t('pieces.edit.alreadyCut', { count }) : undefined;
    if (isDirty) editProject((latest) => updatePieces(latest, [piece.id], () => changes), message);
    onClose();
  }

  function openDrawing(): void {
    savePiece();
    router.navigate(getProjectHref(project.id, 'drawing', { pieceId: piece.id }));
  }

  function deletePiece(): void {
    deletePieces([piece]);
    onClose();
  }

  return (
    <FormSheet
      title={t('pieces.edit.title')}
      subtitle={piece.sourceFile ?? undefined}
      hasChanges={isDirty}
      onSave={form.handleSubmit(savePiece)}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <PieceFields notice={<AlreadyCutNotice pieces={[piece]} changes={changes} />} />
      </FormProvider>
      <Row gap="sm">
        <Button
          label={t('pieces.edit.drawing')}
          icon={DraftingCompass}
          variant="muted"
          size="small"
          fillsRow
          onPress={form.handleSubmit(openDrawing)}
        />
        <Button
          label={t('common.delete')}
          icon={Trash}
          variant="danger"
          size="small"
          fillsRow
          onPress={deletePiece}
        />
      </Row>
    </FormSheet>
  );
}
