export const getConversation = (page) => page.getByRole("log");

/** The visible button whose name starts with `name`. */
export const getButton = (page, name) =>
  page.getByRole("button", { name: new RegExp(`^${name}`) });

export const getComposer = (page) => page.getByRole("textbox");

/** Types `text` in the English composer and sends it. */
export async function sendText(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}
