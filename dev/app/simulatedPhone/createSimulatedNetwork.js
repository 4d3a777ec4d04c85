/** A socket that fails at once, as one does with no network. */
function createFailingSocket() {
  const socket = { close() {} };
  setTimeout(() => socket.onclose?.());
  return socket;
}

/** Wraps the platform's network with the phone's airplane mode. */
export function createSimulatedNetwork(phone, { fetch, openSocket }) {
  const isAirplaneMode = () => phone.getState().isAirplaneMode;
  return {
    async fetch(url, options) {
      if (isAirplaneMode()) throw new TypeError("Network request failed");
      return fetch(url, options);
    },
    openSocket: (url, token) =>
      isAirplaneMode() ? createFailingSocket() : openSocket(url, token),
    connectivity: {
      subscribe: (listener) =>
        phone.subscribe((state, previous) => {
          if (state.isAirplaneMode !== previous.isAirplaneMode)
            listener(!state.isAirplaneMode);
        }),
    },
  };
}
