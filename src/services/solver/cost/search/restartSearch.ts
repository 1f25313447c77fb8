'worklet';

// Restarts with doubling effort, until the incumbent is proved optimal or the meter stops.

import { raiseLowerBound } from '../incumbent';
import { createRootNode } from '../searchNode';
import { getMaxCost } from '../stock';

import { searchAssortments } from './assortmentSearch';
import { boundNode, exploreNode } from './branchAndPrice';
import { runDive } from './diving';
import { getEffort, isFinished, type SearchContext } from './searchContext';

/** Makes only the first dive, which finds a good solution without proving it. */
export function diveOnce(context: SearchContext): void {
  const root = createRootNode(context.instance);
  const effort = getEffort(context, 0);
  if (boundNode(context, root, effort)) runDive(context, root, effort);
}

export function searchWithRestarts(context: SearchContext): void {
  const { instance, incumbent } = context;
  const root = createRootNode(instance);
  root.lowerBound = incumbent.lowerBound;
  // Free stock poses only the question whether the pieces fit, in which bar counts play no part.
  if (instance.stockItems.length > 1 && getMaxCost(instance) > 0) {
    searchAssortments(context, root);
    return;
  }
  for (let level = 0; !isFinished(context); level++) {
    const effort = getEffort(context, level);
    const isOpen = boundNode(context, root, effort);
    raiseLowerBound(incumbent, root.lowerBound);
    if (isOpen) exploreNode(context, root, effort);
    raiseLowerBound(incumbent, root.lowerBound);
  }
}
