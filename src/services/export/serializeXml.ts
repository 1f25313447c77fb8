import { XMLBuilder } from 'fast-xml-parser';

import type { BuilderElement } from './pieceListXml';

/** The builder escapes quotes itself. */
const UNSAFE_CHARACTER_PATTERN = /[&<>\u0000-\u001F\uFFFE\uFFFF]/g;

/** XML 1.0 has no reference for any other control character, so those become spaces. */
const REFERENCES: Partial<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

const BUILDER_OPTIONS = {
  format: true,
  ignoreAttributes: false,
  suppressBooleanAttributes: false,
  suppressEmptyNode: true,
  // Machining is most of a file. Inside a stop node the builder tracks no paths, which is much
  // faster, but it also neither indents nor escapes. So `escapeStrings` escapes the whole tree.
  stopNodes: ['kerfbar.pieces.piece'],
  processEntities: false,
};

function getReference(character: string): string {
  return REFERENCES[character] ?? ' ';
}

function escapeStrings(element: BuilderElement): void {
  for (const name in element) {
    const value = element[name];
    if (typeof value === 'string') {
      element[name] = value.replace(UNSAFE_CHARACTER_PATTERN, getReference);
    } else if (Array.isArray(value)) {
      value.forEach(escapeStrings);
    } else if (typeof value === 'object') {
      escapeStrings(value as BuilderElement);
    }
  }
}

/** Mutates `document`: its strings are escaped in place. */
export function serializeXml(document: BuilderElement): string {
  escapeStrings(document);
  return new XMLBuilder(BUILDER_OPTIONS).build(document);
}
