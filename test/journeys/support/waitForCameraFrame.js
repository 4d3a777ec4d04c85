import { expect } from "@playwright/test";

/** Waits until Chromium's fake camera has a frame; expo-camera throws when asked earlier. */
export const waitForCameraFrame = (page) =>
  expect
    .poll(() => page.locator("video").evaluate((video) => video.readyState))
    .toBe(4);
