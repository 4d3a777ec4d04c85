import { randomUUID } from "node:crypto";

export const NAIROBI = { lat: -1.2864, lng: 36.8172 };

/** A valid body for `POST /cases/:id/messages`. */
export const createMessage = (fields) => ({
  id: randomUUID(),
  text: "Need help",
  sentAt: new Date().toISOString(),
  ...fields,
});

export const postMessage = (sender, caseId, fields) =>
  sender.post(`/cases/${caseId}/messages`, createMessage(fields));

/** Sends a traveller's message under a new case id, and returns the real case id. */
export async function openCase(traveller, fields) {
  const { body } = await postMessage(traveller, randomUUID(), fields);
  return body.caseId;
}

export const getCase = async (reader, caseId) =>
  (await reader.get(`/cases/${caseId}`)).body;

export const listMessages = async (reader, caseId) =>
  (await reader.get(`/cases/${caseId}/messages`)).body.items;

/** Appends `messageCount` traveller messages, "Message <sequence>", in one statement. */
export const insertMessages = ({ db, clock }, caseId, messageCount) =>
  db.query(
    `WITH updated AS (
       UPDATE cases SET last_sequence = last_sequence + $2 WHERE id = $1 RETURNING *)
     INSERT INTO case_messages (
       id, case_id, sequence, sender_id, sender_role, kind, text, sent_at, received_at)
     SELECT gen_random_uuid(), id, sequence, user_id, 'traveller', 'text',
       'Message ' || sequence, $3, $3
     FROM updated, generate_series(last_sequence - $2 + 1, last_sequence) sequence`,
    [caseId, messageCount, clock.now()],
  );
