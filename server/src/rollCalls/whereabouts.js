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

const indexByUserId = (rows) => new Map(rows.map((row) => [row.userId, row]));

async function listTrackedPositions(db, orgId) {
  const positions = await listWatchedPositions(db, orgId);
  return positions
    .map((position) => ({ ...position, country: findCountryAt(position) }))
    .filter(({ country }) => country !== null);
}

/** The candidate's position, or null when they have left `country`. */
function findPositionIn(country, { userId, position }) {
  if (!position || findCountryAt(position) !== country) return null;
  return { ...position, userId, recordedAt: new Date(position.recordedAt) };
}

/** Lists by name who has a `leg` or a `position` in `country`; everyone, without a `limit`. */
async function listPresentTravellers(db, orgId, country, page, now) {
  const criteria = { country, ...getPresenceWindow(country, now) };
  const travellers = [];
  let { afterKey } = page;
  while (true) {
    const candidates = await listVisitors(db, orgId, criteria, {
      ...page,
      afterKey,
    });
    for (const candidate of candidates) {
      const position = findPositionIn(country, candidate);
      if (position || candidate.leg)
        travellers.push({ ...candidate, position });
    }
    if (candidates.length !== page.limit || travellers.length >= page.limit) {
      return travellers.slice(0, page.limit);
    }
    afterKey = candidates.at(-1).sortKey;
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
 * Lists a page of the people in `country`, each once, with the basis for listing them.
 * @param {{searchText: string, afterKey: string, limit: number}} page
 */
export async function listPeopleInCountry(db, orgId, country, page, now) {
  const { latestDate } = getPresenceWindow(country, now);
  const travellers = await listPresentTravellers(db, orgId, country, page, now);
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

/** Lists a page of all the organisation's travellers, each with `isInCountry`. */
export async function listCandidates(db, orgId, country, page, now) {
  const travellers = await listTravellers(db, orgId, page);
  const userIds = travellers.map(({ userId }) => userId);
  const peopleInCountry = indexByUserId(
    await listPresentTravellers(db, orgId, country, { userIds }, now),
  );
  return travellers.map((traveller) => ({
    ...traveller,
    isInCountry: peopleInCountry.has(traveller.userId),
  }));
}

/** The ids of everyone that listPeopleInCountry lists. */
export async function listUserIdsInCountry(db, orgId, country, now) {
  const travellers = await listPresentTravellers(db, orgId, country, {}, now);
  return travellers.map(({ userId }) => userId);
}
