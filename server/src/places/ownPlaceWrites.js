import { findCountryAt } from "@portolan/rules/countries/findCountryAt.js";
import { getChangeType } from "../audit/getChangeType.js";
import { recordAuditEntry } from "../audit/recordAuditEntry.js";
import { ApiError, requireFound } from "../http/ApiError.js";
import {
  deleteOwnPlace,
  findOwnPlace,
  hasPlace,
  upsertPlaces,
} from "./queries.js";

function toOwnPlace(fields) {
  const isEmbassy = fields.type === "embassy";
  return {
    ...fields,
    country: findCountryAt(fields),
    representedCountry: isEmbassy ? fields.representedCountry : null,
    isConsulate: isEmbassy && /consul/i.test(fields.name),
    source: "organisation",
  };
}

function auditPlace(tx, { id: actorId, orgId }, changeType, place, now) {
  const action = `place.${changeType}`;
  const details = { title: place.name, country: place.country };
  return recordAuditEntry(tx, { orgId, actorId, action, details }, now);
}

/**
 * @param fields parsed by ownPlaceSchema, with `id`
 * @returns the stored row of PLACE_COLUMNS
 */
export async function saveOwnPlace(tx, admin, fields, now) {
  const findPlace = () => findOwnPlace(tx, admin.orgId, fields.id);
  const before = await findPlace();
  await upsertPlaces(tx, admin.orgId, [toOwnPlace(fields)], now);
  const after = requireFound(await findPlace(), "Place");
  const changeType = getChangeType(before, after);
  if (changeType) await auditPlace(tx, admin, changeType, after, now);
  return after;
}

/** A repeat succeeds. */
export async function removeOwnPlace(tx, admin, id, now) {
  const place = await deleteOwnPlace(tx, admin.orgId, id);
  if (place) {
    await auditPlace(tx, admin, "deleted", place, now);
  } else if (await hasPlace(tx, id)) {
    throw new ApiError("not_found", "Place not found");
  }
}
