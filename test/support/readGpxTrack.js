import { readFileSync } from "node:fs";
import { parseXml } from "@rgrove/parse-xml";
import { getExternalDataPath } from "./externalData.js";

export const GPX_FILE_NAMES = [
  "hr-visnjan-drive.gpx",
  "si-cerknica-mixed.gpx",
  "hr-korita-hike.gpx",
];

const findElements = (node, name) =>
  node.name === name
    ? [node]
    : (node.children ?? []).flatMap((child) => findElements(child, name));

/**
 * Reads the timed points of a third-party GPX recording, in time order.
 * @returns {{lat: number, lng: number, time: number}[]} `time` in epoch ms
 */
export function readGpxTrack(fileName) {
  const xml = readFileSync(getExternalDataPath("tracks", fileName), "utf8");
  return findElements(parseXml(xml), "trkpt")
    .map((element) => ({
      lat: Number(element.attributes.lat),
      lng: Number(element.attributes.lon),
      time: Date.parse(findElements(element, "time")[0]?.text),
    }))
    .filter((point) => !Number.isNaN(point.time))
    .sort((a, b) => a.time - b.time);
}
