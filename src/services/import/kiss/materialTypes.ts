/** Bolts, anchor bolts, nuts, washers and weld studs. */
const FASTENER_TYPES = new Set(['MB', 'HS', 'AB', 'NU', 'WA', 'WS']);

/** A material as KISS and Tekla PowerFab name it. */
export interface TypedSize {
  type: string;
  size: string;
}

/** `HS` is a high-strength bolt, but with a part mark and only a diameter it is a round bar. */
export function isFastener({ type, size }: TypedSize, partMark: string): boolean {
  const typeCode = type.toUpperCase();
  const isRoundBar = typeCode === 'HS' && partMark !== '' && !/x/i.test(size);
  return FASTENER_TYPES.has(typeCode) && !isRoundBar;
}

/** `W` and `18X40` give `W18X40`. `MI`, miscellaneous, has the whole designation as its size. */
export function getDesignation({ type, size }: TypedSize): string {
  return type.toUpperCase() === 'MI' || /^[a-z]/i.test(size) ? size : `${type}${size}`;
}
