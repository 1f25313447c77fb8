import { escapeMarkup } from '@/utils/markup';

import {
  formatPathData,
  formatTextTransform,
  resolvePaint,
  roundCoordinate,
} from './svgAttributes';
import type { Drawing, Palette, PathShape, Size, TextShape } from './types';

/** The tones stay distinct on a greyscale printer. */
const PRINT_PALETTE: Palette = {
  paper: '#FFFFFF',
  ink: '#14181F',
  secondaryInk: '#454D59',
  material: '#F1F4F8',
  dimension: '#123F7A',
  highlight: '#FF7A1A',
  waste: '#EFF0F3',
  hatch: '#858E9B',
};

function renderPath(shape: PathShape): string {
  const { subpaths, fill, fillOpacity, stroke, strokeWidth = 1, dashPattern } = shape;
  const attributes = [
    `d="${formatPathData(subpaths)}"`,
    `fill="${resolvePaint(fill, PRINT_PALETTE)}"`,
    fillOpacity !== undefined && `fill-opacity="${fillOpacity}"`,
    stroke && `stroke="${resolvePaint(stroke, PRINT_PALETTE)}" stroke-width="${strokeWidth}"`,
    dashPattern && `stroke-dasharray="${dashPattern.join(' ')}"`,
  ];
  return `<path ${attributes.filter(Boolean).join(' ')}/>`;
}

function renderText(shape: TextShape): string {
  const attributes = [
    `transform="${formatTextTransform(shape)}"`,
    `font-size="${shape.fontSize}"`,
    `font-weight="${shape.isBold ? 600 : 400}"`,
    `fill="${resolvePaint(shape.fill, PRINT_PALETTE)}"`,
  ];
  return `<text ${attributes.join(' ')}>${escapeMarkup(shape.text)}</text>`;
}

/** Renders for print, fitted into `size`. Text inherits the typeface of the page. */
export function renderSvg(drawing: Drawing, size: Size = drawing): string {
  const attributes = [
    'xmlns="http://www.w3.org/2000/svg"',
    `width="${roundCoordinate(size.width)}" height="${roundCoordinate(size.height)}"`,
    `viewBox="0 0 ${roundCoordinate(drawing.width)} ${roundCoordinate(drawing.height)}"`,
    'fill-rule="evenodd" stroke-linejoin="round" text-anchor="middle"',
  ];
  const elements = drawing.shapes.map((shape) =>
    shape.type === 'path' ? renderPath(shape) : renderText(shape),
  );
  return `<svg ${attributes.join(' ')}>${elements.join('')}</svg>`;
}
