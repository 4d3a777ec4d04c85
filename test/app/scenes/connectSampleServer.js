import { fork } from "node:child_process";
import { once } from "node:events";
import { runInThisContext } from "node:vm";
import WebSocket from "ws";

const APP_ORIGIN = /^\w+:\/\/portolan\.test/;

// The phone presets replace the global with a mock.
const nodeFetch = runInThisContext("fetch");

/** Starts the real server with the dev samples, and points the app's `fetch` and `WebSocket` at it. */
export async function connectSampleServer() {
  const child = fork(require.resolve("./sampleServerProcess.js"));
  const [{ url, password, emailByRole }] = await once(child, "message");

  global.fetch = (appUrl, { method, headers, body }) =>
    nodeFetch(appUrl.replace(APP_ORIGIN, url), { method, headers, body });
  global.WebSocket = function openSocket(appUrl, protocols, options) {
    return new WebSocket(appUrl.replace(APP_ORIGIN, url), options).on(
      "error",
      () => {},
    );
  };

  return {
    getCredentials: (role) => ({ email: emailByRole[role], password }),
    async stop() {
      child.disconnect();
      await once(child, "exit");
    },
  };
}
