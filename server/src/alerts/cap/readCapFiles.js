import { createReadStream } from "node:fs";
import { parseCapItems } from "./parseCapItems.js";
import { readDocumentBytes } from "./xml.js";

const LINKED_ENTRY_REASON =
  'entry only links to its message: subscribe with "alert feed add"';

async function readCapFile(filePath) {
  const bytes = await readDocumentBytes(createReadStream(filePath));
  return parseCapItems(bytes, filePath).map((item) =>
    item.link ? { source: item.source, reason: LINKED_ENTRY_REASON } : item,
  );
}

/**
 * Reads CAP files and saved feeds without using the network. An unreadable file
 * becomes a skipped item; it is an error only when no file is readable.
 * @returns {Promise<import("./parseCapItems.js").CapItem[]>}
 */
export async function readCapFiles(filePaths) {
  const itemsByFile = [];
  const failures = [];
  for (const source of filePaths) {
    try {
      itemsByFile.push(await readCapFile(source));
    } catch (error) {
      failures.push({ source, reason: error.message });
    }
  }
  if (itemsByFile.length === 0) {
    throw new Error(
      failures.map(({ source, reason }) => `${source}: ${reason}`).join("\n"),
    );
  }
  return [...failures, ...itemsByFile.flat()];
}
