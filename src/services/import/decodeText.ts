import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';
import '@kayahr/text-encoding/encodings/windows-1252';
import { TextDecoder } from '@kayahr/text-encoding/no-encodings';
import { strToU8 } from 'fflate';
import { chardet } from 'jschardet';

import { BYTES_PER_MB } from '@/services/model/limits';

// jschardet calls the global decoder, which on Hermes reads only UTF-8.
Object.assign(globalThis, { TextDecoder });

const DETECTION_OPTIONS = {
  includeEncodings: ['ascii', 'utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252'],
  maxBytes: BYTES_PER_MB,
};

export function decodeText(bytes: Uint8Array): string {
  const { encoding } = chardet.detect(bytes, DETECTION_OPTIONS);
  // jschardet spells `utf-16le` as `utf-16-le`.
  return new TextDecoder(encoding?.replace('16-', '16')).decode(bytes);
}

/** Makes jschardet unpack its model, which it otherwise does for the first file. */
export function preloadDecoder(): void {
  decodeText(strToU8('preload'));
}
