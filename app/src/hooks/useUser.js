import { useStore } from "zustand";
import { useServices } from "./useServices";

/** The signed-in user, or null. */
export const useUser = () =>
  useStore(useServices().session.store, (state) => state.user);
