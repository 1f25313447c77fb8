import type { Program } from '@/services/model/plan';

import type { Block, BlockGroup } from '../print/paginate';

/** How a report shows the programs of one plan. */
export interface ProgramRenderer {
  /** Stands above the programs on every page. */
  header: Block[];
  renderProgram: (program: Program, number: number) => BlockGroup;
}
