import type { Paint, Palette, Subpath, TextShape } from './types';

/** Half the height of a digit. Renderers disagree on `dominant-baseline`, so none is used. */
const BASELINE_OFFSET_EM = 0.35;

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPair(x: number, y: number): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

function formatSubpath(subpath: Subpath): string {
  if ('points' in subpath) {
    const pairs = subpath.points.map(({ x, y }) => formatPair(x, y));
    return `M${pairs.join('L')}${subpath.isClosed ? 'Z' : ''}`;
  }
  const { center, radius } = subpath;
  const halfArc = `A${formatPair(radius, radius)} 0 1 0 `;
  const left = formatPair(center.x - radius, center.y);
  const right = formatPair(
    roundCoordinate(center.x - radius) + 2 * roundCoordinate(radius),
    center.y,
  );
  return `M${left}${halfArc}${right}${halfArc}${left}Z`;
}

export function formatPathData(subpaths: readonly Subpath[]): string {
  return subpaths.map(formatSubpath).join('');
}

/** Moves text that is centred on x = 0, with its baseline on y = 0, to its position. */
export function formatTextTransform({ x, y, fontSize, isVertical }: TextShape): string {
  const offset = fontSize * BASELINE_OFFSET_EM;
  return isVertical
    ? `translate(${formatPair(x + offset, y)}) rotate(-90)`
    : `translate(${formatPair(x, y + offset)})`;
}

export function resolvePaint(paint: Paint | undefined, palette: Palette): string {
  if (paint === undefined) return 'none';
  return typeof paint === 'string' ? palette[paint] : paint.color;
}
