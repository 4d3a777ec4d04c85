import {
  isBatteryLow,
  isIntervalForced,
  LOW_BATTERY_INTERVAL_MIN,
} from "@portolan/rules/tracking.js";
import { createLocationTask } from "./createLocationTask";
import { findBlocker, readDeviceState } from "./deviceState";

const getTargetIntervalMin = (chosenIntervalMin, isForced) =>
  isForced ? LOW_BATTERY_INTERVAL_MIN : chosenIntervalMin;

// A task registered under a blocker delivers nothing once the blocker is gone.
const getTaskSignature = ({ intervalMin, isShared }, device) =>
  JSON.stringify([intervalMin, isShared, findBlocker(device)]);

/** The changes to a session that involve the location task. Calls must not overlap. */
export function createSessionCommands(services, { store, repository }) {
  const { platform, session, clock } = services;
  const task = createLocationTask(services);
  // The options in force, or null when the task must be registered again.
  let taskSignature = null;

  async function refreshDevice() {
    const device = await readDeviceState(platform);
    store.setState({ device });
    return device;
  }

  /** The fields that record a tap on Start or Share. */
  const createConsent = (isShared) => ({
    sharedAt: isShared ? clock.now().toISOString() : null,
    wasUnshared: false,
    consentItemId: platform.createId(),
    consentDeviceTime: platform.getDeviceTime(),
    lastFixDeviceTime: null,
    lastAcknowledgedFix: null,
    unsentSince: null,
  });

  async function start(chosenIntervalMin) {
    if (repository.getActive()) return;
    const user = session.getUser();
    const device = await refreshDevice();
    const refusal = user.features.secureTrip
      ? findBlocker(device)
      : "not_in_plan";
    if (refusal) throw new Error(`Cannot start a session: ${refusal}`);

    const isForced = isBatteryLow(device.batteryPct);
    const intervalMin = getTargetIntervalMin(chosenIntervalMin, isForced);
    const isShared = user.features.tracking;
    const consent = createConsent(isShared);
    try {
      await task.start({ intervalMin, isShared });
      taskSignature = getTaskSignature({ intervalMin, isShared }, device);
      await repository.insert({
        // The outbox knows a start by an item id equal to the session id.
        id: consent.consentItemId,
        ownerId: user.id,
        startedAt: clock.now().toISOString(),
        stoppedAt: null,
        stopReason: null,
        isStopUnread: false,
        chosenIntervalMin,
        intervalMin,
        taskIntervalMin: intervalMin,
        acknowledgedIntervalMin: intervalMin,
        isIntervalForced: isForced,
        lastFix: null,
        healthWarning: null,
        ...consent,
      });
    } catch (error) {
      await stopTask();
      throw error;
    }
  }

  async function stopTask() {
    taskSignature = null;
    store.setState({ hasTaskFailed: false });
    await task.stop();
  }

  /** @param {{stoppedAt?: string, isFromServer?: boolean}} [options] */
  async function stop(stopReason, { stoppedAt, isFromServer } = {}) {
    if (repository.getActive()) {
      const changes = {
        stoppedAt: stoppedAt ?? clock.now().toISOString(),
        stopReason,
        isStopUnread: stopReason !== "traveller",
      };
      await repository.update(changes, { isFromServer });
    }
    await stopTask();
  }

  async function share() {
    const canShare = session.getUser().features.tracking;
    if (canShare && repository.getActive()?.sharedAt === null) {
      await repository.update(createConsent(true));
    }
  }

  async function unshare() {
    if (repository.getActive()?.sharedAt) {
      await repository.update({ sharedAt: null, wasUnshared: true });
    }
  }

  /** Registers the task when its options changed. Resolves to whether they are in force. */
  async function updateTask(options, device) {
    const signature = getTaskSignature(options, device);
    if (signature === taskSignature) return true;
    if (!platform.backgroundLocation.canStart()) return false;
    const isStarted = await task.start(options).then(
      () => true,
      () => false,
    );
    taskSignature = isStarted ? signature : null;
    store.setState({ hasTaskFailed: !isStarted });
    return isStarted;
  }

  /** Applies the battery rule to `chosenIntervalMin`, and the result to the task. */
  async function applyInterval(chosenIntervalMin) {
    const active = repository.getActive();
    if (!active) return;
    const device = await refreshDevice();
    const isForced = isIntervalForced(
      device.batteryPct,
      active.isIntervalForced,
    );
    const targetIntervalMin = getTargetIntervalMin(chosenIntervalMin, isForced);
    const isApplied = await updateTask(
      { intervalMin: targetIntervalMin, isShared: active.sharedAt !== null },
      device,
    );
    const taskIntervalMin = isApplied
      ? targetIntervalMin
      : active.taskIntervalMin;
    await repository.update({
      chosenIntervalMin,
      taskIntervalMin,
      // Thinning can lengthen the task's interval but not shorten it.
      intervalMin: Math.max(targetIntervalMin, taskIntervalMin),
      isIntervalForced: isForced,
    });
  }

  /** Brings the session and the task in line with the plan and the device. */
  async function reconcile() {
    const active = repository.getActive();
    if (!active) return stopTask();
    const { features } = session.getUser();
    if (!features.secureTrip) return stop("not_in_plan");
    if (!features.tracking) await unshare();
    await applyInterval(active.chosenIntervalMin);
  }

  return {
    start,
    stop,
    share,
    unshare,
    applyInterval,
    reconcile,
    refreshDevice,
    /** Makes the next `reconcile` register the task again. */
    invalidateTask() {
      taskSignature = null;
    },
  };
}
