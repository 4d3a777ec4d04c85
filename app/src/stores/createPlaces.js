import { DAY_MS, MINUTE_MS } from "@portolan/rules/durations.js";
import { getDistanceM } from "@portolan/rules/geometry.js";
import { roundSearchPosition } from "@portolan/rules/places.js";
import pLimit from "p-limit";

export const POSITION_AREA_KEY = "places.positionArea";
export const TOWN_AREAS_KEY = "places.townAreas";

const MAX_AREA_AGE_MS = DAY_MS;
// A traveller on the road pays for each refresh, so short moves are spaced out.
const SHORT_MOVE = { distanceM: 2000, intervalMs: 10 * MINUTE_MS };
const LONG_MOVE_DISTANCE_M = 25_000;

/**
 * @typedef {object} SavedArea A reply of GET /poi/nearest, kept on the device.
 * @property {string} key
 * @property {string} [town] absent for the area around the last position
 * @property {{lat: number, lng: number}} [origin] that position
 * @property {string} locale
 * @property {string} fetchedAt
 */

/** Saves the nearest places of the last position and of each trip's towns, for offline use. */
export function createPlaces(services) {
  const { api, clock, events, platform, position, session, storage } = services;
  const runExclusively = pLimit(1);

  const getAgeMs = (area) => clock.now() - new Date(area.fetchedAt);
  const isFresh = (area) =>
    area &&
    area.locale === session.getUser()?.locale &&
    getAgeMs(area) < MAX_AREA_AGE_MS;

  /** Runs `update(fetchArea)` for the traveller. On failure the saved areas stay. */
  function enqueueUpdate(update) {
    const user = session.getUser();
    if (user?.role !== "traveller") return;
    const fetchArea = async (params) => ({
      ...(await api.get("/poi/nearest", { params, ownerId: user.id })),
      locale: user.locale,
      fetchedAt: clock.now().toISOString(),
    });
    runExclusively(
      () => session.isCurrentUser(user.id) && update(fetchArea),
    ).catch(() => {});
  }

  function hasLeftArea(area, { lat, lng }) {
    const distanceM = getDistanceM(area.origin, { lat, lng });
    return (
      distanceM > LONG_MOVE_DISTANCE_M ||
      (distanceM > SHORT_MOVE.distanceM &&
        getAgeMs(area) > SHORT_MOVE.intervalMs)
    );
  }

  async function updatePositionArea(fetchArea) {
    const current = position.store.getState().position;
    // Background fixes belong to Secure my trip, which may be private.
    if (!current || !platform.appState.isActive()) return;
    const saved = storage.get(POSITION_AREA_KEY);
    if (isFresh(saved) && !hasLeftArea(saved, current)) return;
    await storage.set(POSITION_AREA_KEY, {
      ...(await fetchArea(roundSearchPosition(current))),
      key: "position",
      origin: { lat: current.lat, lng: current.lng },
    });
  }

  async function updateTownAreas(trips, fetchArea) {
    const legs = trips.flatMap((trip) => trip.legs).filter((leg) => leg.city);
    const legByKey = new Map(
      legs.map((leg) => [`${leg.country} ${leg.city}`, leg]),
    );
    const readAreas = () =>
      (storage.get(TOWN_AREAS_KEY) ?? []).filter(({ key }) =>
        legByKey.has(key),
      );
    await storage.set(TOWN_AREAS_KEY, readAreas());

    for (const [key, { country, city: town }] of legByKey) {
      if (isFresh(readAreas().find((area) => area.key === key))) continue;
      const area = { ...(await fetchArea({ country, town })), key, town };
      const otherAreas = readAreas().filter((other) => other.key !== key);
      await storage.set(TOWN_AREAS_KEY, [...otherAreas, area]);
    }
  }

  const refreshPositionArea = () => enqueueUpdate(updatePositionArea);
  position.store.subscribe((state, previousState) => {
    if (state.position !== previousState.position) refreshPositionArea();
  });
  events.on("socketOpened", refreshPositionArea);
  events.on("tripsChanged", (trips) =>
    enqueueUpdate((fetchArea) => updateTownAreas(trips, fetchArea)),
  );
}
