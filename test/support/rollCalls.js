import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

const ANSWER_LINK = /http\S+\/roll-call-answer\?\S+/g;

export const buildRollCall = (fields) => ({
  id: randomUUID(),
  country: "KE",
  message: "Explosion reported in Nairobi. Are you safe?",
  ...fields,
});

/** Starts a roll call for Kenya, with `travellers` added by hand, and returns it. */
export async function startRollCall(watcher, travellers, fields) {
  const addedUserIds = travellers.map(({ id }) => id);
  const { status, body } = await watcher.post(
    "/roll-calls",
    buildRollCall({ addedUserIds, ...fields }),
  );
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

export const buildAnswer = (status, fields) => ({
  id: randomUUID(),
  status,
  answeredAt: new Date(),
  ...fields,
});

export const postAnswer = (traveller, rollCall, status, fields) =>
  traveller.post(
    `/roll-calls/${rollCall.id}/answers`,
    buildAnswer(status, fields),
  );

export const buildMark = (traveller, status, note = "Reached by phone") => ({
  id: randomUUID(),
  userId: traveller.id,
  status,
  note,
});

/** The first page of the board. */
export const listBoard = async (watcher, rollCall, query = "") =>
  (await watcher.get(`/roll-calls/${rollCall.id}/people${query}`)).body.items;

export const isRollCallMail = ({ text }) => text.includes("/roll-call-answer?");

/** @returns {{token: string, urlByStatus: Record<string, string>}} */
function readRollCallMail({ text }) {
  const urls = text.match(ANSWER_LINK).map((address) => new URL(address));
  return {
    token: urls[0].searchParams.get("token"),
    urlByStatus: Object.fromEntries(
      urls.map((url) => [url.searchParams.get("status"), url.href]),
    ),
  };
}

export const waitForRollCallLinks = async (server, { email }) =>
  readRollCallMail(await server.waitForMail(email, isRollCallMail));
