import { createAppDriver } from "../../../test/app/createAppDriver";
import { setDeviceTimeZone } from "../../../test/app/setDeviceTimeZone";
import { createFormat } from "./createFormat";

jest.useFakeTimers();

const TIMESTAMP = "2027-05-10T10:00:00Z";

let driver;
const formatTime = (timeZone) =>
  createFormat(driver.services.i18n).formatTime(TIMESTAMP, timeZone);

beforeEach(async () => {
  driver = await createAppDriver();
});
afterEach(() => jest.restoreAllMocks());

test("times follow a time zone that changed while the app was in the background", async () => {
  setDeviceTimeZone("Europe/Paris");
  expect(formatTime()).toBe("12:00");

  setDeviceTimeZone("Asia/Singapore");
  await driver.setPhoneState({ isForeground: true });
  expect(formatTime()).toBe("18:00");
});

test("the time in Kyiv shows on a phone that lacks that time zone", () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (options.timeZone === "Europe/Kyiv")
      throw new RangeError("Invalid time zone");
    return new DateTimeFormat(locale, options);
  });
  expect(formatTime("Europe/Kyiv")).toBe("13:00");
});
