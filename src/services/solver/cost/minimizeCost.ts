'worklet';

import { mergeEqualColumns } from '../columns';
import { runBranchAndPrice } from './branchAndPrice';
import { computeSizeBound } from './farleyBound';
import { createIncumbent, isGapClosed, raiseLowerBound } from './incumbent';
import { createRootNode } from './searchNode';
import type { Column, CostControl, CostInstance, CostResult } from './types';
import { createWorkMeter, spendWork } from './workMeter';

export function minimizeCost(
  instance: CostInstance,
  initialColumns: Column[],
  control: CostControl,
): CostResult {
  const meter = createWorkMeter(control.shouldStop);
  const incumbent = createIncumbent(instance, initialColumns, (c, l) => {
    control.reportProgress(c, l);
  });
  raiseLowerBound(incumbent, computeSizeBound(instance, createRootNode(instance)));
  let state = control.seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  spendWork(meter, 0);
  if (!isGapClosed(incumbent)) runBranchAndPrice(incumbent, meter, random);

  return {
    columns: mergeEqualColumns(incumbent.columns),
    lowerBound: incumbent.lowerBound,
    isOptimal: incumbent.unplannedSize === 0 && isGapClosed(incumbent),
  };
}
