import { layOutLabels } from "./layOutLabels";

const SIZE = { width: 400, height: 300 };
const NAIROBI = { name: "Nairobi", x: 150, y: 100 };

test("of two towns too close to name, the first is kept", () => {
  const neighbour = { name: "Kiambu", x: 170, y: 105 };
  expect(layOutLabels([NAIROBI, neighbour], [], SIZE)).toMatchObject([NAIROBI]);
});

test("a name at the right edge goes on the left of its dot", () => {
  const [label] = layOutLabels([{ ...NAIROBI, x: 390 }], [], SIZE);
  expect(label.side).toBe("left");
});

test("a town under a marker is named beside the marker", () => {
  const [label] = layOutLabels([NAIROBI], [{ x: 150, y: 100 }], SIZE);
  expect(label.gap).toBeGreaterThan(24);
});
