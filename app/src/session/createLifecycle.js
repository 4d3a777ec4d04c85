import { scheduleFilePurge } from "./scheduleFilePurge";

/**
 * Loads the stored session and turns what happens to the app into `events`:
 *
 * - "signedIn" (user): after sign-in or at launch, once the user's storage is loaded
 * - "userChanged" (user, previousUser): the record changed, such as a plan flag
 * - "signedOut": the session ended, by choice or by a 401
 * - "foreground", "background", "networkAvailable", "networkLost"
 */
export function createLifecycle({ platform, events, clock, session, storage }) {
  const periodicTasks = [];
  let launch;
  let userLoad;

  function loadUser() {
    userLoad = storage.open(session.getUser());
  }

  // Synchronous, so that services restore their data before the first screen renders.
  function handleStorageChange({ ownerId }, previous) {
    if (ownerId && !previous.ownerId)
      events.emit("signedIn", session.getUser());
  }

  /** Loads the stored session once. After a failure, the next call tries again. */
  function loadSession() {
    launch ??= clock
      .load()
      .then(session.load)
      .catch((error) => {
        launch = null;
        storage.setError(error);
        throw error;
      });
    return launch;
  }

  function retryUserLoad() {
    storage.close();
    if (session.getUser()) loadUser();
    else loadSession().catch(console.warn);
  }

  function handleSessionChange({ user }, { user: previousUser }) {
    if (user === previousUser) return;
    // Another role sees other data, so it starts afresh like another user.
    if (user?.id === previousUser?.id && user.role === previousUser.role) {
      events.emit("userChanged", user, previousUser);
      return;
    }
    if (previousUser) {
      storage.close();
      events.emit("signedOut");
    }
    if (user) loadUser();
  }

  /** Resolves when the stored session, if any, is loaded. Background tasks await it first. */
  async function waitUntilReady() {
    await loadSession();
    // In the background nobody can press the failure screen's retry button.
    const hasFailed = storage.store.getState().error !== null;
    if (hasFailed && !platform.appState.isActive()) retryUserLoad();
    await userLoad;
  }

  /** Registers `async task()` for the system's periodic wake-ups, while signed in. */
  const addPeriodicTask = (task) => periodicTasks.push(task);

  async function runPeriodicTasks() {
    await waitUntilReady();
    const tasks = session.getUser() ? periodicTasks : [];
    await Promise.allSettled([
      session.deliverLogouts(),
      ...tasks.map((task) => task()),
    ]);
  }

  return {
    waitUntilReady,
    /** Tries again after the session or the user's storage failed to load. */
    retryUserLoad,
    addPeriodicTask,

    start() {
      session.store.subscribe(handleSessionChange);
      storage.store.subscribe(handleStorageChange);
      events.on("foreground", session.deliverLogouts);
      events.on("networkAvailable", session.deliverLogouts);
      events.on("socketOpened", session.deliverLogouts);
      scheduleFilePurge({ platform, events }, addPeriodicTask);

      loadSession().then(session.deliverLogouts, console.warn);
      platform.definePeriodicTask?.(runPeriodicTasks);
      platform.appState.subscribe((isActive) =>
        events.emit(isActive ? "foreground" : "background"),
      );
      platform.connectivity.subscribe((isConnected) =>
        events.emit(isConnected ? "networkAvailable" : "networkLost"),
      );
    },
  };
}
