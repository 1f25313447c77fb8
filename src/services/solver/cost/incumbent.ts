'worklet';

// The incumbent: the best columns so far, and the best bound so far.

import { getTotalCost, getUnplannedSize } from '../columns';
import type { Instance } from '../instance';

import type { Column, CostControl } from './types';

export interface Incumbent {
  instance: Instance;
  columns: Column[];
  unplannedSize: number;
  /** The cost of `columns` when they meet every demand, otherwise `Infinity`. */
  upperBound: number;
  /** `Infinity` once the stock is proved insufficient. */
  lowerBound: number;
  reportProgress: CostControl['reportProgress'];
}

export function createIncumbent(
  instance: Instance,
  columns: Column[],
  reportProgress: CostControl['reportProgress'],
): Incumbent {
  const unplannedSize = getUnplannedSize(instance, columns);
  const upperBound = unplannedSize === 0 ? getTotalCost(instance, columns) : Infinity;
  return { instance, columns, unplannedSize, upperBound, lowerBound: 0, reportProgress };
}

/** Adopts `columns` when they plan a larger total size, or the same size at a lower cost. */
export function updateIncumbent(incumbent: Incumbent, columns: Column[]): void {
  const { instance } = incumbent;
  const cost = getTotalCost(instance, columns);
  if (cost >= incumbent.upperBound) return;
  const unplannedSize = getUnplannedSize(instance, columns);
  const difference =
    unplannedSize - incumbent.unplannedSize || cost - getTotalCost(instance, incumbent.columns);
  if (difference >= 0) return;
  incumbent.columns = columns;
  incumbent.unplannedSize = unplannedSize;
  if (unplannedSize === 0) incumbent.upperBound = cost;
  incumbent.reportProgress(columns, incumbent.lowerBound);
}

/** `bound` must hold for every solution that is cheaper than the incumbent. */
export function raiseLowerBound(incumbent: Incumbent, bound: number): void {
  const lowerBound = Math.min(bound, incumbent.upperBound);
  if (lowerBound <= incumbent.lowerBound) return;
  incumbent.lowerBound = lowerBound;
  incumbent.reportProgress(incumbent.columns, lowerBound);
}

export function isGapClosed(incumbent: Incumbent): boolean {
  return incumbent.lowerBound >= incumbent.upperBound;
}
