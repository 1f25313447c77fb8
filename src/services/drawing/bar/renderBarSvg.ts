import type { Program } from '@/services/model/plan';

import { renderSvg } from '../shapes/renderSvg';

import { type BarOptions, drawBar } from './drawBar';

/** Renders one bar for print as an `<svg>` element of exactly `width` × `height` CSS pixels. */
export function renderBarSvg(
  program: Program,
  options: Pick<BarOptions, 'width' | 'height' | 'scaleLengthMm'>,
): string {
  const drawing = drawBar(program, { ...options, hasOutlines: true });
  return renderSvg({ ...drawing, width: options.width });
}
