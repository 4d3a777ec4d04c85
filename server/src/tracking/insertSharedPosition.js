/**
 * Stores a position shared with assistance as a fix with no session. A repeat
 * of the same `id` changes nothing.
 * @param {{id, lat, lng, accuracyM, batteryPct, recordedAt: Date}} position
 */
export const insertSharedPosition = (db, userId, position) =>
  db.query(
    `INSERT INTO location_fixes (
       id, user_id, lat, lng, accuracy_m, battery_pct, recorded_at)
     VALUES ($1, (SELECT id FROM users WHERE id = $2 FOR KEY SHARE), $3, $4, $5, $6, $7)
     ON CONFLICT DO NOTHING`,
    [
      position.id,
      userId,
      position.lat,
      position.lng,
      position.accuracyM,
      position.batteryPct,
      position.recordedAt,
    ],
  );
