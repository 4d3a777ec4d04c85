import { randomUUID } from "node:crypto";
import { getCountryName } from "@portolan/rules/countries/names.js";
import { travellerMessageSchema } from "@portolan/rules/schemas/assistance.js";
import { listUserIdsByRole } from "../accounts/queries.js";
import { addTravellerMessage } from "../assistance/addTravellerMessage.js";
import { publishHelpRequest } from "./frames.js";
import { helpRequestMail } from "./mailTemplates.js";
import { ROLL_CALL_TEXT } from "./rollCallText.js";

function getCaseMessageContent({ traveller: { locale }, person, answer }) {
  const isPositionUpdate = person.status === "need_help" && answer.position;
  if (isPositionUpdate) return { kind: "position" };

  const { caseMessage } = ROLL_CALL_TEXT[locale];
  const countryName = getCountryName(person.country, locale);
  const text = answer.watcher
    ? caseMessage.marked(countryName, answer.note)
    : caseMessage.own(countryName);
  return { kind: "text", text };
}

async function openCase(context, tx, request) {
  const { traveller, answer } = request;
  const message = travellerMessageSchema.parse({
    id: randomUUID(),
    sentAt: answer.answeredAt,
    ...answer.position,
    ...getCaseMessageContent(request),
  });
  const { caseId } = await addTravellerMessage(
    context,
    tx,
    traveller,
    randomUUID(),
    message,
  );
  return caseId;
}

/**
 * Notifies the watchers of a `need_help` answer and, where the plan has
 * assistance, writes it in the traveller's case.
 * @param {{status, nameIndex, country}} request.person before this answer
 * @returns {Promise<{notifiedWatcherCount: number, caseId: string|null}>}
 */
export async function escalateHelpRequest(context, tx, request) {
  const { traveller, person, answer } = request;
  const watcherIds = await listUserIdsByRole(tx, traveller.orgId, "watcher");
  if (person.status !== "need_help") {
    await context.mail.enqueue(tx, helpRequestMail, watcherIds, {
      rollCallId: answer.rollCallId,
      nameIndex: person.nameIndex,
    });
    await publishHelpRequest(tx, traveller, answer.rollCallId);
  }

  // A watcher can mark someone whose role has changed since they were asked.
  const canOpenCase =
    traveller.role === "traveller" && traveller.features.assistance;
  const caseId = canOpenCase ? await openCase(context, tx, request) : null;
  return { notifiedWatcherCount: watcherIds.length, caseId };
}
