import { createWebStorageStore } from "~/platform/browser/createWebStorageStore";
import { createSimulatedAdapters } from "./createSimulatedAdapters";
import { phoneStore } from "./phoneStore";

/** The browser platform, with the simulated phone in place of the device. */
export function createSimulatedPlatform(browserPlatform) {
  // Browser journeys drive the phone through this global.
  window.simulatedPhone = phoneStore;
  return {
    ...browserPlatform,
    ...createSimulatedAdapters(phoneStore, browserPlatform),
    documentKeychain: createWebStorageStore(localStorage),
  };
}
