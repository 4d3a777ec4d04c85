import { useCallback, useLayoutEffect, useRef } from "react";

/** A function of constant identity that calls the latest `callback`, for memoised children. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
