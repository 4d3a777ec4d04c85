import { createStore } from "zustand/vanilla";
import { readReply } from "./readReply";
import { RequestError } from "./RequestError";

const DEFAULT_TIMEOUT_MS = 15_000;

/**
 * @typedef {object} RequestOptions
 * @property {object|Uint8Array} [body] sent as JSON unless `contentType` is given
 * @property {string} [contentType]
 * @property {object} [params] the query string; null and empty values are left out
 * @property {string} [accept] a media type other than JSON; the reply is then a Uint8Array
 * @property {number} [timeoutMs] covers the reply's body too
 * @property {AbortSignal} [signal]
 */

function toQueryString(params = {}) {
  const entries = Object.entries(params).filter(
    ([, value]) => value != null && value !== "",
  );
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : "";
}

function toFetchOptions({ body, contentType, token }) {
  const headers = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (body === undefined) return { headers };
  headers["Content-Type"] = contentType ?? "application/json";
  return { headers, body: contentType ? body : JSON.stringify(body) };
}

/** The one HTTP client. It knows nothing of the session: screens use `api`. */
export function createHttp({ platform, clock, events }) {
  const store = createStore(() => ({ isOnline: true }));

  function setOnline(isOnline) {
    if (store.getState().isOnline !== isOnline) store.setState({ isOnline });
  }

  /**
   * @param {RequestOptions & {token?: string}} [options]
   * @throws {RequestError}
   */
  async function send(method, path, options = {}) {
    const { params, accept, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener("abort", abortRequest);
    if (signal?.aborted) abortRequest();

    const url = platform.serverUrl + path + toQueryString(params);
    const requestTime = platform.getDeviceTime();
    let response;
    let reply;
    try {
      response = await platform.fetch(url, {
        method,
        signal: controller.signal,
        ...toFetchOptions(options),
      });
      reply = await readReply(response, accept);
    } catch (error) {
      if (!signal?.aborted) setOnline(false);
      const message = `${method} ${path} got no API reply: ${error.message}`;
      throw new RequestError({ code: "unreachable", message });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abortRequest);
    }

    clock.synchronize(response.headers.get("Date"), requestTime);
    setOnline(true);
    if (reply.error) throw new RequestError(reply.error, response.status);
    return reply.data;
  }

  events.on("networkLost", () => setOnline(false));

  return { store, send };
}
