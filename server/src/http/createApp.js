import { SECOND_MS } from "@portolan/rules/durations.js";
import { API_REPLY_HEADER } from "@portolan/rules/errors.js";
import { idSchema } from "@portolan/rules/fields.js";
import compression from "compression";
import express from "express";
import { ApiError } from "./ApiError.js";
import { toApiError } from "./toApiError.js";

const JSON_BODY_LIMIT = "1mb";
const JSON_MEDIA_TYPE = /^application\/json\s*(;|$)/i;

// Cheaper than the parser's general media type matching, on every fix.
const hasJsonBody = (req) => JSON_MEDIA_TYPE.test(req.headers["content-type"]);

/** Returns a function that formats the Date header once a second. */
function createDateFormatter(clock) {
  let cached = {};
  return function formatDateHeader() {
    const now = clock.now();
    const second = Math.floor(now.getTime() / SECOND_MS);
    if (cached.second !== second) cached = { second, text: now.toUTCString() };
    return cached.text;
  };
}

function parseIdParameter(req, res, next, value) {
  const result = idSchema.safeParse(value);
  if (!result.success) throw new ApiError("not_found", "id is not a UUID");
  req.params.id = result.data;
  next();
}

/** Logs the route pattern, never the URL: a query string can hold a position. */
const createRequestLogger = (log) => (req, res, next) => {
  const startTime = performance.now();
  res.on("finish", () =>
    log.debug({
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      durationMs: Math.round(performance.now() - startTime),
    }),
  );
  next();
};

/** Creates the Express app with the middleware that precedes every route. */
export function createApp({ settings, clock, db, log }) {
  const app = express();
  app.disable("x-powered-by");
  app.disable("etag");
  app.set("trust proxy", settings.trustProxy);
  app.param("id", parseIdParameter);
  if (log.isLevelEnabled("debug")) app.use(createRequestLogger(log));

  const formatDateHeader = createDateFormatter(clock);
  const compressReply = compression();
  const parseJsonBody = express.json({
    limit: JSON_BODY_LIMIT,
    type: hasJsonBody,
  });
  app.use((req, res, next) => {
    res.setHeader(API_REPLY_HEADER, "1");
    res.setHeader("Date", formatDateHeader());
    res.setHeader("Cache-Control", "no-store");
    res.setHeader("X-Content-Type-Options", "nosniff");
    // A GET has no body, and the reply to a write is too small to compress.
    if (req.method === "GET") compressReply(req, res, next);
    else parseJsonBody(req, res, next);
  });

  app.get("/health", async (req, res) => {
    await db.query("SELECT 1");
    res.json({ status: "ok" });
  });
  return app;
}

/** Adds the 404 and error handlers. Call it after every route is added. */
export function addErrorHandlers(app, log) {
  app.use((req) => {
    throw new ApiError("not_found", `No route for ${req.method} ${req.path}`);
  });
  app.use((error, req, res, next) => {
    if (res.headersSent) return next(error);
    const apiError = toApiError(error, log);
    const { retryAfterSeconds } = apiError.details;
    if (retryAfterSeconds) res.setHeader("Retry-After", retryAfterSeconds);
    res.status(apiError.status).type("json").json({ error: apiError });
  });
}
