import { start } from "~/start";

export const startWithLocalPush = (platform, Frame) => start(platform, Frame);
