import type { PrintFonts } from '@/services/device/types';
import { joinDetails, type Localizer } from '@/services/i18n/localizer';
import { type EndAngles, hasAngledEnd } from '@/services/model/angles';
import { getPieceColor } from '@/services/model/pieceColors';
import { type EndSlope, listEndSlopes } from '@/services/planning/programs/endCuts';
import { groupBy, splitIntoChunks } from '@/utils/collections';

import type { ExportContext } from './document';
import { listPhysicalCuts, type PhysicalCut } from './physicalCuts';
import { html, type Markup } from './print/html';
import { PX_PER_MM, renderDocument } from './print/renderDocument';
import { PRINT_COLORS } from './print/styles';
import { fitFontSize, wrapText } from './print/wrapText';
import { describeScope, type ExportSelection } from './selection';
import { describeSlope } from './wording';

/** The grid of Avery L7160 and its many equivalents. */
const GRID = {
  columnCount: 3,
  rowCount: 7,
  widthMm: 63.5,
  heightMm: 38.1,
  gapMm: 2.5,
  leftMm: 7.25,
  topMm: 15.15,
};
const PADDING_MM = 3.5;
const TEXT_WIDTH = (GRID.widthMm - 2 * PADDING_MM) * PX_PER_MM;
const CAPTION_WIDTH = 560;
const MIN_FONT_SIZE = 9;
const MAX_LONG_POINT_COUNT = 2;

export const LABELS_PER_SHEET = GRID.columnCount * GRID.rowCount;
export const MAX_LABEL_COUNT = 500 * LABELS_PER_SHEET;

const STYLES = `
  .page { padding: 0 ${GRID.leftMm}mm; font-size: ${MIN_FONT_SIZE}px; line-height: 1.15; }
  span { display: block; white-space: pre; tab-size: 1; }
  header, .position { display: flex; justify-content: space-between; white-space: nowrap; }
  header { height: ${GRID.topMm}mm; padding: 9mm ${PADDING_MM}mm 0; }
  main { display: flex; flex-wrap: wrap; margin-right: -${2 * GRID.gapMm}mm; }
  .label {
    display: flex;
    flex-direction: column;
    width: ${GRID.widthMm}mm;
    height: ${GRID.heightMm}mm;
    margin-right: ${GRID.gapMm}mm;
    padding: ${PADDING_MM - 1}mm ${PADDING_MM}mm;
  }
  .strong { font-weight: 600; }
  .secondary { color: ${PRINT_COLORS.secondaryInk}; }
  hr { flex: none; height: 3px; margin: auto 0 3px; border: 0; }
`;

/** Shrinks `text` to fit one line, and wraps it only at the smallest size. */
function renderFittedText(
  text: string,
  className: string,
  maxFontSize: number,
  maxLineCount = 1,
): Markup {
  const fontSize = Math.max(MIN_FONT_SIZE, fitFontSize(text, TEXT_WIDTH, maxFontSize));
  const content = wrapText(text, { width: TEXT_WIDTH, fontSize, maxLineCount }).join('\n');
  return html`<span class="${className}" style="font-size:${fontSize}px">${content}</span>`;
}

/** `0° / 15° web · Long at top`. The long points tell mirrored pieces apart, where they fit. */
function describeEnds(angles: EndAngles, localizer: Localizer): string {
  const { t, formatAngle } = localizer;
  const ends = [listEndSlopes(angles, 'start'), listEndSlopes(angles, 'end')];
  const hasLongPoints = ends.flat().length <= MAX_LONG_POINT_COUNT;
  const describeCut = (slope: EndSlope): string =>
    joinDetails(
      describeSlope(slope, localizer),
      hasLongPoints && t(`saw.longPoints.${slope.longPoint}`),
    );
  return ends.map((slopes) => slopes.map(describeCut).join(', ') || formatAngle(0)).join(' / ');
}

/** Renders what all the labels of one cut run have in common. */
function renderPiece(cut: PhysicalCut, projectName: string, localizer: Localizer): Markup {
  const { t, formatMark, formatLengthWithUnit, formatMaterial } = localizer;
  const { mark, lengthMm, angles, colorIndex } = cut.cutRun;
  const { plan, isOutOfDate } = cut.selectedPlan;
  const origin = joinDetails(isOutOfDate && t('exporting.outOfDate'), projectName);
  return html`${[
    renderFittedText(formatMark(mark), 'strong', 27, 3),
    renderFittedText(formatLengthWithUnit(lengthMm), 'strong', 19),
    renderFittedText(formatMaterial(plan), '', 12),
    hasAngledEnd(angles) && renderFittedText(describeEnds(angles, localizer), '', 11, 2),
    html`<hr style="background:${getPieceColor(colorIndex)}" />`,
    renderFittedText(origin, isOutOfDate ? 'strong' : '', 10),
  ]}`;
}

function renderLabels(cuts: PhysicalCut[], projectName: string, localizer: Localizer): Markup[] {
  const words = localizer.t('report.labels', { returnObjects: true });
  const runs = [...groupBy(cuts, ({ cutRun }) => cutRun).values()];
  const pieceMarkups = new Map(
    runs.map(([cut]) => [cut.cutRun, renderPiece(cut, projectName, localizer)]),
  );
  return cuts.map(({ cutRun, selectedPlan, programNumber, barNumber, order }) => {
    const position = joinDetails(
      `${words.program} ${programNumber}`,
      `${words.bar} ${barNumber}`,
      `${words.cut} ${order}`,
    );
    const revision = `${words.revision} ${selectedPlan.plan.revision}`;
    return html`<div class="label">
      ${pieceMarkups.get(cutRun)}
      <p class="position secondary"><span>${position}</span><span>${revision}</span></p>
    </div>`;
  });
}

/** One label per piece, in cutting order, row by row. A rejected cut gets none. */
export function buildLabelsHtml(
  selection: ExportSelection,
  { localizer, timestamp }: ExportContext,
  fonts: PrintFonts,
): string {
  const { t, language } = localizer;
  const projectName = localizer.formatProjectName(selection.project.name);
  const cuts = listPhysicalCuts(selection, MAX_LABEL_COUNT).filter(
    ({ status }) => status !== 'REJECTED',
  );
  const sheets = splitIntoChunks(renderLabels(cuts, projectName, localizer), LABELS_PER_SHEET);
  const caption = wrapText(
    joinDetails(localizer.formatDate(timestamp), describeScope(selection.scope, localizer)),
    { width: CAPTION_WIDTH, fontSize: MIN_FONT_SIZE, maxLineCount: 1 },
  );
  const pages = sheets.map((labels, index) => {
    const pageLabel = t('report.page', { number: index + 1, total: sheets.length });
    return html`<header class="secondary"><span>${caption}</span><span>${pageLabel}</span></header>
      <main>${labels}</main>`;
  });
  const title = joinDetails(projectName, t('exporting.formats.labels'));
  return renderDocument({ title, language, orientation: 'portrait', fonts, styles: STYLES, pages });
}
