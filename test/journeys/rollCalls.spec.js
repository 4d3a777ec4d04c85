import { readFile } from "node:fs/promises";
import {
  listBoard,
  startRollCall,
  waitForRollCallLinks,
} from "../support/rollCalls.js";
import { buildLeg, createTrip } from "../support/trips.js";
import { expect, test } from "./support/fixtures.js";

const clickButton = (scope, name) =>
  scope.getByRole("button", { name }).last().click();
const getBoardRow = (page, name) =>
  page.getByTestId("board-row").filter({ hasText: name });

test("a watcher accounts for everyone in a country", async ({
  server,
  organisation,
  openApp,
}) => {
  const { traveller, watcher, createMember } = organisation;
  const tom = await createMember({ displayName: "Tom Okafor" });
  const ana = await createMember({
    displayName: "Ana Costa",
    phone: "+33639985678",
  });
  const sam = await createMember({ displayName: "Sam Ruiz" });
  for (const member of [traveller, ana, sam])
    await createTrip(member, [buildLeg(server.clock.now())]);
  const watcherPage = await openApp(watcher, { path: "whereabouts" });
  const travellerPage = await openApp(traveller);
  const dialog = watcherPage.getByRole("dialog");

  await test.step("the watcher edits the recipients and starts", async () => {
    await watcherPage
      .getByTestId("country-row")
      .filter({ hasText: "3 there today" })
      .click();
    await clickButton(watcherPage, "Start a roll call");
    await watcherPage.getByRole("checkbox", { name: "Sam Ruiz" }).click();
    await clickButton(watcherPage, "Add");
    await dialog.getByRole("checkbox", { name: "Tom Okafor" }).click();
    await clickButton(dialog, "Done");
    await clickButton(watcherPage, "Ask 3 people");
    await clickButton(dialog, "Start roll call");
    await expect(
      watcherPage.getByRole("checkbox", { name: "3 No answer" }),
    ).toBeVisible();
  });

  await test.step("a traveller asks for help offline", async () => {
    await expect(travellerPage.getByText("Are you safe?")).toBeVisible();
    await travellerPage.phone.setState({ isAirplaneMode: true });
    await clickButton(travellerPage, "I need help");
    await expect(travellerPage.getByText("nobody has been told")).toBeVisible();

    await travellerPage.phone.setState({ isAirplaneMode: false });
    await expect(
      travellerPage.getByText(
        "Your security team and assistance have been told.",
      ),
    ).toBeVisible();
    await expect(travellerPage.getByText("1 roll call answer")).toBeHidden();
    await expect(getBoardRow(watcherPage, "Léa Martin")).toContainText(
      "Needs help",
    );
  });

  await test.step("a mail's link counts only once confirmed", async () => {
    const { urlByStatus } = await waitForRollCallLinks(server, tom);
    const mailPage = await openApp(null, { path: urlByStatus.safe });
    await expect(mailPage.getByText("Tom Okafor")).toBeVisible();
    const [rollCall] = (await watcher.get("/roll-calls")).body.items;
    expect(await listBoard(watcher, rollCall, "?q=Okafor")).toMatchObject([
      { status: "waiting" },
    ]);

    await clickButton(mailPage, "Confirm: I am safe");
    await expect(
      mailPage.getByText("Sent to your security team."),
    ).toBeVisible();
    await expect(getBoardRow(watcherPage, "Tom Okafor")).toContainText(
      "By email",
    );
  });

  await test.step("the watcher calls and marks the last person", async () => {
    await clickButton(watcherPage, "Remind 1 person");
    await server.waitForMail(ana.email, ({ subject }) =>
      subject.startsWith("Reminder"),
    );
    await clickButton(getBoardRow(watcherPage, "Ana Costa"), "Call Ana Costa");
    expect((await watcherPage.phone.getState()).openedUrls).toEqual([
      "tel:+33639985678",
    ]);

    await clickButton(watcherPage, "Record answer for Ana Costa");
    await dialog.getByRole("radio", { name: "Safe" }).click();
    await dialog.getByLabel("How do you know?").fill("At her hotel");
    await clickButton(dialog, "Save");
    await expect(
      watcherPage.getByRole("checkbox", { name: "2 Safe" }),
    ).toBeVisible();
  });

  await test.step("the watcher adds the person who was left out", async () => {
    await expect(watcherPage.getByText("has not been asked")).toBeVisible();
    await clickButton(watcherPage, "Add people");
    await clickButton(dialog, "Ask 1 person");
    await expect(getBoardRow(watcherPage, "Sam Ruiz")).toContainText(
      "No answer",
    );
    await expect(watcherPage.getByText("has not been asked")).toBeHidden();
  });

  await test.step("the closed roll call exports", async () => {
    await clickButton(watcherPage, "Close roll call");
    await expect(dialog).toContainText("1 person still needs help.");
    await clickButton(dialog, "Close roll call");
    await expect(travellerPage.getByText("Your answer")).toBeHidden();

    const download = watcherPage.waitForEvent("download");
    await clickButton(watcherPage, "Export to CSV");
    expect(await readFile(await (await download).path(), "utf8")).toContain(
      "At her hotel",
    );
  });
});

test("a traveller answers from the notification, then changes the answer", async ({
  organisation: { traveller, watcher },
  openApp,
}) => {
  const rollCall = await startRollCall(watcher, [traveller]);
  const page = await openApp(traveller, { path: "trips" });
  const listNotifications = async () =>
    (await page.phone.getState()).notifications;
  await expect
    .poll(listNotifications)
    .toMatchObject([{ title: "Kenya: are you safe?" }]);
  await page.phone.setState({
    tappedNotification: (await listNotifications())[0],
  });

  await clickButton(page, "I am not there");
  await clickButton(page, "Change my answer");
  await clickButton(page, "I am safe");
  await expect
    .poll(() => listBoard(watcher, rollCall))
    .toMatchObject([{ status: "safe" }]);
});

test("a request for help goes without a position, which the traveller can then send", async ({
  organisation: { traveller, watcher, operator },
  openApp,
}) => {
  await startRollCall(watcher, [traveller]);
  const page = await openApp(traveller, {
    phone: { locationPermission: "undetermined" },
  });
  const listCases = async () => (await operator.get("/cases")).body.items;

  await clickButton(page, "I need help");
  await expect.poll(listCases).toMatchObject([{ lat: null }]);

  await clickButton(page, "Your answer: I need help");
  await clickButton(page, "Send my position");
  await expect.poll(listCases).toMatchObject([{ lat: expect.any(Number) }]);
});
