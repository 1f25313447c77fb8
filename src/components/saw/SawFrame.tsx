import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getProjectHref } from '@/hooks/navigation';
import type { SawControls } from '@/hooks/saw/useSawControls';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject } from '@/hooks/useProject';
import { joinDetails } from '@/services/i18n/localizer';
import { getMaterialKey } from '@/services/model/material';
import type { Plan } from '@/services/model/plan';
import type { CutReference } from '@/services/planning/cutting/cuttingProgress';
import { getRepeatCount } from '@/services/planning/programs/bars';

import { BarProgress } from './BarProgress';

export interface SawStepProps {
  plan: Plan;
  position: CutReference;
  controls: SawControls;
}

interface SawFrameProps extends Omit<SawStepProps, 'position'> {
  /** `null` when every bar is finished. */
  position: CutReference | null;
  /** The button beside Undo. */
  action: ReactNode;
  children: ReactNode;
}

function SawHeader({ plan, position }: Pick<SawFrameProps, 'plan' | 'position'>): ReactElement {
  const { t, formatMaterial, formatLengthWithUnit } = useLocalizer();
  const href = getProjectHref(useProject().id, 'saw-programs', { material: getMaterialKey(plan) });
  const program = position && plan.programs[position.programIndex];
  const title = program
    ? t('saw.position', {
        program: position.programIndex + 1,
        bar: position.barIndex + 1,
        barCount: getRepeatCount(program),
      })
    : t('saw.title');
  return (
    <Header
      exit="close"
      title={title}
      subtitle={joinDetails(
        formatMaterial(plan),
        program && formatLengthWithUnit(program.stockLengthMm),
      )}
      actions={
        <IconButton
          icon={ListChecks}
          size="regular"
          label={t('saw.programs')}
          onPress={() => router.navigate(href)}
        />
      }
    />
  );
}

/** What every step of saw mode shares: where the operator is, how far along, and Undo. */
export function SawFrame({
  plan,
  position,
  controls,
  action,
  children,
}: SawFrameProps): ReactElement {
  const { t } = useLocalizer();
  const { canUndo, undoStep, isDebouncing } = controls;
  const footer = (
    <Row gap="md" align="stretch">
      <IconButton
        icon={Undo2}
        variant="muted"
        size="saw"
        label={t('common.undo')}
        disabled={!canUndo || isDebouncing}
        onPress={undoStep}
      />
      {action}
    </Row>
  );
  return (
    <Screen header={<SawHeader plan={plan} position={position} />} footer={footer}>
      <ScrollContent>
        <BarProgress plan={plan} />
        {children}
      </ScrollContent>
    </Screen>
  );
}
