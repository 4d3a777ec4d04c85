import { publishTestAlert } from "../support/alerts.js";
import { buildMark, postAnswer, startRollCall } from "../support/rollCalls.js";
import { createFix, startSession } from "../support/tracking.js";
import { buildLeg, createTrip } from "../support/trips.js";
import { defineScreens } from "./support/defineScreens.js";

const MESSAGE_BY_LOCALE = {
  en: "Explosion reported in Nairobi. Are you safe?",
  fr: "Explosion signalée à Nairobi. Êtes-vous en sécurité\u00a0?",
};

const TRAVELLERS = {
  tom: [{ displayName: "Tom Okafor", phone: "+447700900123" }, {}],
  ana: [
    { displayName: "Ana Costa", phone: "+33639985678" },
    { city: "Nakuru" },
  ],
  marie: [
    { displayName: "Marie-Charlotte de La Rochefoucauld" },
    { startOffset: 2 },
  ],
  sam: [
    { displayName: "Sam Ruiz", phone: "+447700900456" },
    { city: "Malindi" },
  ],
  yann: [{ displayName: "Yann Le Goff" }, { country: "SN", city: "Dakar" }],
  mei: [
    { displayName: "Mei Tanaka" },
    { country: "IN", city: "Mumbai", startOffset: 1 },
  ],
};

async function createTravellers({ createMember }, now) {
  const members = {};
  for (const [key, [fields, leg]] of Object.entries(TRAVELLERS)) {
    members[key] = await createMember(fields);
    await createTrip(members[key], [buildLeg(now, leg)]);
  }
  const session = await startSession(members.tom, now);
  await session.postFixes([createFix(now)]);
  return members;
}

const clickButton = (page, name) =>
  page.getByRole("button", { name }).last().click();

defineScreens(
  "who is where",
  async ({ server, organisation, openApp, capture, t, locale }) => {
    const page = await openApp(organisation.watcher, { path: "whereabouts" });
    await page.getByText(t("rollCalls.whereabouts.empty.title")).waitFor();
    await capture(page, "whereabouts-empty");

    await createTravellers(organisation, server.clock.now());
    await publishTestAlert(organisation.admin, { severity: 3 });
    await startRollCall(organisation.watcher, []);
    await page.reload();
    await page.getByTestId("country-row").first().waitFor();
    await capture(page, "whereabouts");

    await page.getByTestId("country-row").filter({ hasText: "Kenya" }).click();
    await page.getByText("Ana Costa").waitFor();
    await capture(page, "whereabouts-country");

    await clickButton(page, t("rollCalls.start"));
    await page.getByRole("checkbox", { name: "Marie" }).click();
    await page
      .getByLabel(t(`rollCalls.composer.message.${locale}`))
      .fill(MESSAGE_BY_LOCALE[locale]);
    await capture(page, "roll-call-composer");

    await clickButton(page, t("rollCalls.composer.add"));
    await page.getByRole("checkbox", { name: "Yann" }).click();
    await capture(page, "roll-call-add-people");
  },
);

defineScreens(
  "roll call board",
  async ({ server, organisation, openApp, capture, t }) => {
    const { watcher } = organisation;
    const page = await openApp(watcher, { path: "roll-calls" });
    await page.getByText(t("rollCalls.list.empty.title")).waitFor();
    await capture(page, "roll-calls-empty");

    await clickButton(page, t("rollCalls.start"));
    await page.getByText(t("rollCalls.composer.countryHint")).waitFor();
    await capture(page, "roll-call-composer-empty");

    const { tom, ana } = await createTravellers(
      organisation,
      server.clock.now(),
    );
    const rollCall = await startRollCall(watcher, [], {
      translations: MESSAGE_BY_LOCALE,
    });
    await postAnswer(tom, rollCall, "need_help", { lat: -1.29, lng: 36.82 });
    await watcher.post(
      `/roll-calls/${rollCall.id}/marks`,
      buildMark(ana, "safe"),
    );
    await page.goto(`roll-calls/${rollCall.id}`);
    await page.getByText("Reached by phone").waitFor();
    await capture(page, "roll-call-board");

    await clickButton(page, t("rollCalls.mark.title", { name: "Sam Ruiz" }));
    await clickButton(page, t("common.save"));
    await capture(page, "roll-call-mark-errors");

    await clickButton(page, t("common.cancel"));
    await clickButton(page, t("rollCalls.board.position"));
    await capture(page, "roll-call-position");

    await createTrip(organisation.traveller, [buildLeg(server.clock.now())]);
    await page.reload();
    await page.getByText(t("rollCalls.unasked.notice", { count: 1 })).waitFor();
    await capture(page, "roll-call-unasked");
    await clickButton(page, t("rollCalls.addPeople"));
    await page.getByRole("checkbox", { name: "Léa Martin" }).waitFor();
    await capture(page, "roll-call-ask-more");

    await clickButton(page, t("common.cancel"));
    await watcher.post(`/roll-calls/${rollCall.id}/close`);
    await page
      .getByText(t("rollCalls.closure.action"))
      .waitFor({ state: "hidden" });
    await page.phone.setState({ isAirplaneMode: true });
    await capture(page, "roll-call-closed-offline");

    await page
      .getByRole("tab", { name: t("rollCalls.whereabouts.title") })
      .click();
    await page.getByText(t("common.loadFailed")).waitFor();
    await capture(page, "whereabouts-error");
  },
);
