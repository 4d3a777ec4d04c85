import { openCase, postMessage } from "../support/cases.js";
import {
  getButton,
  getComposer,
  getConversation,
  sendText,
} from "./support/conversation.js";
import { expect, test } from "./support/fixtures.js";

const getSummary = (page) => page.getByTestId("case-summary");

test("two operators and a traveller stay in step through a server restart", async ({
  server,
  organisation,
  openApp,
}) => {
  const caseId = await openCase(organisation.traveller);
  const colleague = await organisation.createMember({
    role: "operator",
    displayName: "Marc Petit",
  });
  const pages = await Promise.all([
    openApp(organisation.traveller, { path: `conversation/${caseId}` }),
    openApp(organisation.operator, { path: `cases/${caseId}` }),
    openApp(colleague, { path: `cases/${caseId}` }),
  ]);
  const [phone, desk, colleagueDesk] = pages;
  const expectOnEveryPage = (text) =>
    Promise.all(
      pages.map((page) =>
        expect(getConversation(page).getByText(text)).toHaveCount(1),
      ),
    );

  await getButton(desk, "Take case").click();
  await expectOnEveryPage("Inès Duval is on the case");

  await server.restart(async () => {
    await expect(colleagueDesk.getByTestId("socket-status")).toContainText(
      "Not live",
    );
    await sendText(phone, "I am at reception");
    await sendText(desk, "A driver is coming");
    await expect(desk.getByRole("alert")).toContainText("cannot be reached");
  });
  await expectOnEveryPage("I am at reception");
  await getComposer(desk).press("Enter");
  await expectOnEveryPage("A driver is coming");

  await desk.getByRole("checkbox", { name: "Note" }).click();
  await getComposer(desk).fill("Plate KDA 123");
  await getButton(desk, "Add note").click();
  await expect(getConversation(colleagueDesk)).toContainText("Plate KDA 123");

  await getButton(desk, "Hand over").click();
  await getButton(desk, "Marc Petit").click();
  await expectOnEveryPage("Marc Petit is on the case");
  await expect(getSummary(desk)).toContainText("With Marc Petit");
  await expect(getConversation(phone)).not.toContainText("Plate KDA 123");
});

test("a cut is shown, and a case opened during it appears afterwards", async ({
  organisation,
  openApp,
}) => {
  const desk = await openApp(organisation.operator);
  await expect(desk.getByText("No cases in the queue")).toBeVisible();

  await desk.phone.setState({ isAirplaneMode: true });
  await expect(desk.getByTestId("socket-status")).toContainText("Not live");
  await openCase(organisation.traveller);
  await desk.phone.setState({ isAirplaneMode: false });

  await expect(desk.getByTestId("case-row")).toContainText("Need help");
  await expect(desk).toHaveTitle(/^\(1\)/);
});

test("a draft stays with its case", async ({ organisation, openApp }) => {
  const caseId = await openCase(organisation.traveller);
  await openCase(
    await organisation.createMember({ displayName: "Tom Okafor" }),
  );
  const desk = await openApp(organisation.operator, {
    path: `cases/${caseId}`,
  });

  await getComposer(desk).fill("For Léa");
  await getButton(desk, "Tom Okafor").click();
  await expect(desk.getByLabel("Reply to Tom Okafor")).toHaveValue("");
  await getButton(desk, "Léa Martin").click();
  await expect(getComposer(desk)).toHaveValue("For Léa");
});

test("closing is refused until the operator has seen the traveller's last message", async ({
  organisation: { traveller, operator },
  openApp,
}) => {
  const caseId = await openCase(traveller);
  const desk = await openApp(operator, { path: `cases/${caseId}` });
  const confirmButton = getButton(desk.getByRole("dialog"), "Close case");

  await getButton(desk, "Close case").click();
  await desk.getByLabel("Outcome").fill("Taxi booked");
  await postMessage(traveller, caseId, { text: "One more thing" });
  await confirmButton.click();
  await expect(desk.getByText("the traveller wrote again")).toBeVisible();
  await expect(getConversation(desk)).toContainText("One more thing");

  await getButton(desk, "Close case").click();
  await confirmButton.click();
  await desk.getByRole("tab", { name: "Closed" }).click();
  await expect(getButton(desk, "Léa Martin Taxi booked")).toBeVisible();
});
