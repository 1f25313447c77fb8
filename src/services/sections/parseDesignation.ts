/** A designation split into its name and its numbers: `L3 1/2X3X1/4` is `L` and 3.5, 3, 0.25. */
export interface Designation {
  /** The letters before or after the numbers, without accents or punctuation. */
  name: string;
  values: number[];
  /** Whether a fraction or an inch sign shows that the values are inches. */
  hasInchNotation: boolean;
}

const MAX_DESIGNATION_LENGTH = 60;
const DESIGNATION_PATTERN = /^([A-ZØ._-]*[A-ZØ])?[_-]?([\d.,/ "X-]*[\d"])([A-Z]*)$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+)\/(2|4|8|16|32|64)$/;
const DECIMAL_PATTERN = /^\d*[.,]?\d+$/;

function parseFraction(text: string): number | null {
  const match = FRACTION_PATTERN.exec(text);
  if (!match) return null;
  const fraction = Number(match[2]) / Number(match[3]);
  return fraction < 1 ? Number(match[1] ?? 0) + fraction : null;
}

/** A slash that forms no inch fraction separates values, as in `L50/5`. */
function parseValues(text: string): number[] {
  const fraction = parseFraction(text);
  if (fraction !== null) return [fraction];
  return text
    .split('/')
    .map((part) => (DECIMAL_PATTERN.test(part) ? Number(part.replace(',', '.')) : NaN));
}

/** A point after a word abbreviates it (`RECT.100X50X5`); after a code it is decimal (`PL.375X8`). */
function simplifySpelling(profile: string): string {
  return profile
    .replace(/[ÉÈ]/g, 'E')
    .replace(/[ÁÂÃ]/g, 'A')
    .replace(/[⌀∅]/g, 'Ø')
    .replace(/^([A-Z.]{4,})\./, '$1')
    .replace(/MM$/, '');
}

export function parseDesignation(profile: string): Designation | null {
  if (profile.length > MAX_DESIGNATION_LENGTH) return null;
  const match = DESIGNATION_PATTERN.exec(simplifySpelling(profile));
  if (!match) return null;
  const [, prefix = '', numbers, suffix] = match;
  if (prefix && suffix) return null;

  const parts = numbers.replace(/"/g, '').split('X');
  const values = parts.flatMap(parseValues);
  if (!values.every((value) => value > 0)) return null;
  return {
    name: (prefix || suffix).replace(/[._-]/g, ''),
    values,
    hasInchNotation: numbers.includes('"') || parts.some((part) => parseFraction(part) !== null),
  };
}
