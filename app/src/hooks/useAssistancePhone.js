import { useStore } from "zustand";
import { useServices } from "./useServices";

/** The traveller's assistance number, or null. It outlasts a 401, but not a sign-out. */
export const useAssistancePhone = () =>
  useStore(useServices().session.store, (state) => {
    const user = state.user ?? state.expiredUser;
    const isInPlan = user?.role === "traveller" && user.features.assistance;
    return isInPlan ? user.organisation.assistancePhone : null;
  });
