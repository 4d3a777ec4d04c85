import { fixSchema } from "@portolan/rules/schemas/tracking.js";
import * as z from "zod";

const compiledFixSchema = z.compile(fixSchema);

/** Moves future fixes to `now`, 1 ms apart so that their order is kept. */
function clampFutureFixes(fixes, now) {
  fixes
    .filter((fix) => fix.time > now)
    .sort((a, b) => b.time - a.time)
    .forEach((fix, index) => (fix.time = now - index));
}

/**
 * Validates each fix alone.
 * @param {unknown[]} inputs
 * @param {Date} now
 * @returns {{fixes: object[], rejected: {id: string|null, code: "invalid"}[]}}
 *   each of `fixes` has `time`, its `recordedAt` in epoch ms
 */
export function parseFixes(inputs, now) {
  const fixes = [];
  const rejected = [];
  for (const input of inputs) {
    const { success, data: fix } = compiledFixSchema.safeParse(input);
    if (success) {
      fix.time = Date.parse(fix.recordedAt);
      fixes.push(fix);
    } else {
      const id = typeof input?.id === "string" ? input.id : null;
      rejected.push({ id, code: "invalid" });
    }
  }
  clampFutureFixes(fixes, now.getTime());
  return { fixes, rejected };
}
