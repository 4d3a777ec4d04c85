import pino from "pino";

// SQLSTATE class 22 (data exception) quotes the offending value in its message.
const DATA_EXCEPTION = /^22...$/;

/** Keeps an allow-list of fields, since driver errors also carry row values. */
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    message: DATA_EXCEPTION.test(error.code) ? undefined : error.message,
    frames: error.stack?.split("\n").filter((line) => /^\s+at /.test(line)),
  };
}

/** Creates the JSON logger. Never pass it a token, a position or a user's text. */
export const createLogger = (level, destination) =>
  pino({ level, serializers: { err: serializeError } }, destination);
