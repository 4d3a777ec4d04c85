import { test as base, expect } from "@playwright/test";
import { getWebDirectory } from "../../support/expo.js";
import { startTestServer } from "../../support/startTestServer.js";
import { createPhoneDriver } from "./createPhoneDriver.js";
import { recordProblems } from "./recordProblems.js";
import { createSessionEntries, seedSessionStorage } from "./sessionStorage.js";

export { expect };

const PHONE_VIEWPORT = { width: 390, height: 800 };
const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

export const test = base.extend({
  /** "dev" has the simulated phone; "app" is the release build of `npm run build`. */
  webProject: ["dev", { option: true, scope: "worker" }],

  /** The real server and PostgreSQL. A worker's tests share it, each in its own organisation. */
  server: [
    async ({ webProject }, provide) => {
      const server = await startTestServer({
        webDirectory: getWebDirectory(webProject),
      });
      await provide(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  async organisation({ server }, provide) {
    server.clock.setTime(new Date());
    await provide(await server.createOrganisation());
  },

  /**
   * `openApp(member, options)` opens the app in a new browser context, signed in
   * as `member` (or signed out, for null), and returns the page with a `phone` driver.
   * Options: `path`, `phone` (initial state), and any of Playwright's context options.
   * The test fails on a console error or a request to another host.
   */
  async openApp({ browser, server }, provide) {
    const problems = [];

    await provide(async (member, { path = "", phone, ...options } = {}) => {
      const isConsole = member && member.role !== "traveller";
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        viewport: isConsole ? DESKTOP_VIEWPORT : PHONE_VIEWPORT,
        locale: member?.locale ?? "en",
        reducedMotion: "reduce",
        // Spares the server compressing the bundle for every new context.
        extraHTTPHeaders: { "Accept-Encoding": "identity" },
        ...options,
      });
      recordProblems(context, server.url, problems);

      const page = await context.newPage();
      const clockOffsetMs = server.clock.now() - Date.now();
      await page.addInitScript(seedSessionStorage, {
        simulatedPhone: {
          state: { isPanelHidden: true, clockOffsetMs, ...phone },
          version: 0,
        },
        ...(member && (await createSessionEntries(member))),
      });
      await page.goto(path);
      return Object.assign(page, { phone: createPhoneDriver(page) });
    });

    const problemsBeforeClosing = [...problems];
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(problemsBeforeClosing).toEqual([]);
  },

  /** `advanceTime(durationMs)` moves the server's clock and that of every open app. */
  async advanceTime({ browser, server }, provide) {
    await provide(async (durationMs) => {
      server.clock.advance(durationMs);
      const pages = browser.contexts().flatMap((context) => context.pages());
      await Promise.all(
        pages.map((page) => createPhoneDriver(page).advanceClock(durationMs)),
      );
    });
  },
});
