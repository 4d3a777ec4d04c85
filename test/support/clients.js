import { once } from "node:events";
import WebSocket from "ws";
import { waitUntil } from "./waitUntil.js";

/**
 * Sends one request. A string or Buffer body goes as is; any other goes as JSON.
 * @returns {Promise<{status: number, headers: Headers, body: any}>} `body` is
 *   parsed JSON, or a Buffer for other content types
 */
export async function sendRequest(url, { method, body, token, headers }) {
  const isJson =
    body !== undefined && typeof body !== "string" && !Buffer.isBuffer(body);
  const response = await fetch(url, {
    method,
    redirect: "manual",
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(isJson && { "Content-Type": "application/json" }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const isJsonReply = /\bjson\b/.test(response.headers.get("Content-Type"));
  return {
    status: response.status,
    headers: response.headers,
    body: isJsonReply
      ? await response.json()
      : Buffer.from(await response.arrayBuffer()),
  };
}

/** Opens a socket that records its frames. Rejects when the handshake is refused. */
export async function openTestSocket(serverUrl, token) {
  const socket = new WebSocket(`${serverUrl.replace("http", "ws")}/ws`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const frames = [];
  let closeCode;
  socket.on("message", (buffer) => frames.push(JSON.parse(buffer)));
  socket.on("close", (code) => (closeCode = code));
  await once(socket, "open");

  const listFrames = (type) =>
    frames.filter((frame) => frame.type === type).map((frame) => frame.data);

  return {
    socket,
    frames,
    listFrames,
    sendFrame: (type, data) => socket.send(JSON.stringify({ type, data })),
    /** Resolves to the `data` of the first frame of `type` that matches. */
    waitForFrame: (type, isMatch = () => true) =>
      waitUntil(() => listFrames(type).find(isMatch)),
    waitForClose: () => waitUntil(() => closeCode),
  };
}

/**
 * HTTP and socket methods bound to one server and identity.
 * @param {() => string|undefined} [getToken]
 */
export function createTestClient(serverUrl, getToken = () => undefined) {
  const request = (method, path, body, headers) =>
    sendRequest(serverUrl + path, { method, body, headers, token: getToken() });
  return {
    getToken,
    request,
    get: (path) => request("GET", path),
    post: (...args) => request("POST", ...args),
    put: (...args) => request("PUT", ...args),
    patch: (...args) => request("PATCH", ...args),
    delete: (...args) => request("DELETE", ...args),
    openSocket: () => openTestSocket(serverUrl, getToken()),
    /** The same identity on another server process. */
    connectTo: (otherUrl) => createTestClient(otherUrl, getToken),
  };
}
