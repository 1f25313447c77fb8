import type { Field } from '../fields';

import { expandAssemblies } from './assemblies';
import { createTable } from './createTable';
import { isTotalRow } from './dataRows';
import { parseHeading } from './groupMaterial';
import { findHeaderRow, getColumnRole, MAX_HEADER_ROW_COUNT } from './header';
import type { Table, TableRow } from './types';

/** In characters; several times the width of a printed page. */
const MAX_REPORT_WIDTH = 500;

/** Words that single spaces join. */
const PHRASE_PATTERN = /\S+(?: \S+)*/g;
/** A word, with the size, fraction or unit that belongs to it: `IPE 200`, `5 1/4"`, `Length (mm)`. */
const WORD_PATTERN =
  /(?:(?:IP[EN]|HE[ABM]|UP[EN]|[RSC]HS) )?\S+(?:(?<=')(?: -)? \d[^\s/]*(?=\s|$))?(?: \d+\/\d\S*)?(?: [([]\S+| [cm]?m\b)?/g;

interface Span {
  text: string;
  start: number;
  end: number;
}

function findSpans(text: string, pattern: RegExp, offset = 0): Span[] {
  return [...text.slice(0, MAX_REPORT_WIDTH).matchAll(pattern)].map((match) => ({
    text: match[0],
    start: offset + match.index,
    end: offset + match.index + match[0].length,
  }));
}

/** Splits a header line. One space joins `Cut Length`, but separates `Qty Profile`. */
function findLabelSpans(text: string): Span[] {
  return findSpans(text, PHRASE_PATTERN).flatMap((phrase) => {
    const words = findSpans(phrase.text, WORD_PATTERN, phrase.start);
    const roles = new Set(words.map((word) => getColumnRole(word.text)));
    const valueRoles = (['length', 'quantity', 'profile', 'grade'] as const).filter((role) =>
      roles.has(role),
    );
    return valueRoles.length >= 2 ? words : [phrase];
  });
}

function toRow(line: number, spans: Span[]): TableRow {
  return { line, cells: spans.map(({ text }) => text) };
}

export function findAlignedHeader(lines: readonly Field[]): ReturnType<typeof findHeaderRow> {
  const leadingLines = lines.slice(0, MAX_HEADER_ROW_COUNT);
  return findHeaderRow(leadingLines.map(({ line, text }) => toRow(line, findLabelSpans(text))));
}

/** Puts each word under the label that it overlaps most, or else under the nearest. */
function splitUnderLabels({ text, line }: Field, labels: Span[]): TableRow {
  const words = findSpans(text, WORD_PATTERN);
  // A line typed with single spaces has no alignment to go by.
  if (words.length === labels.length && !text.trim().includes('  ')) return toRow(line, words);

  const columns = labels.map((): Span[] => []);
  for (const word of words) {
    const overlaps = labels.map(
      ({ start, end }) => Math.min(end, word.end) - Math.max(start, word.start),
    );
    columns[overlaps.indexOf(Math.max(...overlaps))].push(word);
  }
  const cells = columns.map((spans) =>
    spans.length > 0 ? text.slice(spans[0].start, spans.at(-1)?.end) : '',
  );
  return { line, cells };
}

/** Equal for the title lines of every page, whatever their page number and time. */
function getTitleKey({ text }: Field): string {
  return text.replace(/\d+/g, '0').replace(/\s+/g, '');
}

function splitWithoutHeader({ text, line }: Field): TableRow {
  return toRow(line, findSpans(text, text.trim().includes('  ') ? PHRASE_PATTERN : WORD_PATTERN));
}

/**
 * Reads space-aligned text, such as a Tekla report. `lines` are those with content, so a gap in
 * their numbers is a blank or ruled line.
 */
export function parseAlignedText(lines: readonly Field[]): Table {
  const { index } = findAlignedHeader(lines);
  if (index === null) return createTable(lines.map(splitWithoutHeader));

  const labels = findLabelSpans(lines[index].text);
  const titleKeys = new Set(
    lines
      .slice(0, index + 1)
      .filter(({ text }) => /[^\d\s]/.test(text) && !parseHeading(text.trim()))
      .map(getTitleKey),
  );
  // The line directly above the header can hold the first words of its labels.
  const titleRows = lines
    .slice(0, index)
    .map((field) =>
      field.line === lines[index].line - 1
        ? splitUnderLabels(field, labels)
        : { line: field.line, cells: [field.text.trim()] },
    );
  const rows = lines
    .slice(index + 1)
    // The line below the header may hold units; any other line without a digit is a caption.
    .filter(
      (field, offset) =>
        (offset === 0 || /\d/.test(field.text)) && !titleKeys.has(getTitleKey(field)),
    )
    .filter(({ text, line }) => !isTotalRow({ line, cells: [text.trim()] }))
    .map((field) => splitUnderLabels(field, labels));
  const table = expandAssemblies(toRow(lines[index].line, labels), rows);
  return { ...table, rows: [...titleRows, ...table.rows] };
}
