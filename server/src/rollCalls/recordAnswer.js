import { clampToNow } from "@portolan/rules/fields.js";
import { requireFound } from "../http/ApiError.js";
import {
  findAnswer,
  insertAnswer,
  listNewerAnswers,
  setCurrentAnswer,
} from "./answerQueries.js";
import { escalateHelpRequest } from "./escalateHelpRequest.js";
import { publishAnswer } from "./frames.js";
import { lockPerson } from "./peopleQueries.js";

const NO_ESCALATION = { notifiedWatcherCount: 0, caseId: null };

function normalizeAnswer(input, now) {
  const { lat = null, lng, accuracyM, recordedAt, ...answer } = input;
  const clampTime = (timestamp) => clampToNow(timestamp, now).toISOString();
  const answeredAt = clampTime(answer.answeredAt ?? now.toISOString());
  const position =
    lat === null
      ? null
      : {
          lat,
          lng,
          accuracyM,
          recordedAt: clampTime(recordedAt ?? answeredAt),
        };
  return { ...answer, answeredAt, position };
}

/**
 * Stores an answer of `traveller`, which sets their status unless a newer one
 * exists. A repeat returns the stored answer.
 * @param {object} input a parsed answer with `rollCallId` and `source`; a mark
 *   also has `watcher`. `answeredAt` is the current time by default.
 */
export async function recordAnswer(context, tx, traveller, input) {
  const person = requireFound(
    await lockPerson(tx, traveller.id, input.rollCallId),
    "Roll call participant",
  );
  const now = context.clock.now();
  const answer = { ...normalizeAnswer(input, now), userId: traveller.id };
  const repeatedAnswer = await findAnswer(tx, answer);
  if (repeatedAnswer) return repeatedAnswer;

  const newerAnswers = await listNewerAnswers(tx, answer);
  // A watcher's newer mark was made without knowing of this request, so only
  // the traveller's own newer answer cancels the escalation.
  const shouldEscalate =
    answer.status === "need_help" &&
    newerAnswers.every(({ source }) => source === "watcher");
  const escalation = shouldEscalate
    ? await escalateHelpRequest(context, tx, { traveller, person, answer })
    : NO_ESCALATION;

  const storedAnswer = await insertAnswer(
    tx,
    { ...answer, ...escalation },
    now,
  );
  if (newerAnswers.length === 0) {
    await setCurrentAnswer(tx, answer);
    await publishAnswer(tx, traveller, answer.rollCallId);
  }
  return storedAnswer;
}
