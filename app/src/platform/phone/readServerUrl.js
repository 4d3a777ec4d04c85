import Constants from "expo-constants";

/** Returns the server address that was set at build time. It must be https. */
export function readServerUrl() {
  const { serverUrl } = Constants.expoConfig.extra;
  if (!/^https:\/\//.test(serverUrl)) {
    throw new Error(
      `PORTOLAN_SERVER_URL must be set to an https URL at build time, got ${serverUrl}`,
    );
  }
  return new URL(serverUrl).origin;
}
