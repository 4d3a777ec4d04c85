import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Fragment } from "react";
import { App } from "~/App";
import { advanceTime } from "../fakeTimers";

const waitForUpdates = () => act(() => advanceTime(200));

/** Renders the whole app at `path`, and waits until it shows `expectedText`. */
export async function renderScene(services, path, expectedText) {
  services.deepLinks.setPendingPath(path);
  render(<App services={services} Frame={Fragment} />);
  await screen.findAllByText(expectedText);
  await waitForUpdates();
}

export async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole("button", { name }));
    await waitForUpdates();
  }
}
