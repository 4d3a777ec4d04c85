/** Presses `button` and answers the file chooser that it opens with a CSV file. */
export async function chooseCsvFile(button, content) {
  const [chooser] = await Promise.all([
    button.page().waitForEvent("filechooser"),
    button.click(),
  ]);
  await chooser.setFiles({
    name: "staff.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}
