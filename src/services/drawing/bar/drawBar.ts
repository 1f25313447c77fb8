import { getPieceColor, PIECE_TEXT_COLOR } from '@/services/model/pieceColors';
import type { Program } from '@/services/model/plan';
import { getCutLayout, getProgramLayout } from '@/services/planning/programs/programLayout';
import { groupBy } from '@/utils/collections';

import { toRadians } from '../shapes/angles';
import {
  createLine,
  createPaths,
  createPolygon,
  createRectangle,
  growBounds,
} from '../shapes/paths';
import { createText, getTextBounds, measureText } from '../shapes/text';
import type { Drawing, Polyline, Shape, Size, TextShape } from '../shapes/types';

import { type BarBlock, getBarBlocks, MIN_KERF_WIDTH } from './barBlocks';

export interface BarOptions extends Size {
  /** The length that fills `width`. The bars of one plan share it. */
  scaleLengthMm: number;
  /** The first cuts, which are drawn dimmed. */
  completedCutCount?: number;
  /** Outlines keep the pieces apart without colour. */
  hasOutlines?: boolean;
}

export const POINTER_HEIGHT = 14;
const POINTER_SIZE = 10;
const HATCH_PITCH = 6;
const COMPLETED_OPACITY = 0.25;
const MAX_FONT_SIZE = 17;
const MIN_FONT_SIZE = 8;
const LABEL_MARGIN = 1.5;
const MIN_SLANT = 4;
const OUTLINE_STYLE = { stroke: 'ink', strokeWidth: 0.6 } as const;

function getScale(program: Program, { width, scaleLengthMm }: BarOptions): number {
  return width / Math.max(scaleLengthMm, program.stockLengthMm);
}

/** The bar's height is not to scale, so a slant shows the direction of a cut and not its extent. */
function getSlant(angleDeg: number, blockWidth: number, height: number): number {
  const slant = Math.max(MIN_SLANT, (height / 2) * Math.tan(toRadians(Math.abs(angleDeg))));
  return Math.sign(angleDeg) * Math.min(slant, height * 0.6, blockWidth / 3);
}

function getBlockOutline({ cutRun: { angles }, left, right }: BarBlock, height: number): Polyline {
  const start = getSlant(angles.webStartDeg || angles.flangeStartDeg, right - left, height);
  const end = getSlant(angles.webEndDeg || angles.flangeEndDeg, right - left, height);
  return createPolygon([
    { x: left + Math.max(0, start), y: height },
    { x: right - Math.max(0, -end), y: height },
    { x: right - Math.max(0, end), y: 0 },
    { x: left + Math.max(0, -start), y: 0 },
  ]);
}

function drawWaste(left: number, right: number, height: number): Shape[] {
  if (right <= left) return [];
  const hatchLines: Polyline[] = [];
  for (let x = left - height + HATCH_PITCH; x < right; x += HATCH_PITCH) {
    const startX = Math.max(x, left);
    const endX = Math.min(x + height, right);
    hatchLines.push(createLine(startX, height - (startX - x), endX, height - (endX - x)));
  }
  const rectangle = createRectangle({ minX: left, minY: 0, maxX: right, maxY: height });
  return [
    ...createPaths([rectangle], { fill: 'waste' }),
    ...createPaths(hatchLines, { stroke: 'hatch', strokeWidth: 1.2 }),
  ];
}

function isCompleted(block: BarBlock, { completedCutCount = 0 }: BarOptions): boolean {
  return block.lastOrder <= completedCutCount;
}

function isDimmed(block: BarBlock, options: BarOptions): boolean {
  return isCompleted(block, options) || block.cutRun.rejection !== null;
}

function drawPieces(blocks: BarBlock[], options: BarOptions): Shape[] {
  const getColor = (block: BarBlock): string => getPieceColor(block.cutRun.colorIndex);
  const groups = groupBy(blocks, (block) => `${getColor(block)}${isDimmed(block, options)}`);
  return [...groups.values()].flatMap((group) =>
    createPaths(
      group.map((block) => getBlockOutline(block, options.height)),
      {
        fill: { color: getColor(group[0]) },
        ...(isDimmed(group[0], options) && { fillOpacity: COMPLETED_OPACITY }),
        ...(options.hasOutlines && OUTLINE_STYLE),
      },
    ),
  );
}

function drawRejections(blocks: BarBlock[], height: number): Shape[] {
  const lines = blocks
    .filter(({ cutRun }) => cutRun.rejection)
    .flatMap((block) => {
      const [bottomLeft, bottomRight, topRight, topLeft] = getBlockOutline(block, height).points;
      return [
        createLine(bottomLeft.x, height, topRight.x, 0),
        createLine(topLeft.x, 0, bottomRight.x, height),
      ];
    });
  return createPaths(lines, { stroke: 'secondaryInk', strokeWidth: 1 });
}

/** Numbers each piece of a run, or the run as a range when its pieces are too narrow. */
function drawRunNumbers(blocks: BarBlock[], options: BarOptions): Shape[] {
  const { height } = options;
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, Math.round(height / 5 + 6)));
  const drawLabel = (text: string, block: BarBlock): TextShape[] => {
    if (measureText(text, fontSize) + 2 * LABEL_MARGIN > block.right - block.left) return [];
    const center = { x: (block.left + block.right) / 2, y: height / 2 };
    const fill = isDimmed(block, options) ? 'ink' : { color: PIECE_TEXT_COLOR };
    return [createText(text, center, { fontSize, fill, isBold: true })];
  };

  const { cutRun, left } = blocks[0];
  const numbers = blocks.flatMap((block) => drawLabel(String(block.firstOrder), block));
  if (numbers.length === cutRun.count || cutRun.count === 1) return numbers;

  const wholeRun = { ...blocks[blocks.length - 1], left };
  return drawLabel(`${cutRun.firstOrder}–${cutRun.lastOrder}`, wholeRun).flatMap((label) => [
    ...createPaths([createRectangle(growBounds(getTextBounds(label), LABEL_MARGIN))], {
      fill: isDimmed(wholeRun, options) ? 'waste' : { color: getPieceColor(cutRun.colorIndex) },
    }),
    label,
  ]);
}

/** Draws one bar of `program`. A bar shorter than `scaleLengthMm` is narrower than `width`. */
export function drawBar(program: Program, options: BarOptions): Drawing {
  const { height, hasOutlines } = options;
  const { cutRuns, trimMm, offcutMm } = getProgramLayout(program);
  const scale = getScale(program, options);
  const width = program.stockLengthMm * scale;
  const blocks = getBarBlocks(cutRuns, scale);
  const blocksByRun = [...groupBy(blocks, ({ cutRun }) => cutRun).values()];
  const offcutLeft = Math.max(
    width - offcutMm * scale,
    blocks[blocks.length - 1].right + MIN_KERF_WIDTH,
  );
  const createBand = (right: number): Polyline =>
    createRectangle({ minX: 0, minY: 0, maxX: right, maxY: height });
  const trim = trimMm > 0 ? [createBand(Math.max(MIN_KERF_WIDTH, trimMm * scale))] : [];

  const shapes = [
    ...drawWaste(offcutLeft, width, height),
    ...drawPieces(blocks, options),
    ...createPaths(trim, { fill: 'secondaryInk' }),
    ...drawRejections(blocks, height),
    ...createPaths(hasOutlines ? [createBand(width)] : [], { stroke: 'ink', strokeWidth: 1.2 }),
    ...blocksByRun.flatMap((runBlocks) => drawRunNumbers(runBlocks, options)),
  ];
  return { width, height, shapes };
}

/** Draws the row under a bar that points at one cut. It is empty past the last cut. */
export function drawCutPointer(program: Program, cutIndex: number, options: BarOptions): Drawing {
  const size = { width: options.width, height: POINTER_HEIGHT };
  const cut = getCutLayout(program, cutIndex);
  if (!cut) return { ...size, shapes: [] };
  const x = (cut.startMm + cut.lengthMm / 2) * getScale(program, options);
  const triangle = createPolygon([
    { x, y: POINTER_HEIGHT - POINTER_SIZE },
    { x: Math.min(size.width, x + POINTER_SIZE), y: POINTER_HEIGHT },
    { x: Math.max(0, x - POINTER_SIZE), y: POINTER_HEIGHT },
  ]);
  return { ...size, shapes: createPaths([triangle], { fill: 'highlight' }) };
}
