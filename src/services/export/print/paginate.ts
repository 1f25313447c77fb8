// iOS has no page margin boxes and repeats no table header, so documents are paginated here.
import { sumBy } from '@/utils/collections';

import { html, type HtmlValue, type Markup } from './html';

/** A group that has to be split starts only where this many of its blocks fit. */
const MIN_LEADING_BLOCK_COUNT = 6;

/** Content that is never split. Like every size in print, `height` is in CSS pixels. */
export interface Block {
  height: number;
  markup: Markup;
}

/** Blocks that stay on one page unless they are longer than a page. */
export interface BlockGroup {
  blocks: Block[];
  /** Returns what precedes the rest of a split group on each later page. */
  renderContinuation?: () => Block[];
  /** Ends each page that a split group goes on from. */
  splitNote?: Block;
}

export interface Section {
  /** Stays with the first group. */
  opening: Block[];
  /** Starts each later page of the section. */
  continuation: Block[];
  /** A section with none is left out. */
  groups: BlockGroup[];
  startsPage?: boolean;
}

/** The element gets `height` as its style, so the layout cannot differ from the pagination. */
export function createBlock(className: string, height: number, content?: HtmlValue): Block {
  // prettier-ignore
  return { height, markup: html`<div class="${className}" style="height:${height}px">${content}</div>` };
}

export function createGap(height: number): Block {
  return createBlock('gap', height);
}

function sumHeights(blocks: Block[]): number {
  return sumBy(blocks, ({ height }) => height);
}

/** Returns the free height that `blocks` need in order to start on a page. */
function getStartHeight(blocks: Block[], maxHeight: number): number {
  const height = sumHeights(blocks);
  return height <= maxHeight ? height : sumHeights(blocks.slice(0, MIN_LEADING_BLOCK_COUNT));
}

export function paginate(sections: Section[], pageHeight: number): Block[][] {
  const pages: Block[][] = [];
  let freeHeight = 0;

  function startPage(headings: Block[]): void {
    pages.push([...headings]);
    freeHeight = pageHeight - sumHeights(headings);
  }

  function appendBlock(block: Block): void {
    pages[pages.length - 1].push(block);
    freeHeight -= block.height;
  }

  function appendGroup(group: BlockGroup, headings: Block[]): void {
    const { blocks, renderContinuation, splitNote } = group;
    let remainingHeight = sumHeights(blocks);
    for (const block of blocks) {
      if (remainingHeight > freeHeight && block.height + (splitNote?.height ?? 0) > freeHeight) {
        if (splitNote) appendBlock(splitNote);
        startPage([...headings, ...(renderContinuation?.() ?? [])]);
      }
      appendBlock(block);
      remainingHeight -= block.height;
    }
  }

  for (const { opening, continuation, groups, startsPage } of sections) {
    if (groups.length === 0) continue;
    const maxGroupHeight = pageHeight - sumHeights(continuation);
    const firstGroupHeight = getStartHeight(groups[0].blocks, maxGroupHeight);
    if (startsPage || sumHeights(opening) + firstGroupHeight > freeHeight) startPage([]);
    appendGroup({ blocks: opening }, continuation);
    for (const group of groups) {
      if (getStartHeight(group.blocks, maxGroupHeight) > freeHeight) startPage(continuation);
      appendGroup(group, continuation);
    }
  }
  return pages;
}
