import { randomUUID } from "node:crypto";

/** A valid fix in Nairobi. */
export const createFix = (recordedAt, fields) => ({
  id: randomUUID(),
  lat: -1.2864,
  lng: 36.8172,
  accuracyM: 10,
  batteryPct: 80,
  recordedAt: new Date(recordedAt).toISOString(),
  ...fields,
});

/**
 * Starts a session over HTTP, at an interval of 1 minute unless `fields` differ.
 * @returns its `id`, the `response` to the start, and methods that act as the phone
 */
export async function startSession(traveller, startedAt, fields) {
  const id = randomUUID();
  const path = `/sessions/${id}`;
  const body = { intervalMin: 1, startedAt: new Date(startedAt), ...fields };
  const update = (changes) => traveller.put(path, { ...body, ...changes });
  return {
    id,
    path,
    response: await update(),
    update,
    postFixes: (fixes) => traveller.post(`${path}/fixes`, { fixes }),
  };
}
