import { randomUUID } from "node:crypto";

const SENDER = "warnings@met.example";
const NAIROBI_POLYGON = "-1.2,36.7 -1.2,36.9 -1.4,36.9 -1.4,36.7 -1.2,36.7";

/** Writes nested objects as elements. An array repeats its element; null omits it. */
const renderElements = (fields) =>
  Object.entries(fields)
    .flatMap(([name, values]) =>
      [values ?? []].flat().map((value) => {
        const content =
          typeof value === "object" ? renderElements(value) : value;
        return `<${name}>${content}</${name}>`;
      }),
    )
    .join("\n");

/** The fields of an `<info>` block: a severe flood in Nairobi, in English. */
export const createCapInfo = (fields) => ({
  language: "en-GB",
  category: "Met",
  event: "Flood",
  severity: "Severe",
  senderName: "Example Weather Service",
  headline: "Flood warning",
  description: "Rivers are rising.",
  area: { areaDesc: "Nairobi County", polygon: NAIROBI_POLYGON },
  ...fields,
});

/** An actual, public CAP 1.2 message, sent now, as XML text. */
export const createCapMessage = (fields) =>
  `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">${renderElements({
    identifier: randomUUID(),
    sender: SENDER,
    sent: new Date().toISOString(),
    status: "Actual",
    msgType: "Alert",
    scope: "Public",
    info: createCapInfo(),
    ...fields,
  })}</alert>`;

/** The `<references>` text for earlier messages made by createCapMessage. */
export const formatCapReferences = (...identifiers) =>
  identifiers
    .map((identifier) => `${SENDER},${identifier},2027-01-01T00:00:00+00:00`)
    .join(" ");

/** @param {string[]} entries the inner XML of each entry */
export const createAtomFeed = (entries) =>
  `<feed xmlns="http://www.w3.org/2005/Atom">${renderElements({ entry: entries })}</feed>`;

/** @param {object[]} items the fields of each item */
export const createRssFeed = (items) =>
  `<rss version="2.0">${renderElements({ channel: { item: items } })}</rss>`;
