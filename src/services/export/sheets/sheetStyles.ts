import { PAGE_SIZES, PX_PER_MM } from '../print/renderDocument';

// Every size is in CSS pixels.

const MARGIN = 8 * PX_PER_MM;
const BORDER_WIDTH = 1.5;

/** Inside the sheet's border. */
export const FRAME_WIDTH = PAGE_SIZES.landscape.widthMm * PX_PER_MM - 2 * (MARGIN + BORDER_WIDTH);
export const FRAME_HEIGHT = PAGE_SIZES.landscape.heightMm * PX_PER_MM - 2 * (MARGIN + BORDER_WIDTH);

export const LINE_HEIGHT = 14;
export const TITLE_BLOCK_LINE_COUNT = 10;
export const TABLE_FONT_SIZE = 10;
export const CELL_PADDING = 8;
export const TABLE_COLUMN_WIDTHS = { description: 170, location: 92, y: 128, x: 250 };

const TABLE_WIDTH = Object.values(TABLE_COLUMN_WIDTHS).reduce((sum, width) => sum + width);
export const TITLE_BLOCK_WIDTH = FRAME_WIDTH - TABLE_WIDTH;

const RULE = '1px solid #14181F';

export const SHEET_STYLES = `
  .frame {
    position: absolute; top: ${MARGIN}px; right: ${MARGIN}px; bottom: ${MARGIN}px; left: ${MARGIN}px;
    display: flex; flex-direction: column; border: ${BORDER_WIDTH}px solid #14181F;
    font-size: ${TABLE_FONT_SIZE}px; line-height: ${LINE_HEIGHT}px; white-space: nowrap;
  }
  .content { flex: 1; min-height: 0; }
  .content > svg { display: block; }
  .note { padding: 0 ${CELL_PADDING}px; color: #454D59; }
  .warning { color: #14181F; font-weight: 600; }
  .panel { display: flex; align-items: flex-end; margin-top: 3px; border-top: ${RULE}; }
  .table { flex: none; align-self: stretch; width: ${TABLE_WIDTH}px; }
  .line { display: flex; height: ${LINE_HEIGHT}px; }
  .line > span { flex: none; padding-left: ${CELL_PADDING}px; }
  .line .description { width: ${TABLE_COLUMN_WIDTHS.description}px; font-weight: 600; }
  .line .location { width: ${TABLE_COLUMN_WIDTHS.location}px; }
  .line .y { min-width: ${TABLE_COLUMN_WIDTHS.y}px; }
  .heading { background: #E9EBEF; font-weight: 600; }
  .block { margin-bottom: -1px; border-bottom: 1px solid #C9CED6; }
  .title-block {
    flex: 1; min-width: 0; height: ${TITLE_BLOCK_LINE_COUNT * LINE_HEIGHT}px; margin-top: -1px;
    display: grid; grid-template-columns: repeat(12, minmax(0, 1fr));
    grid-template-rows: 4fr 3fr 3fr 3fr;
  }
  .field { min-height: 0; padding: 2px 6px; border-top: ${RULE}; border-left: ${RULE}; overflow: hidden; }
  .field .label { font-size: 8px; line-height: 10px; color: #454D59; }
  .field .value { margin-top: 1px; font-weight: 600; line-height: 1.1; white-space: normal; word-break: break-word; }
  .field svg { float: right; margin-top: 4px; }
`;
