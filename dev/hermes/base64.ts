// Stands in for atob, which the import libraries use. This file runs inside the VM.

import { strFromU8 } from 'fflate';

const BASE64_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const BITS_PER_DIGIT = 6;

export function decodeBase64(text: string): string {
  const values: number[] = [];
  [...BASE64_DIGITS].forEach((digit, value) => (values[digit.charCodeAt(0)] = value));

  const bytes = new Uint8Array((text.replace(/=/g, '').length * BITS_PER_DIGIT) >> 3);
  for (let index = 0; index < bytes.length; index++) {
    const digitIndex = ((index * 8) / BITS_PER_DIGIT) | 0;
    const digitPair =
      (values[text.charCodeAt(digitIndex)] << BITS_PER_DIGIT) |
      values[text.charCodeAt(digitIndex + 1)];
    bytes[index] = digitPair >> (4 - ((index * 8) % BITS_PER_DIGIT));
  }
  return strFromU8(bytes, true);
}
