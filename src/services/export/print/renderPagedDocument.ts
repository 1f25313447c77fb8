import type { PrintFonts } from '@/services/device/types';
import { joinDetails } from '@/services/i18n/localizer';
import { sumBy } from '@/utils/collections';

import type { ExportContext } from '../document';

import { html } from './html';
import { CONTENT_HEIGHT } from './metrics';
import { type Block, paginate, type Section } from './paginate';
import { renderDocument } from './renderDocument';
import { PAGED_STYLES, PRINT_COLORS } from './styles';
import { type Column, renderRow } from './table';

const FOOTER_CLEARANCE = 8;
const HEADER_COLUMNS: Column[] = [{}, { width: 190, className: 'number' }];
const FOOTER_COLUMNS: Column[] = [
  { width: 76, className: 'strong' },
  { className: 'secondary' },
  { width: 120, className: 'number strong' },
];

const LOGO = html`<svg class="logo" width="13" height="13" viewBox="0 0 100 100">
  <rect width="100" height="100" rx="22" fill="${PRINT_COLORS.ink}" />
  <path d="M15 35H58.5L43.5 65H15ZM74.5 35H85V65H59.5Z" fill="${PRINT_COLORS.paper}" />
  <path d="M72 17H79L46 83H39Z" fill="${PRINT_COLORS.accent}" />
</svg>`;

interface PagedContent {
  /** The kind of document, such as "Cutting plan". */
  title: string;
  projectName: string;
  /** What the document covers. */
  subtitle: string;
  /** How to read the figures. It stands in the footer. */
  legend: string;
  sections: Section[];
  styles?: string;
}

function renderHeader({ projectName, title, subtitle }: PagedContent, date: string): Block[] {
  const titleStyle = {
    textSize: 'title',
    spacing: 0,
    className: 'strong',
    maxLineCount: 3,
  } as const;
  const subtitleStyle = {
    textSize: 'small',
    spacing: 10,
    className: 'page-header',
    maxLineCount: 3,
  } as const;
  return [
    renderRow(HEADER_COLUMNS, [projectName, title], titleStyle),
    renderRow(HEADER_COLUMNS, [subtitle, date], subtitleStyle),
  ];
}

function renderFooter(legend: string, pageLabel: string): Block {
  const cells = [[html`${LOGO}Kerfbar`], legend, [html`${pageLabel}`]];
  return renderRow(FOOTER_COLUMNS, cells, { textSize: 'caption', spacing: 12 });
}

/** Lays `sections` out on portrait pages that each show the project, the date and their number. */
export function renderPagedDocument(
  content: PagedContent,
  { localizer, timestamp }: ExportContext,
  fonts: PrintFonts,
): string {
  const { title, projectName, legend, sections, styles = '' } = content;
  const header = renderHeader(content, localizer.formatDate(timestamp));
  const frameHeight = sumBy([...header, renderFooter(legend, '')], ({ height }) => height);
  const bodies = paginate(sections, CONTENT_HEIGHT - frameHeight - FOOTER_CLEARANCE);
  const pages = bodies.map((body, index) => {
    const pageLabel = localizer.t('report.page', { number: index + 1, total: bodies.length });
    return html`<header>${header.map(({ markup }) => markup)}</header>
      <main>${body.map(({ markup }) => markup)}</main>
      <footer>${renderFooter(legend, pageLabel).markup}</footer>`;
  });
  return renderDocument({
    title: joinDetails(projectName, title),
    language: localizer.language,
    orientation: 'portrait',
    fonts,
    styles: PAGED_STYLES + styles,
    pages,
  });
}
