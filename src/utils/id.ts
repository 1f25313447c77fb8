import { customAlphabet } from 'nanoid/non-secure';

// Lower case only, because ids become file names on case-insensitive file systems.
const generateId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 14);

export function createId(): string {
  return generateId();
}
