import { parseXml, XmlElement } from "@rgrove/parse-xml";

const MAX_DOCUMENT_BYTES = 5 * 1024 * 1024;
const MAX_DECLARATION_BYTES = 200;
const DECLARED_ENCODING = /^\s*<\?xml[^>]*encoding\s*=\s*["']([\w.-]+)/;

/** Collects a file or HTTP body, and stops reading as soon as it exceeds the size limit. */
export async function readDocumentBytes(stream) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_DOCUMENT_BYTES) {
      throw new Error(`document exceeds ${MAX_DOCUMENT_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Returns the root element of `bytes`, read in the encoding that the document declares. */
export function parseDocument(bytes) {
  const declaration = bytes.toString("latin1", 0, MAX_DECLARATION_BYTES);
  const encoding = DECLARED_ENCODING.exec(declaration)?.[1];
  try {
    const text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
    return parseXml(text.trim()).root;
  } catch (cause) {
    // The parser's later lines quote the document.
    const [reason] = cause.message.split("\n");
    throw new Error(`invalid XML: ${reason}`, { cause });
  }
}

/** The element's name without its namespace prefix, which each publisher chooses. */
export const getLocalName = (element) => element.name.split(":").at(-1);

export const listChildren = (element, localName) =>
  element.children.filter(
    (child) => child instanceof XmlElement && getLocalName(child) === localName,
  );

/** The trimmed text of each non-empty child named `localName`. */
export const listTexts = (element, localName) =>
  listChildren(element, localName)
    .map((child) => child.text.trim())
    .filter(Boolean);

export const findText = (element, localName) =>
  listTexts(element, localName)[0];
