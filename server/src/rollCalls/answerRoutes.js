import {
  appAnswerSchema,
  linkAnswerSchema,
  linkSchema,
} from "@portolan/rules/schemas/rollCalls.js";
import { findUser } from "../accounts/queries.js";
import { hashSecret } from "../accounts/secrets.js";
import { requireFound } from "../http/ApiError.js";
import { parseInput } from "../http/parseInput.js";
import { findOwnRollCall, listOwnOpenRollCalls } from "./peopleQueries.js";
import { findValidLink } from "./queries.js";
import { recordAnswer } from "./recordAnswer.js";

/** The routes of the people who are asked: in the app, and from a mail's link. */
export function addAnswerRoutes(context) {
  const { router, access, db } = context;
  const allowTraveller = access.allowRoles("traveller");

  const saveAnswer = (traveller, answer) =>
    db.transaction(async (tx) => ({
      ...(await recordAnswer(context, tx, traveller, answer)),
      rollCall: await findOwnRollCall(tx, traveller.id, answer.rollCallId),
    }));

  async function authenticateLink(token) {
    const link = await findValidLink(db, hashSecret(token));
    const traveller = requireFound(
      link && (await findUser(db, link.userId)),
      "Link",
    );
    await access.countRequest(traveller.id);
    return { traveller, rollCallId: link.rollCallId };
  }

  router.get("/me/roll-calls", allowTraveller, async (req, res) => {
    const items = await listOwnOpenRollCalls(db, req.user.id);
    res.json({ items, next: null });
  });

  // A closed roll call accepts this too, since the answer may have been given offline.
  router.post("/roll-calls/:id/answers", allowTraveller, async (req, res) => {
    const input = parseInput(appAnswerSchema, req.body);
    const answer = { ...input, rollCallId: req.params.id, source: "app" };
    res.json(await saveAnswer(req.user, answer));
  });

  router.get("/roll-call-link", async (req, res) => {
    const { token } = parseInput(linkSchema, req.query);
    const { traveller, rollCallId } = await authenticateLink(token);
    const { displayName, organisation, features } = traveller;
    res.json({
      displayName,
      organisationName: organisation.name,
      assistancePhone: features.assistance
        ? organisation.assistancePhone
        : null,
      rollCall: await findOwnRollCall(db, traveller.id, rollCallId),
    });
  });

  router.post("/roll-call-link/answers", async (req, res) => {
    const { token, ...input } = parseInput(linkAnswerSchema, req.body);
    const { traveller, rollCallId } = await authenticateLink(token);
    const answer = { ...input, rollCallId, source: "mail" };
    res.json(await saveAnswer(traveller, answer));
  });
}
