import { createPhoneAppDriver } from "../../../../test/app/fakePhone/createPhoneAppDriver";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";
import { setDeviceTimeZone } from "../../../../test/app/setDeviceTimeZone";
import { DateInput } from "./DateInput";

jest.useFakeTimers();
// An icon would load its font after the test has ended.
jest.mock("~/components/Icon", () => ({ Icon: () => null }));

const onChange = jest.fn();

beforeEach(() => onChange.mockClear());

/** Renders the input, opens its picker and returns the picker's props. */
async function openPicker(value) {
  const { i18n } = (await createPhoneAppDriver()).services;
  render(
    <I18nextProvider i18n={i18n}>
      <DateInput label="Start" value={value} onChange={onChange} />
    </I18nextProvider>,
  );
  fireEvent.press(screen.getByRole("button", { name: /^Start/ }));
  return Platform.OS === "ios"
    ? screen.UNSAFE_getByType("DateTimePicker").props
    : DateTimePickerAndroid.open.mock.lastCall[0];
}

test("11 May picked at 00:15 in Singapore is 11 May", async () => {
  setDeviceTimeZone("Asia/Singapore");
  const picker = await openPicker(null);

  act(() => picker.onValueChange({}, new Date("2027-05-11T00:15:00+08:00")));
  if (Platform.OS === "ios") fireEvent.press(screen.getByText("Done"));

  expect(onChange.mock.calls).toEqual([["2027-05-11"]]);
});

test("11 May viewed in Los Angeles is 11 May, in the field and in the picker", async () => {
  setDeviceTimeZone("America/Los_Angeles");
  const picker = await openPicker("2027-05-11");

  expect(screen.getByText("11 May 2027")).toBeOnTheScreen();
  expect(picker.value).toEqual(new Date("2027-05-11T12:00:00-07:00"));
});

test("an empty picker opens on the local day", async () => {
  setDeviceTimeZone("Asia/Singapore");
  jest.setSystemTime(new Date("2027-05-11T00:15:00+08:00"));
  const picker = await openPicker(null);

  expect(picker.value).toEqual(new Date("2027-05-11T12:00:00+08:00"));
});
