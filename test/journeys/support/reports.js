/** Presses the row named `name`, and answers its file chooser with `buffer`. */
export async function choosePhoto(page, name, buffer) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name }).click();
  const file = { name: "photo.jpg", mimeType: "image/jpeg", buffer };
  await (await chooser).setFiles(file);
}

/** Answers the page's next POST /reports with the API's 400, which the form itself cannot cause. */
export function refuseNextReport(page) {
  let hasRefused = false;
  return page.route(
    (url) => url.pathname === "/reports",
    (route) => {
      if (hasRefused || route.request().method() !== "POST") {
        return route.continue();
      }
      hasRefused = true;
      const error = { code: "invalid", message: "description: Invalid" };
      return route.fulfill({ status: 400, json: { error } });
    },
  );
}
