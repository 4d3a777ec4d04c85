import { createPhoneAppDriver } from "../../../../../test/app/fakePhone/createPhoneAppDriver";
import { fireEvent, screen } from "@testing-library/react-native";
import { getPendingResultAsync } from "expo-image-picker";
import {
  pressButtons,
  renderScene,
} from "../../../../../test/app/fakePhone/renderScene";

jest.useFakeTimers();
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: () => new Promise(() => {}),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("~/images/encodeImage", () => ({
  encodeImage: async () => ({ bytes: Uint8Array.of(1), width: 4, height: 3 }),
}));

const NUMBER = "19AB04821";

describe("after Android kills the app under the picker", () => {
  let driver;

  beforeEach(async () => {
    driver = await createPhoneAppDriver();
    await renderScene(driver.services, "documents/edit", "Choose a photo");
    fireEvent.changeText(screen.getByLabelText("Number"), NUMBER);
    await pressButtons("Choose a photo");
    screen.unmount();
    await driver.restart("active");
  });

  test("Documents reopens the editor with the picked photo and the typed number", async () => {
    getPendingResultAsync.mockResolvedValue({
      assets: [{ uri: "file:///cache/photo.heic" }],
    });
    await renderScene(driver.services, "documents", "Use this image");
    await pressButtons("Use this image");

    expect(screen.getByDisplayValue(NUMBER)).toBeOnTheScreen();
    expect(screen.getByLabelText("Remove image 1")).toBeOnTheScreen();
  });

  test("leaving the recovered form asks first", async () => {
    getPendingResultAsync.mockResolvedValue(null);
    await renderScene(driver.services, "documents", "Choose a photo");
    await pressButtons("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});
