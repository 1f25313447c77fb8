// The sizes that both the pagination and the style sheet depend on, in CSS pixels.
import { PAGE_SIZES, PX_PER_MM } from './renderDocument';

const PAGE_WIDTH = Math.floor(PAGE_SIZES.portrait.widthMm * PX_PER_MM);
const PAGE_HEIGHT = Math.floor(PAGE_SIZES.portrait.heightMm * PX_PER_MM);

export const SIDE_MARGIN = 46;
export const VERTICAL_MARGIN = 38;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * SIDE_MARGIN;
export const CONTENT_HEIGHT = PAGE_HEIGHT - 2 * VERTICAL_MARGIN;

export const CELL_PADDING = 5;

interface TextSize {
  fontSize: number;
  lineHeight: number;
}

export const TEXT_SIZES = {
  caption: { fontSize: 9.5, lineHeight: 13 },
  small: { fontSize: 11, lineHeight: 15 },
  body: { fontSize: 12, lineHeight: 16 },
  title: { fontSize: 14, lineHeight: 18 },
  heading: { fontSize: 19, lineHeight: 24 },
} satisfies Record<string, TextSize>;

export type TextSizeName = keyof typeof TEXT_SIZES;
