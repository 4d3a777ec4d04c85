import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { Field } from "./Field";

test("a field's error is announced once on iOS, and left to the live region on Android", () => {
  const announce = jest.spyOn(
    AccessibilityInfo,
    "announceForAccessibilityWithOptions",
  );
  render(<Field label="Email" />);
  screen.rerender(<Field label="Email" error="Required" />);
  screen.rerender(<Field label="Email" error="Required" hint="Work address" />);

  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.select({ ios: ["Email, Required"], android: [] }),
  );
});
