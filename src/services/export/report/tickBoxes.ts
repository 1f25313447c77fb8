import { measureText } from '@/services/drawing/shapes/text';
import type { Program } from '@/services/model/plan';
import { countBars, getRepeatCount } from '@/services/planning/programs/bars';
import type { CutRunLayout } from '@/services/planning/programs/programLayout';
import { splitIntoChunks } from '@/utils/collections';

import { html, type Markup } from '../print/html';

/** Android's WebView enlarges text that is smaller than 8 px. */
export const TICK_BOX = { minWidth: 14, gap: 3, padding: 2, fontSize: 8 };
export const TICK_BOXES_WIDTH = 8 * (TICK_BOX.minWidth + TICK_BOX.gap);

const MAX_LINE_COUNT = 3;

function countBarsPast({ barGroups }: Program, order: number): number {
  return countBars(barGroups.filter(({ completedCutCount }) => completedCutCount >= order));
}

function countBoxesPerLine(barCount: number): number {
  const { minWidth, gap, padding, fontSize } = TICK_BOX;
  const boxWidth = Math.max(minWidth, measureText(String(barCount), fontSize) + 2 * padding);
  return Math.floor(TICK_BOXES_WIDTH / (boxWidth + gap));
}

/**
 * One box for each bar on which `cutRun` is cut, with the bar's number in it. Where they would not
 * fit, a box stands for several bars and has the number of the last.
 */
export function renderTickBoxes(program: Program, cutRun: CutRunLayout): Markup[] {
  const barCount = getRepeatCount(program);
  const boxesPerLine = countBoxesPerLine(barCount);
  const barsPerBox = Math.ceil(barCount / (boxesPerLine * MAX_LINE_COUNT));
  const startedCount = countBarsPast(program, cutRun.firstOrder);
  const completedCount = countBarsPast(program, cutRun.lastOrder);

  const boxes: Markup[] = [];
  for (let barIndex = 0; barIndex < barCount; barIndex += barsPerBox) {
    const lastNumber = Math.min(barIndex + barsPerBox, barCount);
    const unfinishedState = barIndex < startedCount ? 'started' : 'pending';
    const state = lastNumber <= completedCount ? 'completed' : unfinishedState;
    boxes.push(html`<i class="tick ${state}">${lastNumber}</i>`);
  }
  return splitIntoChunks(boxes, boxesPerLine).map((line) => html`${line}`);
}
