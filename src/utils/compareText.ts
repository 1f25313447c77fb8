const NUMBER_WIDTH = 12;

function getSortKey(text: string): string {
  return text.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Orders by code unit, which is the same on every device and in every language. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Orders numbers inside the text by value, so that B2 precedes B10. */
export function compareNaturally(left: string, right: string): number {
  return compareText(getSortKey(left), getSortKey(right));
}
