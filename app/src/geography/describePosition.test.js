import { describePosition } from "./describePosition";

test("a position is described from bundled data", () => {
  expect(describePosition({ lat: -1.2864, lng: 36.8172 })).toMatchObject({
    town: { name: "Nairobi" },
    country: "KE",
    timeZone: "Africa/Nairobi",
  });
});

test("no time zone is claimed in a country that has several", () => {
  expect(describePosition({ lat: 40.758, lng: -73.9855 }).timeZone).toBeNull();
});

test("a town across a border is not named", () => {
  const annemasse = { lat: 46.193, lng: 6.25 };
  expect(describePosition(annemasse).town?.name).not.toBe("Genève");
});
