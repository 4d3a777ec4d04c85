import { readFileSync } from "node:fs";
import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { createInstance } from "i18next";
import { LOCALES, ROLES } from "../../../rules/accounts.js";
import { expect, test } from "../../journeys/support/fixtures.js";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../../..");
const PHONE_WIDTHS = [320, 390];
const CONSOLE_WIDTHS = [390, 1440];
const RELAYOUT_DELAY_MS = 350;

/** Returns `t(key, values)` over the app's own translations. */
function createTranslator(locale) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    resources: {},
    interpolation: { escapeValue: false },
  });
  return (key, values) => {
    const [subject] = key.split(".");
    const file = path.join(
      ROOT_DIRECTORY,
      "app/src/i18n",
      locale,
      `${subject}.json`,
    );
    i18n.addResourceBundle(locale, "translation", {
      [subject]: JSON.parse(readFileSync(file)),
    });
    return i18n.t(key, values);
  };
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
}

/** Saves the page at both of its widths, dark and light, and checks each scheme with axe. */
async function captureScreen(page, name, locale) {
  const viewport = page.viewportSize();
  const widths =
    viewport.width > PHONE_WIDTHS[1] ? CONSOLE_WIDTHS : PHONE_WIDTHS;
  await page.mouse.move(0, 0);
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    for (const width of widths) {
      await page.setViewportSize({ ...viewport, width });
      await page.waitForTimeout(RELAYOUT_DELAY_MS);
      const fileName = `${name}.${locale}.${colorScheme}.${width}.png`;
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, "screenshots", fileName),
      });
    }
    expect
      .soft(await listSeriousViolations(page), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
}

/**
 * Defines a tour of screens that runs once per language.
 * `visitScreens` receives the journey fixtures, with `locale`, `t` and `capture(page, name)`.
 */
export function defineScreens(title, visitScreens) {
  for (const locale of LOCALES) {
    test(`${title} @${locale}`, async ({
      server,
      organisation,
      openApp,
      advanceTime,
    }) => {
      for (const role of ROLES)
        await organisation[role].patch("/me", { locale });
      await visitScreens({
        server,
        organisation,
        advanceTime,
        locale,
        t: createTranslator(locale),
        openApp: (member, options) => openApp(member, { locale, ...options }),
        capture: (page, name) => captureScreen(page, name, locale),
      });
    });
  }
}
