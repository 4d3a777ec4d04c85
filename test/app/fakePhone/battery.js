import { phoneState } from "./phoneState";

/** The native level is a 32-bit float, so 0.15 reads as 0.15000000596. */
export const getBatteryLevelAsync = async () =>
  Math.fround(phoneState.batteryLevel);

export const isLowPowerModeEnabledAsync = async () => phoneState.isLowPowerMode;
