import { roundLength } from '@/utils/units';

import { type Field, readQuantity, requireLength, splitLines } from '../fields';
import { ImportError } from '../issues';
import type { PieceList } from '../types';

import { collectTimberPieces } from './timberPieces';
import type { Processing, TimberPart } from './types';

const DEFAULT_TEXT_HEIGHT_MM = 20;
const ENTRY_PATTERN = /^([A-Z]+)\s*:(.*)$/;
const PARAMETER_PATTERN = /(P\d+):\s*("[^"]*"|\S+)/g;

/** The `KEY: value` lines of a part or of one processing. */
type Entries = Map<string, Field>;

interface PartSection {
  line: number;
  entries: Entries;
  processings: Entries[];
}

export function isBtl(leadingText: string): boolean {
  return /^[ \t]*VERSION\s*:\s*"?BTL/m.test(leadingText);
}

function unquote(text: string): string {
  return text.replace(/"/g, '').trim();
}

/** Returns the `[PART]` sections. Raw parts and composites are stock and groups, not pieces. */
function splitParts(text: string): PartSection[] {
  const parts: PartSection[] = [];
  let part: PartSection | null = null;
  for (const { text: lineText, line } of splitLines(text)) {
    const content = lineText.trim();
    if (content.startsWith('[')) {
      part = content === '[PART]' ? { line, entries: new Map(), processings: [] } : null;
      if (part) parts.push(part);
    }
    const entry = ENTRY_PATTERN.exec(content);
    if (!part || !entry) continue;
    if (entry[1] === 'PROCESSKEY') part.processings.push(new Map());
    (part.processings.at(-1) ?? part.entries).set(entry[1], { text: entry[2].trim(), line });
  }
  return parts;
}

/** Reads a scaled integer. The minus sign can follow the padding, as in `000-1710`. */
function parseScaled(text: string, scale: number): number | null {
  const digits = text.replace(/^0+-/, '-');
  return /^[+-]?\d{1,15}$/.test(digits) ? Number(digits) / scale : null;
}

function readProcessing(entries: Entries, scale: number): Processing | null {
  const key = /^(\d)-(\d{3})-(\d+)/.exec(entries.get('PROCESSKEY')?.text ?? '');
  if (!key || entries.has('REFERENCEPLANE')) return null;
  const [, group, number, side] = key;
  const matches = [...(entries.get('PROCESSPARAMETERS')?.text ?? '').matchAll(PARAMETER_PATTERN)];
  const parameters = new Map(matches.map(([, name, value]) => [name, value]));
  const getValue = (name: string, defaultValue = 0): number =>
    parseScaled(parameters.get(name) ?? '', scale) ?? defaultValue;

  const point = { side: Number(side), xMm: getValue('P01'), yMm: getValue('P02') };
  const angleDeg = getValue('P06', 90);
  const inclinationDeg = getValue('P07', 90);
  const text = unquote(parameters.get('P15') ?? '');

  switch (`${group}-${number}`) {
    case '1-010':
    case '2-010': {
      const end = group === '1' ? 'end' : 'start';
      return { type: 'END_CUT', ...point, end, depthMm: getValue('P03'), angleDeg, inclinationDeg };
    }
    case '3-030':
    case '4-030':
      return {
        type: 'LAP',
        ...point,
        end: group === '3' ? 'end' : 'start',
        lengthMm: getValue('P12'),
        nearYMm: point.yMm,
        farYMm: point.yMm + (getValue('P14') || Infinity),
        depthMm: getValue('P11'),
        angleDeg,
        isLevel: inclinationDeg === 90 && getValue('P08') === 0,
      };
    case '3-040':
    case '4-040':
      // P03 places the hole in an end face.
      if (getValue('P03') !== 0) return null;
      return { type: 'DRILLING', ...point, depthMm: getValue('P11'), diameterMm: getValue('P12') };
    case '3-060':
    case '4-060':
    case '4-061':
      if (text)
        return { type: 'TEXT', ...point, text, heightMm: DEFAULT_TEXT_HEIGHT_MM, angleDeg: 0 };
      return { type: 'MARKING', ...point, angleDeg: 90, lengthMm: null };
    default:
      return null;
  }
}

function readPart({ line, entries, processings }: PartSection, scale: number): TimberPart {
  const getField = (key: string): Field => entries.get(key) ?? { text: '', line };
  const getText = (key: string): string => unquote(getField(key).text);
  const getSize = (key: string): number => roundLength(parseScaled(getText(key), scale) ?? 0);
  return {
    mark: getText('SINGLEMEMBERNUMBER') || getText('DESIGNATION'),
    grade: getText('TIMBERGRADE') || getText('MATERIAL'),
    lengthMm: requireLength(getSize('LENGTH'), getField('LENGTH')),
    quantity: readQuantity(getField('COUNT')),
    heightMm: getSize('HEIGHT'),
    widthMm: getSize('WIDTH'),
    processings: processings
      .filter((processing) => processing.get('PROCESS')?.text !== 'NO')
      .map((processing) => readProcessing(processing, scale)),
  };
}

export function parseBtl(text: string): PieceList {
  const scaleUnit = /^[ \t]*SCALEUNIT[ \t]*:[ \t]*0*(\d)[ \t]*$/m.exec(text);
  if (!scaleUnit) throw new ImportError({ code: 'MISSING_SCALE_UNIT' });
  const scale = 10 ** Number(scaleUnit[1]);
  return collectTimberPieces(splitParts(text), (part) => readPart(part, scale));
}
