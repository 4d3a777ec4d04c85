import { defineScreens } from "./support/defineScreens.js";

defineScreens("sign-in", async ({ openApp, capture, t }) => {
  const page = await openApp(null);
  const submitButton = page.getByRole("button", {
    name: t("signIn.submit"),
    exact: true,
  });
  await submitButton.waitFor();
  await capture(page, "sign-in");

  await submitButton.click();
  await capture(page, "sign-in-errors");
});
