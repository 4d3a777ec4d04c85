import Constants from "expo-constants";
import { createPhonePlatform } from "~/platform/phone/createPhonePlatform";
import { startWithLocalPush } from "./app/startWithLocalPush";

// On a phone, localhost is the phone: the API is on the host that serves the bundle.
const { hostUri, extra } = Constants.expoConfig;
const { hostname } = new URL(`http://${hostUri}`);

startWithLocalPush(
  createPhonePlatform(`http://${hostname}:${extra.serverPort}`),
);
