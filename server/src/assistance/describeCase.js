import { listCaseEvents } from "./caseQueries.js";

export async function describeCase(db, user, assistCase) {
  return { ...assistCase, events: await listCaseEvents(db, assistCase.id) };
}
