import { createTable } from './createTable';
import type { Table } from './types';

const ENTITIES: Record<string, string> = { nbsp: ' ', quot: '"', amp: '&', lt: '<', gt: '>' };

export function isHtml(leadingText: string): boolean {
  return /^\s*</.test(leadingText) && /<(html|head|body|tr)[\s>]/i.test(leadingText);
}

function extractText(markup: string): string {
  return markup
    .replace(/<[^<>]*>/g, ' ')
    .replace(/&(?:(nbsp|quot|amp|lt|gt)|#(\d{1,4}));/g, (_, name?: string, code?: string) =>
      name ? ENTITIES[name] : String.fromCharCode(Number(code)),
    );
}

/** Reads the HTML that Tekla saves as `.xls`. It is not well-formed, so no XML parser accepts it. */
export function parseHtmlTable(html: string): Table {
  const rowMarkups = html.split(/<tr\b[^<>]*>/i).slice(1);
  return createTable(
    rowMarkups.map((rowMarkup, index) => {
      const cellMarkups = rowMarkup
        .split(/<\/tr/i)[0]
        .split(/<t[dh]\b[^<>]*>/i)
        .slice(1);
      return { line: index + 1, cells: cellMarkups.map(extractText) };
    }),
  );
}
