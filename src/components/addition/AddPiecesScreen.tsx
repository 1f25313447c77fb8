import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ProgressSheet } from '@/components/calculation/ProgressSheet';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAddition } from '@/hooks/results/useAddition';
import { useAdditionPool } from '@/hooks/results/useAdditionPool';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Material } from '@/services/model/material';
import type { AdditionMode } from '@/services/planning/editing/addToPlan';
import { sumBy } from '@/utils/collections';

import { PlacementsScreen } from './PlacementsScreen';
import { PoolList } from './PoolList';

const MODES: AdditionMode[] = ['FILL_OFFCUTS', 'NEW_BARS'];

export function AddPiecesScreen({ material }: { material: Material }): ReactElement {
  const { t, formatMaterial } = useLocalizer();
  const pool = useAdditionPool(material);
  const { selectedEntries } = pool;
  const { task, stalePlans, results, addEntries, undoAddition } = useAddition(selectedEntries);
  const [mode, setMode] = useState(MODES[0]);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const count = sumBy(selectedEntries, ({ quantity }) => quantity);

  if (results) {
    // Placed pieces have left the pool, so the selection holds those that found no bar.
    return (
      <PlacementsScreen results={results} unplacedPieces={selectedEntries} onUndo={undoAddition} />
    );
  }

  const actions = (
    <>
      <SegmentedControl
        label={t('results.addition.mode')}
        options={MODES}
        getOptionLabel={(option) => t(`results.addition.modes.${option}`)}
        value={mode}
        onChange={setMode}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t(`results.addition.modeHints.${mode}`)}
      </Text>
      <Button
        label={
          count > 0 ? t('results.addition.submit', { count }) : t('results.unplanned.addToPlan')
        }
        disabled={count === 0 || stalePlans.length > 0}
        isBusy={task.isRunning}
        onPress={() => addEntries(mode)}
      />
    </>
  );
  // The entry form never closes the keyboard, and the actions do not fit above it.
  const doneButton = (
    <Button label={t('common.done')} variant="secondary" size="small" onPress={Keyboard.dismiss} />
  );
  return (
    <Screen
      header={
        <Header title={t('results.addPieces')} subtitle={formatMaterial(material)} exit="close" />
      }
      footer={isKeyboardVisible ? doneButton : actions}
      resizesForKeyboard
    >
      <PoolList material={material} pool={pool} stalePlans={stalePlans} />
      <ProgressSheet task={task} />
    </Screen>
  );
}
