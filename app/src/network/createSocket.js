import { EventEmitter } from "eventemitter3";
import { createStore } from "zustand/vanilla";

const PING_AFTER_SILENCE_MS = 20_000;
const REPLY_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/** Exponential, with jitter so that a restarted server is not hit all at once. */
const getReconnectDelay = (failureCount) =>
  Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) *
  (0.5 + Math.random() / 2);

/**
 * The one socket, open while a user is signed in and the app is in front.
 * It emits "socketOpened" and "socketFailed" on `events`.
 */
export function createSocket({ platform, session, events }) {
  /** `status` is "idle" (not tried yet), "open" or "failed". */
  const store = createStore(() => ({ status: "idle" }));
  const frames = new EventEmitter();
  let connection = null;
  let failureCount = 0;
  // One timer serves the reconnect delay, the heartbeat and the reply timeout.
  let timer;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeConnection(status) {
    clearTimeout(timer);
    const webSocket = connection?.webSocket;
    connection = null;
    if (webSocket) {
      webSocket.onmessage = webSocket.onclose = null;
      // React Native on Android ignores a close during the handshake.
      webSocket.onopen = () => webSocket.close();
      webSocket.close();
    }
    store.setState({ status });
  }

  function handleFailure() {
    closeConnection("failed");
    setTimer(connect, getReconnectDelay(failureCount++));
    events.emit("socketFailed");
  }

  // JavaScript cannot see protocol pongs, so the heartbeat is a frame.
  function sendPing() {
    setTimer(handleFailure, REPLY_TIMEOUT_MS);
    connection.webSocket.send(JSON.stringify({ type: "ping" }));
  }

  function handleOpen() {
    failureCount = 0;
    setTimer(sendPing, PING_AFTER_SILENCE_MS);
    store.setState({ status: "open" });
    events.emit("socketOpened");
  }

  function handleMessage(message) {
    setTimer(sendPing, PING_AFTER_SILENCE_MS);
    const { type, data } = JSON.parse(message.data);
    frames.emit(type, data);
  }

  async function connect() {
    const user = session.getUser();
    if (connection || !user || !platform.appState.isActive()) return;
    const attempt = { webSocket: null };
    connection = attempt;

    const token = await session.getToken(user.id).catch(() => null);
    if (connection !== attempt) return;
    if (!token) return handleFailure();

    setTimer(handleFailure, REPLY_TIMEOUT_MS);
    const url = `${platform.serverUrl.replace(/^http/, "ws")}/ws`;
    attempt.webSocket = Object.assign(platform.openSocket(url, token), {
      onopen: handleOpen,
      onmessage: handleMessage,
      onclose: handleFailure,
    });
  }

  events.on("signedIn", connect);
  events.on("foreground", connect);
  // A socket opened on another network can be dead without having closed.
  events.on("networkAvailable", () =>
    store.getState().status === "open" ? sendPing() : connect(),
  );
  events.on("networkLost", () => connection && handleFailure());
  events.on("background", () => closeConnection("idle"));
  events.on("signedOut", () => closeConnection("idle"));

  return {
    store,
    /** Calls `listener(data)` for each frame of `type`; returns the unsubscribe function. */
    onFrame(type, listener) {
      frames.on(type, listener);
      return () => {
        frames.off(type, listener);
      };
    },
  };
}
