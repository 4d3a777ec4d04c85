import { buildTimeline } from "./buildTimeline";

const toTimestamp = (day, hour) => new Date(2027, 0, day, hour).toISOString();
const buildMessage = (sequence, receivedAt = toTimestamp(8, 12)) => ({
  id: `m${sequence}`,
  sequence,
  receivedAt,
});
const listLabels = (records) =>
  buildTimeline(records).map(({ type, key }) => (type === "day" ? type : key));

test("events and notes follow the message that they name, in time order", () => {
  const labels = listLabels({
    messages: [buildMessage(1), buildMessage(2)],
    events: [{ id: 1, afterSequence: 1, createdAt: toTimestamp(8, 14) }],
    notes: [{ id: 1, afterSequence: 1, createdAt: toTimestamp(8, 13) }],
  });
  expect(labels).toEqual(["day", "m1", "note:1", "event:1", "m2"]);
});

test("a queued message comes after those stored since it was written", () => {
  const queued = { id: "queued", sentAt: toTimestamp(8, 9) };
  expect(listLabels({ messages: [buildMessage(1), queued] })).toEqual([
    "day",
    "m1",
    "queued",
  ]);
});

test("each local day starts with a day entry", () => {
  const messages = [
    buildMessage(1, toTimestamp(8, 23)),
    buildMessage(2, toTimestamp(9, 0)),
  ];
  expect(listLabels({ messages })).toEqual(["day", "m1", "day", "m2"]);
});
