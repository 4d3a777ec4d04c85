import NetInfo from "@react-native-community/netinfo";

export function createConnectivity(serverUrl) {
  // The default probe calls a Google address. Our own requests already show
  // whether the server answers, so no probe runs at all.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityShouldRun: () => false,
    shouldFetchWiFiSSID: false,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false),
      ),
  };
}
