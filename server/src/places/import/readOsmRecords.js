import { findInteriorPoint } from "./findInteriorPoint.js";
import { scanOsmElements } from "./scanOsmElements.js";
import { pickFields } from "./sourceFields.js";

// Elements that are imported or counted as skipped; nothing else is held in memory.
const CANDIDATE_TAGS = Object.entries({
  amenity: ["hospital", "police", "embassy", "pharmacy"],
  healthcare: ["hospital"],
  aeroway: ["aerodrome", "heliport"],
  office: ["diplomatic"],
  "disused:amenity": ["hospital", "police", "embassy"],
  "disused:aeroway": ["aerodrome"],
});

const isCandidate = ({ tags }) =>
  tags && CANDIDATE_TAGS.some(([key, values]) => values.includes(tags[key]));

const listMemberIds = ({ members = [] }, type) =>
  members.filter((member) => member.type === type).map(({ ref }) => ref);

/**
 * Reads an OpenStreetMap extract. An area refers to ways and nodes that come before
 * it, so further passes fetch only those, instead of holding every node.
 * @returns {AsyncIterable<import("./sourceFields.js").SourceRecord>}
 */
export async function* readOsmRecords(filePath, reportProgress) {
  const scanFile = (step, withTags, visitElement) => {
    const onProgress = (percent) => reportProgress(`${step}: ${percent}%`);
    return scanOsmElements(filePath, { withTags, onProgress }, visitElement);
  };

  async function fetchElements(type, ids) {
    const idSet = new Set(ids);
    const elementById = new Map();
    if (idSet.size === 0) return elementById;
    await scanFile(`Reading the ${type}s of areas`, false, (element) => {
      if (element.type === type && idSet.has(element.id)) {
        elementById.set(element.id, element);
      }
    });
    return elementById;
  }

  const candidates = [];
  let extractDate = "";
  await scanFile("Finding places", true, (element) => {
    const seconds = element.osmosis_replication_timestamp;
    if (seconds) extractDate = new Date(seconds * 1000).toISOString();
    if (isCandidate(element)) candidates.push(element);
  });

  const wayById = await fetchElements(
    "way",
    candidates.flatMap((element) => listMemberIds(element, "way")),
  );
  const listOutlines = (element) => [
    element.refs ?? [],
    ...listMemberIds(element, "way").map((id) => wayById.get(id)?.refs ?? []),
    ...listMemberIds(element, "node").map((id) => [id]),
  ];
  const nodeById = await fetchElements(
    "node",
    candidates.flatMap(listOutlines).flat(),
  );
  // An extract's edge can cut an area, leaving nodes missing.
  const toLine = (nodeIds) =>
    nodeIds
      .flatMap((id) => nodeById.get(id) ?? [])
      .map(({ lat, lon }) => [lon, lat]);

  for (const element of candidates) {
    const osmId = `${element.type}/${element.id}`;
    yield {
      location: osmId,
      fields: { ...pickFields(element.tags), osmId, date: extractDate },
      position:
        element.type === "node"
          ? { lat: element.lat, lng: element.lon }
          : findInteriorPoint(listOutlines(element).map(toLine)),
    };
  }
}
