import { findCountryAt } from "@portolan/rules/countries/findCountryAt.js";
import { COUNTRY_CODES } from "@portolan/rules/fields.js";
import { getPresenceWindow } from "@portolan/rules/rollCalls.js";
import { isStale } from "@portolan/rules/tracking.js";
import { listWorstAlerts } from "../alerts/queries.js";
import { describePositions } from "../towns/describePositions.js";
import {
  countTravellersByCountry,
  listLegsInWindow,
  listTravellers,
  listTravellersByIds,
  listTravellersWithLeg,
  listWatchedPositions,
} from "./whereaboutsQueries.js";

const indexByUserId = (rows) => new Map(rows.map((row) => [row.userId, row]));

async function listTrackedPositions(db, orgId, page) {
  const positions = await listWatchedPositions(db, orgId, page);
  return positions
    .map((position) => ({ ...position, country: findCountryAt(position) }))
    .filter(({ country }) => country !== null);
}

/** Finds who has a leg in `criteria.country` or is tracked there; everyone, without a `page`. */
async function findPresence(db, orgId, criteria, page = {}) {
  const legTravellers = await listTravellersWithLeg(db, orgId, criteria, page);
  // Locating a position is costly, so only those that can be on the page are read.
  const lastKey =
    legTravellers.length === page.limit ? legTravellers.at(-1).sortKey : null;
  const candidates = await listTrackedPositions(db, orgId, {
    ...page,
    lastKey,
  });
  const positions = candidates.filter(
    ({ country }) => country === criteria.country,
  );
  const userIds = [...legTravellers, ...positions].map(({ userId }) => userId);
  const travellers = await listTravellersByIds(db, userIds, page.limit);
  return { travellers, positions };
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
  const criteria = { country, ...getPresenceWindow(country, now) };
  const presence = await findPresence(db, orgId, criteria, page);
  const { travellers } = presence;
  const userIds = travellers.map(({ userId }) => userId);
  const pagePositions = presence.positions.filter(({ userId }) =>
    userIds.includes(userId),
  );
  const positions = indexByUserId(await addTownNames(db, pagePositions));
  const legs = indexByUserId(await listLegsInWindow(db, userIds, criteria));

  return travellers.map((traveller) => {
    const position = positions.get(traveller.userId);
    const leg = legs.get(traveller.userId);
    const { latestDate } = criteria;
    return {
      ...traveller,
      ...describePresence({ position, leg, latestDate }, now),
    };
  });
}

/** Lists a page of all the organisation's travellers, each with `isInCountry`. */
export async function listCandidates(db, orgId, country, page, now) {
  const criteria = { country, ...getPresenceWindow(country, now) };
  const travellers = await listTravellers(db, orgId, page);
  // Both lists have the same order, so this page covers the one above.
  const presence = await findPresence(db, orgId, criteria, page);
  const peopleInCountry = indexByUserId(presence.travellers);
  return travellers.map((traveller) => ({
    ...traveller,
    isInCountry: peopleInCountry.has(traveller.userId),
  }));
}

/** The ids of everyone that listPeopleInCountry lists. */
export async function listUserIdsInCountry(db, orgId, country, now) {
  const criteria = { country, ...getPresenceWindow(country, now) };
  const { travellers } = await findPresence(db, orgId, criteria);
  return travellers.map(({ userId }) => userId);
}
