const SEED = Number(process.env.MALFORMED_SEED ?? 1);
const RUN_MULTIPLIER = Number(process.env.MALFORMED_RUN_MULTIPLIER ?? 1);

// Only a hang lasts this long, even on a busy machine.
const RUN_TIMEOUT_MS = 30_000;

/** Options for `fc.assert`. Runs share a database, so a failure is not shrunk. */
export const getRunOptions = (runCount) => ({
  seed: SEED,
  numRuns: runCount * RUN_MULTIPLIER,
  timeout: RUN_TIMEOUT_MS,
  unbiased: true,
  endOnFailure: true,
});
