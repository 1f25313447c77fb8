'worklet';

// Related removal with tournament selection: chooses the columns that a move rebuilds together.

import { getOffcutSize } from '../columns';
import type { Column } from '../cost/types';
import type { GoalSearch } from './neighborhoodSearch';

const RELATED_PROBABILITY = 0.7;
const OFFCUT_PROBABILITY = 0.5;
const FIRST_OFFCUT_PROBABILITY = 0.7;
const RELATED_TOURNAMENT_SIZE = 6;
const MAX_OFFCUT_TOURNAMENT_SIZE = 30;

/** Returns the index with the highest score among `size` random columns. */
function runTournament(
  { random }: GoalSearch,
  columns: Column[],
  size: number,
  getScore: (column: Column) => number,
): number {
  let bestIndex = 0;
  let bestScore = -Infinity;
  for (let round = 0; round < size && bestScore < Infinity; round++) {
    const index = Math.floor(random() * columns.length);
    const score = getScore(columns[index]);
    if (score > bestScore) {
      bestIndex = index;
      bestScore = score;
    }
  }
  return bestIndex;
}

function selectColumnIndex(search: GoalSearch, columns: Column[], takenItems: Set<number>): number {
  const { instance, objective, random } = search;
  const isFirst = takenItems.size === 0;
  if (objective.offcutReward > 0) {
    if (isFirst && random() < FIRST_OFFCUT_PROBABILITY) {
      const size = Math.min(columns.length, MAX_OFFCUT_TOURNAMENT_SIZE);
      return runTournament(search, columns, size, (column) => getOffcutSize(instance, column));
    }
    if (random() < OFFCUT_PROBABILITY) {
      return runTournament(
        search,
        columns,
        3,
        (column) => column.repeatCount * getOffcutSize(instance, column),
      );
    }
  }
  if (!isFirst && random() < RELATED_PROBABILITY) {
    return runTournament(search, columns, RELATED_TOURNAMENT_SIZE, (column) =>
      column.itemIndices.some((index) => takenItems.has(index)) ? Infinity : 0,
    );
  }
  return runTournament(search, columns, 2, (column) => -column.repeatCount);
}

/** Removes up to `count` columns from `columns` and returns them. */
export function extractColumns(search: GoalSearch, columns: Column[], count: number): Column[] {
  const subset: Column[] = [];
  const takenItems = new Set<number>();
  while (subset.length < count && columns.length > 0) {
    const index = selectColumnIndex(search, columns, takenItems);
    subset.push(columns[index]);
    columns[index].itemIndices.forEach((itemIndex) => takenItems.add(itemIndex));
    columns[index] = columns[columns.length - 1];
    columns.pop();
  }
  return subset;
}
