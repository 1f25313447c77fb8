import { type ReactElement, useState } from 'react';

import { UncontrolledMaterialFields } from '@/components/materials/MaterialFields';
import { RowCard } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/ChoiceRows';
import { FormSheet } from '@/components/ui/FormSheet';
import { usePieceActions } from '@/hooks/pieces/usePieceActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { getMaterial, isSameMaterial } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import { getMaterialChanges, getSharedMaterial } from '@/services/planning/project/materialEdits';
import { findPlan, getMaterialPieces } from '@/services/planning/project/materials';

import { AlreadyCutNotice } from './AlreadyCutNotice';

interface ChangeMaterialSheetProps {
  pieces: readonly Piece[];
  onChanged: () => void;
  onClose: () => void;
}

/** Changes the profile or grade of many rows. A field in which they differ starts empty. */
export function ChangeMaterialSheet({
  pieces,
  onChanged,
  onClose,
}: ChangeMaterialSheetProps): ReactElement {
  const { t } = useLocalizer();
  const project = useProject();
  const { changeMaterial, renameGroup } = usePieceActions();
  const [isSameSteel, setIsSameSteel] = useState(false);
  const [sharedMaterial] = useState(() => getSharedMaterial(pieces));
  const [typedMaterial, setTypedMaterial] = useState(sharedMaterial);
  const changes = getMaterialChanges(sharedMaterial, typedMaterial);
  const getPlaceholder = (sharedValue: string): string =>
    sharedValue ? '' : t('pieces.changeMaterial.mixed');

  const [source] = pieces;
  const isWholeGroup =
    getMaterialPieces(project, source).length === pieces.length &&
    pieces.every((piece) => isSameMaterial(piece, source));
  const canRename = isWholeGroup && findPlan(project, source) !== null;

  function saveChanges(): void {
    if (isSameSteel) renameGroup(source, { ...getMaterial(source), ...changes });
    else changeMaterial(pieces, changes);
    onChanged();
  }

  return (
    <FormSheet
      title={t('pieces.changeMaterial.title')}
      subtitle={t('pieces.rows', { count: pieces.length })}
      hasChanges={Object.keys(changes).length > 0}
      onSave={saveChanges}
      onClose={onClose}
    >
      <UncontrolledMaterialFields
        initialValue={typedMaterial}
        onChange={setTypedMaterial}
        placeholders={{
          profile: getPlaceholder(sharedMaterial.profile),
          grade: getPlaceholder(sharedMaterial.grade),
        }}
      />
      {canRename && (
        <RowCard>
          <CheckRow
            title={t('pieces.changeMaterial.sameSteel')}
            subtitle={t('pieces.changeMaterial.sameSteelHint')}
            isSelected={isSameSteel}
            onPress={() => setIsSameSteel(!isSameSteel)}
          />
        </RowCard>
      )}
      {!isSameSteel && <AlreadyCutNotice pieces={pieces} changes={changes} />}
    </FormSheet>
  );
}
