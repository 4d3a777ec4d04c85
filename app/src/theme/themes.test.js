import { hex as getContrastRatio } from "wcag-contrast";
import { darkTheme, lightTheme } from "./themes";

const MINIMUM_RATIO = 4.5;

describe.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("the %s theme", (name, { colors, tones }) => {
  test.each(Object.keys(tones))("tone %s reaches 4.5:1", (tone) => {
    const { text, background } = tones[tone];
    expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(
      MINIMUM_RATIO,
    );
  });

  test.each(["text", "muted", "link", "error"])(
    "colour %s reaches 4.5:1 on every surface",
    (color) => {
      const ratios = [colors.page, colors.card, colors.selected].map(
        (surface) => getContrastRatio(colors[color], surface),
      );
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MINIMUM_RATIO);
    },
  );
});
