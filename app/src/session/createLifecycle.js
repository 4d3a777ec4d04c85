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
    const user = session.getUser();
    userLoad = storage.open(user).then((isOpen) => {
      if (isOpen) events.emit("signedIn", session.getUser());
    });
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
    await launch;
    await userLoad;
  }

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
    /** Tries again after the user's storage failed to open. */
    retryUserLoad: loadUser,
    /** Registers `async task()` for the system's periodic wake-ups, while signed in. */
    addPeriodicTask: (task) => periodicTasks.push(task),

    start() {
      session.store.subscribe(handleSessionChange);
      events.on("foreground", session.deliverLogouts);
      events.on("networkAvailable", session.deliverLogouts);
      events.on("socketOpened", session.deliverLogouts);

      launch = clock.load().then(session.load);
      launch.then(session.deliverLogouts);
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
