import { expect, test } from "./support/fixtures.js";
import { signIn } from "./support/signIn.js";

const DEFERRED_SCRIPT_URL = "**/deferredModules-*.js";

const getButton = (page, name) => page.getByRole("button", { name });

async function openWithFailedDownload(openApp) {
  const page = await openApp(null);
  await page.route(DEFERRED_SCRIPT_URL, (route) => route.abort());
  await page.reload();
  return page;
}

test("a traveller whose screens fail to download can call assistance and retry", async ({
  openApp,
  organisation,
}) => {
  const page = await openWithFailedDownload(openApp);
  await signIn(page, organisation.traveller);
  await expect(getButton(page, "Call assistance")).toBeVisible();

  await page.unroute(DEFERRED_SCRIPT_URL);
  await getButton(page, "Try again").click();

  await expect(getButton(page, "Report a risk")).toBeVisible();
});

test("the signed-out emergency card opens on a retry of its download", async ({
  openApp,
}) => {
  const page = await openWithFailedDownload(openApp);
  await getButton(page, "Emergency card").click();
  await expect(page.getByText("Could not load this")).toBeVisible();

  await page.unroute(DEFERRED_SCRIPT_URL);
  await getButton(page, "Try again").click();

  await expect(
    page.getByRole("heading", { name: "Emergency card" }),
  ).toBeVisible();
});

test("help and report screens need no download once Home is shown", async ({
  openApp,
  organisation,
}) => {
  const page = await openApp(organisation.traveller);
  await expect(getButton(page, "Report a risk")).toBeVisible();
  await page.context().setOffline(true);

  for (const name of ["Contact assistance", "Report a risk"]) {
    await getButton(page, name).click();
    await expect(page.getByRole("heading", { name })).toBeVisible();
    await page.goBack();
  }
});
