import { createAppDriver } from "../../../test/app/createAppDriver";
import { advanceTime } from "../../../test/app/fakeTimers";

const buildTrip = (id, country, date) => ({
  id,
  legs: [{ country, city: "Capital", startDate: date, endDate: date }],
});
const toPage = (items, next = null) => ({ items, next });

const UPCOMING_TRIP = buildTrip("upcoming", "KE", "2099-05-10");
const PAST_TRIP = buildTrip("past", "JP", "2020-05-10");
const KENYA_SHEET = { id: "sheet", country: "KE" };

let driver;

beforeEach(async () => {
  jest.useFakeTimers();
  driver = await createAppDriver({
    replies: {
      "GET /trips": ({ params }) =>
        params.cursor ? toPage([PAST_TRIP]) : toPage([UPCOMING_TRIP], "second"),
      "GET /sheets": toPage([KENYA_SHEET]),
    },
  });
});

async function loadTrips() {
  await driver.services.serverCache.load(driver.services.trips.query);
  await advanceTime();
}

const restartOffline = () => driver.restart({ isAirplaneMode: true });

const getCachedItems = ({ queryKey }) =>
  driver.services.serverCache.queryClient.getQueryData(queryKey).items;

const listSheetRequests = () =>
  driver.server.requests.filter(({ path }) => path === "/sheets");

test("every page of trips is readable offline after a restart", async () => {
  await loadTrips();
  await restartOffline();
  expect(getCachedItems(driver.services.trips.query)).toEqual([
    UPCOMING_TRIP,
    PAST_TRIP,
  ]);
});

test("saving a trip stores its sheets for offline use", async () => {
  driver.server.replies["GET /trips"] = toPage([]);
  driver.server.replies["PUT /trips/upcoming"] = UPCOMING_TRIP;
  await loadTrips();

  await driver.services.trips.saveTrip(UPCOMING_TRIP.id, UPCOMING_TRIP);
  await advanceTime();
  await restartOffline();

  expect(getCachedItems(driver.services.sheets.getQuery("KE"))).toEqual([
    KENYA_SHEET,
  ]);
});

test("a past trip's sheets are not downloaded", async () => {
  await loadTrips();
  expect(listSheetRequests()).toMatchObject([{ params: { country: "KE" } }]);
});

test("recent sheets are not downloaded again", async () => {
  await loadTrips();
  await loadTrips();
  expect(listSheetRequests()).toHaveLength(1);
});
