import { drawProjectionSymbol } from '@/services/drawing/piece/drawProjectionSymbol';
import { renderSvg } from '@/services/drawing/shapes/renderSvg';
import { joinDetails } from '@/services/i18n/localizer';
import type { Piece } from '@/services/model/piece';
import { valueLength } from '@/services/planning/totals/valuation';

import { html, type Markup, trustMarkup } from '../print/html';
import { fitFontSize } from '../print/wrapText';

import { formatNumberRanges, listProgramNumbers } from './sheetPieces';
import { FRAME_WIDTH, TITLE_BLOCK_COLUMN_COUNT } from './sheetStyles';
import type { MaterialFacts, SheetsOptions } from './types';

const FIELD_PADDING = 14;
const SMALL_FIELD = { fontSize: 13, minFontSize: 8, maxLineCount: 2, rowCount: 1 };
const LARGE_FIELD = { fontSize: 28, minFontSize: 11, maxLineCount: 4, rowCount: 2 };

interface Field {
  label: string;
  value: string;
  columnCount: number;
  isLarge?: boolean;
  symbol?: Markup;
}

/** A long value gets a smaller type, then more lines, and only then an ellipsis. */
function renderField({ label, value, columnCount, isLarge, symbol }: Field): Markup {
  const { fontSize, minFontSize, maxLineCount, rowCount } = isLarge ? LARGE_FIELD : SMALL_FIELD;
  const width = (FRAME_WIDTH * columnCount) / TITLE_BLOCK_COLUMN_COUNT - FIELD_PADDING;
  const fittingSize = fitFontSize(value, width, fontSize);
  const style = `font-size: ${Math.max(minFontSize, fittingSize)}px; -webkit-line-clamp: ${maxLineCount}`;
  return html`<div class="field" style="grid-area: span ${rowCount} / span ${columnCount}">
    ${symbol}
    <div class="label">${label}</div>
    <div class="value" style="${style}">${value}</div>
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
    columnCount: 4,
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
    { label: t('common.profile'), value: piece.profile || t('common.noProfile'), columnCount: 5 },
    { label: t('common.grade'), value: piece.grade || '–', columnCount: 4 },
    { label: t('drawing.sheet.unitWeight'), value: formatWeight(1), columnCount: 3 },
    { label: t('drawing.sheet.totalWeight'), value: formatWeight(piece.quantity), columnCount: 2 },
    {
      label: t('common.length'),
      value: localizer.formatLengthWithUnit(piece.lengthMm),
      columnCount: 4,
      isLarge: true,
    },
    { label: t('common.quantity'), value: String(piece.quantity), columnCount: 2, isLarge: true },
    {
      label: t('common.mark'),
      value: localizer.formatMark(piece.mark),
      columnCount: 4,
      isLarge: true,
    },
    {
      label: joinDetails(t('drawing.sheet.project'), localizer.formatDate(project.updatedAt)),
      value: localizer.formatProjectName(project.name),
      columnCount: 5,
    },
    getProgramsField(piece, facts, options),
    {
      label: t('drawing.sheet.projection'),
      value: t(`drawing.projections.${projection}`),
      columnCount: 3,
      symbol: trustMarkup(renderSvg(drawProjectionSymbol(projection))),
    },
    { label: t('drawing.sheet.page'), value: pageLabel, columnCount: 2 },
  ];
  return html`<div class="title-block">${fields.map(renderField)}</div>`;
}
