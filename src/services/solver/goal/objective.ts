'worklet';

// The objective of the goal phase: one penalty per column, counted in changes and summed.

import { getOffcutSize } from '../columns';
import type { Column } from '../cost/types';
import type { Instance } from '../instance';
import type { Goal } from '../types';

/** A column's penalty is `columnPenalty + marks - offcutReward * repeatCount * offcut ** 2`. */
export interface Objective {
  columnPenalty: number;
  offcutReward: number;
  /** How much an exploring move may add to the penalty. */
  tolerance: number;
}

/** More changes than any plan has, so that fewer columns always win. */
const CHANGES_COLUMN_PENALTY = 2 ** 24;
const WASTE_COLUMN_PENALTY = 32;
/**
 * The reward for an offcut as long as the longest bar. With it, one more column must lengthen an
 * offcut of half a bar by 0.4 % of the bar: 48 mm on 12 m.
 */
const WHOLE_BAR_REWARD = 8000;
const WASTE_TOLERANCE = 32;

export function createObjective(instance: Instance, goal: Goal): Objective {
  if (goal === 'CHANGES') {
    return { columnPenalty: CHANGES_COLUMN_PENALTY, offcutReward: 0, tolerance: 1000 };
  }
  const offcutReward = WHOLE_BAR_REWARD / instance.stockItems[0].capacity ** 2;
  return { columnPenalty: WASTE_COLUMN_PENALTY, offcutReward, tolerance: WASTE_TOLERANCE };
}

export function computePenalty(
  instance: Instance,
  objective: Objective,
  columns: Column[],
): number {
  return columns.reduce((penalty, column) => {
    const offcutSize = getOffcutSize(instance, column);
    const reward = objective.offcutReward * column.repeatCount * offcutSize * offcutSize;
    return penalty + objective.columnPenalty + column.counts.length - reward;
  }, 0);
}
