import { drawProjectionSymbol } from '@/services/drawing/piece/drawProjectionSymbol';
import { renderSvg } from '@/services/drawing/shapes/renderSvg';
import { measureText, truncateText } from '@/services/drawing/shapes/text';
import { joinDetails } from '@/services/i18n/localizer';
import type { Piece } from '@/services/model/piece';
import { valueLength } from '@/services/planning/valuation';

import { html, type Markup, trustMarkup } from '../print/html';
import { formatNumberRanges, listProgramNumbers } from './sheetPieces';
import { TITLE_BLOCK_WIDTH } from './sheetStyles';
import type { MaterialFacts, SheetsOptions } from './types';

const COLUMN_COUNT = 12;
const FIELD_PADDING = 14;
const MIN_FONT_SIZE = 8;

interface Field {
  label: string;
  value: string;
  columnCount: number;
  fontSize?: number;
  symbol?: Markup;
}

/** A long value gets a smaller type, then a second line, and only then an ellipsis. */
function renderField({ label, value, columnCount, fontSize = 12, symbol }: Field): Markup {
  const width = (TITLE_BLOCK_WIDTH * columnCount) / COLUMN_COUNT - FIELD_PADDING;
  const fittingSize = Math.min(fontSize, width / measureText(value, 1));
  const twoLineShare = (1.8 * fittingSize) / MIN_FONT_SIZE;
  const text =
    twoLineShare < 1 ? truncateText(value, Math.floor(value.length * twoLineShare)) : value;
  const style = `font-size: ${Math.floor(Math.max(MIN_FONT_SIZE, fittingSize))}px`;
  return html`<div class="field" style="grid-column: span ${columnCount}">
    ${symbol}
    <div class="label">${label}</div>
    <div class="value" style="${style}">${text}</div>
  </div>`;
}

function getProgramsField(
  piece: Piece,
  { plan }: MaterialFacts,
  { localizer: { t } }: SheetsOptions,
): Field {
  const numbers = plan ? listProgramNumbers(plan, piece.id) : [];
  const revision = plan && t('drawing.sheet.revision', { revision: plan.revision });
  return {
    label: joinDetails(t('drawing.sheet.programs'), revision),
    value: formatNumberRanges(numbers) || t('drawing.sheet.notPlanned'),
    columnCount: 6,
  };
}

export function renderTitleBlock(
  piece: Piece,
  facts: MaterialFacts,
  pageLabel: string,
  options: SheetsOptions,
): Markup {
  const { project, projection, localizer } = options;
  const { t } = localizer;
  const formatWeight = (quantity: number): string => {
    const { weightKg } = valueLength(piece.lengthMm * quantity, facts.material);
    return weightKg === null ? '–' : localizer.formatWeight(weightKg);
  };
  const fields: Field[] = [
    {
      label: t('common.mark'),
      value: localizer.formatMark(piece.mark),
      columnCount: 6,
      fontSize: 22,
    },
    {
      label: t('common.length'),
      value: localizer.formatLengthWithUnit(piece.lengthMm),
      columnCount: 4,
      fontSize: 22,
    },
    { label: t('common.quantity'), value: String(piece.quantity), columnCount: 2, fontSize: 22 },
    { label: t('common.profile'), value: piece.profile || t('common.noProfile'), columnCount: 6 },
    { label: t('common.grade'), value: piece.grade || '–', columnCount: 6 },
    getProgramsField(piece, facts, options),
    { label: t('drawing.sheet.unitWeight'), value: formatWeight(1), columnCount: 3 },
    { label: t('drawing.sheet.totalWeight'), value: formatWeight(piece.quantity), columnCount: 3 },
    {
      label: joinDetails(t('drawing.sheet.project'), localizer.formatDate(project.updatedAt)),
      value: localizer.formatProjectName(project.name),
      columnCount: 6,
    },
    {
      label: t('drawing.sheet.projection'),
      value: t(`drawing.projections.${projection}`),
      columnCount: 4,
      symbol: trustMarkup(renderSvg(drawProjectionSymbol(projection))),
    },
    { label: t('drawing.sheet.page'), value: pageLabel, columnCount: 2 },
  ];
  return html`<div class="title-block">${fields.map(renderField)}</div>`;
}
