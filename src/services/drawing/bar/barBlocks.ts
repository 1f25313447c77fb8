import type { CutRunLayout } from '@/services/planning/programs/programLayout';

/** A true kerf would be a fraction of a pixel. */
export const MIN_KERF_WIDTH = 1.5;
const MIN_BLOCK_PITCH = 4;
const MIN_BLOCK_WIDTH = 1;

/** One piece on a bar, or several consecutive pieces that are too short to tell apart. */
export interface BarBlock {
  cutRun: CutRunLayout;
  firstOrder: number;
  lastOrder: number;
  left: number;
  right: number;
}

function splitRun(cutRun: CutRunLayout, scale: number): BarBlock[] {
  const { count, firstOrder, startMm, pitchMm, lengthMm } = cutRun;
  const cutsPerBlock = Math.ceil(MIN_BLOCK_PITCH / (pitchMm * scale));
  const blocks: BarBlock[] = [];
  for (let index = 0; index < count; index += cutsPerBlock) {
    const lastIndex = Math.min(index + cutsPerBlock, count) - 1;
    blocks.push({
      cutRun,
      firstOrder: firstOrder + index,
      lastOrder: firstOrder + lastIndex,
      left: (startMm + index * pitchMm) * scale,
      right: (startMm + lastIndex * pitchMm + lengthMm) * scale,
    });
  }
  return blocks;
}

function mergeNarrowBlocks(blocks: BarBlock[]): BarBlock[] {
  const merged: BarBlock[] = [];
  for (const block of blocks) {
    const previous = merged[merged.length - 1];
    if (previous && block.right - previous.left < MIN_BLOCK_PITCH) {
      merged[merged.length - 1] = { ...previous, lastOrder: block.lastOrder, right: block.right };
    } else {
      merged.push(block);
    }
  }
  return merged;
}

/** The number of blocks is bounded by the drawn width, whatever the number of cuts. */
export function getBarBlocks(cutRuns: CutRunLayout[], scale: number): BarBlock[] {
  const blocks = mergeNarrowBlocks(cutRuns.flatMap((cutRun) => splitRun(cutRun, scale)));
  return blocks.map((block, index) => {
    const nextLeft = blocks[index + 1]?.left ?? Infinity;
    const right = Math.min(block.right, nextLeft - MIN_KERF_WIDTH);
    return { ...block, right: Math.max(right, block.left + MIN_BLOCK_WIDTH) };
  });
}
