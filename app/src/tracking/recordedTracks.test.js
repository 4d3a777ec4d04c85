import { MINUTE_MS } from "@portolan/rules/durations.js";
import { createTrackerDriver } from "../../../test/app/createTrackerDriver";
import { advanceMinutes, advanceTime } from "../../../test/app/fakeTimers";
import { hasExternalData } from "../../../test/support/externalData";
import {
  GPX_FILE_NAMES,
  readGpxTrack,
} from "../../../test/support/readGpxTrack";

const testWithExternalData = hasExternalData ? test : test.skip;

testWithExternalData.each(GPX_FILE_NAMES)(
  "%s, offline for its middle third, reaches the server with a fix about every minute",
  async (fileName) => {
    const points = readGpxTrack(fileName);
    jest.useFakeTimers({ now: points[0].time });
    const driver = await createTrackerDriver();
    await driver.setPhoneState({ position: points[0] });
    await driver.start(1);
    await driver.setPhoneState({ isForeground: false });

    for (const [index, position] of points.entries()) {
      await advanceTime(position.time - Date.now());
      const isAirplaneMode = Math.floor((3 * index) / points.length) === 1;
      await driver.setPhoneState({ position, isAirplaneMode });
    }
    await advanceMinutes(2);

    const fixes = driver
      .listServerFixes()
      .sort((a, b) => a.recordedAt.localeCompare(b.recordedAt));
    const gapsMin = fixes
      .slice(1)
      .map(
        (fix, index) =>
          (Date.parse(fix.recordedAt) - Date.parse(fixes[index].recordedAt)) /
          MINUTE_MS,
      );
    expect(fixes).toHaveLength(driver.listLocalFixes().length);
    expect(Math.min(...gapsMin)).toBeGreaterThan(0.85);
    expect(Math.max(...gapsMin)).toBeLessThan(1.3);
    expect(fixes.at(-1).lat).toBeCloseTo(points.at(-1).lat, 5);
  },
);
