import {
  createMessage,
  NAIROBI,
  openCase,
  postMessage,
} from "../support/cases.js";
import { buildLeg, createTrip } from "../support/trips.js";
import { defineScreens } from "./support/defineScreens.js";

async function createQueue({ traveller, operator, createMember }, now) {
  await traveller.patch("/me", { phone: "+33639981234" });
  await createTrip(traveller, [buildLeg(now, { endOffset: 4 })]);
  const caseId = await openCase(traveller, {
    text: "Need help. My bag was taken outside the hotel.",
    lat: -1.2649,
    lng: 36.8028,
    accuracyM: 40,
  });
  await postMessage(operator, caseId, {
    text: "I can see where you are. Are you hurt? Go back inside the lobby.",
  });
  await traveller.post(`/cases/${caseId}/read`, { sequence: 2 });
  await operator.post(
    `/cases/${caseId}/notes`,
    createMessage({ text: "Hotel security informed." }),
  );
  await postMessage(traveller, caseId, {
    text: "Not hurt. I am at reception.",
    ...NAIROBI,
    accuracyM: 12,
    batteryPct: 8,
  });

  const caller = await createMember({ displayName: "Tom Okafor" });
  await openCase(caller, { kind: "call", text: null });
  await postMessage(
    await createMember({ role: "operator", displayName: "Marc Lefèvre" }),
    await openCase(await createMember({ displayName: "Sam Ruiz" })),
    { text: "A driver is on the way." },
  );
}

defineScreens(
  "case queue",
  async ({ server, organisation, openApp, capture, t }) => {
    const page = await openApp(organisation.operator);
    const pressButton = (name) => page.getByRole("button", { name }).click();
    await page.getByText(t("assistance.queue.all.emptyTitle")).waitFor();
    await capture(page, "cases-empty");

    await createQueue(organisation, server.clock.now());
    await page.getByText("A driver is on the way.").waitFor();
    await capture(page, "cases");

    await pressButton("Léa Martin");
    await page.getByText("Hotel security informed.").waitFor();
    await capture(page, "case");

    for (const [name, action] of [
      ["case-hand-over", "handOver"],
      ["case-close", "closeCase"],
    ]) {
      await pressButton(t(`assistance.actions.${action}`));
      await capture(page, name);
      await pressButton(t("common.cancel"));
    }

    await page.setViewportSize({ width: 1000, height: 900 });
    await page.getByRole("tab", { name: t("assistance.desk.details") }).click();
    await capture(page, "case-details");

    await pressButton("Sam Ruiz");
    await page
      .getByRole("checkbox", { name: t("assistance.note.toggle") })
      .click();
    await capture(page, "case-colleague-note");

    await pressButton("Tom Okafor");
    await page.getByText(t("assistance.position.unknown")).waitFor();
    await page.phone.setState({ isAirplaneMode: true });
    await page.getByRole("textbox").fill("Tom, where are you?");
    await page.keyboard.press("Enter");
    await capture(page, "case-offline");
  },
);

defineScreens(
  "closed cases",
  async ({ organisation: { traveller, operator }, openApp, capture, t }) => {
    const page = await openApp(operator, { path: "closed-cases" });
    await page.getByText(t("assistance.closed.emptyTitle")).waitFor();
    await capture(page, "closed-cases-empty");

    const caseId = await openCase(traveller, NAIROBI);
    await postMessage(operator, caseId, { text: "A taxi is on its way." });
    await operator.post(`/cases/${caseId}/close`, {
      outcome: "Back at the hotel.",
    });
    await page.getByTestId("case-row").click();
    await page.getByText("A taxi is on its way.").waitFor();
    await capture(page, "closed-case");

    await page.goto(`cases/${traveller.id}`);
    await page.getByText(t("common.errors.not_found")).waitFor();
    await capture(page, "case-not-found");

    // The request is never answered.
    await page.route(
      ({ pathname }) => pathname === "/cases",
      () => {},
    );
    await page.goto("cases");
    await page.getByRole("progressbar").waitFor();
    await capture(page, "cases-loading");
  },
);
