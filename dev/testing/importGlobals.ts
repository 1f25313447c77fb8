// Globals that the import libraries use. The phone and Node have them; the VM of
// hermes-engine-cli does not.

const BASE64_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const DIGIT_VALUES = new Map([...BASE64_DIGITS].map((digit, value) => [digit, value]));

function decodeBase64(text: string): string {
  return text.replace(/.{1,4}/g, (group) => {
    const digits = group.replace(/=/g, '');
    let bits = 0;
    for (let index = 0; index < 4; index++)
      bits = (bits << 6) | (DIGIT_VALUES.get(digits[index]) ?? 0);
    return String.fromCharCode(bits >> 16, (bits >> 8) & 255, bits & 255).slice(
      0,
      digits.length - 1,
    );
  });
}

if (typeof atob === 'undefined') Object.assign(globalThis, { atob: decodeBase64, Blob: class {} });
