import { XMLParser, XMLValidator } from 'fast-xml-parser';

import type { Field } from '../fields';
import { ImportError } from '../issues';

/** An element without namespace prefixes, and the line on which it starts. */
export interface XmlElement {
  name: string;
  line: number;
  attributes: Partial<Record<string, string>>;
  children: XmlElement[];
  text: string;
}

/** A node as the parser returns it: its name maps to its child nodes, or `#text` to its text. */
type OrderedNode = Record<string | symbol, unknown>;

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';
const METADATA_KEY = XMLParser.getMetaDataSymbol() as symbol;

/** These hold most of a file's bytes and no piece, so their content is not parsed. */
const SKIPPED_ELEMENTS = ['DrawingData', 'ExcludedAssemblies', 'Transformations', 'plans'];

const PARSER_OPTIONS = {
  preserveOrder: true,
  captureMetaData: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignorePiTags: true,
  parseTagValue: false,
  // Decodes numeric character references.
  htmlEntities: true,
  jPath: false,
  stopNodes: SKIPPED_ELEMENTS.map((name) => `..${name}`),
};

/** Returns a function from an index in `text` to its line. Indices must not decrease. */
function createLineCounter(text: string, firstLine: number): (index: number) => number {
  let line = firstLine;
  let lineEndIndex = text.indexOf('\n');
  return (index) => {
    while (lineEndIndex >= 0 && lineEndIndex < index) {
      line += 1;
      lineEndIndex = text.indexOf('\n', lineEndIndex + 1);
    }
    return line;
  };
}

function convertNodes(nodes: OrderedNode[], getLine: (index: number) => number): XmlElement[] {
  return nodes
    .filter((node) => !(TEXT_KEY in node))
    .map((node) => {
      const [name] = Object.keys(node).filter((key) => key !== ATTRIBUTES_KEY);
      const childNodes = node[name] as OrderedNode[];
      return {
        name,
        line: getLine((node[METADATA_KEY] as { startIndex: number }).startIndex),
        attributes: node[ATTRIBUTES_KEY] ?? {},
        children: convertNodes(childNodes, getLine),
        text: childNodes.map((child) => child[TEXT_KEY] ?? '').join(''),
      };
    });
}

/** Returns the root element. Refuses a document that is not well-formed or that defines entities. */
export function parseXml(text: string): XmlElement {
  if (text.includes('<!ENTITY')) throw new ImportError({ code: 'XML_ENTITIES' });
  const xml = text.trimStart();
  const firstLine = text.slice(0, text.length - xml.length).split('\n').length;

  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    // For elements that are still open at the end, the validator reports line 1.
    const isTruncated = validation.err.code === 'InvalidXml' && validation.err.line === 1;
    const line = isTruncated ? xml.trimEnd().split('\n').length : validation.err.line;
    throw new ImportError({ code: 'MALFORMED_XML', line: firstLine + line - 1 });
  }
  try {
    const nodes: OrderedNode[] = new XMLParser(PARSER_OPTIONS).parse(xml);
    return convertNodes(nodes, createLineCounter(xml, firstLine))[0];
  } catch {
    throw new ImportError({ code: 'MALFORMED_XML', line: firstLine });
  }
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
