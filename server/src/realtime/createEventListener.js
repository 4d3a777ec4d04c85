import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { EVENT_CHANNEL } from "./publishEvent.js";

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 1000;
const DATABASE_TIMEOUT_MS = 5000;

/**
 * Receives the events of every process over LISTEN, reconnecting by itself.
 * @param {() => void} options.onEventsMissed called when an event may have been lost
 * @param {() => void} options.onProbeFailed called when the database stops answering
 */
export function createEventListener({
  databaseUrl,
  log,
  onEventsMissed,
  onProbeFailed,
}) {
  const subscriptions = [];
  const stopController = new AbortController();
  let isListening = false;
  let loop;

  function dispatchEvent({ payload }) {
    const { type, data } = JSON.parse(payload);
    for (const subscription of subscriptions) {
      if (subscription.type !== type) continue;
      subscription.queue = subscription.queue
        .then(() => subscription.handler(data))
        .catch((err) => {
          log.error({ err, type }, "event handler failed");
          onEventsMissed();
        });
    }
  }

  /** A half-open connection reports nothing until it is written to. */
  async function probeConnection(client) {
    try {
      await client.query("SELECT 1");
    } catch (error) {
      // An error that PostgreSQL sent concerns this connection only.
      if (!(error instanceof pg.DatabaseError)) onProbeFailed();
      throw error;
    }
  }

  /** Listens on one connection; rejects when it fails or the listener stops. */
  async function listenUntilClosed(onListening) {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
      application_name: "portolan-events",
    });
    const failure = new AbortController();
    const signal = AbortSignal.any([failure.signal, stopController.signal]);
    client.on("error", (error) => failure.abort(error));
    client.on("notification", dispatchEvent);
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
      isListening = true;
      onListening();
      while (true) {
        await sleep(PROBE_INTERVAL_MS, null, { signal });
        await probeConnection(client);
      }
    } finally {
      isListening = false;
      onEventsMissed();
      await client.end();
    }
  }

  async function listenUntilStopped(onListening) {
    while (!stopController.signal.aborted) {
      await listenUntilClosed(onListening).catch(async (err) => {
        if (stopController.signal.aborted) return;
        log.warn({ err: err.cause ?? err }, "event listener disconnected");
        await sleep(RECONNECT_DELAY_MS);
      });
    }
  }

  return {
    /** Calls `handler(data)` for each event of `type`, one at a time, in commit order. */
    subscribe(type, handler) {
      subscriptions.push({ type, handler, queue: Promise.resolve() });
    },
    isListening: () => isListening,
    start: () =>
      new Promise((resolve) => {
        loop = listenUntilStopped(resolve);
      }),
    async stop() {
      stopController.abort();
      await loop;
      await Promise.all(subscriptions.map(({ queue }) => queue));
    },
  };
}
