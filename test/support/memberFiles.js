import { randomUUID } from "node:crypto";

/** Returns a members CSV file of `rowCount` new people. */
export function createMemberFile(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const key = randomUUID().slice(0, 13);
    const phone = `+3363998${String(index % 10_000).padStart(4, "0")}`;
    return `${key}@example.com,Member ${key},traveller,fr,${phone},yes`;
  });
  return ["email,name,role,language,phone,tracking", ...rows].join("\n");
}

export const importMemberFile = (admin, file, query = "") =>
  admin.post(`/members/import${query}`, file, { "Content-Type": "text/csv" });
