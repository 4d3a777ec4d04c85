import { runExpo } from "../../support/expo.js";

/** Builds the app with the simulated phone. Set SKIP_BUILD to reuse the last build. */
export default async function buildDevApp() {
  if (process.env.SKIP_BUILD) return;
  // Unminified, it builds in half the time and its stack traces are readable.
  await runExpo("dev", ["export", "--platform=web", "--no-minify"]);
}
