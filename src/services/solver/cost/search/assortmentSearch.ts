'worklet';

// Best-first search with plunging over assortments, for several stock items. An assortment is a
// number of bars of each stock item. It fixes the cost, and leaves branch and price only to decide
// whether the pieces fit, which the relaxation almost always answers.

import { raiseLowerBound } from '../incumbent';
import { solveRelaxation } from '../relaxation/columnGeneration';
import type { SearchNode } from '../searchNode';
import { spendWork } from '../workMeter';

import { branchOnBarCount, isolateAssortment } from './barCountBranching';
import { boundNode, exploreNode } from './branchAndPrice';
import { runDive } from './diving';
import { getEffort, isFinished, type SearchContext } from './searchContext';

interface Assortment {
  node: SearchNode;
  attemptCount: number;
}

/** The bar counts that can still beat the incumbent. */
interface Frontier {
  /** Ranges of bar counts, in descending order of bound. */
  ranges: SearchNode[];
  /** Assortments that earlier attempts left undecided. */
  assortments: Assortment[];
}

/** Inserts nodes of equal bound, so that they are taken before older ones of that bound. */
function addRanges(context: SearchContext, frontier: Frontier, siblings: SearchNode[]): void {
  if (siblings.length === 0) return;
  const { ranges } = frontier;
  let index = ranges.length;
  while (index > 0 && ranges[index - 1].lowerBound < siblings[0].lowerBound) index--;
  ranges.splice(index, 0, ...siblings);
  spendWork(context.meter, ranges.length - index);
}

function attemptAssortment(
  context: SearchContext,
  frontier: Frontier,
  assortment: Assortment,
): void {
  const { node, attemptCount } = assortment;
  const effort = getEffort(context, attemptCount);
  if (boundNode(context, node, effort)) exploreNode(context, node, effort);
  if (node.lowerBound < context.incumbent.upperBound) {
    frontier.assortments.push({ node, attemptCount: attemptCount + 1 });
  }
}

/** Follows the relaxation from `range` down to one assortment, and makes a first attempt on it. */
function plungeToAssortment(context: SearchContext, frontier: Frontier, range: SearchNode): void {
  const { master, incumbent } = context;
  const { pricingStepLimit } = getEffort(context, 0);
  let node = range;
  for (;;) {
    solveRelaxation(master, node, incumbent, pricingStepLimit);
    if (node.lowerBound >= incumbent.upperBound) return;
    const children = branchOnBarCount(master, node);
    if (children.length === 0 || isFinished(context)) break;
    addRanges(context, frontier, [children[1]]);
    node = children[0];
  }
  const { assortment, others } = isolateAssortment(master, node);
  addRanges(context, frontier, others);
  attemptAssortment(context, frontier, { node: assortment, attemptCount: 0 });
}

function exploreRanges(context: SearchContext, frontier: Frontier, workLimit: number): void {
  const endWork = context.meter.spentWork + workLimit;
  while (context.meter.spentWork < endWork && !isFinished(context)) {
    const range = frontier.ranges.pop();
    if (!range) return;
    if (range.lowerBound >= context.incumbent.upperBound) continue;
    plungeToAssortment(context, frontier, range);
  }
}

/** Gives the undecided assortments further attempts, in turn. */
function retryAssortments(context: SearchContext, frontier: Frontier, workLimit: number): void {
  const endWork = context.meter.spentWork + workLimit;
  while (context.meter.spentWork < endWork && !isFinished(context)) {
    const assortment = frontier.assortments.shift();
    if (!assortment) return;
    attemptAssortment(context, frontier, assortment);
  }
}

/** Runs until the incumbent is proved optimal or the meter stops. */
export function searchAssortments(context: SearchContext, root: SearchNode): void {
  const { incumbent } = context;
  const frontier: Frontier = { ranges: [root], assortments: [] };
  for (let level = 0; !isFinished(context); level++) {
    // Dives from the root keep the incumbent good while the cheapest assortments are undecided.
    const diveEffort = getEffort(context, Math.floor(level / 2));
    const isOpen = boundNode(context, root, getEffort(context, 0));
    raiseLowerBound(incumbent, root.lowerBound);
    if (isOpen) runDive(context, root, diveEffort);

    const { workLimit } = getEffort(context, level + 1);
    exploreRanges(context, frontier, workLimit);
    retryAssortments(context, frontier, workLimit);
    const nodes = frontier.ranges.concat(frontier.assortments.map(({ node }) => node));
    raiseLowerBound(
      incumbent,
      nodes.reduce((min, node) => Math.min(min, node.lowerBound), Infinity),
    );
  }
}
