import { useStore } from "zustand";
import { useServices } from "./useServices";

/**
 * @returns {{isOnline: boolean, socketStatus: "idle"|"open"|"failed"}} `isOnline`
 *   is false from a lost network or an unanswered request until the server answers
 */
export function useConnection() {
  const { http, socket } = useServices();
  return {
    isOnline: useStore(http.store, (state) => state.isOnline),
    socketStatus: useStore(socket.store, (state) => state.status),
  };
}
