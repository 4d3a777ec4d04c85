/** Finds a page's buttons and texts by translation key. */
export const createPageActions = (page, t) => ({
  /** Presses the last button whose name contains the text. */
  pressButton: (key, values) =>
    page
      .getByRole("button", { name: t(key, values) })
      .last()
      .click(),
  waitForText: (key, values) =>
    page.getByText(t(key, values)).filter({ visible: true }).first().waitFor(),
});
