export const findOrganisation = (db, id) =>
  db.queryRow(
    "SELECT id, name, assistance_phone FROM organisations WHERE id = $1",
    [id],
  );

export const listOrganisations = (db) =>
  db.queryRows(
    "SELECT id, name, assistance_phone FROM organisations ORDER BY name",
  );

export const updateOrganisation = (db, { id, name, assistancePhone }) =>
  db.query(
    "UPDATE organisations SET name = $2, assistance_phone = $3 WHERE id = $1",
    [id, name, assistancePhone],
  );
