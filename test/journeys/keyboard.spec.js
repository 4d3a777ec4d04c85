import { openCase, postMessage } from "../support/cases.js";
import {
  getButton,
  getComposer,
  getConversation,
} from "./support/conversation.js";
import { expect, test } from "./support/fixtures.js";

const MAX_TAB_STOP_COUNT = 60;

/** Presses Tab until `target` has the focus. Fails on a stop inside an inactive scene. */
async function tabTo(target) {
  const page = target.page();
  await expect(target).toBeVisible();
  for (let index = 0; index < MAX_TAB_STOP_COUNT; index++) {
    if (await target.evaluate((element) => element.matches(":focus"))) break;
    await page.keyboard.press("Tab");
    expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
  }
  await expect(target).toBeFocused();
}

test("an operator answers and closes a case by keyboard alone", async ({
  organisation: { traveller, operator },
  openApp,
}) => {
  await openCase(traveller);
  const page = await openApp(operator);
  const { keyboard } = page;

  await tabTo(page.getByRole("radio", { name: /^All/ }));
  await keyboard.press("ArrowRight");
  await expect(page.getByRole("radio", { name: /^Open/ })).toBeChecked();

  await tabTo(getButton(page, "Léa Martin"));
  await keyboard.press("Enter");
  await tabTo(getComposer(page));
  await keyboard.type("A driver is coming");
  await keyboard.press("Enter");
  await expect(getConversation(page)).toContainText("A driver is coming");

  await tabTo(getButton(page, "Close case"));
  await keyboard.press("Enter");
  await tabTo(getButton(page.getByRole("dialog"), "Close case"));
  await keyboard.press("Enter");
  await expect(page.getByRole("dialog")).toBeHidden();

  await tabTo(page.getByRole("tab", { name: "Cases" }));
  await keyboard.press("ArrowRight");
  await expect(
    page.getByRole("tab", { name: "Closed", selected: true }),
  ).toBeFocused();
  await tabTo(getButton(page, "Léa Martin"));
});

test("the focus returns to the button that opened a screen", async ({
  organisation,
  openApp,
}) => {
  const page = await openApp(organisation.admin, { path: "members" });
  const inviteButton = page.getByRole("button", { name: "Invite" });

  await inviteButton.press("Enter");
  await tabTo(getButton(page, "Back"));
  await page.keyboard.press("Enter");

  await expect(inviteButton).toBeFocused();
});

test("Tab follows the rows' order after a new one goes to the top", async ({
  organisation: { traveller, operator, createMember },
  openApp,
}) => {
  await postMessage(operator, await openCase(traveller));
  const page = await openApp(operator);
  await expect(getButton(page, "Léa Martin")).toBeVisible();

  await openCase(await createMember({ displayName: "Tom Okafor" }));
  await getButton(page, "Tom Okafor").press("Tab");

  await expect(getButton(page, "Léa Martin")).toBeFocused();
});
