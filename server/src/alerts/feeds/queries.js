const FEED_COLUMNS = "id, url, country, min_severity, polled_at, last_error";

/** Adds a feed. Adding its URL again replaces its options and rereads its entries. */
export const saveFeed = (db, { url, country, minSeverity }) =>
  db.queryRow(
    `INSERT INTO alert_feeds (url, country, min_severity) VALUES ($1, $2, $3)
     ON CONFLICT (url) DO UPDATE SET country = $2, min_severity = $3, read_entry_keys = '{}'
     RETURNING ${FEED_COLUMNS}`,
    [url, country, minSeverity],
  );

export const listFeeds = (db) =>
  db.queryRows(`SELECT ${FEED_COLUMNS} FROM alert_feeds ORDER BY url`);

export const deleteFeed = (db, id) =>
  db.queryRow(
    `DELETE FROM alert_feeds WHERE id = $1 RETURNING ${FEED_COLUMNS}`,
    [id],
  );

/** Stamps and returns the feeds not polled since `cutoff`, so that one process polls each. */
export const claimFeeds = (db, cutoff, now) =>
  db.queryRows(
    `UPDATE alert_feeds SET polled_at = $2
     WHERE polled_at IS NULL OR polled_at <= $1
     RETURNING ${FEED_COLUMNS}, read_entry_keys`,
    [cutoff, now],
  );

export const savePollResult = (db, id, { error, readEntryKeys }) =>
  db.query(
    "UPDATE alert_feeds SET last_error = $2, read_entry_keys = $3 WHERE id = $1",
    [id, error, readEntryKeys],
  );
