import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { INITIAL_PHONE_STATE } from "./createSimulatedAdapters";

/** This tab's simulated phone. It survives a reload, as a phone survives an app restart. */
export const phoneStore = createStore(
  persist(() => INITIAL_PHONE_STATE, {
    name: "simulatedPhone",
    storage: createJSONStorage(() => sessionStorage),
  }),
);
