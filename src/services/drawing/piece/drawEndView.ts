import { isRound, isSolid } from '../geometry/faces';
import { getSectionOutline } from '../geometry/sectionOutline';
import type { DrawnSection } from '../geometry/types';
import { createLine, createPaths } from '../shapes/paths';
import { createText } from '../shapes/text';
import type { Bounds, Point, Shape } from '../shapes/types';

import { drawDimensionLine } from './drawDimensions';
import type { PieceLayout } from './layOutPiece';
import { mapSubpaths, type PlacedView } from './placedView';
import { FONT_SIZE, LABEL_GAP, PATH_STYLES, PROFILE_CAPTION_HEIGHT, TEXT_STYLES } from './styles';

const DIMENSION_OFFSET = 10;
const WALL_STYLE = { fill: 'ink', stroke: 'ink', strokeWidth: 0.5 } as const;

function drawWidth(text: string, { minX, minY, maxX }: Bounds, cornerY: number): Shape[] {
  const lineY = minY - DIMENSION_OFFSET;
  const extensionLines = [minX, maxX].map((x) => createLine(x, lineY - LABEL_GAP, x, cornerY - 2));
  const center = { x: (minX + maxX) / 2, y: lineY - LABEL_GAP - FONT_SIZE / 2 };
  return [
    ...createPaths(extensionLines, PATH_STYLES.extensionLine),
    ...drawDimensionLine({ min: minX, max: maxX }, lineY),
    createText(text, center, TEXT_STYLES.dimension),
  ];
}

/** Draws the section as seen from the start of the piece, level with the front view. */
export function drawEndView(
  section: DrawnSection,
  frontView: PlacedView,
  layout: PieceLayout,
): Shape[] {
  const { endViewColumn, scale, texts } = layout;
  const centerX = (endViewColumn.min + endViewColumn.max) / 2;
  const toPage = ({ x, y }: Point): Point => ({
    x: centerX + (x - section.widthMm / 2) * scale,
    y: frontView.toPage({ x: 0, y }).y,
  });
  const { x: minX, y: maxY } = toPage({ x: 0, y: 0 });
  const { x: maxX, y: minY } = toPage({ x: section.widthMm, y: section.heightMm });
  const centerY = (minY + maxY) / 2;
  const centerLines = [
    createLine(minX - LABEL_GAP, centerY, maxX + LABEL_GAP, centerY),
    createLine(centerX, minY - LABEL_GAP, centerX, maxY + LABEL_GAP),
  ];
  const outline = mapSubpaths(getSectionOutline(section), toPage, scale);
  const profileCenter = { x: centerX, y: maxY + PROFILE_CAPTION_HEIGHT - FONT_SIZE / 2 };
  return [
    ...createPaths(outline, isSolid(section) ? PATH_STYLES.material : WALL_STYLE),
    ...createPaths(isRound(section) ? centerLines : [], PATH_STYLES.centerLine),
    ...(texts.width
      ? drawWidth(texts.width, { minX, minY, maxX, maxY }, isRound(section) ? centerY : minY)
      : []),
    ...(texts.profile ? [createText(texts.profile, profileCenter, TEXT_STYLES.caption)] : []),
  ];
}
