import { createDatabase } from "./db/createDatabase.js";
import { runMigrations } from "./db/runMigrations.js";
import { createJobQueue } from "./jobs/createJobQueue.js";
import { createSweeps, SWEEP_QUEUES } from "./jobs/createSweeps.js";
import { createMailQueue } from "./mail/createMailQueue.js";

const systemClock = { now: () => new Date() };

/**
 * Connects to the database, migrates it, and returns the services that both the
 * server and the host commands use.
 * @param {boolean} [options.isWorker] whether this process schedules and maintains jobs
 */
export async function openCore({
  settings,
  log,
  clock = systemClock,
  isWorker = false,
}) {
  const db = createDatabase({ databaseUrl: settings.databaseUrl, log });
  const jobs = createJobQueue({ db, log, isWorker });
  try {
    await runMigrations({ db, log }, () => jobs.start(SWEEP_QUEUES));
  } catch (error) {
    await db.close();
    throw error;
  }
  return {
    settings,
    log,
    clock,
    db,
    jobs,
    mail: createMailQueue({ jobs, clock }),
    sweeps: createSweeps({ jobs, clock }),
    async close() {
      await jobs.stop();
      await db.close();
    },
  };
}
