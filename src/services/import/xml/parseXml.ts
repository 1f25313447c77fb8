import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { ImportError } from '../issues';
import type { ImportContext } from '../types';

import type { XmlElement } from './xmlElement';

/** A node as the parser returns it: its name maps to its child nodes, or `#text` to its text. */
type OrderedNode = Record<string | symbol, unknown>;

/** An element with its range in the text that it was parsed from. */
interface ParsedElement extends XmlElement {
  startIndex: number;
  endIndex: number;
  children: ParsedElement[];
}

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';
const METADATA_KEY = XMLParser.getMetaDataSymbol() as symbol;

/** These hold most of a file's bytes and no piece, so their content is not parsed. */
const SKIPPED_NAMES = ['DrawingData', 'ExcludedAssemblies', 'Transformations', 'plans'];

/** Each format repeats one of these. They are parsed one by one, so that Cancel need not wait. */
const RECORD_NAMES = ['AssemblyPart', 'mainpart', 'Part', 'piece', 'Row'];
const DEFERRED_NAMES = [...SKIPPED_NAMES, ...RECORD_NAMES];

function createParser(unparsedNames: string[]): XMLParser {
  return new XMLParser({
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
    stopNodes: unparsedNames.map((name) => `..${name}`),
  });
}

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

function convertNodes(nodes: OrderedNode[], getLine: (index: number) => number): ParsedElement[] {
  return nodes
    .filter((node) => !(TEXT_KEY in node))
    .map((node) => {
      const [name] = Object.keys(node).filter((key) => key !== ATTRIBUTES_KEY);
      const childNodes = node[name] as OrderedNode[];
      const { startIndex, endIndex } = node[METADATA_KEY] as ParsedElement;
      return {
        name,
        line: getLine(startIndex),
        startIndex,
        endIndex,
        attributes: node[ATTRIBUTES_KEY] ?? {},
        children: convertNodes(childNodes, getLine),
        text: childNodes.map((child) => child[TEXT_KEY] ?? '').join(''),
      };
    });
}

function validateXml(xml: string, firstLine: number): void {
  const validation = XMLValidator.validate(xml);
  if (validation === true) return;
  // For elements that are still open at the end, the validator reports line 1.
  const isTruncated = validation.err.code === 'InvalidXml' && validation.err.line === 1;
  const line = isTruncated ? xml.trimEnd().split('\n').length : validation.err.line;
  throw new ImportError({ code: 'MALFORMED_XML', line: firstLine + line - 1 });
}

function parseElements(parser: XMLParser, xml: string, firstLine: number): ParsedElement[] {
  try {
    return convertNodes(parser.parse(xml), createLineCounter(xml, firstLine));
  } catch {
    // Only the validator names the line.
    validateXml(xml, firstLine);
    throw new ImportError({ code: 'MALFORMED_XML', line: firstLine });
  }
}

function listDeferredElements(elements: ParsedElement[]): ParsedElement[] {
  return elements.flatMap((element) =>
    DEFERRED_NAMES.includes(element.name) ? element : listDeferredElements(element.children),
  );
}

/** Replaces each of `elements` by an empty one, and keeps the line numbers of the rest. */
function emptyElements(xml: string, elements: ParsedElement[]): string {
  const sections = elements.map(({ name, startIndex, endIndex }, index) => {
    const lineEnds = xml.slice(startIndex, endIndex).replace(/[^\n]+/g, '');
    return `${xml.slice(elements[index - 1]?.endIndex ?? 0, startIndex)}${lineEnds}<${name}/>`;
  });
  return sections.join('') + xml.slice(elements.at(-1)?.endIndex ?? 0);
}

/** Returns the root element. Refuses a document that is not well-formed or that defines entities. */
export async function parseXml(text: string, context: ImportContext): Promise<XmlElement> {
  if (text.includes('<!ENTITY')) throw new ImportError({ code: 'XML_ENTITIES' });
  const xml = text.trimStart();
  const firstLine = text.slice(0, text.length - xml.length).split('\n').length;

  const [root] = parseElements(createParser(DEFERRED_NAMES), xml, firstLine);
  const deferredElements = listDeferredElements(root?.children ?? []);
  await context.yieldControl();
  validateXml(emptyElements(xml, deferredElements), firstLine);

  const recordParser = createParser(SKIPPED_NAMES);
  for (const record of deferredElements.filter(({ name }) => RECORD_NAMES.includes(name))) {
    await context.yieldControl();
    const recordXml = xml.slice(record.startIndex, record.endIndex);
    validateXml(recordXml, record.line);
    if (record.text) Object.assign(record, parseElements(recordParser, recordXml, record.line)[0]);
  }
  return root;
}
