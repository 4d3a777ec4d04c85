/**
 * @typedef {object} DeviceState What tracking depends on, outside the app.
 * @property {import("~/platform/interface").Permission} foregroundPermission
 * @property {import("~/platform/interface").Permission} backgroundPermission
 * @property {boolean} isLocationEnabled
 * @property {boolean} isLocationPrecise
 * @property {number|null} batteryPct
 * @property {boolean} isBatterySaverOn
 */

/** @returns {Promise<DeviceState>} */
export async function readDeviceState({
  location,
  backgroundLocation,
  battery,
}) {
  const [locationState, backgroundPermission, batteryPct, isBatterySaverOn] =
    await Promise.all([
      location.getPermission(),
      backgroundLocation.getPermission(),
      battery.getPercent(),
      battery.isSaverOn(),
    ]);
  const { isEnabled, isPrecise, ...foregroundPermission } = locationState;
  return {
    foregroundPermission,
    backgroundPermission,
    isLocationEnabled: isEnabled,
    isLocationPrecise: isPrecise,
    batteryPct,
    isBatterySaverOn,
  };
}

/**
 * The first setting that prevents tracking.
 * @param {DeviceState} device
 * @returns {"locationOff"|"noPermission"|"foregroundOnly"|null}
 */
export function findBlocker(device) {
  // First, since iOS reports every permission as denied while location is off.
  if (!device.isLocationEnabled) return "locationOff";
  if (device.foregroundPermission.status !== "granted") return "noPermission";
  if (device.backgroundPermission.status !== "granted") return "foregroundOnly";
  return null;
}
