// Pieces as people type them in a message: `4 x 2500`, `B1 2500 x4`, `2 de 3,1 m IPE 200`.
import { isDesignation } from '@/services/sections/isDesignation';

import type { Field } from '../fields';

import { createTable } from './createTable';
import { parseHeading } from './groupMaterial';
import { COUNT_WORDS } from './readRow';
import type { Table, TableRow } from './types';

const COLUMNS = { mark: 0, length: 1, quantity: 2, profile: 3, grade: 4 };
const MAX_ITEM_LENGTH = 120;
/** Of two bare numbers the smaller is the quantity. Outside these bounds the user confirms it. */
const MAX_EVIDENT_QUANTITY = 99;
const MIN_EVIDENT_LENGTH = 300;

const UNIT = ` ?(?:[cm]?m|mts?|m[eè]t[a-z]+|in|ft)\\b`;
const NUMBER = `\\d+(?:[.,]\\d+)*(?:${UNIT}|'(?:[\\d /-]*\\d"?)?|(?:[ -]\\d+/\\d+)?")?`;
const SIGN = '[x×*@]|of|at|de|com|con|[aà]';
const SEPARATOR = ` ?(?:(${COUNT_WORDS})\\.? ?(?:${SIGN})?|${SIGN}) ?`;
const ITEM_PATTERN = new RegExp(
  `^(?:(.+?)[ :–-]* )??(${NUMBER})${SEPARATOR}(${NUMBER})(?: ?(${COUNT_WORDS}))?(?: [ –-]*(?:de |e[mn] )?(\\D.*))?$`,
  'i',
);
const LENGTH_PATTERN = new RegExp(`^${NUMBER}$`, 'i');
const MARK_PATTERN = /^([A-Z]|[A-Z]{1,3}-?\d+[A-Z]?)$/i;
/** A bullet, a list number, the `[time] sender:` of a chat, or closing punctuation. */
const DECORATION_PATTERN = /^([-–•*]|\d+[.)]|\[[^\]]*\][^:]*:) |[,;.]$/g;
const INTEGER_PATTERN = /^\d+$/;

interface Item {
  mark: string;
  profile: string;
  grade: string;
  length: string;
  quantity: string;
  /** Where the quantity stands when only the sizes of the numbers tell it from the length. */
  guessedQuantityIndex: number | null;
}

interface MessageLine extends Field {
  items: Item[];
}

function parseItem(text: string): Item | null {
  const match = text.length <= MAX_ITEM_LENGTH && !parseHeading(text) && ITEM_PATTERN.exec(text);
  if (!match) return null;
  const [, prefix = '', first, firstCountWord, second, secondCountWord, suffix] = match;
  // In `IPE 80 x 2500` the first number belongs to the section.
  if (isDesignation(`${prefix} ${first}`)) return null;

  const labels = [prefix, suffix].filter(Boolean);
  const mark = labels.find((label) => MARK_PATTERN.test(label) && !parseHeading(label));
  const material = labels.map(parseHeading).find(Boolean);
  if ([mark, material].filter(Boolean).length < labels.length) return null;

  const numbers = [first, second];
  const canBeQuantity = [
    INTEGER_PATTERN.test(first) && !secondCountWord,
    INTEGER_PATTERN.test(second) && !firstCountWord,
  ];
  const isGuessed = canBeQuantity.every(Boolean);
  const isQuantityFirst = isGuessed ? Number(first) <= Number(second) : canBeQuantity[0];
  const quantityIndex = isQuantityFirst ? 0 : 1;
  return {
    mark: mark ?? '',
    profile: material?.profile ?? '',
    grade: material?.grade ?? '',
    length: numbers[1 - quantityIndex],
    quantity: numbers[quantityIndex],
    guessedQuantityIndex: isGuessed ? quantityIndex : null,
  };
}

/** Returns the items of a line, or none unless all of it is understood. */
function parseItems(text: string): Item[] {
  const items = text.split(/[,;] | (?:\+|and|et?|y) /).map(parseItem);
  return items.every((item) => item !== null) ? items : [];
}

/** A line without items stands as a length, so that it is read as one, as a heading, or reported. */
function buildRows({ line, text, items }: MessageLine): TableRow[] {
  if (items.length === 0) return [{ line, cells: ['', text] }];
  return items.map(({ mark, length, quantity, profile, grade }) => ({
    line,
    cells: [mark, length, quantity, profile, grade],
  }));
}

/** One writer keeps to one order, so every guessed item takes the same `quantityIndex`. */
function alignOrder(item: Item, quantityIndex: number | null): Item {
  if (item.guessedQuantityIndex === null || item.guessedQuantityIndex === quantityIndex)
    return item;
  return { ...item, length: item.quantity, quantity: item.length };
}

/** A line without a digit is a greeting or a remark. */
function parseLines(lines: readonly Field[]): MessageLine[] {
  return lines
    .filter(({ text }) => /\d/.test(text))
    .map((field) => {
      const text = field.text.trim().replace(/\s+/g, ' ').replace(DECORATION_PATTERN, '');
      return { line: field.line, text, items: parseItems(text) };
    });
}

/** Whether most lines are items, headings or lone lengths, and none is a spreadsheet's row. */
export function isMessage(leadingLines: readonly Field[]): boolean {
  if (leadingLines.some(({ text }) => text.trim().includes('\t'))) return false;
  const lines = parseLines(leadingLines);
  const phraseCount = lines.filter(
    ({ text, items }) => items.length > 0 || parseHeading(text),
  ).length;
  const lengthCount = lines.filter(({ text }) => LENGTH_PATTERN.test(text)).length;
  return phraseCount > 0 && phraseCount + lengthCount > lines.length / 2;
}

export function parseMessage(allLines: readonly Field[]): Table {
  const lines = parseLines(allLines);
  const guessedItems = lines
    .flatMap(({ items }) => items)
    .filter((item) => item.guessedQuantityIndex !== null);
  const quantityIndex = guessedItems.at(0)?.guessedQuantityIndex ?? null;
  const rows = lines.flatMap((line) =>
    buildRows({ ...line, items: line.items.map((item) => alignOrder(item, quantityIndex)) }),
  );
  const isCertain = guessedItems.every(
    ({ guessedQuantityIndex, quantity, length }) =>
      guessedQuantityIndex === quantityIndex &&
      Number(quantity) <= MAX_EVIDENT_QUANTITY &&
      Number(length) >= MIN_EVIDENT_LENGTH,
  );
  return { ...createTable(rows), columnGuess: { columns: COLUMNS, isCertain } };
}
