import {
  listMemberDifferences,
  mergeMemberChanges,
} from "@portolan/rules/members.js";
import { changeMembers } from "./changeMembers.js";
import { addMembers } from "./invitations.js";
import { listMembers, lockMembers } from "./queries.js";
import { readMemberFile } from "./readMemberFile.js";

const EMAIL_TAKEN_PLAN = { action: "error", errors: [{ code: "email_taken" }] };

/** Adds to each row what the organisation and the earlier rows hold for its email. */
async function matchRows(db, orgId, rows) {
  const firstLineByEmail = new Map();
  for (const { line, fields } of rows) {
    if (fields.email && !firstLineByEmail.has(fields.email)) {
      firstLineByEmail.set(fields.email, line);
    }
  }
  const emails = [...firstLineByEmail.keys()];
  const members = await listMembers(db, orgId, { emails });
  const memberByEmail = new Map(
    members.map((member) => [member.email, member]),
  );

  return rows.map((row) => ({
    ...row,
    member: memberByEmail.get(row.fields.email),
    firstLine: firstLineByEmail.get(row.fields.email),
  }));
}

function findConflict({ line, firstLine, fields, member }, actor) {
  if (firstLine !== line) return { code: "duplicate", line: firstLine };
  if (!member && !fields.displayName) {
    return { code: "required", column: "displayName" };
  }
  // This also keeps a file from removing the last admin.
  if (member?.id === actor.id && fields.role && fields.role !== "admin") {
    return { code: "own_role" };
  }
  return null;
}

/** Returns the row's `action`, with its `errors` or `changes`. */
function planRow(row, actor) {
  const { fields, member, errors } = row;
  if (errors.length > 0) return { action: "error", errors };
  const conflict = findConflict(row, actor);
  if (conflict) return { action: "error", errors: [conflict] };
  if (!member) return { action: "create", role: fields.role ?? "traveller" };

  const changes = listMemberDifferences(
    member,
    mergeMemberChanges(member, fields),
  );
  return changes.length > 0
    ? { action: "update", changes }
    : { action: "unchanged" };
}

const filterByAction = (rows, action) =>
  rows.filter(({ plan }) => plan.action === action);

/**
 * Only the insert finds an email that another organisation uses, so a dry run
 * cannot be used to look up its members.
 * @returns `rows`, each with the plan that was carried out
 */
async function applyRows(context, tx, actor, rows) {
  const newMembers = filterByAction(rows, "create").map(({ fields, plan }) => ({
    locale: actor.locale,
    ...fields,
    role: plan.role,
  }));
  const changeRequests = filterByAction(rows, "update").map(
    ({ member, fields }) => ({ member, changes: fields }),
  );
  const addedMembers = await addMembers(context, tx, actor, newMembers);
  await changeMembers(context, tx, actor, changeRequests);

  const addedEmails = new Set(addedMembers.map(({ email }) => email));
  return rows.map((row) =>
    row.plan.action === "create" && !addedEmails.has(row.fields.email)
      ? { ...row, plan: EMAIL_TAKEN_PLAN }
      : row,
  );
}

/**
 * Creates and updates members from a CSV file, in one transaction. Rows with an
 * error are skipped; an absent column or an empty cell changes nothing.
 * @param {Buffer} bytes
 */
export async function importMembers(context, actor, bytes, { isDryRun }) {
  const file = await readMemberFile(bytes);
  const rows = await context.db.transaction(async (tx) => {
    await lockMembers(tx, actor.orgId);
    const matchedRows = await matchRows(tx, actor.orgId, file.rows);
    const plannedRows = matchedRows.map((row) => ({
      ...row,
      plan: planRow(row, actor),
    }));
    return isDryRun ? plannedRows : applyRows(context, tx, actor, plannedRows);
  });

  return {
    created: filterByAction(rows, "create").length,
    updated: filterByAction(rows, "update").length,
    unchanged: filterByAction(rows, "unchanged").length,
    errors: filterByAction(rows, "error").length,
    ignoredHeadings: file.ignoredHeadings,
    rows: rows.map(({ line, fields, member, plan }) => ({
      line,
      email: fields.email ?? null,
      displayName: fields.displayName ?? member?.displayName ?? null,
      ...plan,
    })),
  };
}
