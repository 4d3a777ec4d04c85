import "./mockNativeModules";
import { createServices } from "~/createServices";
import { createPhonePlatform } from "~/platform/phone/createPhonePlatform";
import { createMemoryServer } from "../createMemoryServer";
import { advanceTime, clearTimers } from "../fakeTimers";
import { createLocation } from "./location";
import { killProcess, phoneState, resetPhone, setAppState } from "./phoneState";
import { runLocationTasks } from "./taskManager";

/**
 * The headless app on the real phone adapters, against the fake native modules
 * and the in-memory server, signed in as the traveller "lea". It needs jest's fake timers.
 * @param {object} [phoneOverrides] initial fields of `phoneState`
 */
export async function createPhoneAppDriver(phoneOverrides, userFields) {
  resetPhone(phoneOverrides);
  const server = createMemoryServer();

  const driver = {
    server,
    services: null,

    /** Kills the process and launches the app in `appState`. */
    async restart(appState) {
      clearTimers();
      killProcess();
      phoneState.appState = appState;
      driver.services = createServices({
        ...createPhonePlatform("https://portolan.test"),
        fetch: server.fetch,
        openSocket: () => ({ close() {} }),
      });
      await advanceTime();
    },

    async setAppState(appState) {
      setAppState(appState);
      await advanceTime();
    },

    async startSession(intervalMin) {
      await driver.services.tracker.start(intervalMin);
      await advanceTime();
    },

    /** Lets `durationMs` pass with timers suspended, then runs the location task to its end. */
    deliverLocationAfter(durationMs) {
      jest.setSystemTime(Date.now() + durationMs);
      return runLocationTasks({ data: { locations: [createLocation()] } });
    },

    getTaskOptions: () => [...phoneState.optionsByTaskName.values()][0],
    getServerSession: () => server.listRecords("session").at(-1),
    listServerFixes: () => server.listRecords("fix"),
  };

  await driver.restart("active");
  await driver.services.session.begin(server.signInUser("lea", userFields));
  await advanceTime();
  return driver;
}
