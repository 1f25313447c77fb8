// Lines are broken here and not by the browser, so that every height is known before rendering.
import { measureText } from '@/services/drawing/shapes/text';

const ELLIPSIS = '…';
const LINE_BREAK_PATTERN = /[\r\n]+/;

export interface TextBox {
  width: number;
  fontSize: number;
  maxLineCount: number;
}

/** Returns the longest start of `text` that fits, and at least one character. */
function takeFittingText(text: string, width: number, fontSize: number): string {
  let fittingText = '';
  let usedWidth = 0;
  for (const character of text) {
    usedWidth += measureText(character, fontSize);
    if (usedWidth > width && fittingText !== '') break;
    fittingText += character;
  }
  return fittingText;
}

/** Prefers a space, then a hyphen, and otherwise breaks inside a word. */
function findBreakIndex(text: string, maxIndex: number): number {
  if (maxIndex === text.length) return maxIndex;
  const candidates = [text.lastIndexOf(' ', maxIndex), text.lastIndexOf('-', maxIndex - 1) + 1];
  return candidates.find((index) => index > 1) ?? maxIndex;
}

/** Stops one line past `maxLineCount`, which is enough to tell that the text is too long. */
function wrapParagraph(paragraph: string, { width, fontSize, maxLineCount }: TextBox): string[] {
  if (measureText(paragraph, fontSize) <= width) return [paragraph];
  const lines: string[] = [];
  let rest = paragraph.trim();
  while (rest !== '' && lines.length <= maxLineCount) {
    const lineLength = findBreakIndex(rest, takeFittingText(rest, width, fontSize).length);
    lines.push(rest.slice(0, lineLength));
    rest = rest.slice(lineLength).trimStart();
  }
  return lines;
}

/** Returns lines that fit `box`. Text past its last line becomes `…`. */
export function wrapText(text: string, box: TextBox): string[] {
  const { width, fontSize, maxLineCount } = box;
  const lines = LINE_BREAK_PATTERN.test(text)
    ? text.split(LINE_BREAK_PATTERN).flatMap((paragraph) => wrapParagraph(paragraph, box))
    : wrapParagraph(text, box);
  if (lines.length <= maxLineCount) return lines;

  const lastLineWidth = width - measureText(ELLIPSIS, fontSize);
  const lastLine = takeFittingText(lines[maxLineCount - 1], lastLineWidth, fontSize);
  return [...lines.slice(0, maxLineCount - 1), lastLine + ELLIPSIS];
}

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Returns the largest font size, up to `maxFontSize`, at which `text` fits on one line. */
export function fitFontSize(text: string, width: number, maxFontSize: number): number {
  return Math.min(maxFontSize, Math.floor(width / measureText(text, 1)));
}
