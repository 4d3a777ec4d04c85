export const EVENT_CHANNEL = "portolan_events";

/**
 * Publishes an event to every server process when `tx` commits.
 * NOTIFY fails at 8,000 bytes, so pass large records by id.
 */
export const publishEvent = (tx, type, data) =>
  tx.query("SELECT pg_notify($1, $2)", [
    EVENT_CHANNEL,
    JSON.stringify({ type, data }),
  ]);

const IDS_PER_EVENT = 150;

/** Publishes `{ids}` in as many events as the NOTIFY size limit requires. */
export async function publishIds(tx, type, ids) {
  for (let index = 0; index < ids.length; index += IDS_PER_EVENT) {
    await publishEvent(tx, type, {
      ids: ids.slice(index, index + IDS_PER_EVENT),
    });
  }
}
