'worklet';

// Related removal with tournament selection: chooses the columns that one move rebuilds together.
// It favours columns that share items or repeat rarely and, when offcuts count, the longest offcut
// with columns that have offcut to give.

import { getOffcutSize } from '../columns';
import type { Column } from '../cost/types';
import type { Random } from '../random';

import type { GoalSearch } from './objective';

/** The best of `size` random columns wins. A score of `Infinity` wins at once. */
interface Tournament {
  size: number;
  getScore: (column: Column) => number;
}

const LONGEST_OFFCUT_PROBABILITY = 0.7;
const TOTAL_OFFCUT_PROBABILITY = 0.4;
const SHARED_ITEM_PROBABILITY = 0.7;

function chooseTournament(
  { instance, objective, random }: GoalSearch,
  removedItems: Set<number>,
): Tournament {
  const isFirst = removedItems.size === 0;
  const hasOffcutReward = objective.offcutReward > 0;
  if (hasOffcutReward && isFirst && random() < LONGEST_OFFCUT_PROBABILITY) {
    return { size: 30, getScore: (column) => getOffcutSize(instance, column) };
  }
  if (hasOffcutReward && random() < TOTAL_OFFCUT_PROBABILITY) {
    return { size: 3, getScore: (column) => column.repeatCount * getOffcutSize(instance, column) };
  }
  if (!isFirst && random() < SHARED_ITEM_PROBABILITY) {
    const isRemoved = (index: number): boolean => removedItems.has(index);
    return { size: 6, getScore: (column) => (column.itemIndices.some(isRemoved) ? Infinity : 0) };
  }
  return { size: 2, getScore: (column) => -column.repeatCount };
}

function findWinnerIndex(
  columns: Column[],
  { size, getScore }: Tournament,
  random: Random,
): number {
  let bestIndex = 0;
  let bestScore = -Infinity;
  for (let round = Math.min(size, columns.length); round > 0 && bestScore < Infinity; round--) {
    const index = Math.floor(random() * columns.length);
    const score = getScore(columns[index]);
    if (score > bestScore) {
      bestIndex = index;
      bestScore = score;
    }
  }
  return bestIndex;
}

/** Removes up to `count` columns from `columns` and returns them. */
export function removeColumns(search: GoalSearch, columns: Column[], count: number): Column[] {
  const removedColumns: Column[] = [];
  const removedItems = new Set<number>();
  while (removedColumns.length < count && columns.length > 0) {
    const index = findWinnerIndex(columns, chooseTournament(search, removedItems), search.random);
    removedColumns.push(columns[index]);
    for (const itemIndex of columns[index].itemIndices) removedItems.add(itemIndex);
    columns[index] = columns[columns.length - 1];
    columns.pop();
  }
  return removedColumns;
}
