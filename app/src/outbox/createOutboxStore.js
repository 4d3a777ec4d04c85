import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";
import { coalesceCalls } from "~/concurrency/coalesceCalls";
import { listItems } from "./queries";

const sumCounts = (items) => items.reduce((sum, item) => sum + item.count, 0);

function toState(items) {
  const countByKind = {};
  for (const { kind, count } of items) {
    countByKind[kind] = (countByKind[kind] ?? 0) + count;
  }
  const summary = {
    countByKind,
    queuedCount: sumCounts(items.filter((it) => it.status === "queued")),
    rejectedCount: sumCounts(items.filter((it) => it.status === "rejected")),
  };
  return { items, summary };
}

/** Mirrors the signed-in traveller's items for the screens, as `{items, summary}`. */
export function createOutboxStore({ database, getOwnerId }) {
  const store = createStore(() => toState([]));

  // Unchanged items keep their identity, so a new fix redraws no message.
  const setItems = (items) =>
    store.setState((state) => replaceEqualDeep(state, toState(items)));

  const loadItems = coalesceCalls(async () => {
    const ownerId = getOwnerId();
    if (!ownerId) return;
    const items = await listItems(database, ownerId);
    if (ownerId === getOwnerId()) setItems(items);
  });

  return {
    store,
    refreshStore: () => loadItems().catch(console.warn),
    clearStore: () => setItems([]),
  };
}
