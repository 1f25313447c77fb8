import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BarDrawing } from '@/components/drawing/BarDrawing';
import { PieceLine } from '@/components/results/PieceLine';
import { ProgramTitle } from '@/components/results/ProgramCard';
import { UnplannedNotices } from '@/components/results/UnplannedNotices';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { List, ListGap } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/components/ui/theme';
import type { AdditionResult } from '@/hooks/results/useAddition';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useProjectNavigation } from '@/hooks/useProjectNavigation';
import type { Plan } from '@/services/model/plan';
import type { Placement } from '@/services/planning/editing/addToPlan';
import { countCuts } from '@/services/planning/programs/cutRuns';
import { getLongestBarLength } from '@/services/planning/programs/programStatus';
import type { UnplannedPiece } from '@/services/planning/totals/quantities';
import { groupBy, sumBy } from '@/utils/collections';

/** A program, and the pieces that it received. */
interface Recipient {
  plan: Plan;
  programIndex: number;
  placements: Placement[];
}

function listRecipients({ plan, placements }: AdditionResult): Recipient[] {
  return [...groupBy(placements, ({ programIndex }) => programIndex)].map(
    ([programIndex, group]) => ({ plan, programIndex, placements: group }),
  );
}

function RecipientCard({ plan, programIndex, placements }: Recipient): ReactElement {
  const { t, formatMaterial } = useLocalizer();
  const program = plan.programs[programIndex];
  return (
    <Card>
      <Column gap="xs" style={styles.program}>
        <Row>
          <ProgramTitle program={program} number={programIndex + 1} />
        </Row>
        <BarDrawing program={program} scaleLengthMm={getLongestBarLength(plan.programs)} />
      </Column>
      {placements.map((placement, index) => (
        <Row key={index} accessible>
          <PieceLine piece={placement} count={placement.count} detail={formatMaterial(plan)}>
            <Badge
              label={t(`results.addition.destinations.${placement.destination}`)}
              tone={placement.destination === 'NEW_BAR' ? 'neutral' : 'success'}
            />
          </PieceLine>
        </Row>
      ))}
    </Card>
  );
}

function OutcomeNotice({ results }: { results: AdditionResult[] }): ReactElement | null {
  const { t } = useLocalizer();
  const pieceCount = sumBy(results, ({ placements }) => countCuts(placements));
  const barCount = sumBy(results, ({ newBarCount }) => newBarCount);
  if (pieceCount === 0) return null;
  return (
    <Notice
      tone="success"
      icon={CircleCheck}
      title={t('results.addition.added', { count: pieceCount })}
      message={
        barCount === 0
          ? t('results.addition.noNewBar')
          : t('results.addition.newBars', { count: barCount })
      }
    />
  );
}

interface PlacementsScreenProps {
  results: AdditionResult[];
  unplacedPieces: UnplannedPiece[];
  onUndo: () => void;
}

/** Shows where each added piece went. */
export function PlacementsScreen(props: PlacementsScreenProps): ReactElement {
  const { results, unplacedPieces, onUndo } = props;
  const { t } = useLocalizer();
  const { showResults } = useProjectNavigation();
  return (
    <Screen
      header={<Header title={t('results.addition.resultTitle')} exit="close" />}
      footer={
        <Row gap="sm">
          <Button label={t('common.undo')} variant="secondary" fillsRow onPress={onUndo} />
          <Button label={t('common.done')} fillsRow onPress={() => showResults(results[0].plan)} />
        </Row>
      }
    >
      <List
        data={results.flatMap(listRecipients)}
        renderItem={({ item }) => <RecipientCard {...item} />}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <OutcomeNotice results={results} />
            <UnplannedNotices pieces={unplacedPieces} />
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  program: { marginTop: -SPACING.md },
});
