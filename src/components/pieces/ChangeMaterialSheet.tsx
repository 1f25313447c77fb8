import { type ReactElement, useState } from 'react';

import { MaterialFields } from '@/components/setup/MaterialFields';
import { usePieceActions } from '@/hooks/pieces/usePieceActions';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Piece } from '@/services/model/piece';
import { getMaterialChanges, getSharedMaterial } from '@/services/planning/materialEdits';

import { AlreadyCutNotice } from './AlreadyCutNotice';
import { FormSheet } from './FormSheet';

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
  const { changeMaterial } = usePieceActions();
  const [sharedMaterial] = useState(() => getSharedMaterial(pieces));
  const [typedMaterial, setTypedMaterial] = useState(sharedMaterial);
  const changes = getMaterialChanges(sharedMaterial, typedMaterial);
  const getPlaceholder = (sharedValue: string): string =>
    sharedValue ? '' : t('pieces.changeMaterial.mixed');

  function saveChanges(): void {
    changeMaterial(pieces, changes);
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
      <MaterialFields
        value={typedMaterial}
        onChange={setTypedMaterial}
        placeholders={{
          profile: getPlaceholder(sharedMaterial.profile),
          grade: getPlaceholder(sharedMaterial.grade),
        }}
      />
      <AlreadyCutNotice pieces={pieces} changes={changes} />
    </FormSheet>
  );
}
