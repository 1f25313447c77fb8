import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { PRINT_COLORS } from '@/services/export/print/styles';
import { getPieceColor } from '@/services/model/pieceColors';

const PAGE = { width: 96, height: 72, margin: 9 };
const LINE_COUNT = 7;

/** The colour indices of the pieces on each bar, and each piece's width by its colour index. */
const BARS = [
  [0, 1, 3],
  [0, 2, 2],
  [1, 1, 4, 4],
  [2, 3, 3, 5, 5],
];
const PIECE_WIDTHS = [36, 28, 21, 14, 11, 6];

function renderBar(colorIndices: number[], barIndex: number): ReactElement[] {
  let right = PAGE.margin;
  return colorIndices.map((colorIndex) => {
    const x = right;
    right += PIECE_WIDTHS[colorIndex];
    const frame = { x, y: 20 + 13 * barIndex, width: right - x - 1, height: 8 };
    return <Rect key={`${barIndex} ${x}`} {...frame} fill={getPieceColor(colorIndex)} />;
  });
}

function renderLine(_: unknown, lineIndex: number): ReactElement {
  const frame = { x: PAGE.margin, y: 20 + 7 * lineIndex, width: PAGE.width - 2 * PAGE.margin };
  return <Rect key={lineIndex} {...frame} height={3} rx={1} fill={PRINT_COLORS.rule} />;
}

/** The top of a printed page, which is white in dark mode too. */
export function PageThumbnail({ hasDrawings }: { hasDrawings: boolean }): ReactElement {
  return (
    <Svg width={PAGE.width} height={PAGE.height}>
      <Rect width={PAGE.width} height={PAGE.height} fill={PRINT_COLORS.paper} />
      <Rect x={PAGE.margin} y={9} width={38} height={5} rx={1} fill={PRINT_COLORS.ink} />
      {hasDrawings ? BARS.flatMap(renderBar) : Array.from({ length: LINE_COUNT }, renderLine)}
    </Svg>
  );
}
