import fc from "fast-check";

const NESTING_DEPTH = 20_000;
const UNKNOWN_ID = "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF";

const unstorableText = fc.constantFrom("\0", "a\0b", "\ud800", "a\udc00b");

const unusualText = fc.constantFrom(
  ...["", " ", "\r\n", "\u0301", "\u202e", "😀", "ß", "\ufdfa".repeat(60)],
  ...["%", "_", "\\", "'", '"', "*", ",", "{}", "a:* & !(", "<b>", "=1+1"],
  ...["__proto__", "constructor", "null", "true", "false", "KE", "AQ", "ZZ"],
  ...["x".repeat(201), "x".repeat(4001), UNKNOWN_ID],
);

const dateText = fc.constantFrom(
  ...["2027-02-30", "0000-01-01", "1900-01-01", "2999-12-31", "9999-12-31"],
  "2027-02-30T00:00:00Z",
  "0000-01-01T00:00:00Z",
  "2016-12-31T23:59:60Z",
  "1900-01-01T00:00:00+14:00",
  "2999-12-31T23:59:59-12:00",
  "2020-01-01T00:00:00+23:59",
  "2999-01-01T00:00:00-23:59",
  "+275760-09-13T00:00:00Z",
  `2999-01-01T00:00:00.${"9".repeat(200)}Z`,
);

const numberText = fc.constantFrom(
  ...["0", "-0", "-1", "1", "0.5", "90", "-90", "180", "-180", "32768"],
  ...["2147483647", "2147483648", "9007199254740991", "1e21", "1e39"],
  ...["1e-50", "5e-324", "1e308", "1e999", "-1e999"],
);

const boundsText = fc
  .array(numberText, { minLength: 4, maxLength: 4 })
  .map((numbers) => numbers.join(","));

const structureJson = fc.constantFrom(
  ...["null", "true", "false", "[]", "{}", "[null]", "[[]]", "[{}]"],
  '{"__proto__":{"role":"admin"}}',
  '{"toString":1,"valueOf":1,"length":1e9}',
  "[".repeat(NESTING_DEPTH) + "]".repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${"}".repeat(NESTING_DEPTH)}`,
);

const toJson = (value) => JSON.stringify(value);

/** Text that is invalid in some field, or valid and at a limit. */
export const edgeText = fc.oneof(
  unstorableText,
  { arbitrary: unusualText, weight: 3 },
  { arbitrary: dateText, weight: 2 },
  { arbitrary: numberText, weight: 2 },
  boundsText,
  fc.string({ unit: "binary" }),
);

/** JSON source text, which can hold what JSON.stringify cannot write, such as 1e999. */
export const edgeJson = fc.oneof(
  { arbitrary: edgeText.map(toJson), weight: 2 },
  numberText,
  structureJson,
);

/** JSON that is often of the type that a field expects, and so passes its first check. */
export function getEdgeJsonForField(name, validValue) {
  if (typeof validValue === "number") return fc.oneof(numberText, edgeJson);
  const text = /(At|Date)$/.test(name) ? dateText : unstorableText;
  return fc.oneof(text.map(toJson), { arbitrary: edgeJson, weight: 2 });
}

const sortKeyStart = fc.oneof(
  fc.tuple(dateText.map(toJson)),
  fc.tuple(fc.constant("true"), dateText.map(toJson)),
  fc.tuple(numberText),
  fc.tuple(unstorableText.map(toJson)),
  fc.array(edgeJson, { maxLength: 2 }),
);

/** A well-formed page cursor whose sort key is forged. Most sort keys end with an id. */
export const forgedCursor = fc
  .tuple(sortKeyStart, fc.constantFrom([], [toJson(UNKNOWN_ID)]))
  .map((keys) => Buffer.from(`[${keys.flat()}]`).toString("base64url"));
