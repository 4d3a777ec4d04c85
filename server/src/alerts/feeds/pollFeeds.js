import { MINUTE_MS } from "@portolan/rules/durations.js";
import { importCapItems } from "../cap/importCapItems.js";
import { claimFeeds, savePollResult } from "./queries.js";
import { readFeed } from "./readFeed.js";

// Longer than a poll can last, and shorter than the five-minute schedule.
const MIN_POLL_INTERVAL_MS = 2 * MINUTE_MS;

async function pollFeed(context, feed) {
  const { db, clock } = context;
  const { id, url } = feed;
  try {
    const { items, readEntryKeys } = await readFeed(feed, clock);
    const report = await importCapItems(context, items, feed);
    await savePollResult(db, id, { error: null, readEntryKeys });
    return { id, url, ...report };
  } catch ({ message: error }) {
    await savePollResult(db, id, { error, readEntryKeys: feed.readEntryKeys });
    return { id, url, error, skippedItems: [] };
  }
}

/**
 * Polls the feeds not polled since `cutoff`. One feed's failure does not affect another.
 * @returns for each feed, its `id` and `url` with importCapItems's report or an `error`
 */
export async function pollFeeds(context, cutoff) {
  const feeds = await claimFeeds(context.db, cutoff, context.clock.now());
  return Promise.all(feeds.map((feed) => pollFeed(context, feed)));
}

/** The scheduled poll. It logs a feed by id, since its URL may hold an access key. */
export async function pollDueFeeds(context, now) {
  const reports = await pollFeeds(
    context,
    new Date(now - MIN_POLL_INTERVAL_MS),
  );
  for (const { id: feedId, url, error, skippedItems, ...counts } of reports) {
    if (error) {
      context.log.warn({ feedId, error }, "alert feed failed");
    } else {
      const skipped = skippedItems.map(
        ({ source, reason }) => `${source.replace(url, "feed")}: ${reason}`,
      );
      context.log.info({ feedId, ...counts, skipped }, "alert feed polled");
    }
  }
}
