import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";

jest.useFakeTimers();

let driver;
beforeEach(async () => {
  driver = await createAppDriver();
});

test("a language chosen offline applies at once and is saved on reconnection", async () => {
  driver.server.setBehaviour("offline");
  driver.services.profile.setLanguage("fr");
  await advanceTime();
  await driver.restart();
  expect(driver.services.i18n.language).toBe("fr");

  driver.server.setBehaviour("ok");
  driver.services.events.emit("socketOpened");
  await advanceTime();
  expect(driver.listRequests("/me").at(-1)).toMatchObject({
    method: "PATCH",
    body: { locale: "fr" },
    behaviour: "ok",
  });
});

test("two countries followed in quick succession are both kept", async () => {
  const { profile, session } = driver.services;
  await Promise.all([
    profile.followCountries(["KE"]),
    profile.followCountries(["FR"]),
  ]);
  expect(session.getUser().followedCountries).toEqual(["KE", "FR"]);
});
