import { render, screen, userEvent } from "@testing-library/react-native";
import { SafeMarkdown } from "./SafeMarkdown";

test("a pressed link is handed to onLinkPress", async () => {
  const onLinkPress = jest.fn();
  render(
    <SafeMarkdown markdown="- Call [999](tel:999)" onLinkPress={onLinkPress} />,
  );
  await userEvent.press(screen.getByRole("link"));
  expect(onLinkPress).toHaveBeenCalledWith("tel:999");
});

test("an https image is not loaded", () => {
  render(<SafeMarkdown markdown="![Map](https://example.com/map.png)" />);
  expect(screen.root.findAllByType("Image")).toEqual([]);
});
