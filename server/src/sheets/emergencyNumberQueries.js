const CORRECTION_COLUMNS = "country, numbers, updated_at";

export const listCorrections = (db, orgId) =>
  db.queryRows(
    `SELECT ${CORRECTION_COLUMNS} FROM emergency_number_corrections
     WHERE org_id = $1 ORDER BY country`,
    [orgId],
  );

export const findCorrection = (db, orgId, country) =>
  db.queryRow(
    `SELECT ${CORRECTION_COLUMNS} FROM emergency_number_corrections
     WHERE org_id = $1 AND country = $2`,
    [orgId, country],
  );

export const saveCorrection = (db, orgId, { country, numbers }, now) =>
  db.queryRow(
    `INSERT INTO emergency_number_corrections (org_id, country, numbers, updated_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (org_id, country) DO UPDATE SET numbers = $3, updated_at = $4
     RETURNING ${CORRECTION_COLUMNS}`,
    [orgId, country, JSON.stringify(numbers), now],
  );

/** @returns {Promise<boolean>} false when there was none */
export async function deleteCorrection(db, orgId, country) {
  const { rowCount } = await db.query(
    "DELETE FROM emergency_number_corrections WHERE org_id = $1 AND country = $2",
    [orgId, country],
  );
  return rowCount > 0;
}
