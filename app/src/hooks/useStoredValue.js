import { useCallback } from "react";
import { useStore } from "zustand";
import { useServices } from "./useServices";

/** Like useState, for a JSON value in the user's storage. Set undefined to remove it. */
export function useStoredValue(key, defaultValue) {
  const { storage } = useServices();
  const value = useStore(storage.store, (state) => state.values[key]);
  const setValue = useCallback(
    (next) => storage.set(key, next),
    [storage, key],
  );
  return [value ?? defaultValue, setValue];
}
