'worklet';

// The minimum-cost search: cheap bounds and a heuristic, which settle many jobs, then branch and
// price. docs/solver-performance.md gives an overview.

import { getPlannedDemands, mergeEqualColumns } from '../columns';
import { packFirstFitDecreasing } from '../heuristics/firstFitDecreasing';
import { packMinimumSlack } from '../heuristics/minimumBinSlack';
import type { Instance } from '../instance';
import { createRandom, type Random } from '../random';

import { computeSizeBound, getDemandValue } from './farleyBound';
import {
  createIncumbent,
  type Incumbent,
  isGapClosed,
  updateIncumbent,
  raiseLowerBound,
} from './incumbent';
import { groupItems, ungroupColumns } from './linearGrouping';
import { computeMartelloTothBound } from './martelloTothBound';
import { maximizeCoverage } from './search/coverageSearch';
import { diveOnce, searchWithRestarts } from './search/restartSearch';
import { createSearchContext } from './search/searchContext';
import { createRootNode } from './searchNode';
import type { Column, CostControl, CostResult } from './types';
import { createWorkMeter, spendWork, type WorkMeter } from './workMeter';

const HEURISTIC_NODES_PER_ITEM = 3;
const MAX_HEURISTIC_NODES = 200;
const FIRST_GROUP_COUNT = 60;
const MIN_ITEMS_PER_GROUP = 4;

function computeCheapBound(instance: Instance): number {
  const root = createRootNode(instance);
  return Math.max(computeSizeBound(instance, root), computeMartelloTothBound(instance, root));
}

/** Half of the average offcut of a solution that meets the lower bound. */
function getAllowedSlack({ instance, lowerBound }: Incumbent): number {
  if (instance.stockItems.length > 1) return 0;
  const { capacity, cost } = instance.stockItems[0];
  const totalSize = getDemandValue(instance.demands, instance.sizes);
  return (capacity - (totalSize * cost) / lowerBound) / 2;
}

/** Dives on ever finer groupings, for a good solution long before the full relaxation is solved. */
function diveOnGroupings(incumbent: Incumbent, meter: WorkMeter, random: Random): void {
  const { instance } = incumbent;
  const maxGroupCount = instance.sizes.length / MIN_ITEMS_PER_GROUP;
  for (let groupCount = FIRST_GROUP_COUNT; groupCount <= maxGroupCount; groupCount *= 2) {
    if (isGapClosed(incumbent) || meter.isStopped) return;
    const grouping = groupItems(instance, groupCount);
    const initialColumns = packFirstFitDecreasing(grouping.instance);
    const grouped = createIncumbent(grouping.instance, initialColumns, () => {});
    diveOnce(createSearchContext(grouped, meter, random));
    if (grouped.upperBound < incumbent.upperBound && !meter.isStopped) {
      updateIncumbent(incumbent, ungroupColumns(instance, grouping, grouped.columns, meter));
    }
  }
}

/** Improves an incumbent that meets every demand until it is proved optimal or `meter` stops. */
function closeGap(incumbent: Incumbent, meter: WorkMeter, random: Random): void {
  const { instance } = incumbent;
  raiseLowerBound(incumbent, computeCheapBound(instance));
  if (isGapClosed(incumbent) || meter.isStopped) return;
  const nodeLimit = Math.min(MAX_HEURISTIC_NODES, HEURISTIC_NODES_PER_ITEM * instance.sizes.length);
  const settings = { allowedSlack: getAllowedSlack(incumbent), nodeLimit, isLargestRequired: true };
  updateIncumbent(incumbent, packMinimumSlack(instance, settings, meter));
  diveOnGroupings(incumbent, meter, random);
  if (isGapClosed(incumbent) || meter.isStopped) return;
  searchWithRestarts(createSearchContext(incumbent, meter, random));
}

/** Looks for columns that meet every demand, or else the largest part of it, at any cost. */
function coverDemand(incumbent: Incumbent, meter: WorkMeter, random: Random): void {
  const { instance } = incumbent;
  const stockItems = instance.stockItems.map((stockItem) => ({ ...stockItem, cost: 0 }));
  const coverage = createIncumbent({ ...instance, stockItems }, incumbent.columns, (columns) =>
    updateIncumbent(incumbent, columns),
  );
  const context = createSearchContext(coverage, meter, random);
  searchWithRestarts(context);
  if (coverage.unplannedSize > 0) maximizeCoverage(context);
}

/** Minimises the cost of the pieces that an incumbent with insufficient stock has planned. */
function minimizePlannedCost(incumbent: Incumbent, meter: WorkMeter, random: Random): void {
  const { instance, columns } = incumbent;
  const demands = getPlannedDemands(instance, columns);
  const planned = createIncumbent({ ...instance, demands }, columns, (cheaperColumns) =>
    updateIncumbent(incumbent, cheaperColumns),
  );
  closeGap(planned, meter, random);
}

/** A finite bound for an instance whose stock may be insufficient. */
function computeUnlimitedStockBound(instance: Instance): number {
  const stockItems = instance.stockItems.map((item) => ({ ...item, availableCount: null }));
  return computeCheapBound({ ...instance, stockItems });
}

/**
 * Returns columns that are no worse than `initialColumns`, with a proved lower bound. A larger
 * planned size comes before a lower cost. The search is complete: unless `control` stops it, it
 * ends with a proof, or with the finding that the stock is insufficient. `instance.sizes` must be
 * distinct.
 */
export function minimizeCost(
  instance: Instance,
  initialColumns: Column[],
  control: CostControl,
): CostResult {
  const meter = createWorkMeter(control.shouldStop);
  const random = createRandom(control.seed);
  const incumbent = createIncumbent(instance, initialColumns, control.reportProgress);
  spendWork(meter, 0);
  if (incumbent.unplannedSize > 0) {
    raiseLowerBound(incumbent, computeUnlimitedStockBound(instance));
    if (!meter.isStopped) coverDemand(incumbent, meter, random);
  }
  if (incumbent.unplannedSize > 0) minimizePlannedCost(incumbent, meter, random);
  else closeGap(incumbent, meter, random);
  return {
    columns: mergeEqualColumns(incumbent.columns),
    lowerBound: incumbent.lowerBound,
    isOptimal: isGapClosed(incumbent),
  };
}
