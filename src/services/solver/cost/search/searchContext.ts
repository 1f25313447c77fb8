'worklet';

// The state that all tree searches over one instance share, and the effort that each may spend.

import type { Instance } from '../../instance';
import type { Random } from '../../random';
import { type Incumbent, isGapClosed } from '../incumbent';
import { addToPool, createMasterProblem, type MasterProblem } from '../relaxation/masterProblem';
import type { WorkMeter } from '../workMeter';

export interface SearchContext {
  instance: Instance;
  incumbent: Incumbent;
  master: MasterProblem;
  /** Per item, how often it took part in a recently failed branch. */
  conflictScores: number[];
  meter: WorkMeter;
  random: Random;
}

/** The limits of one attempt. Each level doubles them, so some level completes any search. */
export interface Effort {
  level: number;
  workLimit: number;
  pricingStepLimit: number;
}

const BASE_WORK_PER_SQUARED_ROW = 200;
const BASE_PRICING_STEP_LIMIT = 4000;

export function createSearchContext(
  incumbent: Incumbent,
  meter: WorkMeter,
  random: Random,
): SearchContext {
  const { instance } = incumbent;
  const master = createMasterProblem(instance, meter);
  for (const column of incumbent.columns) addToPool(master, column);
  const conflictScores = instance.sizes.map(() => 0);
  return { instance, incumbent, master, conflictScores, meter, random };
}

export function getEffort({ master }: SearchContext, level: number): Effort {
  const rowCount = master.program.basis.length;
  return {
    level,
    workLimit: BASE_WORK_PER_SQUARED_ROW * rowCount * rowCount * 2 ** level,
    pricingStepLimit: BASE_PRICING_STEP_LIMIT * 2 ** level,
  };
}

export function isFinished({ incumbent, meter }: SearchContext): boolean {
  return meter.isStopped || isGapClosed(incumbent);
}
