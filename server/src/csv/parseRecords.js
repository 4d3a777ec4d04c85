import { Readable } from "node:stream";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { parse } from "csv-parse";
import { ApiError } from "../http/ApiError.js";

// Requests from travellers are served between two chunks.
const CHUNK_BYTES = 1024;

// Normalisation takes quadratic time on a run of combining marks.
const MAX_NORMALIZED_LENGTH = 300;

const normalizeValue = (value) =>
  value.length > MAX_NORMALIZED_LENGTH ? value : value.normalize("NFC");

const PARSE_OPTIONS = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
  on_record: (values, info) => ({
    line: info.records + info.empty_lines,
    values: values.map((value) => normalizeValue(value.trim())),
  }),
};

async function* splitIntoChunks(text) {
  const bytes = Buffer.from(text);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await yieldToEventLoop();
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

/**
 * Parses the first `limit` records of CSV text. Other options go to csv-parse.
 * @returns {Promise<{line: number, values: string[]}[]>}
 */
export async function parseRecords(text, { limit, ...options }) {
  const parser = parse({ ...PARSE_OPTIONS, ...options });
  try {
    return await Readable.from(splitIntoChunks(text))
      .pipe(parser)
      .take(limit)
      .toArray();
  } catch (error) {
    const line = error.records + error.empty_lines + 1;
    throw new ApiError("invalid", `Line ${line} has an unmatched quote (")`, {
      reason: "unmatched_quote",
      line,
    });
  }
}
