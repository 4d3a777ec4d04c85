import {
  buildCase,
  createAssistanceDriver,
} from "../../../../test/app/createAssistanceDriver";

jest.useFakeTimers();

const REPLIED_CASE = buildCase({ unreadCount: { traveller: 1, operator: 0 } });

describe("a traveller", () => {
  test("gets a notification for a reply, which opens the conversation", async () => {
    const driver = await createAssistanceDriver();
    await driver.receiveFrame("case.status", REPLIED_CASE);
    expect(driver.listNotifications()).toMatchObject([
      { title: "Assistance has replied", path: "conversation/case" },
    ]);
  });

  test("gets none while the conversation is on screen", async () => {
    const driver = await createAssistanceDriver();
    driver.services.assistance.setFocusedCase("case");
    await driver.receiveFrame("case.status", REPLIED_CASE);
    expect(driver.listNotifications()).toEqual([]);
  });

  test("has it dismissed once the reply is read", async () => {
    const driver = await createAssistanceDriver();
    await driver.receiveFrame("case.status", REPLIED_CASE);
    await driver.receiveFrame("case.status", buildCase());
    expect(driver.listNotifications()).toEqual([]);
  });

  test("is notified by the first background check only", async () => {
    const driver = await createAssistanceDriver();
    driver.server.replies["GET /cases/latest"] = { latestCase: REPLIED_CASE };
    for (const expectedCount of [1, 0]) {
      await driver.restart({ isForeground: false, notifications: [] });
      await driver.platform.runPeriodicTask();
      expect(driver.listNotifications()).toHaveLength(expectedCount);
    }
  });
});

describe("an operator", () => {
  async function changeQueue(driver, open, minute) {
    const lastQueuedAt = `2027-01-08T10:0${minute}:00.000Z`;
    driver.server.replies["GET /cases/counts"] = { open, lastQueuedAt };
    await driver.receiveFrame("case.status", buildCase());
  }

  test("sees the number of open cases in the tab title", async () => {
    const driver = await createAssistanceDriver({ role: "operator" });
    await changeQueue(driver, 2, 0);
    expect(driver.services.feedback.store.getState().titleCount).toBe(2);
  });

  test.each([
    ["a case opens", 3, 1, 1],
    ["a case opens as another is taken", 2, 1, 1],
    ["a case is taken", 1, 0, 0],
  ])(
    "hears the right number of chimes when %s",
    async (_, open, minute, expectedCount) => {
      const driver = await createAssistanceDriver({ role: "operator" });
      await changeQueue(driver, 2, 0);
      driver.platform.playChime.mockClear();
      await changeQueue(driver, open, minute);
      expect(driver.platform.playChime).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test("is notified of an open case by the background check", async () => {
    const driver = await createAssistanceDriver({ role: "operator" });
    await driver.restart({ isForeground: false });
    driver.server.replies["GET /cases/counts"] = { open: 1 };
    await driver.platform.runPeriodicTask();
    expect(driver.listNotifications()).toMatchObject([{ path: "cases" }]);
  });

  test("is told of a case that a colleague hands over, with a link to it", async () => {
    const driver = await createAssistanceDriver({ role: "operator" });
    const { feedback, deepLinks } = driver.services;
    await driver.receiveFrame("case.handover", {
      caseId: "case",
      operatorName: "Marc",
    });
    const { text, action } = feedback.store.getState().message;
    action.onPress();
    expect(text).toBe("Marc handed you a case.");
    expect(deepLinks.store.getState().pendingPath).toBe("cases/case");
  });

  test("is notified of messages in their own cases only", async () => {
    const driver = await createAssistanceDriver({ role: "operator" });
    const unreadCount = { traveller: 0, operator: 1 };
    for (const assignedTo of ["ines", "marc"]) {
      const assistCase = buildCase({
        id: `case-${assignedTo}`,
        assignedTo,
        unreadCount,
      });
      await driver.receiveFrame("case.status", assistCase);
    }
    expect(driver.listNotifications()).toMatchObject([
      { path: "cases/case-ines" },
    ]);
  });
});
