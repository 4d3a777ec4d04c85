/**
 * @typedef {object} TimelineEntry
 * @property {string} key
 * @property {"day"|"message"|"event"|"note"} type
 * @property {string} time
 * @property {object} [record] absent for a day
 */

const toMessageEntry = (message) => ({
  key: message.id,
  type: "message",
  time: message.receivedAt ?? message.sentAt,
  order: message.sequence ?? Number.MAX_SAFE_INTEGER,
  record: message,
});

const toAnnotationEntry = (type) => (record) => ({
  key: `${type}:${record.id}`,
  type,
  time: record.createdAt,
  order: record.afterSequence + 0.5,
  record,
});

/**
 * Orders a case's messages, events and notes, with an entry before each new day.
 * Messages with no `sequence` are still in the outbox, and come last.
 * @returns {TimelineEntry[]}
 */
export function buildTimeline({ messages, events = [], notes = [] }) {
  const entries = [
    ...messages.map(toMessageEntry),
    ...events.map(toAnnotationEntry("event")),
    ...notes.map(toAnnotationEntry("note")),
  ].sort(
    (a, b) => a.order - b.order || Date.parse(a.time) - Date.parse(b.time),
  );

  const days = new Set();
  return entries.flatMap((entry) => {
    const day = new Date(entry.time).toDateString();
    if (days.has(day)) return entry;
    days.add(day);
    return [{ key: day, type: "day", time: entry.time }, entry];
  });
}
