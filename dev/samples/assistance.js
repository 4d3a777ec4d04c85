import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@portolan/rules/durations.js";

/** Sends `[sender, minutesAgo, fields]` entries to a new case, and returns its path. */
async function createConversation(clock, entries) {
  const path = `/cases/${randomUUID()}`;
  for (const [sender, minutesAgo, fields] of entries) {
    const { sequence } = await sender.request("POST", `${path}/messages`, {
      id: randomUUID(),
      sentAt: new Date(clock.now() - minutesAgo * MINUTE_MS),
      ...fields,
    });
    await sender.request("POST", `${path}/read`, { sequence });
  }
  return path;
}

/** The server stamps arrivals with the present; this moves them to when they were written. */
const backdateCases = (db) =>
  db.query(`
    UPDATE case_messages SET received_at = sent_at;
    UPDATE case_events e SET created_at = (
      SELECT max(sent_at) FROM case_messages
      WHERE case_id = e.case_id AND sequence <= e.after_sequence + 1);
    UPDATE cases c SET (opened_at, closed_at, waiting_since) = (
      SELECT min(sent_at),
        max(sent_at) FILTER (WHERE c.closed_at IS NOT NULL AND sequence = c.last_sequence),
        max(sent_at) FILTER (WHERE c.waiting_since IS NOT NULL AND sequence = c.last_sequence)
      FROM case_messages WHERE case_id = c.id);
  `);

export async function loadSampleCases({ context: { db, clock }, members }) {
  const { traveller, operator, marc, priya, sam, yann } = members;

  const lastMonth = (30 * DAY_MS) / MINUTE_MS;
  const closedPath = await createConversation(clock, [
    [
      traveller,
      lastMonth,
      {
        text: "My connection in Istanbul is cancelled and the desk is closed.",
        lat: 41.2622,
        lng: 28.7278,
        accuracyM: 35,
        batteryPct: 44,
      },
    ],
    [
      operator,
      lastMonth - 3,
      {
        text: "You are on the 07:40 tomorrow, and a room is booked at the airport hotel.",
      },
    ],
    [traveller, lastMonth - 20, { text: "Checked in. Thank you!" }],
  ]);
  await operator.request("POST", `${closedPath}/read`, { sequence: 3 });
  await operator.request("POST", `${closedPath}/close`, {
    outcome: "Flight rebooked and hotel arranged.",
  });

  await createConversation(clock, [
    [
      yann,
      48,
      {
        text: "J’ai 39 de fièvre depuis hier soir. Où consulter ?",
        lat: 14.6937,
        lng: -17.4441,
        accuracyM: 20,
        batteryPct: 71,
      },
    ],
    [
      marc,
      46,
      {
        text: "Un médecin passe à votre hôtel dans l’heure. Je vous rappelle ensuite.",
      },
    ],
  ]);

  const accidentPath = await createConversation(clock, [
    [
      sam,
      9,
      {
        text: "Our car was hit at a junction. The other driver wants cash.",
        lat: -3.2312,
        lng: 40.1021,
        accuracyM: 18,
        batteryPct: 38,
      },
    ],
    [
      operator,
      8,
      {
        text: "I can see where you are. Is anyone hurt? Stay in the car and pay nothing.",
      },
    ],
    [
      sam,
      4,
      {
        kind: "position",
        lat: -3.2175,
        lng: 40.1191,
        accuracyM: 12,
        batteryPct: 36,
      },
    ],
    [sam, 3, { text: "Nobody is hurt. We drove to the police station." }],
  ]);
  await operator.request("POST", `${accidentPath}/notes`, {
    id: randomUUID(),
    text: "Rental company told. Their agent calls back within 20 minutes.",
  });

  await createConversation(clock, [
    [
      priya,
      1,
      {
        text: "Need help. My bag was taken outside the hotel, with my passport.",
        lat: -1.2649,
        lng: 36.8028,
        accuracyM: 12,
        batteryPct: 8,
      },
    ],
  ]);

  await backdateCases(db);
}
