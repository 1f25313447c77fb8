import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { getProjectHref } from '@/hooks/navigation';
import { showToast } from '@/hooks/toast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { getMaterialKey } from '@/services/model/material';
import {
  getPieceTotals,
  hasPlannablePiece,
  listUnlockedMaterials,
  type PieceGroup,
} from '@/services/planning/pieceList';

/** The totals of the whole list, Undo and Calculate. */
export function TotalsBar({ groups }: { groups: PieceGroup[] }): ReactElement {
  const { t, formatTotalLength } = useLocalizer();
  const { id, pieces, pieceDraft } = useProject();
  const { canUndo, undoChange } = useProjectEditor();
  const { pieceCount, lengthMm } = useMemo(() => getPieceTotals(pieces), [pieces]);
  const canCalculate = useMemo(() => groups.some(hasPlannablePiece), [groups]);

  function openCalculation(): void {
    const materials = listUnlockedMaterials(groups);
    Keyboard.dismiss();
    if (pieceDraft?.lengthText) showToast({ message: t('pieces.entry.notAdded') });
    router.navigate(
      materials.length > 1
        ? getProjectHref(id, 'profile-choice')
        : getProjectHref(id, 'algorithm', { material: getMaterialKey(materials[0]) }),
    );
  }

  return (
    <Row gap="xs">
      <Column flex={1}>
        <Text variant="strong">{t('common.pieces', { count: pieceCount })}</Text>
        <Text variant="caption" color="textSecondary">
          {formatTotalLength(lengthMm)}
        </Text>
      </Column>
      {canUndo && (
        <IconButton icon={Undo2} label={t('pieces.undoLastChange')} onPress={undoChange} />
      )}
      <Button
        label={t('pieces.calculate')}
        trailingIcon={ArrowRight}
        variant="tonal"
        size="small"
        disabled={!canCalculate}
        onPress={openCalculation}
      />
    </Row>
  );
}
