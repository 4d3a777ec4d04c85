import { createPhoneAppDriver } from "../../../test/app/fakePhone/createPhoneAppDriver";
import { act, screen } from "@testing-library/react-native";
import {
  pressButtons,
  renderScene,
} from "../../../test/app/fakePhone/renderScene";

jest.mock("~/navigation/SessionGate", () => ({
  SessionGate: require("./MessageBar").MessageBar,
}));

const QUESTION = { title: "Close?", message: "For good.", confirmLabel: "Yes" };
const MESSAGE = "Léa Martin needs help";

async function showMessageOverDialog() {
  const { services } = await createPhoneAppDriver();
  services.feedback.confirm(QUESTION);
  await renderScene(services, null, QUESTION.title);
  act(() => services.feedback.showMessage(MESSAGE));
}

beforeEach(() => jest.useFakeTimers());

test("a message is drawn only inside the open dialog", async () => {
  await showMessageOverDialog();
  const dialog = screen.getByLabelText(QUESTION.title);
  expect(dialog).toContainElement(screen.getByText(MESSAGE));
});

test("a message stays on screen when the dialog closes", async () => {
  await showMessageOverDialog();
  await pressButtons("Cancel");
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});
