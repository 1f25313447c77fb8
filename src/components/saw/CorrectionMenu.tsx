import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { navigateBack } from '@/hooks/navigation';
import { useCutCorrections } from '@/hooks/saw/useCutCorrections';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectEditor } from '@/hooks/useProject';
import type { Plan } from '@/services/model/plan';
import { listCompletedCuts, undoCut } from '@/services/planning/cutting/cutCorrections';
import { setPlanProgress } from '@/services/planning/project/projectEdits';

interface CorrectionMenuProps {
  plan: Plan;
  /** `null` while the menu is closed. */
  programIndex: number | null;
  onClose: () => void;
}

export function CorrectionMenu({
  plan,
  programIndex,
  onClose,
}: CorrectionMenuProps): ReactElement | null {
  const { t, formatMark, formatLengthWithUnit } = useLocalizer();
  const { editProject } = useProjectEditor('cut');
  const { findLastCut, cutAgain, restoreCut } = useCutCorrections(plan);
  if (programIndex === null) return null;

  const cutAgainItems = listCompletedCuts(plan, programIndex).map((cut) => ({
    icon: RotateCw,
    label: t('saw.cutAgain', { mark: formatMark(cut.cutRun.mark) }),
    description: t('saw.cutAgainHint', { length: formatLengthWithUnit(cut.cutRun.lengthMm) }),
    onPress: () => cutAgain(cut),
  }));
  const restoreItems = listCompletedCuts(plan, programIndex, 'SPOILED').map((cut) => ({
    icon: Check,
    label: t('saw.notSpoiled', { mark: formatMark(cut.cutRun.mark) }),
    onPress: () => {
      restoreCut(cut);
      // Saw mode asks for the recalculation that removes the replacement cut.
      navigateBack();
    },
  }));
  const lastCut = findLastCut(programIndex);
  const undoItem = lastCut !== null && {
    icon: Undo2,
    label: t('saw.undoCut'),
    description: t('saw.undoCutHint'),
    onPress: () => editProject((project) => setPlanProgress(project, undoCut(plan, lastCut))),
  };
  return (
    <MenuSheet
      title={t('saw.correct')}
      subtitle={t('common.programNumber', { number: programIndex + 1 })}
      items={[...cutAgainItems, ...restoreItems, undoItem]}
      onClose={onClose}
    />
  );
}
