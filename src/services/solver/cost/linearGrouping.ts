'worklet';

// Linear grouping, after Fernandez de la Vega and Lueker. Rounding each run of similar sizes up to
// its largest gives a much smaller instance, whose solutions also hold the original items.

import { createResidual } from '../heuristics/residual';
import type { Instance } from '../instance';

import { getDemandValue } from './farleyBound';
import { cutBars } from './patterns';
import type { Column } from './types';
import { spendWork, type WorkMeter } from './workMeter';

export interface Grouping {
  instance: Instance;
  /** Per group, the original index of its largest item. */
  firstIndices: number[];
}

const WORK_PER_COLUMN = 200;

/** Forms at most `groupCount` groups of about equal total size. */
export function groupItems(instance: Instance, groupCount: number): Grouping {
  const { sizes, demands, stockItems } = instance;
  const groupSize = getDemandValue(demands, sizes) / groupCount;
  const firstIndices: number[] = [];
  const groupDemands: number[] = [];
  let totalSize = 0;
  let nextBoundary = 0;
  sizes.forEach((size, index) => {
    totalSize += size * demands[index];
    if (totalSize >= nextBoundary && firstIndices.length < groupCount) {
      nextBoundary = (Math.floor(totalSize / groupSize) + 1) * groupSize;
      firstIndices.push(index);
      groupDemands.push(0);
    }
    groupDemands[groupDemands.length - 1] += demands[index];
  });
  const groupSizes = firstIndices.map((index) => sizes[index]);
  return { instance: { sizes: groupSizes, demands: groupDemands, stockItems }, firstIndices };
}

/** Translates columns of the grouped instance into columns of `instance`, until `meter` stops. */
export function ungroupColumns(
  instance: Instance,
  { firstIndices }: Grouping,
  columns: Column[],
  meter: WorkMeter,
): Column[] {
  const residual = createResidual(instance);
  return columns.flatMap((column) => {
    if (meter.isStopped) return [];
    const itemIndices = column.itemIndices.map((groupIndex) => firstIndices[groupIndex]);
    const ungrouped = cutBars(residual, { ...column, itemIndices }, column.repeatCount);
    spendWork(meter, ungrouped.length * WORK_PER_COLUMN);
    return ungrouped;
  });
}
