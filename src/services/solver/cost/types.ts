/** The items on one bar, and the number of bars that are cut this way. */
export interface Column {
  stockIndex: number;
  /** Ascending. */
  itemIndices: number[];
  /** The positive count of each entry of `itemIndices`. */
  counts: number[];
  repeatCount: number;
}

export interface CostControl {
  seed: number;
  /** Polled once per unit of work. Returning true ends the search with the best columns so far. */
  shouldStop: () => boolean;
  /** Called whenever the best columns or the lower bound improve. */
  reportProgress: (columns: Column[], lowerBound: number) => void;
}

export interface CostResult {
  /** They never exceed a demand, and fall short of one only when the stock runs out. */
  columns: Column[];
  /** A proved bound on the cost of any columns that meet every demand. */
  lowerBound: number;
  /** Whether the columns meet every demand at a cost equal to `lowerBound`. */
  isOptimal: boolean;
}
