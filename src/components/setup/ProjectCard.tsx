import { type ReactElement, useRef, useState } from 'react';

import { MaterialFields } from '@/components/materials/MaterialFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, type FieldHandle } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { MAX_TEXT_LENGTH } from '@/components/ui/TextField';
import { useNextKey } from '@/hooks/setup/useNextKey';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { getMaterial, isSameMaterial, type Material } from '@/services/model/material';
import {
  changePieceMaterial,
  normalizeMaterial,
  setJobMaterial,
} from '@/services/planning/project/materialEdits';
import { getMaterialPieces } from '@/services/planning/project/materials';

/** Says that listed pieces keep their material, and offers to change a list of one material. */
function ListedPiecesNote(): ReactElement | null {
  const { t, formatMaterial } = useLocalizer();
  const project = useProject();
  const { editProject } = useProjectEditor();
  const { pieces } = project;
  const material = getMaterial(project.settings);
  if (pieces.every((piece) => isSameMaterial(piece, material))) return null;
  const hasOneMaterial = getMaterialPieces(project, pieces[0]).length === pieces.length;

  function changePieces(): void {
    const pieceIds = pieces.map(({ id }) => id);
    editProject(
      (latest) => changePieceMaterial(latest, pieceIds, material),
      t('pieces.changed', { count: pieces.length }),
    );
  }

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t('setup.newPiecesOnly')}
      </Text>
      {hasOneMaterial && material.profile !== '' && (
        <Button
          label={t('setup.applyToPieces', { material: formatMaterial(material) })}
          variant="tonal"
          size="small"
          onPress={changePieces}
        />
      )}
    </>
  );
}

/** The project's name and the job's material, saved as they are typed. */
export function ProjectCard(): ReactElement {
  const { t } = useLocalizer();
  const nextKey = useNextKey();
  const { name, settings } = useProject();
  const { editProject } = useProjectEditor();
  const [typedMaterial, setTypedMaterial] = useState(getMaterial(settings));
  const profileRef = useRef<FieldHandle>(null);
  // Another screen can change the material while this one stays mounted below it.
  const isTypedCurrent = isSameMaterial(normalizeMaterial(typedMaterial), settings);

  function changeMaterial(material: Material): void {
    setTypedMaterial(material);
    editProject((project) => setJobMaterial(project, normalizeMaterial(material)));
  }

  return (
    <Card>
      <Field
        {...nextKey}
        label={t('setup.projectName')}
        value={name}
        placeholder={t('common.untitledProject')}
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={(text) => editProject((project) => ({ ...project, name: text }))}
        onSubmitEditing={() => profileRef.current?.focus()}
      />
      <MaterialFields
        value={isTypedCurrent ? typedMaterial : getMaterial(settings)}
        onChange={changeMaterial}
        profileRef={profileRef}
      />
      <ListedPiecesNote />
    </Card>
  );
}
