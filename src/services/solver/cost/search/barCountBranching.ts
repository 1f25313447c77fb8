'worklet';

// Branching on the number of bars of each stock item.

import { getFractionality, type MasterProblem } from '../relaxation/masterProblem';
import { getCommittedCost, type SearchNode } from '../searchNode';

function restrictBarCount(
  node: SearchNode,
  stockIndex: number,
  minCount: number,
  maxCount: number,
): SearchNode {
  const minBarCounts = node.minBarCounts.slice();
  const maxBarCounts = node.maxBarCounts.slice();
  minBarCounts[stockIndex] = minCount;
  maxBarCounts[stockIndex] = maxCount;
  return { ...node, minBarCounts, maxBarCounts };
}

/**
 * Branches on the costliest stock item whose bar count in `master` is fractional, the nearer
 * integer first. Returns no children when all counts are whole.
 */
export function branchOnBarCount(master: MasterProblem, node: SearchNode): SearchNode[] {
  const scores = master.barCounts.map(({ value, cost }) =>
    getFractionality(value) > 0 ? cost : 0,
  );
  const bestScore = Math.max(...scores);
  if (bestScore === 0) return [];
  const stockIndex = scores.indexOf(bestScore);
  const { value, lower, upper } = master.barCounts[stockIndex];
  if (value < lower || value > upper) return [];
  const fewer = restrictBarCount(node, stockIndex, lower, Math.floor(value));
  const more = restrictBarCount(node, stockIndex, Math.ceil(value), upper);
  return value % 1 < 0.5 ? [fewer, more] : [more, fewer];
}

/**
 * Splits `node` into the assortment, which has exactly the whole bar counts in `master`, and nodes
 * that cover all other counts.
 */
export function isolateAssortment(
  master: MasterProblem,
  node: SearchNode,
): { assortment: SearchNode; others: SearchNode[] } {
  const others: SearchNode[] = [];
  let rest = node;
  master.barCounts.forEach(({ value, lower, upper }, stockIndex) => {
    if (lower === upper) return;
    // The nodes must cover every count even when the simplex method has failed, with NaN too.
    const count = Math.max(lower, Math.min(upper, Math.round(value) || 0));
    if (count > lower) others.push(restrictBarCount(rest, stockIndex, lower, count - 1));
    if (count < upper) others.push(restrictBarCount(rest, stockIndex, count + 1, upper));
    rest = restrictBarCount(rest, stockIndex, count, count);
  });
  // Without minimum counts the relaxation still saves what it can, which guides a dive.
  const minBarCounts = rest.minBarCounts.map(() => 0);
  const lowerBound = Math.max(rest.lowerBound, getCommittedCost(master.instance, rest));
  return { assortment: { ...rest, minBarCounts, lowerBound }, others };
}
