import { router } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import Cpu from 'lucide-react-native/icons/cpu';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListIcon from 'lucide-react-native/icons/list';
import Printer from 'lucide-react-native/icons/printer';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { usePrintReport } from '@/hooks/export/usePrintReport';
import { getProjectHref } from '@/hooks/navigation';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProject, useProjectEditor } from '@/hooks/useProject';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import type { Material } from '@/services/model/material';
import { getWorkload } from '@/services/planning/calculation/workload';
import { describeMethod } from '@/services/planning/describePlan';
import { listProgramsInRange, type ProgramRange } from '@/services/planning/programs/programSearch';
import { findPlan } from '@/services/planning/project/materials';

interface ResultsMenuProps {
  material: Material;
  onClose: () => void;
}

function ResultsMenu({ material, onClose }: ResultsMenuProps): ReactElement {
  const { t, formatProjectName, formatMaterial } = useLocalizer();
  const project = useProject();
  const { canUndo, undoChange } = useProjectEditor();
  const { pushScreen } = useProjectNavigation();
  const canCalculate = getWorkload(project, material).pieceCount > 0;
  return (
    <MenuSheet
      title={formatProjectName(project.name)}
      subtitle={formatMaterial(material)}
      onClose={onClose}
      items={[
        { icon: ListIcon, label: t('results.menu.pieces'), onPress: () => pushScreen('pieces') },
        {
          icon: SlidersHorizontal,
          label: t('results.menu.setup'),
          onPress: () => router.navigate(getProjectHref(project.id, 'setup', { mode: 'edit' })),
        },
        {
          icon: Coins,
          label: t('results.menu.material'),
          onPress: () => pushScreen('material', material),
        },
        canCalculate && {
          icon: Cpu,
          label: t('results.menu.algorithm'),
          onPress: () => pushScreen('algorithm', material),
        },
        canCalculate && {
          icon: Scale,
          label: t('calculation.compare.open'),
          onPress: () => pushScreen('compare', material),
        },
        { icon: Undo, label: t('results.menu.undo'), isDisabled: !canUndo, onPress: undoChange },
      ]}
    />
  );
}

interface ResultsHeaderProps {
  material: Material;
  range: ProgramRange;
}

export function ResultsHeader({ material, range }: ResultsHeaderProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatProjectName } = localizer;
  const project = useProject();
  const plan = findPlan(project, material);
  const { pushScreen } = useProjectNavigation();
  const { printReport, isBusy } = usePrintReport();
  const isNarrow = useIsNarrow();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const actions = (
    <>
      {project.plans.length > 0 && (
        <IconButton
          icon={ShoppingCart}
          label={t('results.orderList')}
          onPress={() => pushScreen('order-list')}
        />
      )}
      {/* On a narrow screen the title needs the room, and the Export sheet prints too. */}
      {plan && !isNarrow && (
        <IconButton
          icon={Printer}
          label={t('results.print')}
          isBusy={isBusy}
          disabled={listProgramsInRange(plan, range).length === 0}
          onPress={() => printReport(plan, range)}
        />
      )}
      <IconButton
        icon={EllipsisVertical}
        label={t('common.moreActions')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <ResultsMenu material={material} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
  return (
    <Header
      title={formatProjectName(project.name)}
      subtitle={plan ? describeMethod(plan, localizer) : undefined}
      actions={actions}
    />
  );
}
