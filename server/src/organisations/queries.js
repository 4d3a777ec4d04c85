export const insertOrganisation = (db, { name, assistancePhone }) =>
  db.queryRow(
    `INSERT INTO organisations (name, assistance_phone) VALUES ($1, $2)
     RETURNING id, name, assistance_phone`,
    [name, assistancePhone],
  );

export const findOrganisation = (db, id) =>
  db.queryRow(
    "SELECT id, name, assistance_phone FROM organisations WHERE id = $1",
    [id],
  );

export const listOrganisations = (db) =>
  db.queryRows(
    "SELECT id, name, assistance_phone FROM organisations ORDER BY name",
  );

export const updateOrganisation = (db, id, { name, assistancePhone }) =>
  db.query(
    `UPDATE organisations
     SET name = coalesce($2, name), assistance_phone = coalesce($3, assistance_phone)
     WHERE id = $1`,
    [id, name, assistancePhone],
  );

export async function listSignedInUserIds(db, orgId) {
  const rows = await db.queryRows(
    `SELECT id FROM users u
     WHERE org_id = $1
       AND EXISTS (SELECT FROM devices WHERE user_id = u.id AND revoked_at IS NULL)`,
    [orgId],
  );
  return rows.map((row) => row.id);
}
