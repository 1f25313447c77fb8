import { buildPieceGeometry } from '@/services/drawing/geometry/buildPieceGeometry';
import type { PieceGeometry } from '@/services/drawing/geometry/types';
import { drawPiece, type PieceDrawing } from '@/services/drawing/piece/drawPiece';
import { renderSvg } from '@/services/drawing/shapes/renderSvg';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import { getMaterialKey, type Material } from '@/services/model/material';
import type { Piece } from '@/services/model/piece';
import { findPlan, resolveMaterial } from '@/services/planning/project/materials';
import { listStaleReasons } from '@/services/planning/staleness';
import { sumBy } from '@/utils/collections';

import { html, type Markup, trustMarkup } from '../print/html';
import { renderDocument } from '../print/renderDocument';

import {
  countTableLines,
  paginateMachiningTable,
  renderMachiningTable,
  type TableColumn,
} from './machiningTable';
import {
  DRAWING_PADDING,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  LINE_HEIGHT,
  SHEET_STYLES,
  TITLE_BLOCK_HEIGHT,
} from './sheetStyles';
import { renderTitleBlock } from './titleBlock';
import type { MaterialFacts, SheetsOptions } from './types';

/** Keeps printed dimensions at 5.5 pt or more. */
const MAX_ENLARGEMENT = 1.5;

/** For the datum note, the out-of-date warning, and the warning that only the layout can raise. */
const RESERVED_NOTE_LINE_COUNT = 3;

/** The first page of a piece has its drawing. Later ones have the rest of its table. */
interface SheetPage {
  piece: Piece;
  geometry: PieceGeometry | null;
  columns: TableColumn[];
  isContinued: boolean;
}

function listPages(piece: Piece, localizer: Localizer): SheetPage[] {
  const geometry = buildPieceGeometry(piece);
  const tablePages = paginateMachiningTable(geometry, localizer);
  return tablePages.map((columns, index) => ({
    piece,
    geometry: index === 0 ? geometry : null,
    columns,
    isContinued: index < tablePages.length - 1,
  }));
}

/** The number of pages that `buildSheetsHtml` gives `pieces`. */
export function countSheetPages(pieces: readonly Piece[], localizer: Localizer): number {
  return sumBy(pieces, (piece) =>
    piece.machining.length === 0 ? 1 : listPages(piece, localizer).length,
  );
}

/** Fills what the notes, the table and the title block leave of the page. */
function renderDrawing(
  geometry: PieceGeometry,
  columns: TableColumn[],
  { projection, localizer }: SheetsOptions,
): { markup: Markup; warnings: PieceDrawing['warnings'] } {
  const lineCount = countTableLines(columns) + RESERVED_NOTE_LINE_COUNT + geometry.warnings.length;
  const size = {
    width: FRAME_WIDTH - 2 * DRAWING_PADDING,
    height: FRAME_HEIGHT - DRAWING_PADDING - TITLE_BLOCK_HEIGHT - lineCount * LINE_HEIGHT,
  };
  const drawing = drawPiece(geometry, {
    ...size,
    projection,
    localizer,
    isTrueScale: false,
    maxEnlargement: MAX_ENLARGEMENT,
  });
  return { markup: trustMarkup(renderSvg(drawing, size)), warnings: drawing.warnings };
}

function renderPage(
  page: SheetPage,
  facts: MaterialFacts,
  pageLabel: string,
  options: SheetsOptions,
): Markup {
  const { piece, geometry, columns, isContinued } = page;
  const { t, unitSystem } = options.localizer;
  const drawing = geometry && renderDrawing(geometry, columns, options);
  const table = renderMachiningTable(columns, options.localizer);
  const warnings = [
    ...(drawing?.warnings ?? []).map((warning) => t(`drawing.warnings.${warning}`)),
    ...(facts.isOutOfDate ? [t('drawing.sheet.outOfDate')] : []),
  ];
  return html`<div class="frame">
    <div class="content">${drawing?.markup ?? table}</div>
    <div class="notes">
      ${warnings.map((warning) => html`<p class="warning">${warning}</p>`)}
      <p>
        ${unitSystem === 'MILLIMETRES' && t('drawing.sheet.metricUnit')} ${t('drawing.sheet.datum')}
        ${geometry?.groups.length === 0 && html`<b>${t('drawing.noMachining')}.</b>`}
        ${isContinued && html`<b>${t('drawing.sheet.continued')}</b>`}
      </p>
    </div>
    ${drawing && columns.length > 0 && table} ${renderTitleBlock(piece, facts, pageLabel, options)}
  </div>`;
}

function findMaterialFacts(material: Material, options: SheetsOptions): MaterialFacts {
  const { project, inventory } = options;
  const plan = findPlan(project, material);
  const isOutOfDate = plan !== null && listStaleReasons(project, plan, inventory).length > 0;
  return { material: resolveMaterial(project, material), plan, isOutOfDate };
}

/** Builds the print HTML of one A4 landscape sheet for each of `pieces`. */
export function buildSheetsHtml(options: SheetsOptions): string {
  const { project, pieces, localizer, fonts } = options;
  const factsByMaterialKey = new Map<string, MaterialFacts>();
  const sheetPages = pieces.flatMap((piece) => listPages(piece, localizer));
  const pages = sheetPages.map((page, index) => {
    const key = getMaterialKey(page.piece);
    const facts = factsByMaterialKey.get(key) ?? findMaterialFacts(page.piece, options);
    factsByMaterialKey.set(key, facts);
    return renderPage(page, facts, `${index + 1} / ${sheetPages.length}`, options);
  });
  return renderDocument({
    title: joinDetails(
      localizer.formatProjectName(project.name),
      localizer.t('drawing.sheet.title'),
    ),
    language: localizer.language,
    orientation: 'landscape',
    fonts,
    styles: SHEET_STYLES,
    pages,
  });
}
