import { STATUS_BY_ERROR_CODE } from "@portolan/rules/errors.js";

/** An error that is the caller's to see. Commands print its message. */
export class ApiError extends Error {
  name = "ApiError";

  /**
   * @param {keyof STATUS_BY_ERROR_CODE} code
   * @param {string} message
   * @param {object} [details] merged into the reply's `error`, such as `fields`
   */
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** Returns `record`, or throws 404 when it is null. */
export function requireFound(record, recordName) {
  if (!record) throw new ApiError("not_found", `${recordName} not found`);
  return record;
}

/** A 400 for one field, in the shape that parseInput gives. */
export const createFieldError = (field, problem) =>
  new ApiError("invalid", `${field}: ${problem}`, {
    fields: { [field]: problem },
  });
