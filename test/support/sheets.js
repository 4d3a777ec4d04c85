import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

export const buildSheet = (fields) => ({
  country: "KE",
  kind: "security",
  phase: "before",
  locale: "en",
  title: "Approved hotels",
  bodyMarkdown: "Book through the **travel desk**.",
  ...fields,
});

/** Saves a new sheet through the API and returns it. */
export async function createSheet(admin, fields) {
  const { status, body } = await admin.put(
    `/sheets/${randomUUID()}`,
    buildSheet(fields),
  );
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}
