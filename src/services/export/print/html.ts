import { escapeMarkup } from '@/utils/markup';

/** HTML or SVG in which all text is already escaped. */
export interface Markup {
  source: string;
}

/** `false`, `null` and `undefined` render as nothing. */
export type HtmlValue = Markup | string | number | false | null | undefined | HtmlValue[];

/** For the app's own SVG and CSS. `source` must hold no unescaped text of the user's. */
export function trustMarkup(source: string): Markup {
  return { source };
}

function renderValue(value: HtmlValue): string {
  if (typeof value === 'string') return escapeMarkup(value);
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  return Array.isArray(value) ? value.map(renderValue).join('') : value.source;
}

/** A template tag that escapes every interpolated value that is not `Markup`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  let source = literals[0];
  for (let index = 0; index < values.length; index++) {
    source += renderValue(values[index]) + literals[index + 1];
  }
  return trustMarkup(source);
}
