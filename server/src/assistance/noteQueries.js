import { PAGE_SIZE, toPage } from "../http/pagination.js";

const SELECT_NOTES = `
  SELECT n.id, n.case_id, n.after_sequence, n.author_id, n.text, n.created_at,
    u.display_name AS author_name
  FROM case_notes n LEFT JOIN users u ON u.id = n.author_id`;

export const findNote = (db, noteId) =>
  db.queryRow(`${SELECT_NOTES} WHERE n.id = $1`, [noteId]);

export async function listNotes(db, caseId, [createdAt, id] = []) {
  const rows = await db.queryRows(
    `${SELECT_NOTES}
     WHERE n.case_id = $1
       AND ($2::timestamptz IS NULL OR (n.created_at, n.id) > ($2, $3::uuid))
     ORDER BY n.created_at, n.id LIMIT ${PAGE_SIZE + 1}`,
    [caseId, createdAt, id],
  );
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

/** @returns {Promise<boolean>} false when the note's id is taken */
export async function insertNote(tx, caseId, authorId, note, now) {
  const { rowCount } = await tx.query(
    `INSERT INTO case_notes (case_id, after_sequence, id, author_id, text, created_at)
     SELECT id, last_sequence, $2, $3, $4, $5 FROM cases WHERE id = $1
     ON CONFLICT (id) DO NOTHING`,
    [caseId, note.id, authorId, note.text, now],
  );
  return rowCount > 0;
}
