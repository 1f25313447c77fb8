import type { Field } from '../fields';

/** An element without namespace prefixes, and the line on which it starts. */
export interface XmlElement {
  name: string;
  line: number;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

/** Returns the elements at a path of names, such as `Project/Parts/Part`. */
export function findElements(parent: XmlElement, path: string): XmlElement[] {
  return path
    .split('/')
    .reduce(
      (elements, name) =>
        elements.flatMap(({ children }) => children.filter((child) => child.name === name)),
      [parent],
    );
}

/** Returns the attribute `name`, or else the text of the child `name`. Empty when neither exists. */
export function getField(element: XmlElement, name: string): Field {
  const attribute = element.attributes[name];
  if (attribute !== undefined) return { text: attribute.trim(), line: element.line };
  const child = element.children.find((candidate) => candidate.name === name);
  return { text: child?.text.trim() ?? '', line: (child ?? element).line };
}

export function getText(element: XmlElement, name: string): string {
  return getField(element, name).text;
}
