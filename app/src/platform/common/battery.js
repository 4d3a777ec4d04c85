import * as Battery from "expo-battery";

export const battery = {
  async getPercent() {
    const level = await Battery.getBatteryLevelAsync().catch(() => -1);
    return level < 0 ? null : Math.round(level * 100);
  },
  isSaverOn: () => Battery.isLowPowerModeEnabledAsync(),
};
