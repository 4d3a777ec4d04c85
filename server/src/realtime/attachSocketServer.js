import { STATUS_CODES } from "node:http";
import { API_REPLY_HEADER } from "@portolan/rules/errors.js";
import { WebSocketServer } from "ws";
import * as z from "zod";
import { ApiError } from "../http/ApiError.js";
import { parseInput } from "../http/parseInput.js";
import { toApiError } from "../http/toApiError.js";
import { CLOSE_UNAUTHENTICATED } from "./closeCodes.js";

const MAX_FRAME_BYTES = 16 * 1024;
const HEARTBEAT_INTERVAL_MS = 25_000;

const frameSchema = z.object({
  type: z.string().max(50),
  data: z.unknown().optional(),
});

function parseFrame(buffer) {
  let json;
  try {
    json = JSON.parse(buffer);
  } catch {
    throw new ApiError("invalid", "Frame is not valid JSON");
  }
  return parseInput(frameSchema, json);
}

/** Browsers cannot set headers, so they offer the subprotocols `bearer, <token>`. */
function readAuthorization({ headers }) {
  const offer = /^bearer,\s*(\S+)$/.exec(headers["sec-websocket-protocol"]);
  return offer ? `Bearer ${offer[1]}` : headers.authorization;
}

function refuseUpgrade(stream, error, now) {
  const body = JSON.stringify({ error });
  const head = [
    `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
    "Connection: close",
    `Date: ${now.toUTCString()}`,
    `${API_REPLY_HEADER}: 1`,
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.end(`${head.join("\r\n")}\r\n\r\n${body}`, () => stream.destroy());
}

/**
 * Accepts WebSockets at `/ws` and adds them to the socket registry.
 * @param {(authorization?: string) => Promise<{user, claims}>} authenticate
 * @returns {() => void} terminates every socket and stops the heartbeat
 */
export function attachSocketServer(httpServer, context, authenticate) {
  const { sockets, events, clock, log } = context;
  const awaitingPong = new WeakSet();
  const socketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: (offered) => offered.has("bearer") && "bearer",
  });

  async function handleFrame(connection, buffer) {
    try {
      const { type, data } = parseFrame(buffer);
      const handler = sockets.getFrameHandler(type);
      if (!handler) throw new ApiError("invalid", `Unknown frame type ${type}`);
      await handler(data, connection);
    } catch (error) {
      sockets.send([connection], "error", toApiError(error, log));
    }
  }

  function acceptConnection(connection) {
    const { socket } = connection;
    sockets.add(connection);
    socket.on("message", (buffer) => handleFrame(connection, buffer));
    socket.on("pong", () => awaitingPong.delete(socket));
    socket.on("error", (err) => log.debug({ err }, "socket error"));
    socket.on("close", () => sockets.remove(connection));
  }

  function checkConnections() {
    const now = clock.now();
    for (const connection of sockets.connections) {
      const { socket, claims } = connection;
      if (awaitingPong.has(socket)) {
        socket.terminate();
      } else if (claims.expiresAt <= now) {
        sockets.close(connection, CLOSE_UNAUTHENTICATED);
      } else {
        awaitingPong.add(socket);
        socket.ping();
      }
    }
  }

  sockets.setFrameHandler("ping", (data, connection) =>
    sockets.send([connection], "pong", null),
  );

  httpServer.on("upgrade", async (request, stream, head) => {
    stream.on("error", () => stream.destroy());
    try {
      if (request.url.split("?")[0] !== "/ws") {
        throw new ApiError("not_found", "The socket path is /ws");
      }
      const identity = await authenticate(readAuthorization(request));
      if (!events.isListening()) {
        throw new ApiError("unavailable", "The event listener is reconnecting");
      }
      socketServer.handleUpgrade(request, stream, head, (socket) =>
        acceptConnection({ socket, stream, ...identity }),
      );
    } catch (error) {
      refuseUpgrade(stream, toApiError(error, log), clock.now());
    }
  });

  const heartbeat = setInterval(checkConnections, HEARTBEAT_INTERVAL_MS);
  return () => {
    clearInterval(heartbeat);
    socketServer.close();
    for (const socket of socketServer.clients) socket.terminate();
  };
}
