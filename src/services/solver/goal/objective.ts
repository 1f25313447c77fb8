'worklet';

// The objective of the goal phase: a weighted sum, called the penalty, whose unit is one change.

import { getOffcutSize, getPlannedDemands, getTotalOffcutSize } from '../columns';
import type { Column } from '../cost/types';
import type { WorkMeter } from '../cost/workMeter';
import type { Instance } from '../instance';
import type { Random } from '../random';
import type { Goal } from '../types';

/** A column's penalty is `columnPenalty + markCount - offcutReward * repeatCount * offcut ** 2`. */
export interface Objective {
  columnPenalty: number;
  offcutReward: number;
  /** How much an exploring move may add to the penalty. */
  tolerance: number;
}

/** What every technique of the goal phase receives. */
export interface GoalSearch {
  /** One item per mark. */
  instance: Instance;
  objective: Objective;
  random: Random;
  meter: WorkMeter;
}

export function createObjective(instance: Instance, goal: Goal): Objective {
  // One column outweighs all the changes that a plan can have.
  if (goal === 'CHANGES') return { columnPenalty: 1_000_000, offcutReward: 0, tolerance: 1000 };
  // One more column must lengthen an offcut of half a bar by 32 / 8000 of it: 48 mm on a 12 m bar.
  const { capacity } = instance.stockItems[0];
  return { columnPenalty: 32, offcutReward: 8000 / (capacity * capacity), tolerance: 12 };
}

export function computePenalty({ instance, objective }: GoalSearch, columns: Column[]): number {
  return columns.reduce((penalty, column) => {
    const offcutSize = getOffcutSize(instance, column);
    const reward = objective.offcutReward * column.repeatCount * offcutSize * offcutSize;
    return penalty + objective.columnPenalty + column.counts.length - reward;
  }, 0);
}

/**
 * A lower bound for the items and bars of `columns`: the columns must hold each mark at least once,
 * and at best they leave a single offcut.
 */
export function computeMinPenalty({ instance, objective }: GoalSearch, columns: Column[]): number {
  const { capacity } = instance.stockItems[0];
  const demands = getPlannedDemands(instance, columns);
  const sizes = instance.sizes.filter((_, index) => demands[index] > 0);
  const minColumnCount = Math.max(
    sizes.filter((size) => 2 * size > capacity).length,
    Math.ceil(sizes.reduce((total, size) => total + size, 0) / capacity),
  );
  const totalOffcut = getTotalOffcutSize(instance, columns);
  const maxReward = objective.offcutReward * totalOffcut * Math.min(totalOffcut, capacity);
  return objective.columnPenalty * minColumnCount + sizes.length - maxReward;
}
