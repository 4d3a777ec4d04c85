import { buildWebApp } from "../../support/expo.js";

/** Builds the app with the simulated phone. Set SKIP_BUILD to reuse the last build. */
export default async function buildDevApp() {
  if (!process.env.SKIP_BUILD) await buildWebApp("dev");
}
