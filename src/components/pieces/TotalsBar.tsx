import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/hooks/toast';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import { listWorkloads } from '@/services/planning/calculation/workload';
import { type PieceGroup, sumGroupTotals } from '@/services/planning/project/pieceList';

/** The totals of the whole list, Undo and Calculate. */
export function TotalsBar({ groups }: { groups: PieceGroup[] }): ReactElement {
  const { t, formatTotalLength } = useLocalizer();
  const project = useProject();
  const { pushScreen } = useProjectNavigation();
  const { canUndo, undoChange } = useProjectEditor();
  const { pieceCount, lengthMm, tooLongCount } = sumGroupTotals(groups);

  function openCalculation(): void {
    const workloads = listWorkloads(project);
    Keyboard.dismiss();
    if (workloads.length > 1) {
      pushScreen('profile-choice');
      return;
    }
    if (project.pieceDraft?.lengthText) showToast({ message: t('pieces.entry.notAdded') });
    pushScreen('algorithm', workloads[0].material);
  }

  return (
    <Row gap="xs">
      <Column flex={1}>
        <Text variant="strong">{t('common.pieces', { count: pieceCount })}</Text>
        <Text variant="caption" color="textSecondary">
          {formatTotalLength(lengthMm)}
          {tooLongCount > 0 && (
            <Text
              variant="caption"
              color="error"
            >{` · ${t('results.unplanned.TOO_LONG', { count: tooLongCount })}`}</Text>
          )}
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
        disabled={pieceCount === 0}
        onPress={openCalculation}
      />
    </Row>
  );
}
