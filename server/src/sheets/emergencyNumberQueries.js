const CORRECTION_COLUMNS = "country, numbers, updated_at";

export const listCorrections = (db, orgId) =>
  db.queryRows(
    `SELECT ${CORRECTION_COLUMNS} FROM emergency_number_corrections
     WHERE org_id = $1 ORDER BY country`,
    [orgId],
  );

export const saveCorrection = (db, orgId, { country, numbers }, now) =>
  db.queryRow(
    `INSERT INTO emergency_number_corrections (org_id, country, numbers, updated_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (org_id, country) DO UPDATE SET numbers = $3, updated_at = $4
     RETURNING ${CORRECTION_COLUMNS}`,
    [orgId, country, JSON.stringify(numbers), now],
  );

export const deleteCorrection = (db, orgId, country) =>
  db.query(
    "DELETE FROM emergency_number_corrections WHERE org_id = $1 AND country = $2",
    [orgId, country],
  );
