export type Algorithm =
  'GREEDY' | 'KNAPSACK' | 'HYBRID' | 'GROUPED' | 'OPTIMIZED' | 'OPTIMIZED_PLUS';

export type Goal = 'WASTE' | 'CHANGES';

/** All pieces of one size. The size is a positive integer that includes the kerf. */
export interface Item {
  size: number;
  /** The required count of each mark that has this size. */
  markDemands: number[];
}

/** A bar holds any items whose sizes sum to at most `capacity`. All values are integers. */
export interface StockItem {
  capacity: number;
  cost: number;
  /** `null` means unlimited. */
  availableCount: number | null;
}

export interface Problem {
  items: Item[];
  stockItems: StockItem[];
}

export interface ItemCount {
  itemIndex: number;
  markIndex: number;
  count: number;
}

export interface Pattern {
  stockIndex: number;
  /** Only the marks whose count is above zero. */
  itemCounts: ItemCount[];
  repeatCount: number;
}

export interface Solution {
  /**
   * Distinct patterns in cutting order. They never exceed a demand, and fall short of one only
   * when the stock is exhausted or the item fits no stock item.
   */
  patterns: Pattern[];
  /** A proved bound on the cost of any solution that meets every demand, in units of `cost`. */
  lowerBound: number;
  /** Whether the patterns meet every demand at a cost that is proved minimal. */
  isOptimal: boolean;
}

export interface SolverOptions {
  algorithm: Algorithm;
  goal: Goal;
  seed: number;
}

/** `cost` searches for the cheapest solution; `goal` improves it at that cost. */
export type SolverPhase = 'cost' | 'goal';

/** The best solution so far. */
export interface SolverProgress {
  phase: SolverPhase;
  cost: number;
  lowerBound: number;
  barCount: number;
  patternCount: number;
}

export interface SolverControl {
  /** Polled once per unit of work. Returning true ends `phase` with the best solution so far. */
  shouldStop: (phase: SolverPhase) => boolean;
  reportProgress: (progress: SolverProgress) => void;
}

/** One timed run, as plain data that can be copied to another thread. */
export interface SolverRequest {
  problem: Problem;
  options: SolverOptions;
  /** Limit for the whole run. */
  timeoutMs: number;
  /** Limit for the `goal` phase, counted from its start. */
  goalTimeoutMs: number;
}
