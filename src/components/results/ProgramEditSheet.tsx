import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { useProgramEdits } from '@/hooks/results/useProgramEdits';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Plan, Program } from '@/services/model/plan';
import { getRepeatCount, isStartedProgram } from '@/services/planning/programs/bars';
import { countPendingCuts, getLastBar } from '@/services/planning/programs/programStatus';

import { MovePieceSheet } from './MovePieceSheet';

export interface ProgramEdit {
  program: Program;
  sheet: 'menu' | 'move';
}

interface ProgramEditSheetProps {
  plan: Plan;
  edit: ProgramEdit;
  /** `null` closes the sheet. */
  onChange: (edit: ProgramEdit | null) => void;
}

/** A program's menu, or the sheet that it leads to. */
export function ProgramEditSheet(props: ProgramEditSheetProps): ReactElement | null {
  const { plan, edit, onChange } = props;
  const { program, sheet } = edit;
  const programIndex = plan.programs.indexOf(program);
  const { t } = useLocalizer();
  const { deleteAllBars, deleteLastBar } = useProgramEdits(plan, programIndex);
  const closeSheet = (): void => onChange(null);

  // The Undo of an earlier toast can remove the program while its sheet is open.
  if (programIndex < 0) return null;
  if (sheet === 'move') {
    return <MovePieceSheet plan={plan} programIndex={programIndex} onClose={closeSheet} />;
  }

  const isDisabled = countPendingCuts(program) === 0;
  const describeRelease = (bars: Program): string | undefined =>
    isDisabled ? undefined : t('results.edit.released', { count: countPendingCuts(bars) });
  return (
    <MenuSheet
      title={t('common.programNumber', { number: programIndex + 1 })}
      subtitle={isStartedProgram(program) ? t('results.edit.cutStays') : undefined}
      onClose={closeSheet}
      items={[
        {
          icon: ArrowRightLeft,
          label: t('results.edit.move'),
          isDisabled,
          onPress: () => onChange({ program, sheet: 'move' }),
        },
        getRepeatCount(program) > 1 && {
          icon: CircleMinus,
          label: t('results.edit.deleteBar'),
          description: describeRelease(getLastBar(program)),
          isDestructive: true,
          isDisabled,
          onPress: deleteLastBar,
        },
        {
          icon: Trash,
          label: t('results.edit.deleteProgram'),
          description: describeRelease(program),
          isDestructive: true,
          isDisabled,
          onPress: deleteAllBars,
        },
      ]}
    />
  );
}
