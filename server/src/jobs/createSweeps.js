import { HOUR_MS, MINUTE_MS } from "@portolan/rules/durations.js";

const INTERVAL_MS_BY_SCHEDULE = {
  everyMinute: MINUTE_MS,
  everyFiveMinutes: 5 * MINUTE_MS,
  hourly: HOUR_MS,
};

// The next scheduled run is the retry.
const JOB_OPTIONS = { retryLimit: 0 };

export const SWEEP_QUEUES = Object.keys(INTERVAL_MS_BY_SCHEDULE);

/**
 * Timed rules. A sweep is an idempotent `async (now) => void` that finds its own
 * work and may run in two processes at once; jobs only trigger it.
 */
export function createSweeps({ jobs, clock }) {
  const sweeps = [];

  /** Runs one schedule's sweeps. A failure does not prevent the others. */
  async function run(schedule) {
    const results = await Promise.allSettled(
      sweeps
        .filter((entry) => entry.schedule === schedule)
        .map(({ sweep }) => sweep(clock.now())),
    );
    const failure = results.find(({ status }) => status === "rejected");
    if (failure) throw failure.reason;
  }

  return {
    run,
    /** @param {keyof INTERVAL_MS_BY_SCHEDULE} schedule */
    add(schedule, sweep) {
      sweeps.push({ schedule, sweep });
    },
    /** Adds a run of the `everyMinute` sweeps, for a deadline between two scheduled runs. */
    requestRun: (tx, delayMs) =>
      jobs.insert(tx, [
        {
          name: "everyMinute",
          startAfter: `${delayMs} milliseconds`,
          ...JOB_OPTIONS,
        },
      ]),
    start() {
      for (const [schedule, intervalMs] of Object.entries(
        INTERVAL_MS_BY_SCHEDULE,
      )) {
        jobs.startSchedule(schedule, intervalMs, JOB_OPTIONS);
        jobs.startWorker(schedule, () => run(schedule));
      }
    },
  };
}
