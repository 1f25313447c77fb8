/** The same in light mode, dark mode and print. */
export const PIECE_COLORS = [
  '#7FB5F0',
  '#F5B860',
  '#7ED0B0',
  '#D4A5E8',
  '#F29A8E',
  '#C3D66B',
  '#7ECFE0',
  '#F0A6C8',
  '#B0B4F5',
  '#D9BC96',
];

export const PIECE_TEXT_COLOR = '#14181F';

export function getPieceColor(colorIndex: number): string {
  return PIECE_COLORS[colorIndex % PIECE_COLORS.length];
}
