import Constants from "expo-constants";
import { readServerUrl } from "./readServerUrl";

jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));

test("an https address is reduced to its origin", () => {
  Constants.expoConfig.extra.serverUrl = "https://portolan.test:8443/app/";
  expect(readServerUrl()).toBe("https://portolan.test:8443");
});

test.each([undefined, "portolan.test", "http://portolan.test"])(
  "the address %p is refused",
  (serverUrl) => {
    Constants.expoConfig.extra.serverUrl = serverUrl;
    expect(readServerUrl).toThrow(
      "PORTOLAN_SERVER_URL must be set to an https URL",
    );
  },
);
