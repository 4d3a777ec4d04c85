import { SECOND_MS } from "@portolan/rules/durations.js";
import { parseCapItems } from "../cap/parseCapItems.js";
import { downloadDocument } from "./downloadDocument.js";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const POLL_TIME_LIMIT_MS = 60 * SECOND_MS;
const MAX_DOWNLOADS_PER_POLL = 500;

function parseLinkedDocument(bytes, source) {
  try {
    const item = parseCapItems(bytes, source).find(({ link }) => !link);
    return item ?? { source, reason: "document holds no CAP message" };
  } catch (error) {
    return { source, reason: error.message };
  }
}

/**
 * Downloads a feed and the messages that its new or changed entries link to.
 * A failed or postponed download is tried again at the next poll.
 * @returns {Promise<{items: import("../cap/parseCapItems.js").CapItem[], readEntryKeys: string[]}>}
 */
export async function readFeed(feed, clock) {
  const deadline = clock.now().getTime() + POLL_TIME_LIMIT_MS;
  const downloadFeedDocument = (url) =>
    downloadDocument(url, feed.url, REQUEST_TIMEOUT_MS);
  const entries = parseCapItems(await downloadFeedDocument(feed.url), feed.url);

  const knownKeys = new Set(feed.readEntryKeys);
  const isRead = ({ entryKey }) => knownKeys.has(entryKey);
  const items = entries.filter((entry) => !entry.link);
  const readEntryKeys = entries.filter(isRead).map(({ entryKey }) => entryKey);
  const unreadEntries = entries.filter((entry) => entry.link && !isRead(entry));

  for (const [index, { link, entryKey }] of unreadEntries.entries()) {
    if (index === MAX_DOWNLOADS_PER_POLL || clock.now() >= deadline) {
      const reason = `poll limit reached: ${unreadEntries.length - index} entries are left for the next poll`;
      items.push({ source: feed.url, reason });
      break;
    }
    try {
      items.push(parseLinkedDocument(await downloadFeedDocument(link), link));
      readEntryKeys.push(entryKey);
    } catch (error) {
      items.push({ source: link, reason: error.message });
    }
  }
  return { items, readEntryKeys };
}
