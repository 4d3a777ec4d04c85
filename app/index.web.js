import { createBrowserPlatform } from "~/platform/browser/createBrowserPlatform";
import { start } from "~/start";

start(createBrowserPlatform());
