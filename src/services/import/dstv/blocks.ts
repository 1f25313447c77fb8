import { type Field, splitLines } from '../fields';

/** Up to the length, header lines count by position: a mark such as `B1` looks like a block code. */
const POSITIONAL_LINE_COUNT = 8;
const BLOCK_CODE_PATTERN = /^[A-Z][A-Z0-9]$/;

export interface Block {
  code: string;
  rows: Field[];
}

/** The lines from `ST` to `EN`, which describe one piece. */
export interface DstvPart {
  line: number;
  firstComment: string | null;
  headerLines: Field[];
  blocks: Block[];
  hasEnd: boolean;
}

function addLine(part: DstvPart, field: Field, isBlockCode: boolean): void {
  const block = part.blocks.at(-1);
  if (field.text.startsWith('**')) part.firstComment ??= field.text.slice(2).trim();
  else if (isBlockCode && field.text === 'EN') part.hasEnd = true;
  else if (isBlockCode) part.blocks.push({ code: field.text, rows: [] });
  else if (!block) part.headerLines.push(field);
  else if (field.text !== '') block.rows.push(field);
}

export function splitParts(text: string): DstvPart[] {
  const parts: DstvPart[] = [];
  let openPart: DstvPart | null = null;
  let codeIndent = 0;

  for (const { text: lineText, line } of splitLines(text.trimEnd())) {
    const content = lineText.trim();
    const indent = lineText.indexOf(content);
    const isBlockCode: boolean =
      BLOCK_CODE_PATTERN.test(content) &&
      (!openPart || (indent <= codeIndent && openPart.headerLines.length >= POSITIONAL_LINE_COUNT));

    if (isBlockCode && content === 'ST') {
      openPart = { line, firstComment: null, headerLines: [], blocks: [], hasEnd: false };
      parts.push(openPart);
      codeIndent = indent;
    } else if (openPart) {
      addLine(openPart, { text: content, line }, isBlockCode);
      if (openPart.hasEnd) openPart = null;
    }
  }
  return parts;
}
