import { createAppDriver } from "../../../test/app/createAppDriver";

async function openConsoleWithDraft() {
  const app = await createAppDriver({
    user: { role: "operator" },
    wrapPlatform: (platform) => ({ ...platform, deviceKind: "browser" }),
  });
  await app.services.storage.set("draft", "A driver is coming");
  return app;
}

beforeEach(() => jest.useFakeTimers());

test("a Console draft survives a reload of the browser tab", async () => {
  const app = await openConsoleWithDraft();
  await app.restart();
  expect(app.services.storage.get("draft")).toBe("A driver is coming");
});

test("sign-out erases a Console draft from the browser tab", async () => {
  const app = await openConsoleWithDraft();
  await app.signOut();
  await app.signIn("lea");
  expect(app.services.storage.get("draft")).toBeUndefined();
});
