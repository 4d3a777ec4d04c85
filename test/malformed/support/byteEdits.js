import fc from "fast-check";
import { edgeText } from "./edgeValues.js";

/** A few insertions, deletions and truncations, which apply to bytes of any length. */
export const byteEdits = fc.array(
  fc.record({
    offset: fc.nat(),
    deleteCount: fc.constantFrom(0, 0, 1, 1, 2, 16, Infinity),
    insertion: fc.oneof(edgeText, fc.uint8Array({ maxLength: 2 })),
  }),
  { minLength: 1, maxLength: 2 },
);

/** @param {string|Buffer} content */
export function applyByteEdits(content, edits) {
  let bytes = Buffer.from(content);
  for (const { offset, deleteCount, insertion } of edits) {
    const start = offset % (bytes.length + 1);
    bytes = Buffer.concat([
      bytes.subarray(0, start),
      Buffer.from(insertion),
      bytes.subarray(start + deleteCount),
    ]);
  }
  return bytes;
}
