import { useStore } from "zustand";
import { getHealth } from "~/tracking/health";
import { useNow } from "./useNow";
import { useServices } from "./useServices";
import { useUser } from "./useUser";

const APPEARANCE_BY_HEALTH = {
  live: { tone: "live", icon: "shield-check" },
  starting: { tone: "primary", icon: "shield-sync" },
  private: { tone: "primary", icon: "eye-off" },
};
const PROBLEM_APPEARANCE = { tone: "severity3", icon: "shield-alert" };

/**
 * The tracker's state. Call it only where the platform has a tracker.
 * @returns `activeSession` is null when none runs, and so then are `health` and its `appearance`
 */
export function useTracking() {
  const state = useStore(useServices().tracker.store);
  const user = useUser();
  const now = useNow();
  const isLoaded = state.ownerId === user?.id;
  const latestSession = isLoaded ? state.trackingSession : null;
  const activeSession = latestSession?.stoppedAt ? null : latestSession;
  const health = activeSession && getHealth(state, now);
  return {
    isLoaded,
    device: state.device,
    activeSession,
    unreadStopReason: latestSession?.isStopUnread
      ? latestSession.stopReason
      : null,
    health,
    appearance: health && (APPEARANCE_BY_HEALTH[health] ?? PROBLEM_APPEARANCE),
  };
}
