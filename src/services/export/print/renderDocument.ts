import type { PageOrientation, PrintFonts } from '@/services/device/types';
import type { Language } from '@/services/model/appSettings';

import { html, type Markup, trustMarkup } from './html';

export const PX_PER_MM = 96 / 25.4;

/**
 * iOS shrinks content to fit and Android does not, so only the full paper width scales alike on
 * both. The height is 1 mm short of the paper, or rounding adds a blank page after each one.
 */
export const PAGE_SIZES: Record<PageOrientation, { widthMm: number; heightMm: number }> = {
  portrait: { widthMm: 210, heightMm: 296 },
  landscape: { widthMm: 297, heightMm: 209 },
};

interface DocumentContent {
  title: string;
  language: Language;
  orientation: PageOrientation;
  fonts: PrintFonts;
  /** CSS. A page is a `.page` element with no padding. */
  styles: string;
  pages: Markup[];
}

function renderFontFace(base64: string, weight: number): string {
  return `@font-face {
    font-family: 'IBM Plex Sans';
    font-weight: ${weight};
    src: url(data:font/ttf;base64,${base64}) format('truetype');
  }`;
}

function renderBaseStyles({ fonts, orientation }: DocumentContent): string {
  const { widthMm, heightMm } = PAGE_SIZES[orientation];
  return `
    ${renderFontFace(fonts.regular, 400)}
    ${renderFontFace(fonts.medium, 500)}
    ${renderFontFace(fonts.semibold, 600)}
    @page { size: A4 ${orientation}; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body {
      width: ${widthMm}mm;
      font-family: 'IBM Plex Sans', sans-serif;
      color: #14181F;
      background: #FFFFFF;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    .page { position: relative; width: ${widthMm}mm; height: ${heightMm}mm; overflow: hidden; }
    .page + .page { break-before: page; }
  `;
}

/** Renders a self-contained HTML document of fixed A4 pages. */
export function renderDocument(content: DocumentContent): string {
  const { title, language, styles, pages } = content;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${trustMarkup(renderBaseStyles(content) + styles)}
        </style>
      </head>
      <body>
        ${pages.map((page) => html`<section class="page">${page}</section>`)}
      </body>
    </html>`.source;
}
