import { useStore } from "zustand";
import { useServices } from "./useServices";

/**
 * How much is unsent. `countByKind` holds only the kinds that have items, queued or rejected.
 * @returns {{countByKind: Record<string, number>, queuedCount: number, rejectedCount: number}}
 */
export const useOutboxSummary = () =>
  useStore(useServices().outbox.store, (state) => state.summary);
