import { resolveWithin } from "~/concurrency/resolveWithin";
import { GPS_TIMEOUT_MS } from "~/position/createPosition";
import { findHealthWarning } from "./health";
import { getNextFixTime, thinReadings } from "./thinning";

// About 10 cm. More digits would only cost roaming data.
const COORDINATE_DECIMALS = 6;

const roundCoordinate = (degrees) =>
  Number(degrees.toFixed(COORDINATE_DECIMALS));

/** Turns the device's readings into stored and uploaded fixes. */
export function createFixRecorder(
  { platform, clock, position, outbox },
  { store, repository, commands, runExclusive },
) {
  function createFix(reading) {
    const { lat, lng, accuracyM, recordedAt } = position.addReading(reading);
    return {
      id: platform.createId(),
      lat: roundCoordinate(lat),
      lng: roundCoordinate(lng),
      accuracyM: accuracyM && Math.ceil(accuracyM),
      batteryPct: store.getState().device.batteryPct,
      recordedAt,
    };
  }

  function selectDueReadings(readings) {
    const active = repository.getActive();
    return active
      ? thinReadings(readings, active, platform.getDeviceTime())
      : [];
  }

  /** Resolves to whether there may be something new to upload. */
  async function storeReadings(readings) {
    const dueReadings = selectDueReadings(readings);
    // iOS can call every second, so a reading that is not due must cost nothing.
    if (repository.getActive() && dueReadings.length === 0) return false;
    // Reads the battery, and stops a session or a task that must not run.
    await commands.reconcile();
    if (repository.getActive()) {
      const fixes = dueReadings.map(createFix);
      const changes = {
        lastFix: fixes.at(-1),
        lastFixDeviceTime: dueReadings.at(-1).deviceTime,
        unsentSince: repository.getActive().unsentSince ?? fixes[0].recordedAt,
      };
      await repository.update(changes, { fixes });
    }
    return true;
  }

  async function updateHealthWarning() {
    if (!repository.getActive()) return;
    const healthWarning = findHealthWarning(store.getState(), clock.now());
    await repository.update({ healthWarning });
  }

  /** The location task. It resolves once the upload ends, so that the system keeps the app awake. */
  async function recordReadings(readings) {
    if (!(await runExclusive(() => storeReadings(readings)))) return;
    await outbox.drain();
    await runExclusive(updateHealthWarning);
  }

  function canRequestFix() {
    const active = repository.getActive();
    const deviceNow = platform.getDeviceTime();
    return (
      active !== null &&
      deviceNow >= getNextFixTime(active, deviceNow) &&
      store.getState().device.foregroundPermission.status === "granted"
    );
  }

  /** Asks for a position when one is due, since iOS may send none to a stationary phone. */
  async function requestDueFix() {
    const reading =
      canRequestFix() &&
      (await resolveWithin(
        platform.location.getCurrentReading(),
        GPS_TIMEOUT_MS,
      ));
    if (reading) await recordReadings([reading]);
    await runExclusive(updateHealthWarning);
  }

  return { recordReadings, requestDueFix };
}
