import { createHash } from "node:crypto";
import { timestampSchema } from "@portolan/rules/fields.js";
import { sampleAreaPositions } from "./areaGeometry.js";
import { findText, listChildren, listTexts } from "./xml.js";

/**
 * @typedef {object} CapInfo One `<info>` block. Enumerated values are in lower case.
 * @property {string} language the primary subtag, such as "fr"
 * @property {boolean} isHealth
 * @property {boolean} isAllClear
 * @property {string} [severity]
 * @property {string} headline
 * @property {string} text the description and instructions; may be empty
 * @property {string} [senderName]
 * @property {Date} [expiresAt]
 * @property {string[]} areaNames
 * @property {{lat: number, lng: number}[]} positions a sample of its polygons and circles
 *
 * @typedef {object} CapMessage
 * @property {string} key identifies the message among all senders
 * @property {string} sender
 * @property {Date} sentAt
 * @property {boolean} isCancel
 * @property {string[]} referenceKeys the messages that it updates or cancels
 * @property {CapInfo[]} infos
 */

const DEFAULT_LANGUAGE = "en-US";

const getMessageKey = (sender, identifier) =>
  createHash("sha256").update(`${sender},${identifier}`).digest("base64url");

const listValues = (element, name) =>
  listTexts(element, name).map((text) => text.toLowerCase());

function requireText(element, name) {
  const text = findText(element, name);
  if (!text) throw new Error(`<${name}> is missing`);
  return text;
}

/** Returns the one of `acceptedValues` that the child `name` holds, in any letter case. */
function requireValue(element, name, acceptedValues) {
  const text = requireText(element, name);
  const value = acceptedValues.find(
    (accepted) => accepted.toLowerCase() === text.toLowerCase(),
  );
  if (!value) {
    throw new Error(`<${name}> is ${text}, not ${acceptedValues.join(" or ")}`);
  }
  return value;
}

function parseTime(name, text) {
  if (!timestampSchema.safeParse(text).success) {
    throw new Error(
      `<${name}> is ${text}, not an ISO 8601 time with a UTC offset`,
    );
  }
  return new Date(text);
}

function parseInfo(info) {
  const areas = listChildren(info, "area");
  const expires = findText(info, "expires");
  const language = findText(info, "language") ?? DEFAULT_LANGUAGE;
  const paragraphs = [
    ...listTexts(info, "description"),
    ...listTexts(info, "instruction"),
  ];
  return {
    language: language.toLowerCase().split(/[-_]/)[0],
    isHealth: listValues(info, "category").includes("health"),
    isAllClear: listValues(info, "responseType").includes("allclear"),
    severity: listValues(info, "severity")[0],
    headline: findText(info, "headline") ?? requireText(info, "event"),
    // CAP text is plain, but some issuers write their line breaks as HTML.
    text: paragraphs
      .join("\n\n")
      .replace(/<br ?\/?>/gi, "\n")
      .trim(),
    senderName: findText(info, "senderName"),
    expiresAt: expires && parseTime("expires", expires),
    // GDACS describes every area as "Polygon", which tells a reader nothing.
    areaNames: areas
      .flatMap((area) => listTexts(area, "areaDesc"))
      .filter((name) => name !== "Polygon"),
    positions: sampleAreaPositions({
      polygons: areas.flatMap((area) => listTexts(area, "polygon")),
      circles: areas.flatMap((area) => listTexts(area, "circle")),
    }),
  };
}

/** `<references>` holds "sender,identifier,sent" triples, separated by whitespace. */
const parseReferenceKeys = (element) =>
  listTexts(element, "references")
    .flatMap((references) => references.split(/\s+/))
    .map((reference) => getMessageKey(...reference.split(",")));

/**
 * Reads a CAP 1.1 or 1.2 `<alert>` element. Throws the reason when it is
 * malformed, or is not an actual, public message.
 * @returns {CapMessage}
 */
export function parseCapMessage(element) {
  requireValue(element, "status", ["Actual"]);
  requireValue(element, "scope", ["Public"]);
  const type = requireValue(element, "msgType", ["Alert", "Update", "Cancel"]);
  const sender = requireText(element, "sender");
  const key = getMessageKey(sender, requireText(element, "identifier"));
  const isCancel = type === "Cancel";
  const infos = isCancel ? [] : listChildren(element, "info").map(parseInfo);
  if (!isCancel && infos.length === 0) throw new Error("<info> is missing");

  const referenceKeys = type === "Alert" ? [] : parseReferenceKeys(element);
  return {
    key,
    sender,
    sentAt: parseTime("sent", requireText(element, "sent")),
    isCancel,
    referenceKeys: referenceKeys.filter((referenceKey) => referenceKey !== key),
    infos,
  };
}
