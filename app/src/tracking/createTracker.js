import { SECOND_MS } from "@portolan/rules/durations.js";
import { getRetentionCutoff } from "@portolan/rules/tracking.js";
import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import { createFixRecorder } from "./createFixRecorder";
import { createSessionCommands } from "./createSessionCommands";
import { createSessionRepository } from "./createSessionRepository";
import { notifySessionChange } from "./notifySessionChange";
import * as queries from "./queries";
import { subscribeToServer } from "./subscribeToServer";

const CHECK_INTERVAL_MS = 20 * SECOND_MS;

/**
 * Secure my trip: the one owner of starting and stopping. It needs no screen, no
 * network and no keychain.
 * @returns null on a platform without background location
 */
export function createTracker(services) {
  const { platform, session, database, lifecycle, clock, events } = services;
  const { backgroundLocation } = platform;
  if (!backgroundLocation) return null;

  /** `trackingSession` is the latest of `ownerId`, active or stopped. */
  const store = createStore(() => ({
    ownerId: null,
    trackingSession: null,
    device: null,
    hasTaskFailed: false,
  }));
  const repository = createSessionRepository(
    services,
    store,
    (previous, next) => notifySessionChange(services, previous, next),
  );
  const commands = createSessionCommands(services, { store, repository });
  const context = { store, repository, commands, runExclusive };
  const recorder = createFixRecorder(services, context);
  const runQueued = pLimit(1);
  let checkTimer = null;

  async function loadOwnerSession() {
    const user = session.getUser();
    const ownerId = user?.role === "traveller" ? user.id : null;
    if (ownerId === store.getState().ownerId) return;
    if (repository.getActive()) await commands.stop("account_changed");
    await repository.load(ownerId);
  }

  /** Runs `operation` alone, on the signed-in traveller's session. It must not await the network or GPS. */
  async function runExclusive(operation) {
    await lifecycle.waitUntilReady();
    return runQueued(async () => {
      await loadOwnerSession();
      return operation();
    });
  }

  /** Reconciles, then records a fix if one is due. Never rejects: the next check tries again. */
  const checkSession = () =>
    runExclusive(commands.reconcile)
      .then(recorder.requestDueFix)
      .catch(console.warn);

  /** Resolves once the change is stored, without waiting for the fix that follows. */
  async function changeSession(operation) {
    await runExclusive(operation);
    checkSession();
  }

  // A registered task may have lost its options or its notification.
  function restoreTask() {
    commands.invalidateTask();
    return checkSession();
  }

  function updateCheckTimer() {
    if (repository.getActive()) {
      checkTimer ??= setInterval(checkSession, CHECK_INTERVAL_MS);
    } else {
      clearInterval(checkTimer);
      checkTimer = null;
    }
  }

  function purgeExpiredSessions() {
    if (session.getUser()?.role !== "traveller") return;
    const cutoff = getRetentionCutoff(clock.now());
    queries.deleteSessionsStoppedBefore(database, cutoff).catch(console.warn);
  }

  async function handleSignOut({ user, reason }) {
    if (user.role !== "traveller") return;
    if (reason === "expired") return commands.stop("expired");
    await commands.stop("traveller");
    await queries.deleteSessionsOfOwner(database, user.id);
  }

  store.subscribe(updateCheckTimer);
  subscribeToServer(services, context);
  backgroundLocation.defineTask(recorder.recordReadings);
  lifecycle.addPeriodicTask(checkSession);
  session.addEndHandler((ending) => runExclusive(() => handleSignOut(ending)));
  for (const event of ["signedIn", "signedOut", "userChanged", "foreground"]) {
    events.on(event, restoreTask);
  }
  events.on("signedIn", purgeExpiredSessions);
  events.on("foreground", purgeExpiredSessions);

  return {
    store,
    restoreTask,
    refreshDevice: commands.refreshDevice,
    requestBackgroundPermission: () =>
      services.runPermissionPrompt(backgroundLocation.requestPermission),

    /** Rejects when the plan, a setting or the system does not allow tracking. */
    start: (intervalMin) => changeSession(() => commands.start(intervalMin)),
    changeInterval: (intervalMin) =>
      changeSession(() => commands.applyInterval(intervalMin)),
    /** Shares a private session from now on. Its earlier fixes stay on the phone. */
    share: () => changeSession(commands.share),
    stop: () => runExclusive(() => commands.stop("traveller")),
    markStopRead: () =>
      runExclusive(() => repository.update({ isStopUnread: false })),

    listFixes: (sessionId) =>
      queries.listFixes(database, session.getUser().id, sessionId),
    listStoppedSessions: () =>
      queries.listStoppedSessions(database, session.getUser().id),
  };
}
