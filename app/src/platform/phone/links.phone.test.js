import * as Linking from "expo-linking";
import { sendSMSAsync } from "expo-sms";
import { Platform } from "react-native";
import { links } from "./links";

jest.mock("expo-linking", () => ({
  canOpenURL: async () => false,
  openURL: jest.fn(),
  openSettings: async () => "app",
  sendIntent: async (action) => action,
}));
jest.mock("expo-sms", () => ({ sendSMSAsync: jest.fn() }));

const NAIROBI = { lat: -1.2864, lng: 36.8172 };

test("a number is dialled although the system denies that it can be", async () => {
  await links.openUrl("tel:+33199001234");
  expect(Linking.openURL).toHaveBeenLastCalledWith("tel:+33199001234");
});

test("a link that nothing opens rejects", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No Activity found"));
  await expect(links.openUrl("tel:112")).rejects.toThrow("No Activity found");
});

test("a map link keeps signs and decimal points", () => {
  expect(links.getMapUrl(NAIROBI)).toBe(
    Platform.select({
      ios: "https://maps.apple.com/?ll=-1.2864,36.8172&q=-1.2864,36.8172",
      android: "geo:-1.2864,36.8172?q=-1.2864,36.8172",
    }),
  );
});

test("directions open in the system's maps app", () => {
  expect(links.getDirectionsUrl(NAIROBI)).toBe(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=-1.2864,36.8172",
      android: "geo:-1.2864,36.8172?q=-1.2864,36.8172",
    }),
  );
});

test("only Android opens the system's location switch", async () => {
  expect(await links.openSettings("location")).toBe(
    Platform.select({
      ios: "app",
      android: "android.settings.LOCATION_SOURCE_SETTINGS",
    }),
  );
});

test("an SMS opens in the composer with no recipient", async () => {
  await links.composeSms("I need help");
  expect(sendSMSAsync).toHaveBeenCalledWith([], "I need help");
});
