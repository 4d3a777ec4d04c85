import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "./useServices";

/**
 * The traveller's queued and rejected items, in the order of sending.
 * @param {string} [kind] by default, every kind
 * @returns {import("~/outbox/queries").OutboxItem[]}
 */
export const useOutboxItems = (kind) =>
  useStore(
    useServices().outbox.store,
    useShallow(({ items }) =>
      items.filter((item) => !kind || item.kind === kind),
    ),
  );
