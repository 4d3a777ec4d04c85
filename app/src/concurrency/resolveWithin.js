/** Resolves to the promise's value, or to null when it rejects or exceeds `timeoutMs`. */
export function resolveWithin(promise, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs, null);
    promise
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
