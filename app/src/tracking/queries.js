const parseSession = (row) => JSON.parse(row.json);

export async function findLatestSession(database, ownerId) {
  const row = await database.queryRow(
    "SELECT json FROM trackingSessions WHERE ownerId = ? ORDER BY sequence DESC LIMIT 1",
    [ownerId],
  );
  return row && parseSession(row);
}

export async function listStoppedSessions(database, ownerId) {
  const rows = await database.queryRows(
    "SELECT json FROM trackingSessions WHERE ownerId = ? AND stoppedAt IS NOT NULL",
    [ownerId],
  );
  return rows.map(parseSession);
}

export const upsertSession = (tx, trackingSession) =>
  tx.run(
    `INSERT INTO trackingSessions (id, ownerId, stoppedAt, json) VALUES (?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET stoppedAt = excluded.stoppedAt, json = excluded.json`,
    [
      trackingSession.id,
      trackingSession.ownerId,
      trackingSession.stoppedAt,
      JSON.stringify(trackingSession),
    ],
  );

export const insertFix = (tx, sessionId, fix) =>
  tx.run(
    `INSERT INTO trackingFixes (id, sessionId, lat, lng, accuracyM, recordedAt)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [fix.id, sessionId, fix.lat, fix.lng, fix.accuracyM, fix.recordedAt],
  );

export const listFixes = (database, ownerId, sessionId) =>
  database.queryRows(
    `SELECT lat, lng, accuracyM, recordedAt
     FROM trackingFixes JOIN trackingSessions ON trackingSessions.id = sessionId
     WHERE ownerId = ? AND sessionId = ? ORDER BY recordedAt`,
    [ownerId, sessionId],
  );

export const deleteSessionsOfOwner = (database, ownerId) =>
  database.run("DELETE FROM trackingSessions WHERE ownerId = ?", [ownerId]);

export const deleteSessionsStoppedBefore = (database, date) =>
  database.run("DELETE FROM trackingSessions WHERE stoppedAt < ?", [
    date.toISOString(),
  ]);
