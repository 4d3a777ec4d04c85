import { HOUR_MS } from "@portolan/rules/durations.js";
import { EventEmitter } from "eventemitter3";
import { createStore } from "zustand/vanilla";
import {
  createPlaces,
  POSITION_AREA_KEY,
  TOWN_AREAS_KEY,
} from "./createPlaces";

const NAIROBI = { lat: -1.28641, lng: 36.81723 };
const FIVE_KM_NORTH = { ...NAIROBI, lat: -1.24 };

const flushPromises = () => new Promise(setImmediate);

function createFixture() {
  const state = { now: new Date("2027-01-08T10:00Z"), isActive: true };
  const user = { id: "user", role: "traveller", locale: "en" };
  const services = {
    api: { get: jest.fn(async () => ({ items: [] })) },
    clock: { now: () => state.now },
    events: new EventEmitter(),
    platform: { appState: { isActive: () => state.isActive } },
    position: { store: createStore(() => ({ position: null })) },
    session: { getUser: () => user, isCurrentUser: () => true },
    storage: new Map(),
  };
  createPlaces(services);
  return {
    ...services,
    state,
    moveTo(position) {
      services.position.store.setState({ position });
      return flushPromises();
    },
    setTripTowns(...cities) {
      const legs = cities.map((city) => ({ country: "KE", city }));
      services.events.emit("tripsChanged", [{ legs }]);
      return flushPromises();
    },
  };
}

test("the position is rounded before it is sent", async () => {
  const { api, moveTo } = createFixture();
  await moveTo(NAIROBI);
  expect(api.get.mock.calls[0][1].params).toEqual({ lat: -1.29, lng: 36.82 });
});

test("a position read in the background is not sent", async () => {
  const { api, state, moveTo } = createFixture();
  state.isActive = false;
  await moveTo(NAIROBI);
  expect(api.get).not.toHaveBeenCalled();
});

test("a short move refreshes the places only after an interval", async () => {
  const { api, state, moveTo } = createFixture();
  await moveTo(NAIROBI);
  await moveTo(FIVE_KM_NORTH);
  expect(api.get).toHaveBeenCalledTimes(1);

  state.now = new Date(state.now.getTime() + HOUR_MS);
  await moveTo({ ...FIVE_KM_NORTH });
  expect(api.get).toHaveBeenCalledTimes(2);
});

test("a failed refresh keeps the saved places", async () => {
  const { api, storage, moveTo } = createFixture();
  await moveTo(NAIROBI);
  api.get.mockRejectedValue(new Error("Network request failed"));
  await moveTo({ lat: -4.05, lng: 39.67 });
  expect(storage.get(POSITION_AREA_KEY).origin).toEqual(NAIROBI);
});

test("a town that is no longer in any trip is dropped", async () => {
  const { storage, setTripTowns } = createFixture();
  await setTripTowns("Mombasa", "Kisumu");
  await setTripTowns("Kisumu");
  expect(storage.get(TOWN_AREAS_KEY)).toMatchObject([{ town: "Kisumu" }]);
});
