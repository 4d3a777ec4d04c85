import { createAppDriver } from "../../../../test/app/createAppDriver";
import { DRAFT_KEYS } from "./createReportDraft";

jest.useFakeTimers();

test("a crash just after queuing leaves the report and no draft", async () => {
  const app = await createAppDriver({ phone: { isAirplaneMode: true } });
  const { storage, reports } = app.services;
  const fields = { category: "theft", severity: 1, description: "Bag taken" };
  await storage.set(DRAFT_KEYS.fields, fields);
  jest.spyOn(storage, "remove").mockRejectedValue(new Error("Process killed"));

  await expect(reports.draft.submit(fields)).rejects.toThrow("Process killed");
  await app.restart();

  expect(app.listItems()).toMatchObject([{ kind: "report" }]);
  expect(app.services.reports.draft.hasContent()).toBe(false);
});
