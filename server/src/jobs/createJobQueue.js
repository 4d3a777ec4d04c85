import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@portolan/rules/durations.js";
import PgBoss from "pg-boss";

const POLL_INTERVAL_MS = 500;

const toBossDatabase = (queryable) => ({ executeSql: queryable.query });

/** Durable jobs in PostgreSQL, shared by every server process. */
export function createJobQueue({ db, log, isWorker }) {
  const boss = new PgBoss({
    db: toBossDatabase(db),
    supervise: isWorker,
    // Like boss.work(), the cron scheduler leaves queries unawaited, so an outage
    // or a shutdown at that moment would be an unhandled rejection.
    schedule: false,
    maintenanceIntervalSeconds: 30,
  });
  boss.on("error", (err) => log.warn({ err }, "job queue error"));
  const stopController = new AbortController();
  const { signal } = stopController;
  const workers = [];

  /** @returns {Promise<boolean>} whether a job was completed */
  async function runNextJob(queueName, handler) {
    const [job] = await boss.fetch(queueName);
    if (!job) return false;
    try {
      await handler(job.data);
    } catch (err) {
      log.warn({ err, queueName }, "job failed");
      await boss.fail(queueName, job.id, { code: err.code });
      return false;
    }
    await boss.complete(queueName, job.id);
    return true;
  }

  async function pollQueue(queueName, runNext) {
    while (!signal.aborted) {
      const isBusy = await runNext(signal).catch((err) =>
        log.warn({ err, queueName }, "job state not saved"),
      );
      if (!isBusy) {
        await sleep(POLL_INTERVAL_MS, null, { signal }).catch(() => {});
      }
    }
  }

  /**
   * Calls `runNext(signal)` until the queue stops: again at once when it resolves
   * to true, else after the poll interval. Resolves when the loop has ended.
   */
  function startLoop(queueName, runNext) {
    const worker = pollQueue(queueName, runNext);
    workers.push(worker);
    return worker;
  }

  /** Adds a job at each multiple of `intervalMs`. pg-boss keeps one of those that the processes add. */
  function startSchedule(queueName, intervalMs, options) {
    const getIntervalIndex = () => Math.floor(Date.now() / intervalMs);
    let lastIntervalIndex = getIntervalIndex();
    startLoop(queueName, async () => {
      const intervalIndex = getIntervalIndex();
      if (intervalIndex === lastIntervalIndex) return;
      await boss.send(queueName, null, {
        ...options,
        singletonKey: String(intervalIndex),
        singletonSeconds: intervalMs / SECOND_MS,
      });
      lastIntervalIndex = intervalIndex;
    });
  }

  return {
    /** Installs pg-boss's schema and creates `queueNames` where missing. */
    async start(queueNames) {
      await boss.start();
      for (const name of queueNames) await boss.createQueue(name);
    },
    /** Adds pg-boss jobs (`{name, data, …options}`) as part of `tx`. */
    insert: (tx, jobs) => boss.insert(jobs, { db: toBossDatabase(tx) }),
    startSchedule,
    /** Runs `handler(data)` for the queue's jobs, one at a time. */
    startWorker(queueName, handler) {
      startLoop(queueName, () => runNextJob(queueName, handler));
    },
    startLoop,
    async stop() {
      stopController.abort();
      await Promise.all(workers);
      await boss.stop({ graceful: false, close: false });
    },
  };
}
