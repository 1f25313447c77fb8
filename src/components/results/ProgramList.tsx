import { router } from 'expo-router';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Flex';
import { List } from '@/components/ui/List';
import { SPACING } from '@/components/ui/theme';
import { getProjectHref } from '@/hooks/navigation';
import type { ProgramSearch } from '@/hooks/results/useProgramSearch';
import { useSearchScroll } from '@/hooks/results/useSearchScroll';
import { useProject } from '@/hooks/useProject';
import type { Material } from '@/services/model/material';
import type { Program } from '@/services/model/plan';
import { getSingleStockLength } from '@/services/planning/calculation/proof';
import { getProgramKey } from '@/services/planning/programs/mergePrograms';
import type { NumberedProgram } from '@/services/planning/programs/programSearch';
import { getLongestBarLength } from '@/services/planning/programs/programStatus';
import { findPlan } from '@/services/planning/project/materials';
import { listUnplannedPieces, type UnplannedPiece } from '@/services/planning/totals/quantities';

import { NoMatchState } from './NoMatchState';
import { Overview } from './Overview';
import { ProgramCard } from './ProgramCard';
import { type ProgramEdit, ProgramEditSheet } from './ProgramEditSheet';
import { PinnedSearchBar, ProgramSearchBar } from './ProgramSearchBar';
import { UnplannedRow } from './UnplannedRow';

type Item = NumberedProgram | UnplannedPiece;

interface ProgramListProps {
  material: Material;
  search: ProgramSearch;
}

/** An open search hides the overview, which puts its fields at the top, clear of the keyboard. */
export function ProgramList({ material, search }: ProgramListProps): ReactElement {
  const { matches, range, openedBy } = search;
  const project = useProject();
  const plan = findPlan(project, material);
  const isSearching = plan !== null && openedBy !== null;
  const { listProps, isHeaderHidden, measureHeader, revealSearch } = useSearchScroll<Item>(search);
  const [edit, setEdit] = useState<ProgramEdit | null>(null);
  const unplanned = useMemo(() => listUnplannedPieces(project, material), [project, material]);
  const items: Item[] = isSearching ? matches : [...matches, ...unplanned];
  const scaleLengthMm = getLongestBarLength(plan?.programs ?? []);
  const showsStock = plan !== null && getSingleStockLength(plan) === null;
  const { from, to } = range;

  const openMenu = useCallback(
    (program: Program) => setEdit({ program, sheet: 'menu' }),
    [setEdit],
  );
  const openDrawing = useCallback(
    (pieceId: string) => {
      const params = { pieceId, ...(from !== null && { from }), ...(to !== null && { to }) };
      router.navigate(getProjectHref(project.id, 'drawing', params));
    },
    [project.id, from, to],
  );

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    if ('piece' in item) {
      const isLast = index === items.length - 1;
      return <UnplannedRow entry={item} isFirst={index === matches.length} isLast={isLast} />;
    }
    return (
      <ProgramCard
        {...item}
        scaleLengthMm={scaleLengthMm}
        showsStock={showsStock}
        cutFilter={search.cutFilter}
        onOpenMenu={openMenu}
        onOpenPiece={openDrawing}
      />
    );
  }

  const header = (
    <Column gap="md" onLayout={measureHeader} style={styles.header}>
      {!isSearching && <Overview material={material} unplannedPieces={unplanned} />}
      {plan && <ProgramSearchBar plan={plan} search={search} />}
      {plan && matches.length === 0 && (
        <NoMatchState programCount={plan.programs.length} onShowAll={search.closeSearch} />
      )}
    </Column>
  );

  return (
    <Column flex={1}>
      <List
        {...listProps}
        data={items}
        keyExtractor={(item) => ('piece' in item ? item.piece.id : getProgramKey(item.program))}
        getItemType={(item) => ('piece' in item ? 'piece' : 'program')}
        renderItem={renderItem}
        ListHeaderComponent={header}
      />
      {plan && isHeaderHidden && (
        <PinnedSearchBar plan={plan} search={search} onSearch={revealSearch} />
      )}
      {plan && edit && <ProgramEditSheet plan={plan} edit={edit} onChange={setEdit} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
