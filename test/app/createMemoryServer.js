import { randomUUID } from "node:crypto";
import { API_REPLY_HEADER, STATUS_BY_ERROR_CODE } from "../../rules/errors.js";
import { createMemoryRecords } from "./createMemoryRecords";

const PORTAL_PAGE = "<!doctype html><title>Hotel Wi-Fi</title>";

// Unsigned, and valid until the year 2286: tests end a session with a 401 instead.
const createToken = (userId) =>
  `.${btoa(JSON.stringify({ sub: userId, exp: 1e10 }))}.`;
const readUserId = (headers) =>
  JSON.parse(atob(headers.Authorization.split(".")[1])).sub;

const createResponse = (status, text, headers = {}) => ({
  status,
  ok: status < 400,
  headers: new Map(Object.entries(headers)),
  json: async () => JSON.parse(text),
});

const createApiResponse = (body, status = 200) =>
  createResponse(status, JSON.stringify(body), {
    [API_REPLY_HEADER]: "1",
    Date: new Date().toUTCString(),
  });

const createErrorResponse = (code) =>
  createApiResponse(
    { error: { code, message: code } },
    STATUS_BY_ERROR_CODE[code],
  );

/** Resolves after `delayMs`, or never when it is omitted; rejects when `signal` aborts. */
const waitUnlessAborted = (signal, delayMs) =>
  new Promise((resolve, reject) => {
    if (delayMs) setTimeout(resolve, delayMs);
    signal.addEventListener("abort", () => reject(new Error("Aborted")));
  });

export const SLOW_REPLY_MS = 5000;
export const ALL_FEATURES = {
  assistance: true,
  tracking: true,
  secureTrip: true,
};

/**
 * An in-memory server for the outbox's routes, which fails on demand.
 *
 * `setBehaviour` takes one of the following, or a function from the request
 * `{method, path, params, body, userId}` to one of them:
 * - "ok": stores the write and answers 200
 * - "slow": stores the write and answers after SLOW_REPLY_MS
 * - "lostReply": stores the write, and the connection fails
 * - "offline": the connection fails
 * - "timeout": never answers
 * - "portal", "portalForbidden": an HTML page with status 200 or 403
 * - "portalJson": JSON that is not ours, with status 200
 * - an API error code, such as "not_in_plan" (403) or "unavailable" (503)
 * @param {Record<string, object|Function>} [replies] the body for any other route, or
 *   a function from the request to it, keyed like "GET /trips". Tests may change it.
 */
export function createMemoryServer(replies = {}) {
  const { records, handleWrite } = createMemoryRecords();
  const usersById = new Map();
  const requests = [];
  let getBehaviour = () => "ok";

  const createLoginReply = (user) => ({
    user: { ...user },
    token: createToken(user.id),
    refreshToken: `${user.id}/${randomUUID()}`,
  });

  function handleRequest(request) {
    request.isHandled = true;
    const cannedReply = replies[`${request.method} ${request.path}`];
    if (cannedReply) {
      return createApiResponse(
        typeof cannedReply === "function" ? cannedReply(request) : cannedReply,
      );
    }
    const user = usersById.get(request.userId);
    if (request.path === "/me") {
      return createApiResponse(Object.assign(user, request.body));
    }
    if (request.path.startsWith("/auth/")) {
      return createApiResponse(createLoginReply(user));
    }
    if (request.method === "GET") {
      // An empty list. The alert inbox also names its countries.
      return createApiResponse({ items: [], next: null, countries: [] });
    }
    const reply = handleWrite(request);
    return reply ? createApiResponse(reply) : createErrorResponse("not_found");
  }

  async function createReply(request, signal) {
    switch (request.behaviour) {
      case "ok":
        return handleRequest(request);
      case "slow": {
        const response = handleRequest(request);
        await waitUnlessAborted(signal, SLOW_REPLY_MS);
        return response;
      }
      case "lostReply":
        handleRequest(request);
        throw new TypeError("Connection reset");
      case "offline":
        throw new TypeError("Network request failed");
      case "timeout":
        return waitUnlessAborted(signal);
      case "portal":
        return createResponse(200, PORTAL_PAGE);
      case "portalForbidden":
        return createResponse(403, PORTAL_PAGE);
      case "portalJson":
        return createResponse(200, JSON.stringify({ captive: true }));
      default:
        return createErrorResponse(request.behaviour);
    }
  }

  return {
    replies,
    records,
    listRecords: (kind) => [...records[kind].values()],
    /** Every request received, with the `behaviour` that it met and whether it `isHandled`. */
    requests,

    setBehaviour(behaviour) {
      getBehaviour =
        typeof behaviour === "function" ? behaviour : () => behaviour;
    },

    /** Returns `{token, refreshToken, user}` for `session.begin`; by default a traveller's. */
    signInUser(userId, fields) {
      usersById.set(userId, {
        id: userId,
        role: "traveller",
        displayName: "Léa Martin",
        locale: "en",
        followedCountries: [],
        features: ALL_FEATURES,
        organisation: { name: "Meridian", assistancePhone: "+33199001234" },
        ...fields,
      });
      return createLoginReply(usersById.get(userId));
    },

    async fetch(url, { method, headers, body, signal }) {
      if (signal.aborted) throw new Error("Aborted");
      const { pathname, searchParams } = new URL(url);
      const request = {
        method,
        path: pathname,
        params: Object.fromEntries(searchParams),
        body: typeof body === "string" ? JSON.parse(body) : body,
      };
      request.userId =
        request.body?.refreshToken?.split("/")[0] ?? readUserId(headers);
      request.behaviour = getBehaviour(request);
      requests.push(request);
      return createReply(request, signal);
    },
  };
}
