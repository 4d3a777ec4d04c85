import { findCountryAt } from "@portolan/rules/countries/findCountryAt.js";
import { COUNTRY_CODES } from "@portolan/rules/fields.js";
import { getPresenceWindow } from "@portolan/rules/rollCalls.js";
import { isStale } from "@portolan/rules/tracking.js";
import { listWorstAlerts } from "../alerts/queries.js";
import { describePositions } from "../towns/describePositions.js";
import {
  countTravellersByCountry,
  listVisitors,
  listTravellers,
  listWatchedPositions,
} from "./whereaboutsQueries.js";

/** @typedef {import("./whereaboutsQueries.js").TravellerSearch} TravellerSearch */

const indexByUserId = (rows) => new Map(rows.map((row) => [row.userId, row]));

async function listTrackedPositions(db, orgId) {
  const positions = await listWatchedPositions(db, orgId);
  return positions
    .map((position) => ({ ...position, country: findCountryAt(position) }))
    .filter(({ country }) => country !== null);
}

/** The visitor's position, or null when they have left `country`. */
function findPositionIn(country, { userId, position }) {
  if (!position || findCountryAt(position) !== country) return null;
  return { ...position, userId, recordedAt: new Date(position.recordedAt) };
}

/** Lists by name who has a `leg` or a `position` in the country. */
async function listPresentTravellers(db, search, now) {
  const { country, limit } = search;
  const presenceWindow = getPresenceWindow(country, now);
  const travellers = [];
  let { afterKey } = search;
  while (true) {
    const visitors = await listVisitors(
      db,
      { ...search, afterKey },
      presenceWindow,
    );
    for (const visitor of visitors) {
      const position = findPositionIn(country, visitor);
      if (position || visitor.leg) travellers.push({ ...visitor, position });
    }
    if (visitors.length !== limit || travellers.length >= limit) {
      return travellers.slice(0, limit);
    }
    afterKey = visitors.at(-1).sortKey;
  }
}

async function addTownNames(db, positions) {
  const vicinities = await describePositions(db, positions);
  return positions.map((position, index) => ({
    ...position,
    town: vicinities[index].town?.name ?? null,
  }));
}

function describePresence({ position, leg, latestDate }, now) {
  const dates = {
    startDate: leg?.startDate ?? null,
    endDate: leg?.endDate ?? null,
  };
  if (!position) {
    const isArriving = dates.startDate > latestDate;
    const town = leg?.city ?? null;
    return { basis: "leg", isArriving, town, ...dates, tracking: null };
  }

  const { sessionId, intervalMin, recordedAt, town } = position;
  const stale = isStale({ intervalMin, lastFix: position }, now);
  const tracking = { sessionId, recordedAt, stale };
  return { basis: "tracking", isArriving: false, town, ...dates, tracking };
}

/** Lists the countries that have travellers: worst alert first, then most people. */
export async function listCountries(db, orgId, now) {
  const windows = COUNTRY_CODES.map((country) => ({
    country,
    ...getPresenceWindow(country, now),
  }));
  const positions = await listTrackedPositions(db, orgId);
  const counts = await countTravellersByCountry(db, orgId, windows, positions);
  const alerts = await listWorstAlerts(db, orgId, now);

  const getSeverity = ({ worstAlert }) => worstAlert?.severity ?? 0;
  return counts
    .map((row) => ({
      ...row,
      worstAlert: alerts.find(({ country }) => country === row.country) ?? null,
    }))
    .sort((a, b) => getSeverity(b) - getSeverity(a));
}

/**
 * Lists the people in the country, each once, with the basis for listing them.
 * @param {TravellerSearch} search
 */
export async function listPeopleInCountry(db, search, now) {
  const { latestDate } = getPresenceWindow(search.country, now);
  const travellers = await listPresentTravellers(db, search, now);
  const positions = travellers.flatMap(({ position }) => position ?? []);
  const positionByUserId = indexByUserId(await addTownNames(db, positions));

  return travellers.map(({ leg, position, ...traveller }) => ({
    ...traveller,
    ...describePresence(
      { position: positionByUserId.get(traveller.userId), leg, latestDate },
      now,
    ),
  }));
}

/**
 * Lists the organisation's travellers wherever they are, each with `isInCountry`.
 * @param {TravellerSearch} search
 */
export async function listCandidates(db, search, now) {
  const { orgId, country } = search;
  const travellers = await listTravellers(db, search);
  const userIds = travellers.map(({ userId }) => userId);
  const peopleInCountry = indexByUserId(
    await listPresentTravellers(db, { orgId, country, userIds }, now),
  );
  return travellers.map((traveller) => ({
    ...traveller,
    isInCountry: peopleInCountry.has(traveller.userId),
  }));
}

/** The ids of everyone that listPeopleInCountry lists. */
export async function listUserIdsInCountry(db, search, now) {
  const travellers = await listPresentTravellers(db, search, now);
  return travellers.map(({ userId }) => userId);
}
