import { SaxesParser } from 'saxes';

/** Names of elements and attributes are local: without namespace prefix. */
export type XmlElement = {
  name: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  children: XmlElement[];
  line: number;
};

const MAX_DEPTH = 100;

function getLocalName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** The encoding is that of the byte order mark, or else that of the XML declaration. */
function createDecoder(firstChunk: Buffer) {
  const byteOrderMarks: Partial<Record<string, string>> = {
    fffe: 'utf-16le',
    feff: 'utf-16be',
    efbb: 'utf-8',
  };
  const encoding =
    byteOrderMarks[firstChunk.toString('hex', 0, 2)] ??
    /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(firstChunk.toString('latin1', 0, 200))?.[1];
  return new TextDecoder(encoding, { fatal: true });
}

/** Streams an XML document and yields each element named `elementName`, with its descendants. */
export async function* readXmlElements(
  chunks: AsyncIterable<Buffer>,
  elementName: string,
): AsyncGenerator<XmlElement> {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  const completeElements: XmlElement[] = [];

  parser.on('opentag', (tag) => {
    const name = getLocalName(tag.name);
    if (openElements.length === 0 && name !== elementName) return;
    if (openElements.length === MAX_DEPTH) parser.fail(`more than ${MAX_DEPTH} nested elements.`);
    const attributes = Object.fromEntries(
      Object.entries(tag.attributes).map(([key, value]) => [getLocalName(key), value]),
    );
    const element = { name, attributes, text: '', children: [], line: parser.line };
    openElements.at(-1)?.children.push(element);
    openElements.push(element);
  });
  function appendText(text: string) {
    const element = openElements.at(-1);
    if (element) element.text += text;
  }
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (element && openElements.length === 0) completeElements.push(element);
  });
  parser.on('error', (cause) => {
    throw new Error('The XML is malformed at line and column', { cause });
  });

  let decoder;
  for await (const chunk of chunks) {
    decoder ??= createDecoder(chunk);
    parser.write(decoder.decode(chunk, { stream: true }));
    yield* completeElements.splice(0);
  }
  parser.close();
}

/** Returns the descendants named `name`, in document order. */
export function findElements(element: XmlElement, name: string): XmlElement[] {
  return element.children.flatMap((child) => [
    ...(child.name === name ? [child] : []),
    ...findElements(child, name),
  ]);
}

/** Returns the texts of the descendants at the end of `path`, without the empty ones. */
export function findTexts(element: XmlElement, ...path: string[]): string[] {
  return path
    .reduce((parents, name) => parents.flatMap((parent) => findElements(parent, name)), [element])
    .map(({ text }) => text.replace(/\s+/g, ' ').trim().normalize())
    .filter(Boolean);
}
