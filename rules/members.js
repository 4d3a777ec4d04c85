import { FEATURES } from "./accounts.js";

export const MAX_MEMBER_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_MEMBER_FILE_ROWS = 100_000;

/** Returns `member` with the defined fields of `changes`; `features` may be partial. */
export const mergeMemberChanges = (member, changes) => ({
  ...member,
  ...Object.fromEntries(
    Object.entries(changes).filter(([, value]) => value !== undefined),
  ),
  features: { ...member.features, ...changes.features },
});

const COMPARED_FIELDS = ["displayName", "role", "locale", "phone", "active"];

/**
 * Compares two states of a member. A feature is a field of its own.
 * @returns {{field: string, from: unknown, to: unknown}[]}
 */
export const listMemberDifferences = (before, after) =>
  [
    ...COMPARED_FIELDS.map((field) => ({
      field,
      from: before[field],
      to: after[field],
    })),
    ...FEATURES.map((field) => ({
      field,
      from: before.features[field],
      to: after.features[field],
    })),
  ].filter(({ from, to }) => from !== to);

/** An active member is deactivated first, so that no single action destroys their records. */
export const canEraseMember = ({ status }) => status !== "active";
