import { useStore } from "zustand";
import { listStaleSessions } from "~/stores/createWatchedSessions";
import { useServices } from "./useServices";

export function useWatchedSessions() {
  const { store, reload } = useServices().watchedSessions;
  return {
    sessions: useStore(store, (state) => state.sessions),
    isCurrent: useStore(store, (state) => state.isCurrent),
    error: useStore(store, (state) => state.error),
    refetch: reload,
  };
}

export function useStaleSessionCount() {
  const { store } = useServices().watchedSessions;
  return useStore(store, (state) => listStaleSessions(state.sessions).length);
}
