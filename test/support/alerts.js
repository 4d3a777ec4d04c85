import assert from "node:assert/strict";

/** A valid body for `POST /alerts`. */
export const createAlertInput = (fields) => ({
  country: "KE",
  category: "security",
  severity: 2,
  title: "Protest closes city centre roads",
  body: "Avoid the business district until the evening.",
  ...fields,
});

/** Publishes an alert as `admin` and returns it. */
export async function publishTestAlert(admin, fields) {
  const { status, body } = await admin.post(
    "/alerts",
    createAlertInput(fields),
  );
  assert.equal(status, 200, body.error?.message);
  return body;
}

export const followCountries = (member, ...followedCountries) =>
  member.patch("/me", { followedCountries });

export async function listAlertTitles(member, path = "/alerts?country=KE") {
  const { body } = await member.get(path);
  return body.items.map((alert) => alert.title);
}
