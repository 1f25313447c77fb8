import { PAGE_SIZES, PX_PER_MM } from '../print/renderDocument';
import { PRINT_COLORS } from '../print/styles';

// Every size is in CSS pixels.

const MARGIN = 8 * PX_PER_MM;
const BORDER_WIDTH = 1.5;

/** Inside the sheet's border. */
export const FRAME_WIDTH = PAGE_SIZES.landscape.widthMm * PX_PER_MM - 2 * (MARGIN + BORDER_WIDTH);
export const FRAME_HEIGHT = PAGE_SIZES.landscape.heightMm * PX_PER_MM - 2 * (MARGIN + BORDER_WIDTH);

export const DRAWING_PADDING = 10;
export const LINE_HEIGHT = 14;
export const TITLE_BLOCK_HEIGHT = 68;
export const TITLE_BLOCK_COLUMN_COUNT = 24;
export const TABLE_FONT_SIZE = 10;
export const CELL_PADDING = 8;
export const CELL_WIDTHS = { description: 156, location: 86, y: 84, x: 200 };

const { ink, secondaryInk, rule, tint, warningSurface } = PRINT_COLORS;
const RULE = `1px solid ${ink}`;

export const SHEET_STYLES = `
  b { font-weight: 600; color: ${ink}; }
  .frame {
    position: absolute; top: ${MARGIN}px; right: ${MARGIN}px; bottom: ${MARGIN}px; left: ${MARGIN}px;
    display: flex; flex-direction: column; border: ${BORDER_WIDTH}px solid ${ink};
    font-size: ${TABLE_FONT_SIZE}px; line-height: ${LINE_HEIGHT}px; white-space: nowrap;
  }
  .content { flex: 1; min-height: 0; }
  .content > svg { display: block; margin: ${DRAWING_PADDING / 2}px ${DRAWING_PADDING}px; }
  .notes { padding: 0 ${CELL_PADDING}px 3px; color: ${secondaryInk}; }
  .warning {
    padding-left: 5px; border-left: 4px solid ${ink};
    background: ${warningSurface}; color: ${ink}; font-weight: 600;
  }
  .table { display: flex; border-top: ${RULE}; }
  .table > div { flex: 1; min-width: 0; }
  .table > div + div { border-left: ${RULE}; }
  .heading { background: ${tint}; font-weight: 600; }
  .group + .group { margin-top: -1px; border-top: 1px solid ${rule}; }
  .line { display: flex; height: ${LINE_HEIGHT}px; }
  .line > span { flex: none; padding-left: ${CELL_PADDING}px; }
  .description { width: ${CELL_WIDTHS.description}px; font-weight: 600; }
  .location { width: ${CELL_WIDTHS.location}px; }
  .y { width: ${CELL_WIDTHS.y}px; }
  .title-block {
    flex: none; height: ${TITLE_BLOCK_HEIGHT}px; display: grid;
    grid-template: 50% 50% / repeat(${TITLE_BLOCK_COLUMN_COUNT}, minmax(0, 1fr));
  }
  .field { margin-left: -1px; padding: 2px 7px; border-top: ${RULE}; border-left: ${RULE}; }
  .field svg { float: right; margin-top: 4px; }
  .label { font-size: 8px; line-height: 11px; color: ${secondaryInk}; }
  .value {
    display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden;
    font-weight: 600; line-height: 1.2; white-space: normal; word-break: break-word;
  }
`;
