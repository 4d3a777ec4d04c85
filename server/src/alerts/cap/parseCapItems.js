import { createHash } from "node:crypto";
import { parseCapMessage } from "./parseCapMessage.js";
import { findText, getLocalName, listChildren, parseDocument } from "./xml.js";

/**
 * @typedef {object} CapItem A file or feed entry. It has one of `message`, `link` and `reason`.
 * @property {string} source names the item in reports
 * @property {import("./parseCapMessage.js").CapMessage} [message]
 * @property {string} [link] where its CAP message is
 * @property {string} [entryKey] with `link`; changes when the feed's entry changes
 * @property {string} [reason] why it cannot be imported
 */

function parseAlertElement(element, source) {
  try {
    return { source, message: parseCapMessage(element) };
  } catch (error) {
    return { source, reason: error.message };
  }
}

/** Prefers a link typed as CAP, then GDACS's `<cap>`, then the entry's main link. */
function findCapLink(entry) {
  const links = [
    ...listChildren(entry, "link"),
    ...listChildren(entry, "enclosure"),
  ].map((element) => element.attributes);
  const typedLink = links.find(({ type }) => type?.includes("cap+xml"));
  const mainLink = links.find(
    ({ href, rel = "alternate" }) => href && rel === "alternate",
  );
  return (
    typedLink?.href ??
    typedLink?.url ??
    findText(entry, "cap") ??
    findText(entry, "link") ??
    mainLink?.href
  );
}

function parseEntry(entry, source) {
  const [embeddedAlert] = [entry, ...listChildren(entry, "content")].flatMap(
    (parent) => listChildren(parent, "alert"),
  );
  if (embeddedAlert) return parseAlertElement(embeddedAlert, source);

  const link = findCapLink(entry);
  if (!link) return { source, reason: "entry has no CAP message and no link" };
  const entryKey = createHash("sha256")
    .update(link)
    .update(entry.text)
    .digest("base64url");
  return { source, link, entryKey };
}

function listEntries(root) {
  switch (getLocalName(root)) {
    case "feed":
      return listChildren(root, "entry");
    case "rss":
      return listChildren(root, "channel").flatMap((channel) =>
        listChildren(channel, "item"),
      );
    default:
      throw new Error(
        `root element is <${root.name}>, not <alert>, <feed> or <rss>`,
      );
  }
}

/**
 * Reads a CAP message, or an Atom or RSS feed of them. Throws when `bytes` is neither.
 * @returns {CapItem[]}
 */
export function parseCapItems(bytes, source) {
  const root = parseDocument(bytes);
  if (getLocalName(root) === "alert") return [parseAlertElement(root, source)];
  return listEntries(root).map((entry, index) =>
    parseEntry(entry, `${source}, entry ${index + 1}`),
  );
}
