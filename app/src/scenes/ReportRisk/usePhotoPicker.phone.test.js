import { act, renderHook } from "@testing-library/react-native";
import { useCameraPermissions } from "expo-camera";
import * as ImagePicker from "expo-image-picker";
import { I18nextProvider } from "react-i18next";
import { ServicesContext } from "~/hooks/useServices";
import { encodeImage } from "~/images/encodeImage";
import { DRAFT_KEYS } from "~/stores/reports/createReportDraft";
import { createAppDriver } from "../../../../test/app/createAppDriver";
import { advanceTime } from "../../../../test/app/fakeTimers";
import { usePhotoPicker } from "./usePhotoPicker";

jest.useFakeTimers();
jest.mock("expo-camera", () => ({ useCameraPermissions: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("~/images/encodeImage", () => ({ encodeImage: jest.fn() }));

const PICKER_RESULT = { assets: [{ uri: "file:///cache/photo.heic" }] };

function setCameraPermission(granted) {
  const readPermission = async () => ({ granted });
  useCameraPermissions.mockReturnValue([
    { granted },
    readPermission,
    readPermission,
  ]);
}

let driver;
beforeEach(async () => {
  jest.clearAllMocks();
  setCameraPermission(true);
  encodeImage.mockResolvedValue({ bytes: Uint8Array.of(1, 2, 3) });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);
  driver = await createAppDriver();
});

function ServicesProvider({ children }) {
  return (
    <ServicesContext value={driver.services}>
      <I18nextProvider i18n={driver.services.i18n}>{children}</I18nextProvider>
    </ServicesContext>
  );
}

const renderPicker = () =>
  renderHook(usePhotoPicker, { wrapper: ServicesProvider });

test("a photo taken while Android killed the app joins the draft", async () => {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  const { result, unmount } = renderPicker();
  await act(async () => {
    result.current.takePhoto();
    await advanceTime();
  });
  unmount();

  await driver.restart();
  renderPicker();
  await act(() => advanceTime());
  expect(driver.services.storage.get(DRAFT_KEYS.photo)).toBe("AQID");
});

test("a pending photo that the report did not ask for is left alone", async () => {
  renderPicker();
  await act(() => advanceTime());
  expect(ImagePicker.getPendingResultAsync).not.toHaveBeenCalled();
});

test("a denied camera is reported and never opened", async () => {
  setCameraPermission(false);
  const { result } = renderPicker();
  await act(() => result.current.takePhoto());
  expect(result.current.problem).toBe("cameraDenied");
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a photo that cannot be decoded is reported", async () => {
  encodeImage.mockRejectedValue(new Error("Could not load the image"));
  const { result } = renderPicker();
  await act(() => result.current.takePhoto());
  expect(result.current.problem).toBe("unreadable");
});
