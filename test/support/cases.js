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
