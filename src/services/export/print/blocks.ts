import { html } from './html';
import { CELL_PADDING, CONTENT_WIDTH, TEXT_SIZES } from './metrics';
import { type Block, createBlock, createGap } from './paginate';
import { type Column, renderRow } from './table';
import { fitFontSize, wrapText } from './wrapText';

const HEADING_COLUMNS: Column[] = [{ className: 'strong' }, { width: 230, className: 'aside' }];
const FACT_LABEL_WIDTH = 150;
const FACT_COLUMNS: Column[] = [{ width: FACT_LABEL_WIDTH, className: 'secondary' }, {}];
const FIGURES_HEIGHT = 58;
const FIGURE_PADDING = 16;

export interface Figure {
  label: string;
  value: string;
}

export function renderHeading(title: string, detail = ''): Block[] {
  const style = { textSize: 'heading', spacing: 10, maxLineCount: 3 } as const;
  return [createGap(12), renderRow(HEADING_COLUMNS, [title, detail], style)];
}

/** A strip of headline numbers. A figure with an empty value is left out. */
export function renderFigures(allFigures: Figure[]): Block[] {
  const figures = allFigures.filter(({ value }) => value !== '');
  const fontSize = fitFontSize(
    figures.map(({ value }) => value).join(''),
    CONTENT_WIDTH - 2 * FIGURE_PADDING * (figures.length + 1),
    TEXT_SIZES.heading.fontSize,
  );
  const content = figures.map(
    ({ label, value }) =>
      html`<div>
        <p class="caption secondary">${label}</p>
        <p class="heading strong" style="font-size:${fontSize}px">${value}</p>
      </div>`,
  );
  return [createBlock('figures', FIGURES_HEIGHT, content), createGap(8)];
}

/** A label and its text, as one block per line so that any length fits. Nothing for no text. */
export function renderFact(label: string, text: string): Block[] {
  if (text === '') return [];
  const width = CONTENT_WIDTH - FACT_LABEL_WIDTH - 2 * CELL_PADDING;
  const { fontSize } = TEXT_SIZES.small;
  return wrapText(text, { width, fontSize, maxLineCount: Infinity }).map((line, index) =>
    renderRow(FACT_COLUMNS, [index === 0 ? label : '', line], { textSize: 'small', spacing: 3 }),
  );
}

export function renderNote(text: string): Block {
  return renderRow([{}], [text], { textSize: 'small', spacing: 6, className: 'strong' });
}

export function renderWarning(text: string): Block[] {
  const style = { textSize: 'body', spacing: 12, className: 'warning' } as const;
  return [renderRow([{}], [text], style), createGap(8)];
}
