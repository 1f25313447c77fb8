import { createPaths, createRectangle } from './paths';
import type { Bounds, Paint, Point, Shape, TextShape, TextStyle } from './types';

/** Upper bounds on the advance widths of IBM Plex Sans SemiBold, in em. */
const WIDTH_CLASSES: [characters: string, widthEm: number][] = [
  [" \u00A0',.ijl", 0.3],
  ['!():;[]f·', 0.35],
  ['"-/Irt°', 0.48],
  ['0123456789+=≈×–_“”«»EFJLTZabcdeghknopqsuvxyzàáâãçèéêíñóôõú', 0.6],
  ['ABCDGHKNOPQRSUVXYØ#&ÀÁÂÃÇÈÉÊÍÑÓÔÕÚ', 0.72],
  ['Mmw…', 0.89],
];
const MAX_WIDTH_EM = 1.07;

const WIDTH_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap(([characters, widthEm]) =>
    Array.from(characters, (character) => [character, widthEm] as const),
  ),
);

/** Never less than the rendered width, so layout needs no font and is the same everywhere. */
export function measureText(text: string, fontSize: number): number {
  let widthEm = 0;
  for (let index = 0; index < text.length; index++) {
    widthEm += WIDTH_BY_CHARACTER.get(text[index]) ?? MAX_WIDTH_EM;
  }
  return widthEm * fontSize;
}

export function truncateText(text: string, maxCharacterCount: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxCharacterCount) return text;
  return `${characters.slice(0, maxCharacterCount - 1).join('')}…`;
}

export function createText(text: string, { x, y }: Point, style: TextStyle): TextShape {
  const { fontSize, fill, isBold, isVertical } = style;
  return { type: 'text', text, x, y, fontSize, fill, isBold, isVertical };
}

export function getTextBounds({ text, x, y, fontSize, isVertical }: TextShape): Bounds {
  const length = measureText(text, fontSize);
  const width = isVertical ? fontSize : length;
  const height = isVertical ? length : fontSize;
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

/** Keeps lines that pass behind `label` from striking through it. */
export function addBackdrop(label: TextShape, fill: Paint = 'paper'): Shape[] {
  return [...createPaths([createRectangle(getTextBounds(label))], { fill }), label];
}
