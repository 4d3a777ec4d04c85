import { DatabaseUnavailableError } from "../db/createDatabase.js";
import { ApiError } from "./ApiError.js";

/** Maps any thrown error to the one that the caller sees, logging unexpected ones. */
export function toApiError(error, log) {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError("unavailable", "The database is unavailable");
  }
  if (error.type === "entity.too.large") {
    return new ApiError("too_large", `Body exceeds ${error.limit} bytes`);
  }
  if (error.type === "entity.parse.failed") {
    return new ApiError("invalid", "Body is not a valid JSON object");
  }
  // Express and its body parsers put a 4xx status on malformed requests.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError("invalid", error.message);
  }
  log.error({ err: error }, "unexpected error");
  return new ApiError("internal", "Internal server error");
}
