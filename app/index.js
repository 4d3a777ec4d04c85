import { createPhonePlatform } from "~/platform/phone/createPhonePlatform";
import { readServerUrl } from "~/platform/phone/readServerUrl";
import { start } from "~/start";

start(createPhonePlatform(readServerUrl()));
