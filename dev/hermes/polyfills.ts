// Globals that the phone has and the VM of hermes-engine-cli lacks. This file runs inside the VM.

import '@kayahr/text-encoding/encodings/utf-8';
import { TextDecoder, TextEncoder } from '@kayahr/text-encoding/no-encodings';

import { decodeBase64 } from './base64';
import { DateTimeFormat, getCanonicalLocales, NumberFormat } from './intl';

declare const print: (line: string) => void;

function getElementAt<T>(this: ArrayLike<T>, index: number): T | undefined {
  return this[index < 0 ? this.length + index : index];
}

function printValues(...values: unknown[]): void {
  print(
    values.map((value) => (typeof value === 'string' ? value : JSON.stringify(value))).join(' '),
  );
}

const typedArrayPrototype: object = Object.getPrototypeOf(Uint8Array.prototype);
for (const prototype of [Array.prototype, String.prototype, typedArrayPrototype]) {
  Object.defineProperty(prototype, 'at', {
    value: getElementAt,
    writable: true,
    configurable: true,
  });
}

Object.assign(globalThis, {
  global: globalThis,
  self: globalThis,
  console: { log: printValues, info: printValues, warn: printValues, error: printValues },
  performance: { now: Date.now },
  queueMicrotask: (callback: () => void) => void Promise.resolve().then(callback),
  TextDecoder,
  TextEncoder,
  Intl: { DateTimeFormat, getCanonicalLocales, NumberFormat },
  atob: decodeBase64,
  Blob: class {},
});
