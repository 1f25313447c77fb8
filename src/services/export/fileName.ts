const MAX_PART_LENGTH = 40;

/** File systems allow 255 bytes, and a UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_STEM_LENGTH = 80;

/** What file systems or URIs refuse, control characters, and the marks that reverse text. */
const UNSAFE_CHARACTER_PATTERN = /[\\/:*?"<>|[\]^#%\u0000-\u001F\u007F\u202A-\u202E\u2066-\u2069]/g;

/** Never splits a surrogate pair, and never starts or ends with a dot or a space. */
function shortenText(text: string, maxLength: number): string {
  return text
    .replace(/^[. ]+/, '')
    .slice(0, maxLength)
    .replace(/[. \uD800-\uDBFF]+$/, '');
}

function joinParts(parts: string[], maxPartLength: number): string {
  return parts
    .map((part) => shortenText(part, maxPartLength))
    .filter(Boolean)
    .join(' - ');
}

/**
 * Joins the non-empty `parts`, as in `Mezzanine - IPE200 S275 - Cutting plan.pdf`. Only the longest
 * are shortened, so the documents of one project keep different names.
 */
export function buildFileName(parts: readonly string[], extension: string): string {
  const safeParts = parts.map((part) =>
    part.replace(UNSAFE_CHARACTER_PATTERN, ' ').replace(/[\s·]+/g, ' '),
  );
  let maxPartLength = MAX_PART_LENGTH;
  while (joinParts(safeParts, maxPartLength).length > MAX_STEM_LENGTH) maxPartLength -= 1;
  return `${joinParts(safeParts, maxPartLength) || 'Kerfbar'}.${extension}`;
}
