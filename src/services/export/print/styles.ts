import { CELL_PADDING, SIDE_MARGIN, TEXT_SIZES, VERTICAL_MARGIN } from './metrics';

/** The tones stay distinct on a greyscale printer. */
export const PRINT_COLORS = {
  ink: '#14181F',
  secondaryInk: '#4A525E',
  rule: '#C9CED6',
  tint: '#F0F2F5',
  paper: '#FFFFFF',
  accent: '#FF7A1A',
  warningSurface: '#FFF2D1',
};

const { ink, secondaryInk, rule, tint, warningSurface } = PRINT_COLORS;

const TEXT_SIZE_STYLES = Object.entries(TEXT_SIZES).map(
  ([name, { fontSize, lineHeight }]) =>
    `.${name} { font-size: ${fontSize}px; line-height: ${lineHeight}px; }`,
);

/** The styles of the page frame, the tables and the shared blocks. */
export const PAGED_STYLES = `
  .page { padding: ${VERTICAL_MARGIN}px ${SIDE_MARGIN}px; white-space: nowrap; tab-size: 1; }
  ${TEXT_SIZE_STYLES.join('\n')}
  .strong { font-weight: 600; }
  .secondary { color: ${secondaryInk}; }
  .number { text-align: right; }

  .row { display: flex; align-items: center; }
  .row > p { display: flex; align-items: baseline; }
  .row > p > span { flex: none; padding: 0 ${CELL_PADDING}px; white-space: pre; }
  .ruled { border-bottom: 1px solid ${rule}; }
  .table-header { border-bottom: 1px solid ${ink}; }
  .table-header span { color: ${secondaryInk}; font-weight: 500; }
  .total { background: ${tint}; font-weight: 600; }
  .aside { color: ${secondaryInk}; font-size: 12px; line-height: 1; text-align: right; }
  .warning {
    border: 1px solid ${ink};
    border-radius: 4px;
    background: ${warningSurface};
    font-weight: 600;
  }
  .figures {
    display: flex;
    align-items: center;
    padding: 0 16px;
    border-radius: 6px;
    background: ${tint};
  }
  .figures > div { flex: auto; }

  .page-header { border-bottom: 2px solid ${ink}; }
  .logo { vertical-align: -3px; margin-right: 5px; }
  footer { position: absolute; bottom: ${VERTICAL_MARGIN}px; }
  footer .row { border-top: 1px solid ${rule}; }
`;
