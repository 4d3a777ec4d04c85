import {
  createCannedDevice,
  flushPromises,
} from "../../../test/app/createCannedDevice";

const buildTrip = (id, country, date) => ({
  id,
  legs: [{ country, city: "Capital", startDate: date, endDate: date }],
});
const toPage = (items, next = null) => ({ items, next });

const UPCOMING_TRIP = buildTrip("upcoming", "KE", "2099-05-10");
const PAST_TRIP = buildTrip("past", "JP", "2020-05-10");
const KENYA_SHEET = { id: "sheet", country: "KE" };

let replies;
let device;
let services;

beforeEach(async () => {
  jest.useFakeTimers();
  replies = {
    "GET /trips": toPage([UPCOMING_TRIP], "second"),
    "GET /trips?cursor=second": toPage([PAST_TRIP]),
    "GET /sheets?country=KE": toPage([KENYA_SHEET]),
  };
  device = createCannedDevice(replies);
  services = await device.launchApp();
  await device.signIn(services);
});

async function loadTrips() {
  await services.serverCache.load(services.trips.query);
  await flushPromises();
}

async function restartOffline() {
  services = await device.launchApp({ isAirplaneMode: true });
}

const getCachedItems = ({ queryKey }) =>
  services.serverCache.queryClient.getQueryData(queryKey).items;

const listSheetRequests = () =>
  device.requestKeys.filter((key) => key.startsWith("GET /sheets"));

test("every page of trips is readable offline after a restart", async () => {
  await loadTrips();
  await restartOffline();
  expect(getCachedItems(services.trips.query)).toEqual([
    UPCOMING_TRIP,
    PAST_TRIP,
  ]);
});

test("saving a trip stores its sheets for offline use", async () => {
  replies["GET /trips"] = toPage([]);
  replies["PUT /trips/upcoming"] = UPCOMING_TRIP;
  await loadTrips();

  await services.trips.saveTrip(UPCOMING_TRIP.id, UPCOMING_TRIP);
  await flushPromises();
  await restartOffline();

  expect(getCachedItems(services.sheets.getQuery("KE"))).toEqual([KENYA_SHEET]);
});

test("a past trip's sheets are not downloaded", async () => {
  await loadTrips();
  expect(listSheetRequests()).toEqual(["GET /sheets?country=KE"]);
});

test("recent sheets are not downloaded again", async () => {
  await loadTrips();
  await loadTrips();
  expect(listSheetRequests()).toHaveLength(1);
});
