const waitForever = () => new Promise(() => {});

/**
 * Kills a headless app between any two of its storage or network operations.
 * From then on no operation of that launch starts or returns.
 * @param {() => void} onKill
 */
export function createKillSwitch(onKill) {
  let launch = { remainingStepCount: 0 };

  /** Starts a new launch, killing the previous one. */
  function wrapPlatform(platform) {
    launch.remainingStepCount = 0;
    launch = { remainingStepCount: Infinity };
    const ownLaunch = launch;

    function takeStep() {
      ownLaunch.remainingStepCount -= 1;
      if (ownLaunch.remainingStepCount === 0) onKill();
      return ownLaunch.remainingStepCount > 0;
    }

    const guardOperation =
      (operation) =>
      async (...args) => {
        if (!takeStep()) return waitForever();
        return operation(...args).finally(() => takeStep() || waitForever());
      };
    const guardMethods = (target, names) =>
      Object.fromEntries(
        names.map((name) => [name, guardOperation(target[name])]),
      );
    const guardStore = (store) =>
      guardMethods(store, ["read", "write", "remove"]);

    return {
      ...platform,
      fetch: guardOperation(platform.fetch),
      keychain: guardStore(platform.keychain),
      preferences: guardStore(platform.preferences),
      openDatabase: async () =>
        guardMethods(await platform.openDatabase(), [
          "execAsync",
          "runAsync",
          "getAllAsync",
        ]),
    };
  }

  return {
    wrapPlatform,
    isKilled: () => launch.remainingStepCount <= 0,
    /** An operation is two steps: its start and its return. */
    killAfterSteps(stepCount) {
      launch.remainingStepCount = stepCount;
    },
  };
}
