import { createBrowserPlatform } from "~/platform/browser/createBrowserPlatform";
import { startWithLocalPush } from "./app/startWithLocalPush";
import { createSimulatedPlatform } from "./app/simulatedPhone/createSimulatedPlatform";
import { SimulatorFrame } from "./app/simulatedPhone/SimulatorFrame";

startWithLocalPush(
  createSimulatedPlatform(createBrowserPlatform()),
  SimulatorFrame,
);
